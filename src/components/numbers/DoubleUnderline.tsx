import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme';
import { useEntrance } from './useEntrance';

const DRAW_DURATION_MS = 200;
const RULE_THICKNESS = 2;
const RULE_GAP = 3;
export const DOUBLE_UNDERLINE_HEIGHT = 2 * RULE_THICKNESS + RULE_GAP;

/** Marks a final answer. It hangs below its parent, so it moves nothing when it appears. */
export function DoubleUnderline(): ReactNode {
  const styles = useStyles();
  const { progress, isMotionReduced } = useEntrance(DRAW_DURATION_MS);
  const entranceStyle = useAnimatedStyle(() =>
    isMotionReduced ? { opacity: progress.get() } : { transform: [{ scaleX: progress.get() }] },
  );
  return <Animated.View testID="double-underline" style={[styles.rules, entranceStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  rules: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -DOUBLE_UNDERLINE_HEIGHT,
    height: DOUBLE_UNDERLINE_HEIGHT,
    borderTopWidth: RULE_THICKNESS,
    borderBottomWidth: RULE_THICKNESS,
    borderColor: colors.accent,
    transformOrigin: 'right',
  },
}));
