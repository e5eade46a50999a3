import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorToken,
  type FontWeight,
  getTextStyle,
  type TextVariant,
  useMaxFontScale,
  useTheme,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  /** Font size in points, where it differs from the variant's. */
  size?: number;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  size,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        getTextStyle(variant, { weight, size }),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
