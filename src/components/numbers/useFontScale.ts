import { getMaxFontScale, type TextVariant, useLayout } from '../../theme';

/** Returns the system font scale, limited to what the variant allows. */
export function useFontScale(variant: TextVariant): number {
  return Math.min(useLayout().fontScale, getMaxFontScale(variant));
}
