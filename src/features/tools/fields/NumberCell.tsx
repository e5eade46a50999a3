import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { InputTouchOverlay, Text, TextInput } from '../../../components/controls';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import type { ToolField } from './useToolField';

interface NumberCellProps {
  /** From useNumberField. The parent shows field.visibleError, where there is room for it. */
  field: ToolField;
  /** The accessible name. */
  label: string;
  /** A short visible label inside the cell. */
  caption?: string;
  placeholder?: string;
  align?: 'center' | 'right';
  fontSize?: number;
  /** Drops the cell's fill. */
  isPlain?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A compact number input inside a card, for grids and multi-field rows. */
export function NumberCell({
  field,
  label,
  caption,
  placeholder,
  align = 'right',
  fontSize = 17,
  isPlain = false,
  style,
}: NumberCellProps): ReactNode {
  const styles = useStyles();
  const { inputProps, isFocused, visibleError } = field;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputProps.ref.current?.focus()}
      style={[
        styles.cell,
        isPlain && styles.plain,
        isFocused && styles.focused,
        visibleError ? styles.invalid : null,
        style,
      ]}
    >
      {caption ? (
        <Text aria-hidden variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
      <TextInput
        {...inputProps}
        label={label}
        placeholder={placeholder}
        variant="value"
        size={fontSize}
        style={[styles.input, { textAlign: align }]}
      />
      {!isFocused && <InputTouchOverlay />}
    </Pressable>
  );
}

const RING_WIDTH = 2;

const useStyles = createThemedStyles((colors) => ({
  cell: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: RING_WIDTH,
    borderColor: colors.surfaceBase,
    backgroundColor: colors.surfaceBase,
  },
  plain: {
    paddingHorizontal: spacing.xs,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: sizes.touchTarget, marginVertical: -RING_WIDTH },
}));
