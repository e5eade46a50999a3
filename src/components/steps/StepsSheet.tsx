import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValue, type Step, type Value } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { spacing, useLayout } from '../../theme';
import { Text } from '../controls';
import { ExpressionText } from '../numbers/ExpressionText';
import { FinalResult } from '../numbers/FinalResult';
import { BottomSheet } from '../structure';
import { StepList } from './StepList';

interface StepsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Engine source text. */
  source: string;
  steps: Step[];
  value: Value;
}

export function StepsSheet({ isOpen, onClose, source, steps, value }: StepsSheetProps): ReactNode {
  const options = useFormatOptions();
  const { isCompact } = useLayout();
  const result = (
    <View style={styles.resultRow}>
      <Text variant="headline">Result</Text>
      <FinalResult
        formatted={formatValue(value, options)}
        size={isCompact ? 30 : 42}
        isSingleLine
        style={styles.result}
      />
    </View>
  );

  return (
    <BottomSheet title="Steps" isOpen={isOpen} onClose={onClose} footer={result}>
      <ExpressionText
        source={source}
        variant="value"
        size={17}
        weight={400}
        color="textSecondary"
        hasAccentOperators={false}
        style={styles.expression}
      />
      <StepList steps={steps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  expression: { paddingHorizontal: spacing.xs },
  resultRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  result: { flex: 1 },
});
