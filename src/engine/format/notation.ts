import { getDecimalDigits, roundDigits, type DecimalDigits } from '../numbers/digits';
import type { ApproximateValue } from '../numbers/value';

export type Notation = 'auto' | 'scientific' | 'fixed';

export type DecimalSeparator = '.' | ',';

export interface FormatOptions {
  /** Decimal places, of the mantissa in scientific notation. */
  precision: number;
  /** Only fixed notation keeps trailing zeros. */
  notation: Notation;
  groupSeparator: '' | ',' | '.' | ' ';
  decimalSeparator: DecimalSeparator;
}

export const DEFAULT_FORMAT_OPTIONS: FormatOptions = {
  precision: 10,
  notation: 'auto',
  groupSeparator: ',',
  decimalSeparator: '.',
};

/** How one value is displayed. */
export interface Layout {
  isScientific: boolean;
  /** The significant digits that the value is rounded to; 0 or fewer for a tiny plain value. */
  digitCount: number;
  /** Trailing zeros pad the fraction to this length. */
  minDecimalPlaces: number;
}

/** Auto notation is scientific above 10^15. */
export const MAX_AUTO_EXPONENT = 15;
/** Fixed notation is scientific from 10^30, where 15 decimals would exceed the stored digits. */
const MAX_FIXED_EXPONENT = 29;
/** Reliable digits beyond the displayed ones that a live result needs. */
const GUARD_DIGIT_COUNT = 3;

/** Returns the most significant digits that `options` can display. */
export function getMaxDigitCount({ notation, precision }: FormatOptions): number {
  return (notation === 'fixed' ? MAX_FIXED_EXPONENT : MAX_AUTO_EXPONENT) + 1 + precision;
}

export function isAboveAutoRange({ digits, exponent, isRounded }: DecimalDigits): boolean {
  const isExactPowerOfTen = digits === '1' && !isRounded;
  return exponent > MAX_AUTO_EXPONENT || (exponent === MAX_AUTO_EXPONENT && !isExactPowerOfTen);
}

/** True when plain notation would show a nonzero value as 0, or drop most of its digits. */
function losesMostDigits(decimal: DecimalDigits, precision: number): boolean {
  if (decimal.exponent >= 0) return false;
  const plainDigitCount = decimal.exponent + 1 + precision;
  if (roundDigits(decimal, plainDigitCount).digits === '') return true;
  return 2 * plainDigitCount < Math.min(decimal.digits.length, precision);
}

function needsScientificNotation(decimal: DecimalDigits, options: FormatOptions): boolean {
  if (decimal.digits === '') return false;
  if (options.notation === 'scientific' || decimal.exponent >= decimal.reliableDigitCount)
    return true;
  if (options.notation === 'fixed') return decimal.exponent > MAX_FIXED_EXPONENT;
  return isAboveAutoRange(decimal) || losesMostDigits(decimal, options.precision);
}

export function selectLayout(decimal: DecimalDigits, options: FormatOptions): Layout {
  const { precision, notation } = options;
  if (needsScientificNotation(decimal, options)) {
    return { isScientific: true, digitCount: precision + 1, minDecimalPlaces: 0 };
  }
  const integerDigitCount = decimal.exponent + 1;
  const reliableDecimalPlaces = decimal.reliableDigitCount - integerDigitCount;
  return {
    isScientific: false,
    digitCount: integerDigitCount + precision,
    minDecimalPlaces: notation === 'fixed' ? Math.min(precision, reliableDecimalPlaces) : 0,
  };
}

/** True when every number within the error bound of `value` displays as the same text. */
export function isDisplayDetermined(value: ApproximateValue, options: FormatOptions): boolean {
  const decimal = getDecimalDigits(value, getMaxDigitCount(options));
  if (decimal.digits === '') return false;
  // The layout is selected as if every digit were reliable, as it is after a full evaluation.
  const { digitCount } = selectLayout({ ...decimal, reliableDigitCount: Infinity }, options);
  const isNearTie = digitCount >= 0 && decimal.digits.slice(digitCount) === '5';
  const requiredDigitCount = Math.max(digitCount, options.precision + 1) + GUARD_DIGIT_COUNT;
  return decimal.reliableDigitCount >= requiredDigitCount && !isNearTie;
}
