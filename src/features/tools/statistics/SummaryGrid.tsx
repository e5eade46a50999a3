import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { ListGroup, SectionHeader } from '../../../components/structure';
import { sizes, spacing, useLayout } from '../../../theme';
import type { DetailRow } from '../form/toolEvaluation';
import { DetailList } from '../layout/DetailList';

/** Each row holds one or two statistics. A pair too long for one line takes two. */
export function SummaryGrid({ rows }: { rows: DetailRow[][] }): ReactNode {
  const { isLargeText } = useLayout();
  if (isLargeText) return <DetailList title="Summary" rows={rows.flat()} />;
  return (
    <View>
      <SectionHeader title="Summary" />
      <ListGroup>
        {rows.map((cells) => (
          <View key={cells[0].label} style={styles.row}>
            {cells.map(({ label, value }) => (
              <View key={label} accessible style={styles.cell}>
                <Text size={15} color="textSecondary">
                  {label}
                </Text>
                <Text weight={600} style={styles.value}>
                  {value}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.xs },
  cell: {
    flexGrow: 1,
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: sizes.row - spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    padding: spacing.md,
  },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
