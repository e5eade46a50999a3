import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleUnderline } from '../../../components/numbers/DoubleUnderline';
import { Numeral } from '../../../components/numbers/Numeral';
import { measureFraction, StackedFraction } from '../../../components/numbers/StackedFraction';
import { fitFontSize, measureText } from '../../../components/numbers/textMetrics';
import { useContainerWidth } from '../../../components/numbers/useContainerWidth';
import { formatInteger, type Rational } from '../../../engine';
import { toMixedNumber } from '../../../math/fractions/mixedNumber';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing, useLayout } from '../../../theme';

const MAX_FONT_SIZE = 40;
const COMPACT_MAX_FONT_SIZE = 28;
const MIN_FONT_SIZE = 14;
/** The mixed number is left out when it would shrink the result below this size. */
const MIN_FONT_SIZE_WITH_MIXED_NUMBER = 22;
/** Sizes relative to the improper fraction's. */
const WHOLE_SCALE = 1.2;
const PROPER_FRACTION_SCALE = 0.62;
const EQUALS_SCALE = 0.65;
const EQUALS_MARGIN_EM = 0.45;

function measureParts(texts: string[]): number {
  return Math.max(...texts.map((text) => measureText(text, 'displayLarge')));
}

/** A non-integer value as a stacked fraction and, when it is improper, as a mixed number too. */
export function FractionResult({
  value,
  isFinal,
}: {
  value: Rational;
  isFinal: boolean;
}): ReactNode {
  const options = useFormatOptions();
  const [width, handleLayout] = useContainerWidth();
  const maxFontSize = useLayout().isCompact ? COMPACT_MAX_FONT_SIZE : MAX_FONT_SIZE;
  const mixedNumber = toMixedNumber(value);
  const { isNegative } = mixedNumber;
  const numerator = formatInteger(value.abs().numerator, options);
  const denominator = formatInteger(value.denominator, options);
  const whole = (isNegative ? '−' : '') + formatInteger(mixedNumber.whole, options);

  const fractionEm = measureFraction(measureParts([numerator, denominator]), isNegative);
  const mixedNumberEm =
    2 * EQUALS_MARGIN_EM +
    EQUALS_SCALE * measureParts(['=']) +
    WHOLE_SCALE * measureParts([whole]) +
    PROPER_FRACTION_SCALE * measureFraction(measureParts([denominator]), false);
  const sharedSize = fitFontSize(fractionEm + mixedNumberEm, width, MIN_FONT_SIZE, maxFontSize);
  const hasMixedNumber = mixedNumber.whole > 0n && sharedSize >= MIN_FONT_SIZE_WITH_MIXED_NUMBER;
  const size = hasMixedNumber
    ? sharedSize
    : fitFontSize(fractionEm, width, MIN_FONT_SIZE, maxFontSize);

  return (
    <View onLayout={handleLayout} style={styles.row}>
      <View style={styles.fraction}>
        <StackedFraction
          numerator={numerator}
          denominator={denominator}
          isNegative={isNegative}
          fontSize={size}
          color="textPrimary"
        />
        {isFinal && <DoubleUnderline />}
      </View>
      {hasMixedNumber && (
        <>
          <Numeral
            size={size * EQUALS_SCALE}
            weight={400}
            color="textSecondary"
            style={{ marginHorizontal: size * EQUALS_MARGIN_EM }}
          >
            =
          </Numeral>
          <Numeral size={size * WHOLE_SCALE} color="accent">
            {whole}
          </Numeral>
          <StackedFraction
            numerator={formatInteger(mixedNumber.numerator, options)}
            denominator={denominator}
            fontSize={size * PROPER_FRACTION_SCALE}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  fraction: { flexShrink: 1 },
});
