/** Pause, buzz, pause, buzz, in milliseconds. */
export const VIBRATION_PATTERN = [300, 900, 300, 900];
