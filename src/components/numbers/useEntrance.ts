import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme';

interface Entrance {
  /** Runs from 0 to 1 after mount. */
  progress: SharedValue<number>;
  /** True when progress must drive opacity instead of movement. */
  isMotionReduced: boolean;
}

export function useEntrance(durationMs: number): Entrance {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: isMotionReduced ? motion.reducedFadeMs : durationMs,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, durationMs, isMotionReduced]);
  return { progress, isMotionReduced };
}
