import { DOUBLE_UNDERLINE_HEIGHT } from '../../../components/numbers/DoubleUnderline';

/** A display at least this high shows everything at full size. */
const FULL_HEIGHT = 164;
const LINE_HEIGHT = 1.2;
const TABLET_SCALE = 1.35;

/** Sizes in points. Font sizes include the system font scale. */
export interface DisplayMetrics {
  /** True when there is room for a second line under or over the main one. */
  isTall: boolean;
  minExpressionSize: number;
  maxExpressionSize: number;
  placeholderSize: number;
  liveResultSize: number;
  liveRowHeight: number;
  /** The expression above a final result. */
  captionSize: number;
  resultSize: number;
}

export function getDisplayMetrics(
  height: number,
  fontScale: number,
  isTablet: boolean,
): DisplayMetrics {
  const preferredScale = isTablet ? Math.max(fontScale, TABLET_SCALE) : fontScale;
  const scale = Math.max(1, Math.min(preferredScale, height / FULL_HEIGHT));
  const isTall = height >= FULL_HEIGHT;
  const liveRowHeight = isTall ? 58 * scale : 44;
  const captionSize = isTall ? 22 * scale : 17;
  const resultHeight = height - captionSize * LINE_HEIGHT - DOUBLE_UNDERLINE_HEIGHT;
  const maxExpressionSize = Math.min(
    isTall ? 48 * scale : 40,
    (height - liveRowHeight) / LINE_HEIGHT,
  );
  return {
    isTall,
    minExpressionSize: Math.min(isTall ? 28 * scale : 24, maxExpressionSize),
    maxExpressionSize,
    placeholderSize: Math.min(72 * scale, height / 1.6),
    liveResultSize: isTall ? 34 * scale : 29,
    liveRowHeight,
    captionSize,
    resultSize: Math.min(80 * scale, resultHeight / 1.3),
  };
}
