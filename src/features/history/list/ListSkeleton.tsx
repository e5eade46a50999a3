import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../../theme';
import { ROW_HEIGHT } from './HistoryRow';

const INPUT_BAR_WIDTHS = ['45%', '70%', '35%', '55%'] as const;

export function ListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading history" style={styles.container}>
      {INPUT_BAR_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.bar, styles.icon]} />
          <View style={styles.text}>
            <View style={[styles.bar, { width }]} />
            <View style={[styles.bar, styles.metadata]} />
          </View>
          <View style={[styles.bar, styles.result]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { height: 14, borderRadius: radius.xs, backgroundColor: colors.surfaceBase },
  icon: { width: 24, height: 24 },
  text: { flex: 1, gap: spacing.sm },
  metadata: { width: 64, height: 10 },
  result: { width: 64, height: 22 },
}));
