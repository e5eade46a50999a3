import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { deserializeValue } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { sizes, spacing } from '../../theme';
import { PressedOverlay, Text } from '../controls';
import { formatValueWithRelation } from '../numbers/valueText';

interface InsertValueRowProps {
  /** The start of the accessible name. */
  name: string;
  label: ReactNode;
  storedText: string;
  /** A second control, after the value. */
  accessory?: ReactNode;
  onPress: () => void;
}

/** A named value that a tap inserts into the calculation. A long value moves under its label. */
export function InsertValueRow(props: InsertValueRowProps): ReactNode {
  const { name, label, storedText, accessory, onPress } = props;
  const valueText = formatValueWithRelation(deserializeValue(storedText), useFormatOptions());
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${name}, ${valueText}`}
        accessibilityHint="Inserts it into your calculation"
        onPress={onPress}
        style={[styles.target, { paddingRight: accessory ? spacing.xs : spacing.lg }]}
      >
        {({ pressed }) => (
          <>
            {pressed && <PressedOverlay borderRadius={0} />}
            {label}
            <Text variant="value" align="right" style={styles.value}>
              {valueText}
            </Text>
          </>
        )}
      </Pressable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: sizes.row + spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  value: { maxWidth: '100%', marginLeft: 'auto' },
});
