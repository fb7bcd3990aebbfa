const light = {
  brand: '#0B5FFF',
  'brand-pressed': '#0952CC',
  'brand-tint': '#EBF4FF',
  link: '#0952CC',
  navy: '#052B52',
  'navy-raised': '#17406B',
  inverse: '#FFFFFF',
  'inverse-muted': '#B9CCE4',

  page: '#F8FAFC',
  card: '#FFFFFF',
  subtle: '#F3F5F8',
  hairline: '#E4E7EC',
  outline: '#D0D5DD',
  scrim: 'rgba(5, 17, 33, 0.55)',
  /** Behind a camera preview or an invoice image. */
  backdrop: '#0A101C',

  primary: '#101828',
  secondary: '#344054',
  muted: '#667085',

  valid: '#065F46',
  'valid-fill': '#D1FAE5',
  warning: '#92400E',
  'warning-fill': '#FEF3C7',
  error: '#991B1B',
  'error-fill': '#FEE2E2',
  pending: '#1E40AF',
  'pending-fill': '#DBEAFE',

  'chart-charged': '#052B52',
  'chart-deductible': '#4D8DFF',
};

type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...light,
  'brand-tint': '#14284A',
  link: '#8AB8FF',
  navy: '#0B3563',
  'navy-raised': '#1B4878',

  page: '#0A101C',
  card: '#141C2B',
  subtle: '#1C2638',
  hairline: '#263145',
  outline: '#3D4A61',
  scrim: 'rgba(0, 0, 0, 0.7)',

  primary: '#F2F5FA',
  secondary: '#CBD3E0',
  muted: '#98A4B8',

  valid: '#86EFC0',
  'valid-fill': '#0B3528',
  warning: '#FCD77F',
  'warning-fill': '#3D2C0A',
  error: '#FCA5A5',
  'error-fill': '#451717',
  pending: '#A9C9FF',
  'pending-fill': '#16294F',

  'chart-charged': '#CBD3E0',
};

export const PALETTES: Record<'light' | 'dark', Palette> = { light, dark };

export const RADII = { control: 12, row: 16, card: 24 };

/** Each weight of Inter is a font family of its own. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
};

/** Font size and line height. */
export const FONT_SIZES = {
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 22],
  lg: [18, 24],
  xl: [20, 26],
  '2xl': [26, 32],
  '3xl': [32, 38],
};

export const SHADOWS = {
  card: { boxShadow: '0px 1px 3px rgba(16, 24, 40, 0.06)' },
  raised: { boxShadow: '0px 8px 24px rgba(16, 24, 40, 0.18)' },
};

export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const CONTENT_WIDTHS = { dialog: 480, narrow: 720, wide: 1160 };
