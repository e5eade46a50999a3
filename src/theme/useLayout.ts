import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from './maxFontScale';
import { radius, spacing } from './metrics';

const COMPACT_BELOW_HEIGHT = 700;
const COMPACT_BELOW_WIDTH = 360;
const TABLET_MIN_SIDE = 600;
const LARGE_TEXT_MIN_SCALE = 1.3;

export interface Layout {
  width: number;
  height: number;
  /** The system font scale, limited by MaxFontScaleContext. */
  fontScale: number;
  isLandscape: boolean;
  /** True on a small phone, and on any phone in landscape. */
  isCompact: boolean;
  isTablet: boolean;
  /** True when rows stack their label over their value. */
  isLargeText: boolean;
  screenMargin: number;
  panelRadius: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, use(MaxFontScaleContext));
  const isCompact = height < COMPACT_BELOW_HEIGHT || width < COMPACT_BELOW_WIDTH;
  return {
    width,
    height,
    fontScale,
    isLandscape: width > height,
    isCompact,
    isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
    isLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
    screenMargin: isCompact ? spacing.md : spacing.lg,
    panelRadius: isCompact ? radius.xl : radius.xxl,
  };
}
