import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FieldError, IconButton, Text } from '../../../components/controls';
import { radius, sizes, spacing, useTheme } from '../../../theme';
import { useActiveField } from '../fields/activeField';
import { FocusRing } from '../fields/FocusRing';
import { FormulaInput, useFormulaField } from '../fields/FormulaInput';
import { FUNCTION_COLORS, type FunctionInput, getFunctionName } from './compileFunctions';

const FUNCTION_SYMBOLS = ['x', '^', '(', ')', '+', '−', '×', '÷', '√', 'π'];
const SWATCH_SIZE = 14;

interface FunctionRowProps {
  index: number;
  value: FunctionInput;
  errorMessage: string | undefined;
  isSelected: boolean;
  autoFocus: boolean;
  onChange: (value: FunctionInput) => void;
  onSelect: () => void;
  onRemove: () => void;
}

export function FunctionRow(props: FunctionRowProps): ReactNode {
  const { index, value, errorMessage, isSelected, autoFocus, onChange, onSelect, onRemove } = props;
  const { colors } = useTheme();
  const { text, isVisible } = value;
  const field = useFormulaField(
    { value: text, onChangeText: (newText) => onChange({ ...value, text: newText }), errorMessage },
    FUNCTION_SYMBOLS,
  );
  const isEditing = useActiveField() !== null && isSelected;
  const isRemovable = isEditing || errorMessage !== undefined || (text === '' && index > 0);
  const isHighlighted = isSelected && text !== '' && !field.isFocused && !field.visibleError;
  const background = isHighlighted ? 'accentSubtle' : 'surfaceRaised';
  const color = colors[FUNCTION_COLORS[index]];
  const name = `function ${index + 1}`;

  return (
    <View>
      <View style={[styles.row, { backgroundColor: colors[background] }]}>
        <Pressable
          role="radio"
          aria-label={`Select ${name}`}
          aria-checked={isSelected}
          onPress={onSelect}
          style={({ pressed }) => [styles.name, pressed && styles.pressed]}
        >
          <View
            style={[styles.swatch, { borderColor: color }, isVisible && { backgroundColor: color }]}
          />
          <Text color="textSecondary">{getFunctionName(index)} =</Text>
        </Pressable>
        <FormulaInput
          field={field}
          label={`Function ${index + 1}`}
          placeholder={index === 0 ? 'Try x^2 − 2' : 'Enter a function'}
          size={18}
          weight={500}
          color={isVisible ? 'textPrimary' : 'textSecondary'}
          background={background}
          autoFocus={autoFocus}
          onFocus={onSelect}
        />
        <IconButton
          iconSize={20}
          color="textSecondary"
          {...(isRemovable
            ? { icon: X, label: `Remove ${name}`, onPress: onRemove }
            : {
                icon: isVisible ? Eye : EyeOff,
                label: `${isVisible ? 'Hide' : 'Show'} ${name}`,
                onPress: () => onChange({ ...value, isVisible: !isVisible }),
              })}
        />
        <FocusRing field={field} />
      </View>
      {field.visibleError ? <FieldError message={field.visibleError} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  name: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  pressed: { opacity: 0.6 },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderWidth: 2, borderRadius: radius.full },
});
