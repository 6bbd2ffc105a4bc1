export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  badge: 8,
  control: 12,
  card: 14,
  dialog: 20,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  gutter: 16,
  touchTarget: 48,
  maxContentWidth: 600,
} as const;
