/** Reanimated skips these by itself when the system asks for reduced motion. */
export const springs = {
  sheet: { damping: 22, stiffness: 200, mass: 1, overshootClamping: true },
  highlight: { damping: 32, stiffness: 380, mass: 1 },
} as const;

export const SHEET_RISE_PX = 120;
