export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** The gap between cards. */
  md: 12,
  /** The padding of a card. */
  lg: 16,
  /** The padding of a screen. */
  xl: 20,
  xxl: 32,
} as const;

export const radii = {
  small: 8,
  field: 12,
  button: 14,
  card: 16,
  sheet: 24,
  header: 30,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  largeControl: 72,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(17, 24, 39, 0.06)',
  raised: '0 4px 20px rgba(17, 24, 39, 0.16)',
  marker: '0 1px 3px rgba(17, 24, 39, 0.28)',
  floating: '0 6px 16px rgba(0, 119, 182, 0.35)',
} as const;

export const durationsMs = {
  toggle: 150,
  overlay: 220,
  progress: 400,
} as const;
