export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 } as const;

export const size = {
  /** The smallest thing that can be tapped. */
  touch: 44,
  control: 48,
  largeControl: 56,
  /** Room that the floating tab bar or a footer takes at the foot of a screen. */
  footClearance: 92,
  /** In a wide window the app is a column of this width. */
  column: 480,
} as const;
