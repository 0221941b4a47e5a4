export const colors = {
  primary: '#0077B6',
  deep: '#023E8A',
  /** Too light to sit behind small text. */
  accent: '#00B4D8',
  produced: '#90E0EF',
  tint: '#E6F4FA',
  selected: '#F0F9FD',

  background: '#F5F7FA',
  surface: '#FFFFFF',
  field: '#F9FAFB',
  fill: '#EEF0F3',
  border: '#E5E7EB',
  borderStrong: '#CBD2DB',

  text: '#1F2937',
  muted: '#5B6472',
  /** For decorative and disabled icons only: below the 4.5:1 contrast of text. */
  faint: '#9CA3AF',
  danger: '#B91C1C',
  badge: '#DC2626',

  emphasis: 'rgba(0, 180, 216, 0.2)',
  highlight: '#FEF08A',
  noteBorder: '#FCD34D',
  star: '#D97706',
  /** Behind a photo. */
  viewer: '#0B1220',
  /** Over a photo, behind white text. */
  scrim: 'rgba(11, 18, 32, 0.64)',

  onPrimary: '#FFFFFF',
  onPrimaryFill: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(17, 24, 39, 0.48)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Status colours. `text` has a contrast of at least 4.5:1 on its `tint` and on white. */
export const tones = {
  green: { text: '#047857', tint: '#DCFCE7' },
  amber: { text: '#B45309', tint: '#FEF3C7' },
  blue: { text: '#0369A1', tint: '#E0F2FE' },
  violet: { text: '#6D28D9', tint: '#EDE9FE' },
  teal: { text: '#0F766E', tint: '#CCFBF1' },
  grey: { text: '#5B6472', tint: '#EEF0F3' },
  red: { text: '#B91C1C', tint: '#FEE2E2' },
} as const;

export type Tone = keyof typeof tones;

export interface StatusStyle {
  label: string;
  tone: Tone;
}

export const gradients = {
  header: [colors.primary, colors.deep],
  signIn: ['#00A0CE', colors.primary, colors.deep],
} as const;

/** A chart's bars, from base to tip, for its first and second series. */
export const seriesGradients = [
  [colors.primary, colors.accent],
  [tones.green.text, '#10B981'],
] as const;
