import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, spacing, useLayout } from '../../theme';
import { Text } from '../controls';
import { LegendLabel } from './LegendLabel';

export interface Statistic {
  label: string;
  value: string;
  swatch?: ColorToken;
}

/** Secondary results side by side, or one a line with large text. */
export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  const { isLargeText, isCompact } = useLayout();
  return (
    <View style={!isLargeText && styles.columns}>
      {statistics.map(({ label, value, swatch }) => (
        <View key={label} accessible style={isLargeText ? styles.line : styles.column}>
          <LegendLabel label={label} swatch={swatch} />
          <Text
            variant="headline"
            size={isCompact ? 15 : undefined}
            style={[styles.value, isLargeText && styles.lineValue]}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  column: { flexGrow: 1, maxWidth: '100%' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  lineValue: { maxWidth: '100%', marginLeft: 'auto' },
  value: { fontVariant: ['tabular-nums'] },
});
