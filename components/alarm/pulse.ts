export const PULSE = { scale: 0.86, duration: 900 };
