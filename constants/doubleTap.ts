/** A second tap this soon, and this near the first, was aimed at the same control. */
export const DOUBLE_TAP = { withinMs: 500, radius: 24 };
