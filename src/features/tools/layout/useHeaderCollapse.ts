import { useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../../components/structure';
import { sizes, useLayout } from '../../../theme';
import { TOOLBAR_HEIGHT } from './KeyboardToolbar';

const COLLAPSE_SCROLL_OFFSET = 24;
const MIN_VISIBLE_ROW_COUNT = 3;
export const COLLAPSED_HEADER_HEIGHT = 52;

interface HeaderCollapse {
  isCollapsed: boolean;
  onFormScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onExpandedLayout: (event: LayoutChangeEvent) => void;
}

/** Collapses the result while the form is scrolled, or while the keyboard leaves it too few rows. */
export function useHeaderCollapse(): HeaderCollapse {
  const { height, isLandscape, screenMargin } = useLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [expandedHeight, setExpandedHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  function onFormScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // A form that fits once the header is collapsed would return to offset 0 and expand it again.
    const collapsedOverflow =
      contentSize.height - layoutMeasurement.height - (expandedHeight - COLLAPSED_HEADER_HEIGHT);
    if (contentOffset.y <= 0) setIsScrolled(false);
    else if (contentOffset.y > COLLAPSE_SCROLL_OFFSET && collapsedOverflow > COLLAPSE_SCROLL_OFFSET)
      setIsScrolled(true);
  }

  const formHeight =
    height -
    insets.top -
    sizes.touchTarget -
    expandedHeight -
    screenMargin -
    TOOLBAR_HEIGHT -
    keyboardHeight;
  const isFormTooShort = keyboardHeight > 0 && formHeight < MIN_VISIBLE_ROW_COUNT * sizes.row;
  return {
    isCollapsed: !isLandscape && (isScrolled || isFormTooShort),
    onFormScroll,
    onExpandedLayout: (event) => setExpandedHeight(event.nativeEvent.layout.height),
  };
}
