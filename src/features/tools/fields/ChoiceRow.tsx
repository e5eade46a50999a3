import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Option, SegmentedControl, Text } from '../../../components/controls';
import { sizes, spacing } from '../../../theme';

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of a ListGroup with a segmented control, which moves under the label when it must. */
export function ChoiceRow<Value>(props: ChoiceRowProps<Value>): ReactNode {
  return (
    <View style={styles.row}>
      <Text aria-hidden style={styles.label}>
        {props.label}
      </Text>
      <SegmentedControl {...props} style={styles.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: 6 },
  control: { flexGrow: 1, flexShrink: 1 },
});
