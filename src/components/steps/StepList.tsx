import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatStep, getStepSource, type Step } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Text } from '../controls';
import { ExpressionText } from '../numbers/ExpressionText';
import { fitFontSize, getFontSize, measureText } from '../numbers/textMetrics';
import { useContainerWidth } from '../numbers/useContainerWidth';
import { useFontScale } from '../numbers/useFontScale';
import { formatValueWithRelation } from '../numbers/valueText';
import { ListGroup, ListRow } from '../structure';
import { describeStep } from './describeStep';

/** An expression can have 1,000 steps, which would take seconds to mount at once. */
const PAGE_SIZE = 50;
const MIN_FONT_SIZE = 12;
/** A row's padding, its step number, and the gap after it. */
const ROW_CHROME_WIDTH = 76;

export function StepList({ steps }: { steps: readonly Step[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [width, handleLayout] = useContainerWidth();
  return (
    <ListGroup onLayout={handleLayout}>
      {steps.slice(0, visibleCount).map((step, index) => (
        <StepRow
          key={index}
          step={step}
          stepNumber={index + 1}
          contentWidth={width - ROW_CHROME_WIDTH}
        />
      ))}
      {steps.length > visibleCount && (
        <ListRow
          title="Show more steps"
          titleColor="accent"
          titleWeight={600}
          value={`${steps.length - visibleCount} left`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}

interface StepRowProps {
  step: Step;
  stepNumber: number;
  contentWidth: number;
}

function StepRow({ step, stepNumber, contentWidth }: StepRowProps): ReactNode {
  const styles = useStyles();
  const options = useFormatOptions();
  const fontScale = useFontScale('value');
  const resultText = formatValueWithRelation(step.result, options);
  // The text shrinks until no number has to break across lines.
  const words = [...formatStep(step, options).split(' '), resultText];
  const widestWord = Math.max(...words.map((word) => measureText(word, 'value')));
  const size = fitFontSize(
    widestWord * fontScale,
    contentWidth,
    MIN_FONT_SIZE,
    getFontSize('value'),
  );
  return (
    <View accessible style={styles.row}>
      <View style={styles.stepNumber}>
        <Text variant="captionSmall" size={13} weight={600} color="textSecondary">
          {stepNumber}
        </Text>
      </View>
      <View style={styles.content}>
        <View style={styles.operation}>
          <ExpressionText source={getStepSource(step)} variant="value" size={size} weight={400} />
          <Text variant="caption" color="textSecondary">
            {describeStep(step, options)}
          </Text>
        </View>
        <Text variant="value" size={size} weight={600} align="right" style={styles.result}>
          {resultText}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.row + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceBase,
  },
  // A long result wraps to its own line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  operation: { maxWidth: '100%' },
  result: { maxWidth: '100%', marginLeft: 'auto' },
}));
