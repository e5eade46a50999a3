import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DecimalRow } from '../../../components/numbers/DecimalRow';
import { describeValue, getExactValue } from '../../../components/numbers/exactValue';
import { useEntrance } from '../../../components/numbers/useEntrance';
import type { FormattedValue } from '../../../engine';
import { useSettings } from '../../../state/settings/useSettings';
import { sizes } from '../../../theme';

const FADE_DURATION_MS = 100;
/** A new value replaces the last one at this opacity, so that the line never blinks. */
const INITIAL_OPACITY = 0.4;

interface LiveResultProps {
  formatted: FormattedValue;
  width: number;
  fontSize: number;
  onPress: () => void;
}

export function LiveResult({ formatted, width, fontSize, onPress }: LiveResultProps): ReactNode {
  const exact = useSettings((settings) => settings.fractions) ? getExactValue(formatted) : null;
  const { progress } = useEntrance(FADE_DURATION_MS);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: INITIAL_OPACITY + (1 - INITIAL_OPACITY) * progress.get(),
  }));

  return (
    <Pressable
      testID="live-result"
      role="button"
      aria-label={`Live result: ${describeValue(formatted, exact)}`}
      accessibilityHint="Shows more digits and Copy"
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Animated.View style={fadeStyle}>
        <DecimalRow
          formatted={formatted}
          exact={exact}
          availableWidth={width}
          maxFontSize={fontSize}
          emphasis="live"
        />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
