import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FormattedValue } from '../../engine';
import { DoubleUnderline } from './DoubleUnderline';
import type { ExactValue } from './exactValue';
import { ExactValueView, measureExactValue } from './ExactValueView';
import { Numeral } from './Numeral';
import { fitFontSize, measureText } from './textMetrics';

const MIN_FONT_SIZE = 12;
/** The exact value and the = or ≈ sign, relative to the decimal's font size. */
const COMPANION_SCALE = 0.56;
const SIGN_SCALE = 0.72;
const MAX_COMPANION_FONT_SIZE = 34;
const GAP_EM = 0.24;
/** An exact value is left out when it would shrink the decimal below this size. */
const MIN_FONT_SIZE_WITH_EXACT_VALUE = 19;

interface DecimalRowProps {
  formatted: FormattedValue;
  exact: ExactValue | null;
  availableWidth: number;
  maxFontSize: number;
  /** A live value is grey and light; a final one is underlined. */
  emphasis: 'live' | 'normal' | 'final';
}

function fitRow(props: DecimalRowProps, exact: ExactValue | null): number {
  const { formatted, availableWidth, maxFontSize, emphasis } = props;
  const decimalWidth = measureText(
    formatted.text,
    emphasis === 'live' ? 'displaySmall' : 'displayLarge',
  );
  const hasSign = exact !== null || formatted.isRounded;
  const signWidth = hasSign ? measureText('=', 'displayLarge') * SIGN_SCALE + GAP_EM : 0;
  const exactWidth = exact ? measureExactValue(exact) * COMPANION_SCALE + GAP_EM : 0;
  const rowWidth = decimalWidth + signWidth + exactWidth;
  return fitFontSize(rowWidth, availableWidth, MIN_FONT_SIZE, maxFontSize);
}

/** A decimal on one fitted line, after its exact value and an = or ≈ sign. */
export function DecimalRow(props: DecimalRowProps): ReactNode {
  const { formatted, emphasis, maxFontSize } = props;
  const isLive = emphasis === 'live';
  const hasRoomForExact =
    fitRow(props, props.exact) >= Math.min(MIN_FONT_SIZE_WITH_EXACT_VALUE, Math.floor(maxFontSize));
  const exact = hasRoomForExact ? props.exact : null;
  const fontSize = fitRow(props, exact);
  const companionSize = Math.min(fontSize * COMPANION_SCALE, MAX_COMPANION_FONT_SIZE);
  const signSize = Math.min(fontSize * SIGN_SCALE, MAX_COMPANION_FONT_SIZE);
  const variant = isLive ? 'displaySmall' : 'displayLarge';

  return (
    <View style={[styles.row, { gap: GAP_EM * fontSize }]}>
      {exact && <ExactValueView exact={exact} fontSize={companionSize} color="accent" />}
      {(exact !== null || formatted.isRounded) && (
        <Numeral size={signSize} weight={400} color="textSecondary">
          {formatted.isRounded ? '≈' : '='}
        </Numeral>
      )}
      <View style={styles.decimal}>
        <Numeral variant={variant} size={fontSize} color={isLive ? 'textSecondary' : 'textPrimary'}>
          {formatted.mantissa}
          {formatted.exponent !== null && (
            <Numeral variant={variant} size={fontSize} color="accent">
              {formatted.exponent}
            </Numeral>
          )}
        </Numeral>
        {emphasis === 'final' && <DoubleUnderline />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  // The padding keeps commas clear of the underline.
  decimal: { flexShrink: 1, paddingVertical: 2 },
});
