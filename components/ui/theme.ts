import { createContext, use } from 'react';
import { useColorScheme, type TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  backgroundTop: '#FBFBF7',
  backgroundBottom: '#E4EED6',
  backgroundBottomClear: '#E4EED600',
  sheetBackground: '#FBFBF7',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F3EC',
  surfaceRaised: '#FFFFFF',
  track: '#E5E8DF',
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
  imageControl: 'rgba(16, 22, 12, 0.8)',
  paper: '#FAF9F6',
  imageOutlineFill: 'rgba(106, 159, 53, 0.2)',
  toastBackground: '#17300F',
  onDark: '#FFFFFF',
  successOnDark: '#B9E38B',
  dangerOnDark: '#FF9488',
  scrim: 'rgba(12, 18, 8, 0.55)',
  shadow: 'rgba(24, 44, 10, 0.18)',
  greenText: '#3F6E17',
  greenSoft: '#E8F2DC',
  greenAccent: '#6A9F35',
  blueText: '#1F5FA8',
  blueSoft: '#E1EDFA',
  blueAccent: '#4A8FDB',
  orangeText: '#8F4E00',
  orangeSoft: '#FDEBD3',
  orangeAccent: '#E8962E',
  tealText: '#0B6B66',
  tealSoft: '#D9F1EE',
  tealAccent: '#2BA59D',
  purpleText: '#6B46A8',
  purpleSoft: '#EEE6FA',
  purpleAccent: '#9873D6',
  pinkText: '#A3336B',
  pinkSoft: '#FBE4EF',
  pinkAccent: '#DB6AA2',
  indigoText: '#4250B0',
  indigoSoft: '#E6E9FB',
  indigoAccent: '#7482E0',
  oliveText: '#6B5A12',
  oliveSoft: '#F4EFCF',
  oliveAccent: '#B9A234',
  neutralAccent: '#A3AE9A',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  backgroundTop: '#10140E',
  backgroundBottom: '#172310',
  backgroundBottomClear: '#17231000',
  sheetBackground: '#161C13',
  surface: '#1E251A',
  surfaceMuted: '#2A3325',
  surfaceRaised: '#3D4A36',
  track: '#252D21',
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
  greenText: '#A9D878',
  greenSoft: '#2B3D1C',
  blueText: '#93C2F5',
  blueSoft: '#1C3049',
  orangeText: '#F4BC78',
  orangeSoft: '#43301A',
  tealText: '#7ED6CE',
  tealSoft: '#173A38',
  purpleText: '#C5ABF2',
  purpleSoft: '#332749',
  pinkText: '#F3A5CB',
  pinkSoft: '#45223A',
  indigoText: '#B0B9F7',
  indigoSoft: '#272C4F',
  oliveText: '#DDCD7E',
  oliveSoft: '#393417',
};

/** Overrides the system's scheme for a subtree. */
export const ForcedColorsContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return use(ForcedColorsContext) ?? systemColors;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { tag: 8, input: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const ICON_SIZE = 22;
export const ICON_TILE_SIZE = 44;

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

/** The colours of banners, badges and chips. `accent` is for dots, bars and borders. Each `TagColor` is a tone. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySoft', accent: 'brand' },
  warning: { foreground: 'warning', background: 'warningSoft', accent: 'warning' },
  danger: { foreground: 'danger', background: 'dangerSoft', accent: 'danger' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted', accent: 'neutralAccent' },
  green: { foreground: 'greenText', background: 'greenSoft', accent: 'greenAccent' },
  blue: { foreground: 'blueText', background: 'blueSoft', accent: 'blueAccent' },
  orange: { foreground: 'orangeText', background: 'orangeSoft', accent: 'orangeAccent' },
  teal: { foreground: 'tealText', background: 'tealSoft', accent: 'tealAccent' },
  purple: { foreground: 'purpleText', background: 'purpleSoft', accent: 'purpleAccent' },
  pink: { foreground: 'pinkText', background: 'pinkSoft', accent: 'pinkAccent' },
  indigo: { foreground: 'indigoText', background: 'indigoSoft', accent: 'indigoAccent' },
  olive: { foreground: 'oliveText', background: 'oliveSoft', accent: 'oliveAccent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName; accent: ColorName }>;

export type Tone = keyof typeof TONES;

export function getFloatingShadow(colors: Colors): string {
  return `0 6px 20px ${colors.shadow}`;
}
