import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { PressedOverlay, Text } from '../../../components/controls';
import { DoubleUnderline } from '../../../components/numbers/DoubleUnderline';
import { Numeral } from '../../../components/numbers/Numeral';
import { fitFontSize, measureText } from '../../../components/numbers/textMetrics';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import type { NumberBase } from '../../../math/bitwise/int64';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { BASE_LABELS, formatGroupedInt64 } from './programmerText';

const FONT_SIZE = 18;
const SELECTED_FONT_SIZE = 32;
const MIN_FONT_SIZE = 11;
export const SELECTED_BASE_ROW_HEIGHT = 56;

/** Starts a new line before the low 32 bits: eight groups of four digits. */
function breakAtHalfWord(binaryText: string): string {
  return binaryText.replace(/ (?=(\d{4} ){7}\d{4}$)/, '\n');
}

interface BaseRowProps {
  base: NumberBase;
  /** Null while the expression has an error. */
  value: bigint | null;
  isSelected: boolean;
  isFinal: boolean;
  onPress: () => void;
}

/** The value in one base. Pressing it selects the base, or copies the value once it is selected. */
export function BaseRow({ base, value, isSelected, isFinal, onPress }: BaseRowProps): ReactNode {
  const styles = useStyles();
  const options = useFormatOptions();
  const [width, handleLayout] = useContainerWidth();
  const text = value === null ? '–' : formatGroupedInt64(value, base, options);
  const maxFontSize = isSelected ? SELECTED_FONT_SIZE : FONT_SIZE;
  const size = fitFontSize(measureText(text, 'monospace'), width, MIN_FONT_SIZE, maxFontSize);

  return (
    <Pressable
      role="radio"
      aria-label={`${BASE_LABELS[base]} ${text}`}
      aria-checked={isSelected}
      accessibilityHint={isSelected ? 'Copies the value' : undefined}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {({ pressed }) => (
        <>
          {pressed && <PressedOverlay borderRadius={radius.lg} />}
          <Text
            variant="captionSmall"
            size={12}
            weight={600}
            color={isSelected ? 'accent' : 'textSecondary'}
          >
            {BASE_LABELS[base]}
          </Text>
          <View onLayout={handleLayout} style={styles.value}>
            <View style={[styles.digits, isSelected && styles.selectedDigits]}>
              <Numeral
                variant="monospace"
                size={size}
                weight={isSelected ? 500 : 400}
                align="right"
              >
                {size === MIN_FONT_SIZE && base === 2 ? breakAtHalfWord(text) : text}
              </Numeral>
              {isSelected && isFinal && <DoubleUnderline />}
            </View>
          </View>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
  },
  selectedRow: { minHeight: SELECTED_BASE_ROW_HEIGHT, backgroundColor: colors.accentSubtle },
  value: { flex: 1, alignItems: 'flex-end' },
  digits: { maxWidth: '100%' },
  // Leaves room for the underline inside the row.
  selectedDigits: { marginBottom: spacing.xs },
}));
