import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TextInput } from '../../../components/controls';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { type ColorToken, type FontWeight, sizes, spacing, useTheme } from '../../../theme';
import { typesetFormula } from '../form/formulaText';
import { AccentedOperators } from '../layout/AccentedOperators';
import { toDisplayText, toStoredText } from './numberText';
import { type FieldBinding, type ToolField, useToolField } from './useToolField';

/** useToolField with the user's decimal mark. symbols is a module-level list of toolbar keys. */
export function useFormulaField(
  { value, onChangeText, errorMessage }: FieldBinding,
  symbols: readonly string[],
): ToolField {
  const formatOptions = useFormatOptions();
  const binding = {
    value: toDisplayText(value, formatOptions),
    onChangeText: (text: string) => onChangeText(toStoredText(text, value, formatOptions)),
    errorMessage,
  };
  return useToolField(binding, symbols);
}

interface FormulaInputProps {
  field: ToolField;
  label: string;
  placeholder: string;
  size: number;
  weight?: FontWeight;
  color?: ColorToken;
  /** The color behind the input, which the typeset text needs in order to cover it. */
  background: ColorToken;
  hasAccentedOperators?: boolean;
  autoFocus?: boolean;
  onFocus?: () => void;
}

/** Shows the text as typed while it is edited, and typeset otherwise. */
export function FormulaInput(props: FormulaInputProps): ReactNode {
  const { field, label, placeholder, size, weight = 400, color, background, autoFocus } = props;
  const { colors } = useTheme();
  const { inputProps, isFocused } = field;
  const typesetText = typesetFormula(inputProps.value ?? '');
  return (
    <View style={styles.container}>
      <TextInput
        {...inputProps}
        label={label}
        placeholder={placeholder}
        size={size}
        weight={weight}
        autoFocus={autoFocus}
        returnKeyType="done"
        spellCheck={false}
        onFocus={(event) => {
          inputProps.onFocus?.(event);
          props.onFocus?.();
        }}
        style={styles.input}
      />
      {!isFocused && typesetText !== '' && (
        <View aria-hidden style={[styles.typeset, { backgroundColor: colors[background] }]}>
          <Text size={size} weight={weight} color={color} numberOfLines={3}>
            {props.hasAccentedOperators ? <AccentedOperators text={typesetText} /> : typesetText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  input: { width: '100%', minHeight: sizes.touchTarget },
  typeset: {
    width: '100%',
    marginLeft: '-100%',
    justifyContent: 'center',
    paddingTop: spacing.xs + 1,
    paddingBottom: spacing.xs - 1,
    pointerEvents: 'none',
  },
});
