import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { ListGroup, SectionHeader } from '../../../components/structure';
import { sizes, spacing } from '../../../theme';
import type { DetailRow } from '../form/toolEvaluation';

interface DetailListProps {
  title: string;
  /** Nothing is drawn without rows. */
  rows: readonly DetailRow[] | undefined;
}

/** A titled group of read-only rows, such as "How it’s solved". */
export function DetailList({ title, rows }: DetailListProps): ReactNode {
  if (!rows?.length) return null;
  return (
    <View>
      <SectionHeader title={title} />
      <ListGroup>
        {rows.map(({ label, value, unit }, index) => (
          <View key={index} accessible style={styles.row}>
            <Text size={15} color="textSecondary">
              {label}
            </Text>
            <Text weight={500} style={styles.value}>
              {value}
              {unit ? <Text variant="caption" color="textSecondary">{`  ${unit}`}</Text> : null}
            </Text>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row - spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1, marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
