import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { EditorState } from '../../../state/editor/editorStore';
import { useHaptics } from '../../../state/useHaptics';

/** Horizontal offsets in points, 50 ms apart. */
const SHAKE_OFFSETS = [-4, 4, -4, 0];
const SHAKE_STEP_MS = 50;

/** Returns a style that shakes its view, with a warning haptic, for each new error. */
export function useErrorShake(error: EditorState['error']): AnimatedStyle<ViewStyle> {
  const playHaptic = useHaptics();
  const offset = useSharedValue(0);
  useEffect(() => {
    if (!error) return;
    playHaptic('warning');
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: SHAKE_STEP_MS }))),
    );
  }, [error, offset, playHaptic]);
  return useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateX: offset.get() }] }));
}
