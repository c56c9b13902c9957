export const colors = {
  brand: '#121358',
  brandTint: '#EEEEF5',
  brandTintStrong: '#E4E5F0',
  brandMuted: '#8A8CB0',
  onBrand: '#FFFFFF',
  onBrandMuted: '#D8DAEB',
  money: '#FACC15',
  page: '#F9FAFB',
  card: '#FFFFFF',
  header: '#EBEDF0',
  tabBar: '#F5F7FA',
  track: '#F3F4F6',
  line: '#E5E7EB',
  inputBorder: '#8A8CB0',
  text: '#111827',
  secondary: '#4B5563',
  /** Has enough contrast only on `card` and `page`. */
  hint: '#6B7280',
  danger: '#DC2626',
  success: '#047857',
  warning: '#92400E',
  error: '#B91C1C',
  info: '#2563EB',
  saturday: '#1D4ED8',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  brand: { text: 'brand', fill: colors.brandTint },
  neutral: { text: 'secondary', fill: colors.track },
  success: { text: 'success', fill: '#D1FAE5' },
  warning: { text: 'warning', fill: '#FEF3C7' },
  error: { text: 'error', fill: '#FEE2E2' },
  info: { text: 'info', fill: '#EFF6FF' },
} as const satisfies Record<string, { text: ColorName; fill: string }>;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  sm: 8,
  input: 12,
  control: 16,
  card: 20,
  dialog: 24,
  sheet: 32,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, input: 56, bar: 72, iconTile: 48 } as const;

export const cardShadow = '0 2px 8px rgba(0, 0, 0, 0.05)';

export const fonts = { regular: 'BIZUDPGothic_400Regular', bold: 'BIZUDPGothic_700Bold' } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontFamily: fonts.bold },
  figure: { fontSize: 22, lineHeight: 28, fontFamily: fonts.bold },
  heading: { fontSize: 20, lineHeight: 28, fontFamily: fonts.bold },
  title: { fontSize: 18, lineHeight: 25, fontFamily: fonts.bold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 21, fontFamily: fonts.regular },
  caption: { fontSize: 13, lineHeight: 19, fontFamily: fonts.regular },
  small: { fontSize: 11, lineHeight: 15, fontFamily: fonts.regular },
  micro: { fontSize: 9, lineHeight: 12, fontFamily: fonts.regular },
} as const;
export type TextVariant = keyof typeof typography;
