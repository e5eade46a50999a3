import type { TextStyle } from 'react-native';

import type { FontFamily } from './fonts';

export type FontWeight = 400 | 500 | 600 | 700;

// Each weight is its own family, because Android ignores fontWeight for fonts loaded at runtime.
const SANS_FAMILIES: Record<FontWeight, FontFamily> = {
  400: 'Inter_400Regular',
  500: 'Inter_500Medium',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
};

const MONOSPACE_FAMILIES: Record<FontWeight, FontFamily> = {
  400: 'JetBrainsMono_400Regular',
  500: 'JetBrainsMono_500Medium',
  600: 'JetBrainsMono_600SemiBold',
  700: 'JetBrainsMono_600SemiBold',
};

export const MAX_TEXT_SCALE = 2;
/** The font scale limit of keys, tab labels and display numerals, whose heights are fixed. */
export const MAX_DISPLAY_SCALE = 1.2;

interface TypeStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  /** Letter spacing as a fraction of size. */
  tracking: number;
  isTabular?: boolean;
  maxScale?: number;
}

const numeral = { isTabular: true, maxScale: MAX_DISPLAY_SCALE };

const TYPE_SCALE = {
  displayLarge: { size: 80, lineHeight: 88, weight: 500, tracking: -0.04, ...numeral },
  displayMedium: { size: 56, lineHeight: 62, weight: 500, tracking: -0.04, ...numeral },
  expression: { size: 48, lineHeight: 53, weight: 400, tracking: -0.03, ...numeral },
  displaySmall: { size: 34, lineHeight: 38, weight: 400, tracking: -0.03, ...numeral },
  titleLarge: { size: 30, lineHeight: 36, weight: 700, tracking: -0.03 },
  keyLabel: { size: 29, lineHeight: 34, weight: 400, tracking: 0, maxScale: MAX_DISPLAY_SCALE },
  question: { size: 26, lineHeight: 36, weight: 500, tracking: -0.02 },
  valueLarge: { size: 24, lineHeight: 28, weight: 500, tracking: -0.03, isTabular: true },
  title: { size: 21, lineHeight: 26, weight: 600, tracking: -0.02 },
  value: { size: 20, lineHeight: 24, weight: 500, tracking: -0.02, isTabular: true },
  headline: { size: 17, lineHeight: 22, weight: 600, tracking: -0.01 },
  body: { size: 16, lineHeight: 23, weight: 400, tracking: -0.01 },
  label: { size: 14, lineHeight: 19, weight: 500, tracking: -0.01 },
  caption: { size: 13, lineHeight: 18, weight: 400, tracking: -0.01 },
  captionSmall: { size: 11, lineHeight: 14, weight: 500, tracking: 0, maxScale: MAX_DISPLAY_SCALE },
  monospace: { size: 15, lineHeight: 20, weight: 400, tracking: 0 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

export interface TextStyleOverrides {
  weight?: FontWeight;
  /** Font size in points; line height and letter spacing scale with it. */
  size?: number;
}

export function getTextStyle(variant: TextVariant, overrides: TextStyleOverrides = {}): TextStyle {
  const style: TypeStyle = TYPE_SCALE[variant];
  const fontSize = overrides.size ?? style.size;
  const families = variant === 'monospace' ? MONOSPACE_FAMILIES : SANS_FAMILIES;
  return {
    fontFamily: families[overrides.weight ?? style.weight],
    fontSize,
    lineHeight: Math.round((style.lineHeight * fontSize) / style.size),
    letterSpacing: style.tracking * fontSize,
    fontVariant: style.isTabular ? ['tabular-nums'] : undefined,
  };
}

/** The text style without lineHeight, which shifts the text of a single-line TextInput on iOS. */
export function getInputTextStyle(variant: TextVariant, overrides?: TextStyleOverrides): TextStyle {
  return { ...getTextStyle(variant, overrides), lineHeight: undefined };
}

export function getMaxFontScale(variant: TextVariant): number {
  const style: TypeStyle = TYPE_SCALE[variant];
  return style.maxScale ?? MAX_TEXT_SCALE;
}
