export type { Colors, ColorToken } from './colors';
export { fontAssets } from './fonts';
export { motion, radius, shadows, sizes, spacing } from './metrics';
export {
  type FontWeight,
  getInputTextStyle,
  getMaxFontScale,
  getTextStyle,
  MAX_DISPLAY_SCALE,
  type TextVariant,
} from './typography';
export { useLayout } from './useLayout';
export { createThemedStyles, useTheme } from './useTheme';
