import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError, Stepper, Text } from '../../../components/controls';
import { MAX_PEOPLE_COUNT } from '../../../math/finance';
import { sizes, spacing, useLayout } from '../../../theme';
import { NumberCell } from '../fields/NumberCell';
import { type FieldBinding, useNumberField } from '../fields/useToolField';

const DIGIT_WIDTH = 13;
const MAX_CELL_WIDTH = 96;

interface PeopleFieldProps extends FieldBinding {
  /** What the buttons step from: null while the text is empty or invalid. */
  peopleCount: number | null;
}

/** A stepper whose value can also be typed, for a large party. */
export function PeopleField({ peopleCount, ...binding }: PeopleFieldProps): ReactNode {
  const { fontScale } = useLayout();
  const field = useNumberField(binding);
  const cellWidth = Math.min(
    MAX_CELL_WIDTH,
    sizes.touchTarget + spacing.md + DIGIT_WIDTH * Math.max(0, binding.value.length - 2),
  );
  return (
    <View>
      <View style={styles.row}>
        <Text aria-hidden>People</Text>
        <Stepper
          label="people"
          value={peopleCount ?? 0}
          min={1}
          max={MAX_PEOPLE_COUNT}
          onChange={(count) => binding.onChangeText(String(count))}
        >
          <NumberCell
            field={field}
            label="People"
            align="center"
            fontSize={20}
            isPlain
            style={{ width: cellWidth * Math.max(1, fontScale) }}
          />
        </Stepper>
      </View>
      {field.visibleError ? <FieldError message={field.visibleError} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
