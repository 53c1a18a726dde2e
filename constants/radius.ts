export const radius = {
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  hero: 28,
  tabBar: 30,
  sheet: 36,
  round: 999,
} as const;
