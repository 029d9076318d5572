export const palette = {
  canvas: '#F5F7F5',
  card: '#FFFFFF',
  well: '#F3F4F6',
  text: '#1C2126',
  muted: '#5F6774',
  accent: '#C8F763',
  accentWash: '#EEF9D9',
  link: '#576D1E',
  border: '#E5E7EB',
  buttonBorder: '#D1D5DB',
  fieldBorder: '#868E99',
  danger: '#B91C1C',
  dangerWash: '#FDECEC',
  warning: '#92400E',
  warningWash: '#FEF3DC',
  success: '#166534',
  successWash: '#E5F6EA',
  position: '#1A66D9',
  scrim: 'rgba(0, 0, 0, 0.5)',
  night: '#000000',
  onDark: '#FFFFFF',
  surround: '#E4E9E4',
} as const;

export type Ink = keyof typeof palette;

export const radius = {
  pill: 14,
  photo: 16,
  field: 18,
  listCard: 24,
  card: 28,
  sheet: 32,
  round: 999,
} as const;

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, field: 20, sheet: 24 } as const;

/** The smallest side of anything that can be tapped. */
/** Two taps this close in time and place are one. */
export const DOUBLE_TAP = { ms: 300, reach: 20 };

export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 640;
export const FLOATING_SHADOW = '0 6px 16px rgba(28, 33, 38, 0.18)';

export const typeface = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const typeScale = {
  display: { fontFamily: typeface.heavy, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: typeface.heavy, fontSize: 20, lineHeight: 26 },
  price: { fontFamily: typeface.heavy, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: typeface.bold, fontSize: 16, lineHeight: 22 },
  field: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: typeface.semibold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: typeface.bold, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: typeface.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const tones = {
  neutral: { ink: 'muted', wash: palette.well },
  success: { ink: 'success', wash: palette.successWash },
  warning: { ink: 'warning', wash: palette.warningWash },
  danger: { ink: 'danger', wash: palette.dangerWash },
  dark: { ink: 'onDark', wash: palette.text },
} as const;

export type Tone = keyof typeof tones;
