import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { useFormatOptions } from '../../../state/settings/useSettings';
import { type FieldController, useActiveFieldActions } from './activeField';
import { toDisplayText, toggleSign, toStoredText } from './numberText';
import { useVisibleError } from './useVisibleError';

/** The symbols of a field that needs neither operators nor other keys. */
export const NO_SYMBOLS: readonly string[] = [];

export interface FieldBinding {
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
}

export interface ToolField {
  /** Spread these on a TextInput or TextField. */
  inputProps: Pick<
    TextInputProps,
    'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'onSelectionChange' | 'keyboardType'
  > & {
    ref: RefObject<TextInput | null>;
  };
  isFocused: boolean;
  visibleError: string | undefined;
  /** Replaces the selection with text, and focuses the input. */
  insertText: (text: string) => void;
}

/**
 * Connects a text input to the keyboard toolbar and times its error. symbols is a module-level
 * list of the toolbar's keys; without it the toolbar offers arithmetic operators.
 */
export function useToolField(
  { value, onChangeText, errorMessage }: FieldBinding,
  symbols?: readonly string[],
): ToolField {
  const { activateField, releaseField } = useActiveFieldActions();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  // Offsets count from the end of the text, where an insertion leaves them unchanged.
  const selectionRef = useRef({ startOffset: 0, endOffset: 0 });
  const bindingRef = useRef({ value, onChangeText });
  useEffect(() => {
    bindingRef.current = { value, onChangeText };
  });

  const controller = useMemo<FieldController>(() => {
    function replaceText(text: string): void {
      bindingRef.current.onChangeText(text);
      inputRef.current?.focus();
    }
    return {
      symbols,
      focus: () => inputRef.current?.focus(),
      toggleSign: () => replaceText(toggleSign(bindingRef.current.value)),
      insertText: (insertedText) => {
        const text = bindingRef.current.value;
        const { startOffset, endOffset } = selectionRef.current;
        selectionRef.current = { startOffset: endOffset, endOffset };
        replaceText(
          text.substring(0, text.length - startOffset) +
            insertedText +
            text.substring(text.length - endOffset),
        );
      },
    };
  }, [symbols]);

  // An input that unmounts while focused emits no blur event.
  useEffect(() => () => releaseField(controller), [controller, releaseField]);

  return {
    isFocused,
    visibleError: useVisibleError(errorMessage, value, isFocused),
    insertText: controller.insertText,
    inputProps: {
      ref: inputRef,
      value,
      onChangeText: (text) => {
        bindingRef.current = { value: text, onChangeText };
        selectionRef.current.startOffset = selectionRef.current.endOffset;
        onChangeText(text);
      },
      onFocus: () => {
        setIsFocused(true);
        activateField(controller);
      },
      onBlur: () => {
        setIsFocused(false);
        releaseField(controller);
      },
      onSelectionChange: ({ nativeEvent: { selection } }) => {
        const { length } = bindingRef.current.value;
        selectionRef.current = {
          startOffset: Math.max(0, length - selection.start),
          endOffset: Math.max(0, length - selection.end),
        };
      },
    },
  };
}

/** useToolField with the decimal pad, the user's decimal mark and digit grouping. */
export function useNumberField({ value, onChangeText, errorMessage }: FieldBinding): ToolField {
  const formatOptions = useFormatOptions();
  const field = useToolField({
    value: toDisplayText(value, formatOptions),
    onChangeText: (text) => onChangeText(toStoredText(text, value, formatOptions)),
    errorMessage,
  });
  return { ...field, inputProps: { ...field.inputProps, keyboardType: 'decimal-pad' } };
}
