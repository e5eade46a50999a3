import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, useTheme } from '../../theme';
import { Text } from '../controls';

interface LegendLabelProps {
  label: string;
  /** The color of the chart series that the label names. */
  swatch?: ColorToken;
}

export function LegendLabel({ label, swatch }: LegendLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {swatch && <View style={[styles.swatch, { backgroundColor: colors[swatch] }]} />}
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: 3 },
  label: { flexShrink: 1 },
});
