import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { describeValue, getExactValue } from '../../../components/numbers/exactValue';
import { ExpressionText } from '../../../components/numbers/ExpressionText';
import { FinalResult } from '../../../components/numbers/FinalResult';
import { fitFontSize, measureText } from '../../../components/numbers/textMetrics';
import { useEntrance } from '../../../components/numbers/useEntrance';
import { useFontScale } from '../../../components/numbers/useFontScale';
import { useAnnouncement } from '../../../components/structure';
import { formatExpression, formatValue } from '../../../engine';
import { useEditorActions } from '../../../state/editor/EditorProvider';
import type { Calculation } from '../../../state/editor/editorStore';
import { useFormatOptions, useSettings } from '../../../state/settings/useSettings';
import { spacing } from '../../../theme';
import type { DisplayMetrics } from './displayMetrics';

const GROW_DURATION_MS = 240;
/** The result grows from about the size of the live result. */
const INITIAL_SCALE = 0.5;
const MIN_CAPTION_SIZE = 14;
const MAX_CAPTION_RATIO = 0.7;

interface CalculationViewProps {
  calculation: Calculation;
  width: number;
  metrics: DisplayMetrics;
  onOpenMenu: () => void;
  onOpenResult: () => void;
}

/** The final result of Equals, under the expression that produced it. */
export function CalculationView(props: CalculationViewProps): ReactNode {
  const { calculation, width, metrics, onOpenMenu, onOpenResult } = props;
  const { reopenExpression } = useEditorActions();
  const options = useFormatOptions();
  const hasFractions = useSettings((settings) => settings.fractions);
  const fontScale = useFontScale('displayLarge');
  const { progress, isMotionReduced } = useEntrance(GROW_DURATION_MS);
  const growStyle = useAnimatedStyle(() => {
    const scale = INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get();
    return isMotionReduced ? { opacity: progress.get() } : { transform: [{ scale }] };
  });

  const formatted = formatValue(calculation.value, options);
  const description = describeValue(formatted, hasFractions ? getExactValue(formatted) : null);
  useAnnouncement(`Result: ${description}`);

  const expressionText = formatExpression(calculation.source, options);
  const expressionWidth = measureText(expressionText, 'displaySmall');
  // The caption stays smaller than a long result that has shrunk to fit.
  const resultWidth = measureText(formatted.text, 'displayLarge');
  const captionWidth = Math.max(expressionWidth, resultWidth / MAX_CAPTION_RATIO);
  const captionSize = fitFontSize(captionWidth, width, MIN_CAPTION_SIZE, metrics.captionSize);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Edit ${expressionText}`}
        hitSlop={{ top: spacing.xxl }}
        onPress={reopenExpression}
        onLongPress={onOpenMenu}
        style={({ pressed }) => [styles.spaced, pressed && styles.pressed]}
      >
        <ExpressionText
          source={calculation.source}
          variant="displaySmall"
          size={captionSize}
          allowFontScaling={false}
          color="textSecondary"
          align="right"
          hasAccentOperators={false}
          numberOfLines={metrics.isTall ? 2 : 1}
        />
      </Pressable>
      <Pressable
        testID="final-result"
        role="button"
        aria-label={`Result: ${description}`}
        accessibilityHint="Shows more digits and Copy"
        onPress={onOpenResult}
        onLongPress={onOpenMenu}
        style={({ pressed }) => [styles.spaced, pressed && styles.pressed]}
      >
        <Animated.View style={[styles.result, growStyle]}>
          <FinalResult
            formatted={formatted}
            size={metrics.resultSize / fontScale}
            isSingleLine={!metrics.isTall}
          />
        </Animated.View>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.xs },
  pressed: { opacity: 0.6 },
  result: { transformOrigin: 'right bottom', userSelect: 'none' },
});
