import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Text } from '../../../components/controls';
import { useHaptics } from '../../../state/useHaptics';
import { createThemedStyles, MAX_DISPLAY_SCALE, motion, spacing } from '../../../theme';

const ACTION_WIDTH = 92;
/** Horizontal travel that starts a swipe, and vertical travel that leaves the touch to the list. */
const ACTIVATION_DISTANCE = 10;
const COLLAPSE_DURATION_MS = 200;

interface SwipeToDeleteProps {
  /** The list recycles rows, also for a restored entry; a new object resets the swipe. */
  item: object;
  width: number;
  isEnabled: boolean;
  isRevealed: boolean;
  onRevealChange: (isRevealed: boolean) => void;
  /** Resolves to false when the deletion failed. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** A short swipe to the left reveals Delete; a swipe past half the width deletes at once. */
export function SwipeToDelete(props: SwipeToDeleteProps): ReactNode {
  const { item, width, isEnabled, isRevealed, onRevealChange, onDelete, children } = props;
  const styles = useStyles();
  const playHaptic = useHaptics();
  const offset = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const collapseProgress = useSharedValue(0);
  const restingOffset = isRevealed ? -ACTION_WIDTH : 0;

  useLayoutEffect(() => {
    offset.set(0);
    collapseProgress.set(0);
  }, [item, offset, collapseProgress]);

  useEffect(() => {
    if (collapseProgress.get() === 0) offset.set(withSpring(restingOffset, motion.panelSpring));
  }, [item, restingOffset, offset, collapseProgress]);

  async function finishDeletion(): Promise<void> {
    if (!(await onDelete())) {
      collapseProgress.set(withTiming(0, { duration: COLLAPSE_DURATION_MS }));
      offset.set(withSpring(0, motion.panelSpring));
    }
    onRevealChange(false);
  }

  function startDeletion(): void {
    playHaptic('mediumImpact');
    offset.set(withTiming(-width, { duration: COLLAPSE_DURATION_MS }));
    collapseProgress.set(withTiming(1, { duration: COLLAPSE_DURATION_MS }));
    setTimeout(finishDeletion, COLLAPSE_DURATION_MS);
  }

  const panGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(Math.min(0, restingOffset + event.translationX)))
    .onEnd((_event, isCompleted) => {
      const distance = isCompleted ? -offset.get() : 0;
      if (distance > width / 2) {
        scheduleOnRN(startDeletion);
        return;
      }
      const shouldReveal = distance > ACTION_WIDTH / 2;
      offset.set(withSpring(shouldReveal ? -ACTION_WIDTH : 0, motion.panelSpring));
      scheduleOnRN(onRevealChange, shouldReveal);
    });

  // A negative margin collapses the row and leaves its height free to follow the content.
  const contentStyle = useAnimatedStyle(() => ({
    marginBottom: -collapseProgress.get() * contentHeight.get(),
    transform: [{ translateX: offset.get() }],
  }));
  const actionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <Animated.View style={styles.container}>
      <Animated.View aria-hidden={!isRevealed} style={[styles.action, { width }, actionStyle]}>
        <Pressable
          role="button"
          aria-label="Delete"
          disabled={!isRevealed}
          onPress={startDeletion}
          style={({ pressed }) => [styles.actionButton, pressed && styles.pressed]}
        >
          <Icon icon={Trash} size={20} color="onDanger" />
          <Text
            variant="caption"
            weight={600}
            color="onDanger"
            maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
          >
            Delete
          </Text>
        </Pressable>
      </Animated.View>
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View
          onLayout={(event) => contentHeight.set(event.nativeEvent.layout.height)}
          style={contentStyle}
        >
          {children}
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'hidden' },
  action: { position: 'absolute', top: 0, bottom: 0, left: '100%', backgroundColor: colors.danger },
  actionButton: {
    flex: 1,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  pressed: { opacity: 0.7 },
}));
