import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../../theme';

const BLINK_INTERVAL_MS = 530;
const FADE_DURATION_MS = 120;
/** The caret then stays visible, so an idle calculator draws no frames. */
const BLINK_DURATION_MS = 10_000;
const DIMMED_OPACITY = 0.25;
const CARET_WIDTH = 2.5;

interface CaretProps {
  height: number;
  /** Moves the caret clear of the last glyph when nothing follows it. */
  isAtEnd: boolean;
}

/** Takes no width, so moving it shifts no glyph. Remount it to restart the blinking. */
export function Caret({ height, isAtEnd }: CaretProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const blinkStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    let tickCount = 0;
    const timer = setInterval(() => {
      tickCount += 1;
      const isVisible = tickCount % 2 === 0;
      opacity.set(withTiming(isVisible ? 1 : DIMMED_OPACITY, { duration: FADE_DURATION_MS }));
      if (isVisible && tickCount * BLINK_INTERVAL_MS > BLINK_DURATION_MS) clearInterval(timer);
    }, BLINK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isMotionReduced, opacity]);

  return (
    <View testID="caret" style={[styles.anchor, { height }]}>
      <Animated.View style={[styles.caret, isAtEnd && styles.caretAtEnd, blinkStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { width: 0, zIndex: 1 },
  caret: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -CARET_WIDTH / 2,
    width: CARET_WIDTH,
    borderRadius: CARET_WIDTH,
    backgroundColor: colors.accent,
  },
  caretAtEnd: { left: CARET_WIDTH },
}));
