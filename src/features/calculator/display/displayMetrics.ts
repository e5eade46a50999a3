import { DOUBLE_UNDERLINE_HEIGHT } from '../../../components/numbers/DoubleUnderline';
import { sizes, spacing } from '../../../theme';
import { LINE_HEIGHT, WRAPPED_LINE_HEIGHT } from './expressionLayout';

/** A display at least this high shows everything at full size. */
const FULL_HEIGHT = 164;
const TABLET_SCALE = 1.35;
const MIN_LEGIBLE_SIZE = 17;
/** The heights of a result with a stacked fraction, and of the empty display's 0, in em. */
const RESULT_HEIGHT = 1.36;
const PLACEHOLDER_HEIGHT = 1.6;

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

function getTallMetrics(scale: number): DisplayMetrics {
  return {
    isTall: true,
    minExpressionSize: 28 * scale,
    maxExpressionSize: 48 * scale,
    placeholderSize: 72 * scale,
    liveResultSize: 34 * scale,
    liveRowHeight: 58 * scale,
    captionSize: 22 * scale,
    resultSize: 80 * scale,
  };
}

/** For small phones, landscape, and the open scientific panel. */
function getShortMetrics(height: number): DisplayMetrics {
  const liveRowHeight = sizes.touchTarget;
  const captionSize = 18;
  const expressionHeight = height - liveRowHeight;
  const twoLineSize = (expressionHeight / 2 - 1) / WRAPPED_LINE_HEIGHT;
  const resultHeight = height - captionSize * LINE_HEIGHT - DOUBLE_UNDERLINE_HEIGHT - spacing.sm;
  return {
    isTall: false,
    minExpressionSize: Math.max(MIN_LEGIBLE_SIZE, Math.min(26, twoLineSize)),
    maxExpressionSize: Math.max(MIN_LEGIBLE_SIZE, Math.min(40, expressionHeight / LINE_HEIGHT)),
    placeholderSize: Math.min(72, height / PLACEHOLDER_HEIGHT),
    liveResultSize: 29,
    liveRowHeight,
    captionSize,
    resultSize: Math.max(MIN_LEGIBLE_SIZE, Math.min(80, resultHeight / RESULT_HEIGHT)),
  };
}

export function getDisplayMetrics(
  height: number,
  fontScale: number,
  isTablet: boolean,
): DisplayMetrics {
  if (height < FULL_HEIGHT) return getShortMetrics(height);
  const preferredScale = isTablet ? TABLET_SCALE : fontScale;
  return getTallMetrics(Math.min(preferredScale, height / FULL_HEIGHT));
}
