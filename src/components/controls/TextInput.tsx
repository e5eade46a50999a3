import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import {
  type FontWeight,
  getInputTextStyle,
  getMaxFontScale,
  getTextStyle,
  type TextVariant,
  useTheme,
} from '../../theme';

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
  style,
  ...props
}: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const getStyle = props.multiline ? getTextStyle : getInputTextStyle;
  return (
    <NativeTextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      cursorColor={colors.accent}
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      style={[
        getStyle(variant, { weight, size }),
        { color: colors.textPrimary, padding: 0, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
