import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { spacing } from '../../../theme';
import { formatDay } from '../dateText';

export function DayHeader({ dayKey, todayKey }: { dayKey: string; todayKey: string }): ReactNode {
  const { name, date } = formatDay(dayKey, todayKey);
  return (
    <View accessible role="heading" aria-label={`${name}, ${date}`} style={styles.header}>
      <Text variant="headline">{name}</Text>
      <Text variant="caption" color="textSecondary">
        {date}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: 2,
  },
});
