export type { Colors, ColorToken } from './colors';
export { fontAssets } from './fonts';
export { MaxFontScaleContext, useMaxFontScale } from './maxFontScale';
export { motion, radius, shadows, sizes, spacing } from './metrics';
export {
  type FontWeight,
  getInputTextStyle,
  getTextStyle,
  MAX_DISPLAY_SCALE,
  MAX_TEXT_SCALE,
  type TextVariant,
} from './typography';
export { useLayout } from './useLayout';
export { createThemedStyles, useTheme } from './useTheme';
