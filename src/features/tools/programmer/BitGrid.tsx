import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../../../components/controls';
import { isBitSet } from '../../../math/bitwise/int64';
import { createThemedStyles, spacing } from '../../../theme';
import { listBitRows, startsNibble } from './bitRows';

const BIT_ROWS = listBitRows(16);
const CELL_HEIGHT = 22;
const ROW_GAP = 5;

export const BIT_GRID_HEIGHT = BIT_ROWS.length * (CELL_HEIGHT + ROW_GAP) + 2 * spacing.sm;

const BitCell = memo(function BitCell({
  isSet,
  hasGap,
}: {
  isSet: boolean;
  hasGap: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isSet && styles.setCell, hasGap && styles.nibbleStart]}>
      <Text
        variant="monospace"
        size={12}
        weight={isSet ? 600 : 400}
        color={isSet ? 'onAccent' : 'textSecondary'}
        allowFontScaling={false}
      >
        {isSet ? '1' : '0'}
      </Text>
    </View>
  );
});

/** All 64 bits at a glance. The cells are too small to tap, so the whole grid opens the editor. */
export function BitGrid({ value, onPress }: { value: bigint; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label="Edit bits"
      onPress={onPress}
      style={({ pressed }) => [styles.grid, pressed && styles.pressed]}
    >
      {BIT_ROWS.map((bitIndexes) => (
        <View key={bitIndexes[0]} aria-hidden style={styles.row}>
          <Text
            variant="monospace"
            size={11}
            color="textSecondary"
            allowFontScaling={false}
            style={styles.index}
          >
            {bitIndexes[0]}
          </Text>
          {bitIndexes.map((bitIndex, columnIndex) => (
            <BitCell
              key={bitIndex}
              isSet={isBitSet(value, bitIndex)}
              hasGap={startsNibble(columnIndex)}
            />
          ))}
        </View>
      ))}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    height: BIT_GRID_HEIGHT,
    justifyContent: 'center',
    gap: ROW_GAP,
    paddingHorizontal: spacing.md,
  },
  pressed: { opacity: 0.6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  index: { width: spacing.xxl },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    backgroundColor: colors.surfaceBase,
  },
  setCell: { backgroundColor: colors.accent },
  nibbleStart: { marginLeft: spacing.sm },
}));
