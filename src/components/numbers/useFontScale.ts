import { type TextVariant, useLayout, useMaxFontScale } from '../../theme';

/** Returns the system font scale, limited to what the variant allows. */
export function useFontScale(variant: TextVariant): number {
  return Math.min(useLayout().fontScale, useMaxFontScale(variant));
}
