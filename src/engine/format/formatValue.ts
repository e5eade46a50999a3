import {
  getDecimalDigits,
  roundDigits,
  splitDigits,
  toDecimalText,
  type DecimalDigits,
} from '../numbers/digits';
import { getAbsoluteInteger } from '../numbers/integers';
import { Rational } from '../numbers/rational';
import { serializeValue } from '../numbers/storedText';
import { getExactRational, toValue, type Numeric } from '../numbers/value';
import { STORED_DIGIT_COUNT } from '../limits';
import {
  getMaxDigitCount,
  isAboveAutoRange,
  MAX_AUTO_EXPONENT,
  selectLayout,
  type DecimalSeparator,
  type FormatOptions,
  type Layout,
} from './notation';

interface FormattedFraction {
  isNegative: boolean;
  numerator: string;
  denominator: string;
}

interface FormattedExactForm {
  isNegative: boolean;
  /** The integer before π or the radical; empty when it is 1. */
  numerator: string;
  radicand: string | null;
  hasPi: boolean;
  denominator: string | null;
  /** The whole form on one line: `3√2/2`, `π/6`. */
  text: string;
}

interface FormattedDecimal {
  /** `mantissa` followed by `exponent`. */
  text: string;
  mantissa: string;
  /** Such as `E306`; null in plain notation. */
  exponent: string | null;
  isRounded: boolean;
}

export interface FormattedValue extends FormattedDecimal {
  fraction: FormattedFraction | null;
  exactForm: FormattedExactForm | null;
}

export const MINUS_SIGN = '−';

/** Limits the denominator of a displayed fraction, and each integer of an exact form. */
const MAX_FORM_INTEGER = 1_000_000n;
const MAX_FRACTION_NUMERATOR = 10n ** BigInt(MAX_AUTO_EXPONENT);
const MAX_FULL_INTEGER_DIGIT_COUNT = 1000;
/** When significant digits are requested, a smaller value is shown in scientific notation. */
const MIN_PLAIN_EXPONENT = -10;
const MAX_INPUT_TEXT_LENGTH = 60;

/** Returns the fraction on one line: `−1/3`. */
export function toFractionText({ isNegative, numerator, denominator }: FormattedFraction): string {
  return `${isNegative ? MINUS_SIGN : ''}${numerator}/${denominator}`;
}

export function groupDigits(digits: string, groupSeparator: string): string {
  if (groupSeparator === '' || digits.length <= 3) return digits;
  let text = digits.slice(0, ((digits.length - 1) % 3) + 1);
  for (let index = text.length; index < digits.length; index += 3) {
    text += groupSeparator + digits.slice(index, index + 3);
  }
  return text;
}

/** Shows every digit. */
export function formatInteger(value: bigint | number, options: FormatOptions): string {
  const digits = groupDigits(String(getAbsoluteInteger(BigInt(value))), options.groupSeparator);
  return value < 0 ? MINUS_SIGN + digits : digits;
}

function renderDigits(
  decimal: DecimalDigits,
  layout: Layout,
  options: FormatOptions,
): FormattedDecimal {
  const rounded = roundDigits(decimal, layout.digitCount);
  const parts = splitDigits(layout.isScientific ? { ...rounded, exponent: 0 } : rounded);
  const fractionPart = parts.fractionPart.padEnd(layout.minDecimalPlaces, '0');
  const mantissa =
    (rounded.isNegative ? MINUS_SIGN : '') +
    groupDigits(parts.integerPart, options.groupSeparator) +
    (fractionPart === '' ? '' : options.decimalSeparator + fractionPart);
  const exponent = layout.isScientific ? `E${rounded.exponent}`.replace('-', MINUS_SIGN) : null;
  return { text: mantissa + (exponent ?? ''), mantissa, exponent, isRounded: rounded.isRounded };
}

function formatDecimal(value: Numeric, options: FormatOptions): FormattedDecimal {
  const decimal = getDecimalDigits(value, getMaxDigitCount(options));
  return renderDigits(decimal, selectLayout(decimal, options), options);
}

function formatFraction(value: Numeric, options: FormatOptions): FormattedFraction | null {
  const rational = getExactRational(value);
  if (rational === null || rational.isInteger() || rational.denominator > MAX_FORM_INTEGER) {
    return null;
  }
  const numerator = getAbsoluteInteger(rational.numerator);
  if (numerator > MAX_FRACTION_NUMERATOR * rational.denominator) return null;
  return {
    isNegative: rational.sign() < 0,
    numerator: formatInteger(numerator, options),
    denominator: formatInteger(rational.denominator, options),
  };
}

