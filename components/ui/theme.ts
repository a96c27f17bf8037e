import { useColorScheme, type TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  backgroundTop: '#FBFBF7',
  backgroundBottom: '#E4EED6',
  backgroundBottomClear: '#E4EED600',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F3EC',
  border: 'rgba(20, 35, 10, 0.09)',
  text: '#1F261B',
  textSecondary: '#5E6858',
  brand: '#6A9F35',
  primary: '#437319',
  onPrimary: '#FFFFFF',
  onPrimarySoft: 'rgba(255, 255, 255, 0.16)',
  primarySoft: '#E8F2DC',
  danger: '#BE3526',
  dangerSoft: '#FFEAE6',
  warning: '#7F5300',
  warningSoft: '#FFF3D1',
  highlight: '#FFE58F',
  chartBar: '#D9E9C6',
  control: '#C4C9BD',
  imageBackground: '#2B3226',
  paper: '#FAF9F6',
  imageOutlineFill: 'rgba(106, 159, 53, 0.2)',
  toastBackground: '#17300F',
  onDark: '#FFFFFF',
  successOnDark: '#B9E38B',
  dangerOnDark: '#FF9488',
  scrim: 'rgba(12, 18, 8, 0.55)',
  shadow: 'rgba(24, 44, 10, 0.18)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  backgroundTop: '#10140E',
  backgroundBottom: '#172310',
  backgroundBottomClear: '#17231000',
  surface: '#1E251A',
  surfaceMuted: '#2A3325',
  border: 'rgba(255, 255, 255, 0.08)',
  text: '#EEF2E9',
  textSecondary: '#A5B09D',
  brand: '#7FB846',
  primary: '#9ACF63',
  onPrimary: '#13200A',
  onPrimarySoft: 'rgba(19, 32, 10, 0.12)',
  primarySoft: '#2B3D1C',
  danger: '#FF9488',
  dangerSoft: '#43231F',
  warning: '#F2C766',
  warningSoft: '#3A2F12',
  highlight: '#5C4A12',
  chartBar: '#364D23',
  control: '#4A5543',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { tag: 8, input: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;

export const MAX_FONT_SCALE = 2;
/** Text in a bar or a tile of fixed size stops growing here, as it does in the system's own bars. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  largeAmount: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  amount: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  value: { fontSize: 17, lineHeight: 23, fontWeight: '500' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  rowAmount: { fontSize: 16, lineHeight: 22, fontWeight: '600', fontVariant: ['tabular-nums'], textAlign: 'right' },
  rowLabel: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  chip: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Foreground and background pairs for banners, badges and icon tiles. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export function getFloatingShadow(colors: Colors): string {
  return `0 6px 20px ${colors.shadow}`;
}
