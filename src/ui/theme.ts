import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { Category } from '../model/category';
import type { Grade } from '../model/grade';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 8, control: 12, card: 16, pill: 999 } as const;
export const TAP_TARGET = 44;
export const TAB_BAR_HEIGHT = 52;
/** Between the sections of a screen. */
export const BLOCK_GAP = 20;

/** iOS's text styles at the default size. */
export const TYPE = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  subhead: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

/** `solid` is the system colour, for shapes. `text` has a contrast of 4.5 on `soft` and on all grounds. */
const shades = (solid: string, text: string, soft: string) => ({ solid, text, soft });

const light = {
  dark: false,
  colors: {
    background: '#F2F2F7',
    card: '#FFFFFF',
    raised: '#FFFFFF',
    fill: '#E5E5EA',
    separator: '#E0E0E4',
    text: '#000000',
    secondary: '#636368',
    faint: '#B8B8BD',
    onSolid: '#FFFFFF',
  },
  tones: {
    blue: shades('#007AFF', '#0064D6', '#E5F1FF'),
    green: shades('#34C759', '#1B7533', '#E3F7E8'),
    teal: shades('#30B0C7', '#0A7085', '#E0F4F7'),
    yellow: shades('#F5B800', '#7F6000', '#FFF4CC'),
    orange: shades('#FF9500', '#A84F00', '#FFF0DB'),
    red: shades('#FF3B30', '#CC1A12', '#FFEBEA'),
    pink: shades('#FF2D55', '#C9123F', '#FFEAEE'),
    purple: shades('#AF52DE', '#8A35B5', '#F6EAFB'),
    indigo: shades('#5856D6', '#4B49C8', '#ECECFA'),
    gray: shades('#8E8E93', '#5E5E63', '#ECECF0'),
  },
};

export type Theme = typeof light;
export type Tone = keyof Theme['tones'];

const dark: Theme = {
  dark: true,
  colors: {
    background: '#000000',
    card: '#1C1C1E',
    raised: '#48484A',
    fill: '#2C2C2E',
    separator: '#333336',
    text: '#FFFFFF',
    secondary: '#A0A0A7',
    faint: '#5F5F64',
    onSolid: '#FFFFFF',
  },
  tones: {
    blue: shades('#0A84FF', '#4DA3FF', '#142A44'),
    green: shades('#30D158', '#3DD864', '#17331F'),
    teal: shades('#40C8E0', '#55CFE5', '#17323A'),
    yellow: shades('#F5C400', '#FFD60A', '#383112'),
    orange: shades('#FF9F0A', '#FFA826', '#3B2A12'),
    red: shades('#FF453A', '#FF7168', '#3F1D1C'),
    pink: shades('#FF375F', '#FF6F8C', '#3F1B25'),
    purple: shades('#BF5AF2', '#D48CFA', '#33203F'),
    indigo: shades('#5E5CE6', '#A09EFF', '#242446'),
    gray: shades('#8E8E93', '#B4B4BA', '#2F2F32'),
  },
};

/** A black sheet would have no edge against the black screen behind it. */
const darkElevated: Theme = {
  dark: true,
  colors: {
    ...dark.colors,
    background: '#1C1C1E',
    card: '#2C2C2E',
    raised: '#565659',
    fill: '#3A3A3C',
    separator: '#444447',
    secondary: '#AEAEB4',
    faint: '#6E6E73',
  },
  tones: { ...dark.tones, gray: { ...dark.tones.gray, soft: '#3F3F42' } },
};

export const CATEGORY_TONES: Record<Category, Tone> = {
  advertising: 'orange',
  analytics: 'indigo',
  fingerprinting: 'pink',
  telemetry: 'teal',
  firstParty: 'green',
  unknown: 'gray',
};

export const GRADE_TONES: Record<Grade, Tone> = {
  A: 'green',
  B: 'teal',
  C: 'yellow',
  D: 'orange',
  F: 'red',
};

/** A ground dark enough for white text, in either appearance. */
export const deepShade = (tone: Tone): string => light.tones[tone].text;

/** One listener for the appearance serves all: a screen has hundreds of themed parts. */
export const DarkContext = createContext(false);
/** True inside a sheet. */
export const ElevatedContext = createContext(false);

export function useTheme(): Theme {
  const isElevated = use(ElevatedContext);
  if (!use(DarkContext)) return light;
  return isElevated ? darkElevated : dark;
}

/** Makes a hook that gives the style sheet for the current appearance. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  // biome-ignore lint/correctness/noComponentHookFactories: called once per module, never in a render
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