function formatExactForm(numeric: Numeric, options: FormatOptions): FormattedExactForm | null {
  const value = toValue(numeric);
  if (value.kind !== 'exact' || getExactRational(value) !== null) return null;
  const magnitude = value.coefficient.abs();
  const integers = [magnitude.numerator, magnitude.denominator, BigInt(value.radicand)];
  if (integers.some((integer) => integer > MAX_FORM_INTEGER)) return null;

  const isNegative = value.coefficient.sign() < 0;
  const numerator = magnitude.numerator === 1n ? '' : formatInteger(magnitude.numerator, options);
  const radicand = value.hasPi ? null : formatInteger(value.radicand, options);
  const denominator = magnitude.isInteger() ? null : formatInteger(magnitude.denominator, options);
  const text =
    (isNegative ? MINUS_SIGN : '') +
    numerator +
    (radicand === null ? 'π' : `√${radicand}`) +
    (denominator === null ? '' : `/${denominator}`);
  return { isNegative, numerator, radicand, hasPi: value.hasPi, denominator, text };
}

function addExactForms(
  { text, mantissa, exponent, isRounded }: FormattedDecimal,
  value: Numeric,
  options: FormatOptions,
): FormattedValue {
  const fraction = formatFraction(value, options);
  const exactForm = formatExactForm(value, options);
  return { text, mantissa, exponent, isRounded, fraction, exactForm };
}

export function formatValue(value: Numeric, options: FormatOptions): FormattedValue {
  return addExactForms(formatDecimal(value, options), value, options);
}

/** Returns the decimal text alone. A `number` must be finite. */
export function formatNumber(value: Numeric | number, options: FormatOptions): string {
  const numeric = typeof value === 'number' ? Rational.fromNumber(value) : value;
  return formatDecimal(numeric, options).text;
}

/** Shows up to 50 significant digits, and an exact integer of up to 1,000 digits in full. */
export function formatMoreDigits(value: Numeric, options: FormatOptions): FormattedValue {
  const rational = getExactRational(value);
  const isShownInFull =
    rational?.isInteger() && rational.estimateLog10() < MAX_FULL_INTEGER_DIGIT_COUNT;
  const maxDigitCount = isShownInFull ? MAX_FULL_INTEGER_DIGIT_COUNT : STORED_DIGIT_COUNT;
  const decimal = getDecimalDigits(value, maxDigitCount);
  const digitCount = Math.min(maxDigitCount, decimal.reliableDigitCount);
  const isScientific = decimal.exponent >= digitCount || decimal.exponent < MIN_PLAIN_EXPONENT;
  const layout = { isScientific, digitCount, minDecimalPlaces: 0 };
  return addExactForms(renderDigits(decimal, layout, options), value, options);
}

/** Rounds to `digitCount` significant digits and drops trailing zeros. */
export function formatSignificant(
  value: Numeric,
  digitCount: number,
  options: FormatOptions,
): string {
  const decimal = getDecimalDigits(value, digitCount);
  const isScientific = isAboveAutoRange(decimal) || decimal.exponent < MIN_PLAIN_EXPONENT;
  return renderDigits(decimal, { isScientific, digitCount, minDecimalPlaces: 0 }, options).text;
}

/** Shows both decimals, and no currency symbol. */
export function formatMoney(value: Numeric, options: FormatOptions): string {
  return formatDecimal(value, { ...options, notation: 'fixed', precision: 2 }).text;
}

/** Formats 12.5 as `12.5%`, with at most two decimals. */
export function formatPercent(value: Numeric, options: FormatOptions): string {
  const percentOptions: FormatOptions = { ...options, notation: 'fixed', precision: 2 };
  const decimal = getDecimalDigits(value, getMaxDigitCount(percentOptions));
  const layout = { ...selectLayout(decimal, percentOptions), minDecimalPlaces: 0 };
  return `${renderDigits(decimal, layout, options).text}%`;
}

/** Returns editable text that parseNumberInput reads back, exactly when that text is short. */
export function toInputText(value: Numeric, decimalSeparator: DecimalSeparator): string {
  const exactText = toValue(value).kind === 'exact' ? serializeValue(value) : null;
  const isShort = exactText !== null && exactText.length <= MAX_INPUT_TEXT_LENGTH;
  const text = isShort ? exactText.replace(/^(-?)1\*/, '$1') : toDecimalText(value);
  return text.replace('.', decimalSeparator);
}
