import { useCallback, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHaptics } from '../../../state/useHaptics';
import { motion } from '../../../theme';

/** Longer than the slide of a finger that is typing quickly. */
const DRAG_ACTIVATION_DISTANCE = 20;
const FULL_DRAG_DISTANCE = 150;
/** A released drag settles where it would be after this long at its final velocity. */
const PROJECTION_SECONDS = 0.15;

interface ScientificPanel {
  isOpen: boolean;
  setIsOpen: (isOpen: boolean) => void;
  /** 0 when closed and 1 when open; it follows the finger during a drag. */
  progress: SharedValue<number>;
  dragGesture: PanGesture;
}

export function useScientificPanel(): ScientificPanel {
  const playHaptic = useHaptics();
  const [isOpen, setIsOpenState] = useState(false);
  const progress = useSharedValue(0);

  const setIsOpen = useCallback(
    (shouldOpen: boolean) => {
      setIsOpenState(shouldOpen);
      progress.set(withSpring(shouldOpen ? 1 : 0, motion.panelSpring));
      playHaptic('lightImpact');
    },
    [progress, playHaptic],
  );

  const dragGesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onChange((event) => {
      progress.set(clamp(progress.get() - event.changeY / FULL_DRAG_DISTANCE, 0, 1));
    })
    .onEnd((event) => {
      const projectedChange = (event.velocityY * PROJECTION_SECONDS) / FULL_DRAG_DISTANCE;
      scheduleOnRN(setIsOpen, progress.get() - projectedChange > 0.5);
    });

  return { isOpen, setIsOpen, progress, dragGesture };
}
