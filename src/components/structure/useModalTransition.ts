import { useEffect, useState } from 'react';
import {
  ReduceMotion,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../theme';

const CLOSE_DURATION_MS = 160;

interface ModalTransition {
  /** Stays true until the closing animation has ended. */
  isMounted: boolean;
  /** 0 while hidden, 1 while fully shown. */
  progress: SharedValue<number>;
}

export function useModalTransition(isOpen: boolean): ModalTransition {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    const fade = { duration: motion.reducedFadeMs, reduceMotion: ReduceMotion.Never };
    if (isOpen) {
      progress.set(isMotionReduced ? withTiming(1, fade) : withSpring(1, motion.panelSpring));
      return;
    }
    progress.set(withTiming(0, isMotionReduced ? fade : { duration: CLOSE_DURATION_MS }));
    const timer = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted, isMotionReduced, progress]);

  return { isMounted, progress };
}
