const brandColors = {
  brand: '#0B4150',
  onBrand: '#FFFFFF',
  onBrandMuted: '#B9D5DB',
  brandDivider: '#2F5D6A',
  accent: '#2BD4B4',
  accentEdge: '#1BA58B',
  onAccent: '#04262E',
  scrim: 'rgba(4, 16, 20, 0.6)',
};

const lightColors = {
  ...brandColors,
  background: '#F7F6F3',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEDE9',
  text: '#1C1B19',
  textMuted: '#67625B',
  divider: '#E4E1DC',
  controlBorder: '#8F8A82',
  primary: '#0B4150',
  primaryEdge: '#062B36',
  onPrimary: '#FFFFFF',
  primaryTint: '#E5F1F4',
  success: '#0A6E4E',
  successTint: '#E3F6EC',
  warning: '#8F4B00',
  warningTint: '#FDF0DA',
  danger: '#B3261E',
  dangerEdge: '#7F1A14',
  dangerTint: '#FCEBE9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...brandColors,
  background: '#0D171B',
  surface: '#16242A',
  surfaceMuted: '#1F3138',
  text: '#F1F4F4',
  textMuted: '#A0B0B5',
  divider: '#28393F',
  controlBorder: '#6A7F86',
  primary: '#6FDCCA',
  primaryEdge: '#3FAE9C',
  onPrimary: '#04262E',
  primaryTint: '#143A40',
  success: '#62D9A5',
  successTint: '#12352A',
  warning: '#F5BC66',
  warningTint: '#3A2B12',
  danger: '#FF9C93',
  dangerEdge: '#CF7068',
  dangerTint: '#42201E',
};

export const COLORS = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof COLORS;

/** Foreground and background pairs for badges, banners and icon tiles. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { input: 10, button: 12, card: 14, sheet: 20, full: 999 } as const;

export const SIZES = { control: 52, touchTarget: 48 } as const;

export const SHADOWS = {
  card: '0 1px 4px rgba(11, 42, 52, 0.08)',
  floating: '0 6px 24px rgba(4, 24, 31, 0.22)',
} as const;

export const ANIMATION_DURATION_MS = 220;

export const FONT_FAMILIES = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` limits the system text size, so that large type still fits a word on a line. */
export const TEXT_VARIANTS = {
  display: { fontSize: 38, lineHeight: 44, weight: 'bold', maxScale: 1.1 },
  pageTitle: { fontSize: 32, lineHeight: 38, weight: 'bold', maxScale: 1.3 },
  heading: { fontSize: 24, lineHeight: 30, weight: 'bold', maxScale: 1.5 },
  cardTitle: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2 },
  badge: { fontSize: 13, lineHeight: 20, weight: 'bold', maxScale: 2 },
  tabLabel: { fontSize: 12, lineHeight: 18, weight: 'medium', maxScale: 1.1 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
