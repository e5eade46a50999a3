import { STORED_DIGIT_COUNT } from '../limits';
import { countReliableDigits, type Ball } from './ball';
import { getAbsoluteInteger, getPowerOfTen } from './integers';
import { Rational } from './rational';
import { getExactRational, toBall, toValue, type Numeric } from './value';

/** The decimal d.ddd × 10^exponent. */
export interface DecimalDigits {
  readonly isNegative: boolean;
  /** Significant digits with no trailing zeros; empty for zero. */
  readonly digits: string;
  readonly exponent: number;
  /** True when the digits are not exactly the value. */
  readonly isRounded: boolean;
  /** The number of leading digits that are known, trailing zeros included. */
  readonly reliableDigitCount: number;
}

/** An exact irrational value is converted at this precision, well above any displayed length. */
const CONVERSION_PRECISION = 64;
const MAX_RATIONAL_EXPONENT = 3000;
const MAX_PLAIN_TEXT_EXPONENT = 40;

const ZERO_DIGITS: DecimalDigits = {
  isNegative: false,
  digits: '',
  exponent: 0,
  isRounded: false,
  reliableDigitCount: Infinity,
};

function trimTrailingZeros(digits: string): string {
  let length = digits.length;
  while (digits[length - 1] === '0') length -= 1;
  return digits.slice(0, length);
}

/** Truncates, because rounding half away from zero depends only on the first dropped digit. */
function getRationalDigits(value: Rational, digitCount: number): DecimalDigits {
  if (value.isZero()) return ZERO_DIGITS;
  const decimalPlaces = digitCount + 1 - Math.floor(value.estimateLog10());
  const scale = getPowerOfTen(Math.abs(decimalPlaces));
  const magnitude = getAbsoluteInteger(value.numerator);
  const dividend = decimalPlaces > 0 ? magnitude * scale : magnitude;
  const divisor = decimalPlaces < 0 ? value.denominator * scale : value.denominator;
  const quotient = dividend / divisor;
  const digits = String(quotient);
  return {
    isNegative: value.numerator < 0n,
    digits: trimTrailingZeros(digits),
    exponent: digits.length - 1 - decimalPlaces,
    isRounded: quotient * divisor !== dividend,
    reliableDigitCount: Infinity,
  };
}

function getBallDigits(ball: Ball): DecimalDigits {
  const reliableDigitCount = Math.min(countReliableDigits(ball), STORED_DIGIT_COUNT);
  if (reliableDigitCount === 0 || ball.midpoint.isZero()) {
    return { ...ZERO_DIGITS, isRounded: true };
  }
  const [mantissa, exponent] = ball.midpoint.toExponential(reliableDigitCount - 1).split('e');
  return {
    isNegative: ball.midpoint.isNegative(),
    digits: trimTrailingZeros(mantissa.replace(/[-.]/g, '')),
    exponent: Number(exponent),
    isRounded: true,
    reliableDigitCount,
  };
}

/** Returns enough digits of `value` to round it to `digitCount` significant digits or fewer. */
export function getDecimalDigits(value: Numeric, digitCount: number): DecimalDigits {
  const rational = getExactRational(value);
  if (rational !== null) return getRationalDigits(rational, digitCount);
  return getBallDigits(toBall(toValue(value), CONVERSION_PRECISION));
}

/** Rounds half away from zero to `digitCount` significant digits, which may be 0 or negative. */
export function roundDigits(decimal: DecimalDigits, digitCount: number): DecimalDigits {
  const { digits } = decimal;
  if (digits.length <= digitCount || digits === '') return decimal;
  const roundsUp = digitCount >= 0 && digits[digitCount] >= '5';
  if (!roundsUp && digitCount <= 0) return { ...ZERO_DIGITS, isRounded: true };

  const keptDigits = digits.slice(0, digitCount);
  const roundedDigits = roundsUp ? String(BigInt(`0${keptDigits}`) + 1n) : keptDigits;
  return {
    isNegative: decimal.isNegative,
    digits: trimTrailingZeros(roundedDigits),
    exponent: decimal.exponent + roundedDigits.length - digitCount,
    isRounded: true,
    reliableDigitCount: decimal.reliableDigitCount,
  };
}

/** Splits the digits at the decimal point. */
export function splitDigits(decimal: DecimalDigits): { integerPart: string; fractionPart: string } {
  const { digits, exponent } = decimal;
  if (exponent < 0) return { integerPart: '0', fractionPart: '0'.repeat(-exponent - 1) + digits };
  return {
    integerPart: digits.slice(0, exponent + 1).padEnd(exponent + 1, '0'),
    fractionPart: digits.slice(exponent + 1),
  };
}

/** Returns ungrouped ASCII text such as `-12.5`, with an exponent beyond 1E±40. */
export function toDecimalText(value: Numeric, significantDigits = 30): string {
  const decimal = roundDigits(getDecimalDigits(value, significantDigits), significantDigits);
  const isPlain = Math.abs(decimal.exponent) <= MAX_PLAIN_TEXT_EXPONENT;
  const { integerPart, fractionPart } = splitDigits(
    isPlain ? decimal : { ...decimal, exponent: 0 },
  );
  const magnitude = fractionPart === '' ? integerPart : `${integerPart}.${fractionPart}`;
  return `${decimal.isNegative ? '-' : ''}${magnitude}${isPlain ? '' : `E${decimal.exponent}`}`;
}

/** Returns `value` itself when it is rational, and otherwise up to 50 of its digits. */
export function toRational(value: Numeric): Rational {
  const rational = getExactRational(value);
  if (rational !== null) return rational;
  const { isNegative, digits, exponent } = getDecimalDigits(value, STORED_DIGIT_COUNT);
  if (Math.abs(exponent) > MAX_RATIONAL_EXPONENT) {
    throw new RangeError(`value must be within 1E±${MAX_RATIONAL_EXPONENT}, got 1E${exponent}`);
  }
  const magnitude = Rational.fromScaledInteger(BigInt(`0${digits}`), digits.length - 1 - exponent);
  return isNegative ? magnitude.negate() : magnitude;
}
