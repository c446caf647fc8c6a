export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  base: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radius = {
  chip: 8,
  field: 12,
  button: 16,
  card: 20,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 48,
  control: 56,
  /** The width of the tabs when they are at the side of a short window. */
  navigationRail: 80,
  /** Forms, lists and sheets stop growing at this width. */
  maxContentWidth: 640,
} as const;
