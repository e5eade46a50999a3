import { formatInteger, type FormatOptions, type Rational } from '../../../engine';
import type { WrittenFraction } from '../../../math/fractions/fractionArithmetic';
import { toMixedNumber } from '../../../math/fractions/mixedNumber';
import type { RepeatingDecimal } from '../../../math/fractions/repeatingDecimal';

/** Returns "19/12", or "3" when the denominator is 1. */
export function formatFraction(
  { numerator, denominator }: WrittenFraction,
  options: FormatOptions,
): string {
  const numeratorText = formatInteger(numerator, options);
  return denominator === 1n
    ? numeratorText
    : `${numeratorText}/${formatInteger(denominator, options)}`;
}

/** Returns "1 7/12", or null when value is an integer or a proper fraction. */
export function formatMixedNumber(value: Rational, options: FormatOptions): string | null {
  const mixedNumber = toMixedNumber(value);
  if (mixedNumber.whole === 0n || mixedNumber.numerator === 0n) return null;
  const whole = formatInteger(mixedNumber.whole, options);
  return `${mixedNumber.isNegative ? '−' : ''}${whole} ${formatFraction(mixedNumber, options)}`;
}

/** Returns "0.1(6)". */
export function formatRepeatingDecimal(decimal: RepeatingDecimal, options: FormatOptions): string {
  const { isNegative, integerDigits, fixedDigits, repetend } = decimal;
  const integerText = (isNegative ? '−' : '') + formatInteger(BigInt(integerDigits), options);
  return `${integerText}${options.decimalSeparator}${fixedDigits}(${repetend})`;
}
