import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { HapticFeedback } from '../../services/services';
import { useHaptics } from '../../state/useHaptics';
import { type ColorToken, type FontWeight, motion, radius, useTheme } from '../../theme';
import { Icon, Text } from '../controls';
import { useAutoRepeat } from './useAutoRepeat';

const PRESSED_SCALE = 0.96;
const RELEASE_DURATION_MS = 140;
const REPEAT_DELAY_MS = 400;
/** Half the gap between keys, so that a touch between two keys still reaches one. */
const HIT_SLOP = 3;

type KeyVariant = 'digit' | 'function' | 'operator' | 'primary' | 'plain';

interface KeyStyle {
  background?: ColorToken;
  content: ColorToken;
  weight: FontWeight;
  labelSize: number;
  compactLabelSize: number;
}

// prettier-ignore
const KEY_STYLES: Record<KeyVariant, KeyStyle> = {
  digit: { background: 'keyDigit', content: 'textPrimary', weight: 400, labelSize: 29, compactLabelSize: 24 },
  function: { background: 'keyFunction', content: 'textPrimary', weight: 500, labelSize: 21, compactLabelSize: 17 },
  operator: { background: 'accentSubtle', content: 'accent', weight: 600, labelSize: 27, compactLabelSize: 23 },
  primary: { background: 'accent', content: 'onAccent', weight: 600, labelSize: 28, compactLabelSize: 24 },
  plain: { content: 'textSecondary', weight: 600, labelSize: 15, compactLabelSize: 15 },
};

interface KeyProps {
  label?: string;
  /** Drawn instead of a label; it needs an accessibleName. */
  icon?: LucideIcon;
  accessibleName?: string;
  variant?: KeyVariant;
  /** The font or icon size, where it differs from the variant's. */
  labelSize?: number;
  /** Smaller labels and corners, for keys 44 points high. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** For a key that toggles: whether it is on. */
  isSelected?: boolean;
  /** Repeats onPress while the key is held. */
  isRepeating?: boolean;
  /** Null when onPress plays its own feedback. */
  haptic?: HapticFeedback | null;
  /** The number of columns that KeyRow gives the key. */
  span?: number;
  onPress: () => void;
}

export function Key({
  label,
  icon,
  accessibleName = label,
  variant = 'digit',
  labelSize,
  isCompact = false,
  isDisabled = false,
  isSelected,
  isRepeating = false,
  haptic = 'selection',
  onPress,
}: KeyProps): ReactNode {
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();
  const { startRepeating, stopRepeating } = useAutoRepeat(onPress);
  // A shared value, so that pressing the key does not render it again.
  const pressProgress = useSharedValue(0);

  const surfaceStyle = useAnimatedStyle(() => {
    const scale = isMotionReduced ? 1 : 1 - (1 - PRESSED_SCALE) * pressProgress.get();
    return { transform: [{ scale }] };
  });
  const overlayStyle = useAnimatedStyle(() => ({
    opacity: motion.pressedOverlayOpacity * pressProgress.get(),
  }));

  function handlePressIn(): void {
    pressProgress.set(1);
    if (haptic) playHaptic(haptic);
  }

  function handlePressOut(): void {
    stopRepeating();
    pressProgress.set(
      withTiming(0, { duration: RELEASE_DURATION_MS, reduceMotion: ReduceMotion.Never }),
    );
  }

  const keyStyle = KEY_STYLES[variant];
  const size = labelSize ?? (isCompact ? keyStyle.compactLabelSize : keyStyle.labelSize);
  const color = isDisabled ? 'textDisabled' : keyStyle.content;
  const borderRadius = isCompact ? radius.md : radius.xl;
  const backgroundColor = keyStyle.background && colors[keyStyle.background];

  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onPress()}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onLongPress={isRepeating ? startRepeating : undefined}
      style={styles.fill}
    >
      <Animated.View style={[styles.surface, { borderRadius, backgroundColor }, surfaceStyle]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { borderRadius, backgroundColor: colors.textPrimary },
            overlayStyle,
          ]}
        />
        {icon ? (
          <Icon
            icon={icon}
            size={variant === 'digit' ? size - 3 : size}
            color={color}
            strokeWidth={2}
          />
        ) : (
          <Text
            variant="keyLabel"
            size={size}
            weight={keyStyle.weight}
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            selectable={false}
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // adjustsFontSizeToFit does not scale a fixed line height.
  label: { lineHeight: undefined },
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
