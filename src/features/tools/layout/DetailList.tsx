import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { FittedText } from '../../../components/numbers/FittedText';
import { ListGroup, SectionHeader } from '../../../components/structure';
import { sizes, spacing, useLayout } from '../../../theme';
import type { DetailRow } from '../form/toolEvaluation';

const MIN_STACKED_FONT_SIZE = 20;

interface DetailListProps {
  title: string;
  /** Nothing is drawn without rows. */
  rows: readonly DetailRow[] | undefined;
}

/** A titled group of read-only rows, such as "How it’s solved". */
export function DetailList({ title, rows }: DetailListProps): ReactNode {
  const { isLargeText } = useLayout();
  if (!rows?.length) return null;
  return (
    <View>
      <SectionHeader title={title} />
      <ListGroup>
        {rows.map(({ label, value, unit }, index) => (
          <View key={index} accessible style={[styles.row, !isLargeText && styles.inlineRow]}>
            <Text size={15} color="textSecondary">
              {label}
            </Text>
            {isLargeText ? (
              <FittedText
                text={unit ? `${value} ${unit}` : value}
                variant="body"
                weight={500}
                minFontSize={MIN_STACKED_FONT_SIZE}
              />
            ) : (
              <Text weight={500} style={styles.value}>
                {value}
                {unit ? <Text variant="caption" color="textSecondary">{`  ${unit}`}</Text> : null}
              </Text>
            )}
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row - spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  inlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1, marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
