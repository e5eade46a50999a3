import { Rational } from '../../engine';
import { SCALE_WORDS, SMALL_NUMBER_WORDS } from './numberWords';
import { joinAlternatives, matchAt } from './searchText';

export interface NumberReading {
  value: Rational;
  /** Index after the last character. */
  end: number;
}

const SMALL_NUMBERS = joinAlternatives(SMALL_NUMBER_WORDS.keys());
const SCALES = joinAlternatives(SCALE_WORDS.keys());
const DIGITS_PATTERN = /(?:\d+(?:_+\d+)*(?:\.\d+)?|\.\d+)(?:e[+-]?\d{1,3}(?!\d))?/y;
const SMALL_NUMBER_PATTERN = new RegExp(`[ -]?(${SMALL_NUMBERS})\\b`, 'y');
const SCALE_PATTERN = new RegExp(`[ -]?(${SCALES})\\b(?! total)`, 'y');
const ARTICLE_BEFORE_SCALE_PATTERN = new RegExp(`a(?= (?:${SCALES})\\b)`, 'y');
const BARE_SCALE_PATTERN = /(?=(?:hundred|thousand|million|billion)\b)/y;
const REMAINDER_SEPARATOR_PATTERN = /(?: and)? /y;
const SPOKEN_DECIMALS_PATTERN = new RegExp(` point((?: (?:${SMALL_NUMBERS}|\\d+)\\b)+)`, 'y');
const SMALLEST_TENS_VALUE = 20;

function readDigits(text: string, index: number): NumberReading | null {
  const match = matchAt(DIGITS_PATTERN, text, index);
  return (
    match && { value: Rational.parse(match[0].replace(/_/g, '')), end: index + match[0].length }
  );
}

/** Reads `seven` or `sixty-eight`. */
function readSmallNumber(text: string, index: number): NumberReading | null {
  const match = matchAt(SMALL_NUMBER_PATTERN, text, index);
  if (!match) return null;
  const value = SMALL_NUMBER_WORDS.get(match[1]) ?? 0;
  const end = index + match[0].length;
  const unitsMatch = value >= SMALLEST_TENS_VALUE ? matchAt(SMALL_NUMBER_PATTERN, text, end) : null;
  const units = SMALL_NUMBER_WORDS.get(unitsMatch?.[1] ?? '') ?? 0;
  if (!unitsMatch || units < 1 || units > 9) return { value: Rational.of(value), end };
  return { value: Rational.of(value + units), end: end + unitsMatch[0].length };
}

function appendSpokenDecimals(text: string, whole: NumberReading): NumberReading {
  const match = whole.value.isInteger() ? matchAt(SPOKEN_DECIMALS_PATTERN, text, whole.end) : null;
  if (!match) return whole;
  const digits = match[1]
    .trim()
    .split(' ')
    .map((word) => SMALL_NUMBER_WORDS.get(word) ?? word)
    .reduce<string>(
      // "point twenty five" is .25
      (prefix, next) => (/[2-9]0$/.test(prefix) ? prefix.slice(0, -1) : prefix) + String(next),
      '',
    );
  const decimals = Rational.parse(`0.${digits}`);
  return { value: whole.value.add(decimals), end: whole.end + match[0].length };
}

/** Reads the `twelve` of `a hundred and twelve`, or the `200 thousand` of `1 million 200 thousand`. */
function readRemainder(text: string, index: number, scale: number): NumberReading | null {
  const separator = matchAt(REMAINDER_SEPARATOR_PATTERN, text, index);
  if (!separator || scale < 100) return null;
  const start = index + separator[0].length;
  const digits = readDigits(text, start);
  const head = digits ?? readSmallNumber(text, start);
  if (!head) return null;
  const remainder = applyScales(text, head, scale);
  const isSeparateNumber = digits !== null && remainder.end === digits.end;
  const nextScale = SCALE_WORDS.get(matchAt(SCALE_PATTERN, text, remainder.end)?.[1] ?? '');
  // "two hundred and three hundred" is two numbers.
  if (isSeparateNumber || nextScale === scale) return null;
  return remainder.value.compare(Rational.of(scale)) < 0 ? remainder : null;
}

/** Extends reading over the following scale words that are below scaleLimit. */
export function applyScales(
  text: string,
  reading: NumberReading,
  scaleLimit = Infinity,
): NumberReading {
  const match = matchAt(SCALE_PATTERN, text, reading.end);
  const scale = SCALE_WORDS.get(match?.[1] ?? '') ?? Infinity;
  if (!match || scale >= scaleLimit) return reading;
  const value = reading.value.multiply(Rational.of(scale));
  const end = reading.end + match[0].length;
  const remainder = readRemainder(text, end, scale);
  const scaled = remainder
    ? { value: value.add(remainder.value), end: remainder.end }
    : { value, end };
  return applyScales(text, scaled, scaleLimit);
}

/** Reads `12.5`, `sixty-eight`, `3.5 billion` or `a dozen`. Digit groups are joined by `_`. */
export function readCardinal(text: string, index: number): NumberReading | null {
  const implicitOne =
    matchAt(ARTICLE_BEFORE_SCALE_PATTERN, text, index) ?? matchAt(BARE_SCALE_PATTERN, text, index);
  const head = implicitOne
    ? { value: Rational.ONE, end: index + implicitOne[0].length }
    : (readDigits(text, index) ?? readSmallNumber(text, index));
  if (!head) return null;
  const scaled = applyScales(text, head);
  return applyScales(text, appendSpokenDecimals(text, scaled));
}
