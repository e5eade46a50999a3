import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatValue, type Step, type Value } from '../../engine';
import { useFormatOptions, useSettings } from '../../state/settings/useSettings';
import { spacing, useLayout } from '../../theme';
import { Chip, Text } from '../controls';
import { Explanation } from '../explanation/Explanation';
import { ExpressionText } from '../numbers/ExpressionText';
import { FinalResult } from '../numbers/FinalResult';
import { BottomSheet } from '../structure';
import { StepList } from './StepList';

interface StepsProps {
  /** Engine source text. */
  source: string;
  steps: Step[];
}

interface StepsSheetProps extends StepsProps {
  value: Value;
  isOpen: boolean;
  onClose: () => void;
}

export function StepsSheet({ isOpen, onClose, source, steps, value }: StepsSheetProps): ReactNode {
  return (
    <BottomSheet
      title="Steps"
      isOpen={isOpen}
      onClose={onClose}
      footer={<ResultRow value={value} />}
    >
      <StepsContent source={source} steps={steps} />
    </BottomSheet>
  );
}

function StepsContent({ source, steps }: StepsProps): ReactNode {
  const formatOptions = useFormatOptions();
  const isAssistantEnabled = useSettings((settings) => settings.aiEnabled);
  const { isLargeText } = useLayout();
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      <View style={[styles.expressionRow, isLargeText && styles.stackedExpressionRow]}>
        <ExpressionText
          source={source}
          size={17}
          color="textSecondary"
          hasAccentOperators={false}
          numberOfLines={4}
          style={!isLargeText && styles.fill}
        />
        {isAssistantEnabled && !isExplaining && (
          <Chip
            label="Explain"
            icon={MessageCircle}
            background="surfaceRaised"
            onPress={() => setIsExplaining(true)}
          />
        )}
      </View>
      {isExplaining && <Explanation topic={{ kind: 'calculation', steps, formatOptions }} />}
      <StepList steps={steps} />
    </>
  );
}

function ResultRow({ value }: { value: Value }): ReactNode {
  const formatted = formatValue(value, useFormatOptions());
  const { isCompact } = useLayout();
  return (
    <View style={[styles.resultRow, isCompact && styles.compactResultRow]}>
      <Text variant="headline">Result</Text>
      <FinalResult
        formatted={formatted}
        size={isCompact ? 30 : 42}
        isSingleLine
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  expressionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xs,
    paddingTop: spacing.xs,
  },
  stackedExpressionRow: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  compactResultRow: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  resultRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
