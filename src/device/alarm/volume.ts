/** A quieter alarm is lost in the noise of a moving train. From 0 to 1. */
export const LEAST_VOLUME = 0.5;
