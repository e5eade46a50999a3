import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken, FontWeight, TextVariant } from '../../theme';
import { DoubleUnderline } from './DoubleUnderline';
import { Numeral } from './Numeral';
import { fitFontSize, getFontSize, getLineHeight, measureText } from './textMetrics';
import { useContainerWidth } from './useContainerWidth';
import { useFontScale } from './useFontScale';

const DEFAULT_MIN_FONT_SIZE = 15;

interface FittedTextProps {
  text: string;
  variant: TextVariant;
  /** The largest font size, where it differs from the variant's. */
  size?: number;
  minFontSize?: number;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'left' | 'right';
  /** Draws the double underline. */
  isFinal?: boolean;
  /** Inside a row, pass flex: 1; the text is fitted to the container's width. */
  style?: StyleProp<ViewStyle>;
}

/** Text that shrinks to fit one line, and wraps below minFontSize. It never truncates. */
export function FittedText({
  text,
  variant,
  size = getFontSize(variant),
  minFontSize = DEFAULT_MIN_FONT_SIZE,
  color,
  weight,
  align = 'left',
  isFinal = false,
  style,
}: FittedTextProps): ReactNode {
  const [width, handleLayout] = useContainerWidth();
  const maxFontSize = size * useFontScale(variant);
  const fontSize = fitFontSize(measureText(text, variant), width, minFontSize, maxFontSize);
  const containerStyle: ViewStyle = {
    minHeight: getLineHeight(variant, maxFontSize),
    alignItems: align === 'left' ? 'flex-start' : 'flex-end',
  };
  return (
    <View onLayout={handleLayout} style={[styles.container, containerStyle, style]}>
      <View style={styles.content}>
        <Numeral variant={variant} size={fontSize} color={color} weight={weight} align={align}>
          {text}
        </Numeral>
        {isFinal && <DoubleUnderline />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
  content: { maxWidth: '100%' },
});
