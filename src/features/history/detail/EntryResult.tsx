import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { FinalResult } from '../../../components/numbers/FinalResult';
import { FittedText } from '../../../components/numbers/FittedText';
import { StatisticRow, type Statistic } from '../../../components/tools/StatisticRow';
import type { HistoryEntry } from '../../../db/history/historyEntry';
import { formatExpression } from '../../../engine';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing, useLayout } from '../../../theme';
import { formatEntryResult } from '../entryDisplay';

const COMPACT_RESULT_SIZE = 44;

export function CalculationResult({ entry }: { entry: HistoryEntry }): ReactNode {
  const formatOptions = useFormatOptions();
  const { isCompact } = useLayout();
  return (
    <View style={[styles.container, styles.calculation, !isCompact && styles.spacious]}>
      <FittedText
        text={formatExpression(entry.expression, formatOptions)}
        variant="displaySmall"
        size={isCompact ? 22 : 26}
        minFontSize={17}
        color="textSecondary"
        align="right"
      />
      <FinalResult
        formatted={formatEntryResult(entry, formatOptions)}
        size={isCompact ? COMPACT_RESULT_SIZE : undefined}
      />
    </View>
  );
}

interface CaptionedResultProps {
  entry: HistoryEntry;
  caption: string | undefined;
  statistics: readonly Statistic[];
}

/** The result of a question or a tool, under its input and caption. */
export function CaptionedResult({ entry, caption, statistics }: CaptionedResultProps): ReactNode {
  const formatOptions = useFormatOptions();
  const { isCompact } = useLayout();
  const size = isCompact ? COMPACT_RESULT_SIZE : undefined;
  const formatted = formatEntryResult(entry, formatOptions);
  return (
    <View style={styles.container}>
      {entry.kind === 'ai' && (
        <Text
          selectable
          variant="title"
          weight={500}
          size={isCompact ? 17 : 19}
          style={styles.question}
        >
          {entry.input}
        </Text>
      )}
      {caption ? (
        <Text variant="label" color="textSecondary">
          {caption}
        </Text>
      ) : null}
      {entry.resultFormat === 'text' ? (
        <FittedText
          text={formatted.text}
          variant="displayMedium"
          size={size}
          minFontSize={20}
          isFinal
          style={styles.textResult}
        />
      ) : (
        <FinalResult formatted={formatted} variant="displayMedium" size={size} align="left" />
      )}
      {entry.resultUnit ? (
        <Text variant="value" color="textSecondary" style={styles.secondary}>
          {entry.resultUnit}
        </Text>
      ) : null}
      {entry.kind === 'tool' && (
        <Text selectable color="textSecondary" style={styles.secondary}>
          {entry.input}
        </Text>
      )}
      {statistics.length > 0 && (
        <View style={styles.secondary}>
          <StatisticRow statistics={statistics} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xxl, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  calculation: { gap: spacing.xs },
  spacious: { paddingTop: 36, paddingBottom: 32 },
  question: { marginBottom: spacing.lg },
  textResult: { marginBottom: spacing.sm },
  secondary: { marginTop: spacing.sm + 2 },
});
