import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';

import { sizes, spacing, useLayout } from '../../theme';
import { FieldError } from './FieldError';
import { InputTouchOverlay } from './InputTouchOverlay';
import { RowOutline } from './RowOutline';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  /** Shown under the label. */
  caption?: string;
  /** A unit after the value. */
  suffix?: string;
  errorMessage?: string | null;
}

/** A list row with a label, a right-aligned input, a focus ring and an error beneath. */
export function TextField({
  caption,
  suffix,
  errorMessage,
  ref,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { isLargeText } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as NativeTextInput);

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.row, isLargeText && styles.stacked]}
      >
        {isFocused || errorMessage ? <RowOutline isInvalid={Boolean(errorMessage)} /> : null}
        <View style={!isLargeText && styles.inlineLabels}>
          <Text aria-hidden>{inputProps.label}</Text>
          {caption ? (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </View>
        <View style={[styles.valueGroup, !isLargeText && styles.inlineValueGroup]}>
          <TextInput
            ref={inputRef}
            variant="value"
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, !isLargeText && styles.inlineInput, style]}
          />
          {suffix ? (
            <Text variant="label" weight={400} size={15} color="textSecondary">
              {suffix}
            </Text>
          ) : null}
          {!isFocused && <InputTouchOverlay />}
        </View>
      </Pressable>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: spacing.md },
  inlineLabels: { maxWidth: '60%' },
  valueGroup: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineValueGroup: { flex: 1 },
  input: { flex: 1, minHeight: sizes.touchTarget },
  inlineInput: { textAlign: 'right' },
});
