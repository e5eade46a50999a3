import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { FormattedValue } from '../../engine';
import { useSettings } from '../../state/settings/useSettings';
import { spacing, type TextVariant } from '../../theme';
import { DecimalRow } from './DecimalRow';
import { DOUBLE_UNDERLINE_HEIGHT, DoubleUnderline } from './DoubleUnderline';
import { describeValue, type ExactValue, getExactValue } from './exactValue';
import { ExactValueView, measureExactValue } from './ExactValueView';
import { Numeral } from './Numeral';
import { fitFontSize, getFontSize, measureText } from './textMetrics';
import { useContainerWidth } from './useContainerWidth';
import { useFontScale } from './useFontScale';

/** A radical wider than this, in em, is harder to read than its decimal, so the decimal leads. */
const MAX_LEADING_RADICAL_WIDTH = 3.4;
/** A stacked radical's font size, relative to a one-line radical of the same height. */
const STACKED_RADICAL_SCALE = 0.5;
const MIN_FONT_SIZE = 13;
const SECONDARY_FONT_SIZE = 22;

interface FinalResultProps {
  formatted: FormattedValue;
  variant?: TextVariant;
  /** The largest font size, where it differs from the variant's. */
  size?: number;
  align?: 'left' | 'right';
  /** Draws the double underline. */
  isFinal?: boolean;
  /** Puts a radical's decimal beside it instead of beneath it. */
  isSingleLine?: boolean;
  /** Inside a row, pass flex: 1; the result is fitted to the container's width. */
  style?: StyleProp<ViewStyle>;
}

/** A result with its fraction or radical, as the Fractions setting allows. It never truncates. */
export function FinalResult({
  formatted,
  variant = 'displayLarge',
  size = getFontSize(variant),
  align = 'right',
  isFinal = true,
  isSingleLine = false,
  style,
}: FinalResultProps): ReactNode {
  const [availableWidth, handleLayout] = useContainerWidth();
  const maxFontSize = size * useFontScale('displayLarge');
  const exact = useSettings((settings) => settings.fractions) ? getExactValue(formatted) : null;
  const isRadicalLeading =
    exact?.radicand != null && measureExactValue(exact) <= MAX_LEADING_RADICAL_WIDTH;
  const rowProps = { formatted, availableWidth, maxFontSize };

  return (
    <View
      accessible
      aria-label={describeValue(formatted, exact)}
      onLayout={handleLayout}
      style={[styles.container, align === 'left' ? styles.left : styles.right, style]}
    >
      {isRadicalLeading ? (
        <RadicalResult
          {...rowProps}
          exact={exact}
          align={align}
          isFinal={isFinal}
          isSingleLine={isSingleLine}
        />
      ) : (
        <View style={styles.underlined}>
          <DecimalRow {...rowProps} exact={exact} emphasis={isFinal ? 'final' : 'normal'} />
        </View>
      )}
    </View>
  );
}

interface RadicalResultProps {
  formatted: FormattedValue;
  exact: ExactValue;
  availableWidth: number;
  maxFontSize: number;
  align: 'left' | 'right';
  isFinal: boolean;
  isSingleLine: boolean;
}

function RadicalResult(props: RadicalResultProps): ReactNode {
  const { formatted, exact, availableWidth, maxFontSize, align, isFinal, isSingleLine } = props;
  const radicalWidthEm = measureExactValue(exact);
  const radicalSize = fitFontSize(
    radicalWidthEm,
    isSingleLine ? availableWidth / 2 : availableWidth,
    MIN_FONT_SIZE,
    exact.denominator === null ? maxFontSize : maxFontSize * STACKED_RADICAL_SCALE,
  );
  const decimalText = isSingleLine ? `${formatted.text} ≈` : `≈ ${formatted.text}`;
  const decimalSize = fitFontSize(
    measureText(decimalText, 'displaySmall'),
    isSingleLine ? availableWidth - radicalWidthEm * radicalSize - spacing.md : availableWidth,
    MIN_FONT_SIZE,
    SECONDARY_FONT_SIZE,
  );
  const stackStyle = [styles.stack, align === 'left' ? styles.left : styles.right];

  return (
    <View style={isSingleLine ? styles.singleLine : stackStyle}>
      <View style={styles.underlined}>
        <ExactValueView exact={exact} fontSize={radicalSize} color="textPrimary" />
        {isFinal && <DoubleUnderline />}
      </View>
      <Numeral variant="displaySmall" size={decimalSize} color="textSecondary">
        {decimalText}
      </Numeral>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  underlined: { maxWidth: '100%', marginBottom: DOUBLE_UNDERLINE_HEIGHT },
  stack: { gap: spacing.sm },
  singleLine: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.md },
});
