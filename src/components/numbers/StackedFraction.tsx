import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, useTheme } from '../../theme';
import { Numeral } from './Numeral';
import { measureText } from './textMetrics';

/** In em. */
const BAR_OVERHANG = 0.12;
const BAR_THICKNESS = 0.07;
const SIGN_GAP = 0.14;
const MIN_BAR_THICKNESS = 1.5;

interface StackedFractionProps {
  numerator: ReactNode;
  denominator: string;
  /** The size of the numerator and the denominator. */
  fontSize: number;
  isNegative?: boolean;
  color?: ColorToken;
}

/** Returns the width of a StackedFraction in em, given the width of its wider part. */
export function measureFraction(partWidthEm: number, isNegative: boolean): number {
  const signWidth = isNegative ? measureText('−', 'displayLarge') + SIGN_GAP : 0;
  return signWidth + partWidthEm + 2 * BAR_OVERHANG;
}

export function StackedFraction({
  numerator,
  denominator,
  fontSize,
  isNegative = false,
  color = 'accent',
}: StackedFractionProps): ReactNode {
  const { colors } = useTheme();
  const isText = typeof numerator === 'string';
  const barStyle = {
    height: Math.max(MIN_BAR_THICKNESS, BAR_THICKNESS * fontSize),
    marginVertical: BAR_THICKNESS * fontSize,
    marginHorizontal: -BAR_OVERHANG * fontSize,
    backgroundColor: colors[color],
  };
  return (
    <View
      accessible={isText}
      aria-label={isText ? `${isNegative ? '−' : ''}${numerator} over ${denominator}` : undefined}
      style={[styles.row, { gap: SIGN_GAP * fontSize }]}
    >
      {isNegative && (
        <Numeral size={fontSize} color={color}>
          −
        </Numeral>
      )}
      <View style={[styles.stack, { paddingHorizontal: BAR_OVERHANG * fontSize }]}>
        {isText ? (
          <Numeral size={fontSize} color={color}>
            {numerator}
          </Numeral>
        ) : (
          numerator
        )}
        <View style={[styles.bar, barStyle]} />
        <Numeral size={fontSize} color={color}>
          {denominator}
        </Numeral>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { alignItems: 'center' },
  bar: { alignSelf: 'stretch', borderRadius: 1 },
});
