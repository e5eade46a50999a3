import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import {
  type FontWeight,
  getInputTextStyle,
  getTextStyle,
  type TextVariant,
  useMaxFontScale,
  useTheme,
} from '../../theme';

/** Android opens no keyboard for an input that takes focus before its modal's window has it. */
const ANDROID_AUTO_FOCUS_DELAY_MS = 250;

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  weight?: FontWeight;
  size?: number;
  ref?: Ref<NativeTextInput>;
}

/** A borderless themed input. Autocorrect and autocapitalization are off unless passed. */
export function TextInput({
  label,
  variant = 'body',
  weight,
  size,
  autoFocus = false,
  ref,
  style,
  ...props
}: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as NativeTextInput);

  const isAndroid = Platform.OS === 'android';
  // State, because autoFocus applies only at mount.
  const [hasDelayedFocus] = useState(autoFocus && isAndroid);
  useEffect(() => {
    if (!hasDelayedFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasDelayedFocus]);

  const getStyle = props.multiline ? getTextStyle : getInputTextStyle;
  return (
    <NativeTextInput
      ref={inputRef}
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus && !isAndroid}
      cursorColor={colors.accent}
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textSecondary}
      // Android fills a selection with the opaque color, while iOS applies its own transparency.
      selectionColor={isAndroid ? colors.chartMuted : colors.accent}
      selectionHandleColor={colors.accent}
      style={[
        getStyle(variant, { weight, size }),
        { color: colors.textPrimary, padding: 0, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
