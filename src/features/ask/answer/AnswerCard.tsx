import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Answer } from '../../../assistant/answer/answer';
import { formatAnswerResult, isAnswerRounded } from '../../../assistant/answer/formatAnswer';
import { Icon, Text } from '../../../components/controls';
import {
  DOUBLE_UNDERLINE_HEIGHT,
  DoubleUnderline,
} from '../../../components/numbers/DoubleUnderline';
import { ExpressionText } from '../../../components/numbers/ExpressionText';
import { Numeral } from '../../../components/numbers/Numeral';
import { fitFontSize, getFontSize, measureText } from '../../../components/numbers/textMetrics';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import { useEntrance } from '../../../components/numbers/useEntrance';
import { useFontScale } from '../../../components/numbers/useFontScale';
import { useAnnouncement } from '../../../components/structure';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing, useLayout } from '../../../theme';

const MIN_FONT_SIZE = 20;
const GROW_DURATION_MS = 240;
const INITIAL_SCALE = 0.8;
/** The ≈ sign's font size and width, relative to the result's font size. */
const SIGN_SCALE = 0.6;

export function AnswerCard({ question, answer }: { question: string; answer: Answer }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <Text
        size={isCompact ? 14 : 17}
        color="textSecondary"
        numberOfLines={2}
        style={styles.question}
      >
        {question}
      </Text>
      {answer.expression && (
        <ExpressionText
          source={answer.expression}
          variant="valueLarge"
          size={isCompact ? 18 : 24}
          weight={400}
          align="right"
        />
      )}
      <PrimaryResult answer={answer} />
      <View style={styles.provenance}>
        <Icon icon={CircleCheck} size={16} color="accent" />
        <Text variant="caption" weight={500} color="accent" style={styles.shrinking}>
          Worked out by the calculator
        </Text>
      </View>
    </View>
  );
}

/** The caption stands left of the result, and wraps above it when both do not fit. */
function PrimaryResult({ answer }: { answer: Answer }): ReactNode {
  const formatOptions = useFormatOptions();
  const { isCompact } = useLayout();
  const [availableWidth, handleLayout] = useContainerWidth();
  const { progress, isMotionReduced } = useEntrance(GROW_DURATION_MS);
  const text = formatAnswerResult(answer, formatOptions);
  const isRounded = isAnswerRounded(answer, formatOptions);
  const accessibleName = `${answer.caption}, ${isRounded ? 'approximately ' : ''}${text}`;
  useAnnouncement(accessibleName);

  const variant = isCompact ? 'displayMedium' : 'displayLarge';
  const maxFontSize = getFontSize(variant) * useFontScale(variant);
  const widthEm = measureText(text, variant) + (isRounded ? SIGN_SCALE : 0);
  const fontSize = fitFontSize(widthEm, availableWidth, MIN_FONT_SIZE, maxFontSize);
  const entranceStyle = useAnimatedStyle(() => {
    const scale = INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get();
    return { opacity: progress.get(), transform: [{ scale: isMotionReduced ? 1 : scale }] };
  });

  return (
    <View accessible aria-label={accessibleName} onLayout={handleLayout} style={styles.resultRow}>
      <Text variant="title" weight={500} size={isCompact ? 17 : 21} color="textSecondary">
        {answer.caption}
      </Text>
      <Animated.View style={[styles.result, entranceStyle]}>
        {isRounded && (
          <Numeral size={fontSize * SIGN_SCALE} weight={400} color="textSecondary">
            {'≈ '}
          </Numeral>
        )}
        <View style={styles.shrinking}>
          <Numeral size={fontSize} align="right">
            {text}
          </Numeral>
          <DoubleUnderline />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm },
  compactCard: { gap: spacing.xs },
  question: { marginBottom: 'auto' },
  resultRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    marginBottom: DOUBLE_UNDERLINE_HEIGHT + spacing.xs,
  },
  result: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    transformOrigin: 'right',
  },
  provenance: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 5 },
  shrinking: { flexShrink: 1 },
});
