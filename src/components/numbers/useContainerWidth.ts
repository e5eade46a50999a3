import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { spacing, useLayout } from '../../theme';

/** Returns a view's width and its onLayout handler. Until measured, it spans the result area. */
export function useContainerWidth(): [number, (event: LayoutChangeEvent) => void] {
  const { width: windowWidth } = useLayout();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const handleLayout = useCallback(
    (event: LayoutChangeEvent) => setMeasuredWidth(event.nativeEvent.layout.width),
    [],
  );
  return [measuredWidth || windowWidth - 2 * spacing.xxl, handleLayout];
}
