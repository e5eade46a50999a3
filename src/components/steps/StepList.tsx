import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getStepSource, type Step } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Text } from '../controls';
import { ExpressionText } from '../numbers/ExpressionText';
import { ValueText } from '../numbers/ValueText';
import { ListGroup, ListRow } from '../structure';
import { describeStep } from './describeStep';

/** An expression can have 1,000 steps, which would take seconds to mount at once. */
const PAGE_SIZE = 50;

export function StepList({ steps }: { steps: readonly Step[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <ListGroup>
      {steps.slice(0, visibleCount).map((step, index) => (
        <StepRow key={index} step={step} stepNumber={index + 1} />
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

function StepRow({ step, stepNumber }: { step: Step; stepNumber: number }): ReactNode {
  const styles = useStyles();
  const options = useFormatOptions();
  return (
    <View accessible style={styles.row}>
      <View style={styles.stepNumber}>
        <Text variant="captionSmall" size={13} weight={600} color="textSecondary">
          {stepNumber}
        </Text>
      </View>
      <View style={styles.content}>
        <View style={styles.operation}>
          <ExpressionText source={getStepSource(step)} variant="value" weight={400} />
          <Text variant="caption" color="textSecondary">
            {describeStep(step, options)}
          </Text>
        </View>
        <ValueText value={step.result} weight={600} align="right" style={styles.result} />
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
