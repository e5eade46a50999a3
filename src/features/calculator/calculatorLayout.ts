import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useLayout } from '../../theme';

export const BASIC_ROW_COUNT = 5;
export const STACKED_SCIENTIFIC_ROW_COUNT = 3;
export const COMPACT_KEY_HEIGHT = sizes.touchTarget;
export const COMPACT_KEY_GAP = 6;

const SMALL_SCREEN_KEY_GAP = 5;
const MAX_PHONE_KEY_HEIGHT = 68;
const MAX_TABLET_KEY_HEIGHT = 74;
/** A key's share of the screen's height: 61 points on a 390 × 844 phone. */
const KEY_HEIGHT_FRACTION = 0.086;
/** Below this height, three scientific rows above the digits leave no room for the expression. */
const MIN_STACKED_HEIGHT = 684;
/** The display and the keypad's margins on a phone in landscape. */
const MIN_LANDSCAPE_DISPLAY_HEIGHT = 112;

export interface CalculatorLayout {
  /** Where the scientific keys go: above the digits, in place of them, or beside them. */
  keypad: 'stacked' | 'replacing' | 'wide';
  /** Where Variables and Steps go: under the display, in the header, or beside the display. */
  controls: 'toolbar' | 'header' | 'side';
  keyHeight: number;
  keyGap: number;
  hasCompactKeys: boolean;
}

export interface KeypadProps {
  layout: CalculatorLayout;
  onOpenFunctionList: () => void;
}

export function getGridHeight(rowCount: number, keyHeight: number, keyGap: number): number {
  return rowCount * keyHeight + (rowCount - 1) * keyGap;
}

export function useCalculatorLayout(): CalculatorLayout {
  const { height, isCompact, isLandscape, isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const screenHeight = height - insets.top - insets.bottom - (isLandscape ? 0 : sizes.tabBar);
  const proportionalKeyHeight = Math.round(screenHeight * KEY_HEIGHT_FRACTION);

  if (isTablet) {
    const keyHeight = Math.min(proportionalKeyHeight, MAX_TABLET_KEY_HEIGHT);
    const keyGap = spacing.sm;
    return { keypad: 'wide', controls: 'toolbar', keyHeight, keyGap, hasCompactKeys: false };
  }
  const keyGap = SMALL_SCREEN_KEY_GAP;
  if (isLandscape) {
    const rowHeight = (screenHeight - MIN_LANDSCAPE_DISPLAY_HEIGHT) / BASIC_ROW_COUNT;
    const keyHeight = Math.min(COMPACT_KEY_HEIGHT, Math.floor(rowHeight - keyGap));
    return { keypad: 'wide', controls: 'side', keyHeight, keyGap, hasCompactKeys: true };
  }
  if (isCompact) {
    const keyHeight = COMPACT_KEY_HEIGHT;
    return { keypad: 'replacing', controls: 'header', keyHeight, keyGap, hasCompactKeys: true };
  }
  return {
    keypad: screenHeight >= MIN_STACKED_HEIGHT ? 'stacked' : 'replacing',
    controls: 'toolbar',
    keyHeight: Math.min(proportionalKeyHeight, MAX_PHONE_KEY_HEIGHT),
    keyGap: spacing.sm,
    hasCompactKeys: false,
  };
}
