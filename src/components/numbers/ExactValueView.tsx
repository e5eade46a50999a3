import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../../theme';
import type { ExactValue } from './exactValue';
import { Numeral } from './Numeral';
import { measureRadical, Radical } from './Radical';
import { measureFraction, StackedFraction } from './StackedFraction';
import { measureText } from './textMetrics';

interface ExactValueViewProps {
  exact: ExactValue;
  fontSize: number;
  color: ColorToken;
}

function getCoefficientText({ isNegative, numerator, hasPi, denominator }: ExactValue): string {
  const sign = isNegative && denominator === null ? '−' : '';
  return `${sign}${numerator}${hasPi ? 'π' : ''}`;
}

/** Returns the width of an ExactValueView in em. */
export function measureExactValue(exact: ExactValue): number {
  const { radicand, denominator, isNegative } = exact;
  const numeratorWidth =
    measureText(getCoefficientText(exact), 'displayLarge') +
    (radicand === null ? 0 : measureRadical(radicand));
  if (denominator === null) return numeratorWidth;
  const denominatorWidth = measureText(denominator, 'displayLarge');
  return measureFraction(Math.max(numeratorWidth, denominatorWidth), isNegative);
}

export function ExactValueView({ exact, fontSize, color }: ExactValueViewProps): ReactNode {
  const { radicand, denominator, isNegative } = exact;
  const coefficientText = getCoefficientText(exact);
  const numerator = (
    <View style={styles.row}>
      <Numeral size={fontSize} color={color}>
        {coefficientText}
      </Numeral>
      {radicand !== null && <Radical radicand={radicand} fontSize={fontSize} color={color} />}
    </View>
  );
  if (denominator === null) return numerator;
  return (
    <StackedFraction
      numerator={radicand === null ? coefficientText : numerator}
      denominator={denominator}
      isNegative={isNegative}
      fontSize={fontSize}
      color={color}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
