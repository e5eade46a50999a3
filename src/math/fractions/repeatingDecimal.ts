import type { Rational } from '../../engine';

const PARENTHESIZED_PATTERN = /^([+-]?)(\d*)[.,](\d*)\((\d+)\)$/;
const ELLIPSIS_PATTERN = /^([+-]?)(\d*)[.,](\d*?)(\d+?)\4+(?:\.\.\.|…)$/;
/** ELLIPSIS_PATTERN backtracks in cubic time, so longer text is not matched. */
const MAX_ELLIPSIS_TEXT_LENGTH = 100;
const MAX_TEXT_LENGTH = 2000;

export interface RepeatingDecimal {
  isNegative: boolean;
  integerDigits: string;
  /** The decimals before the repetend. */
  fixedDigits: string;
  /** The digits that repeat; empty when the decimal terminates. */
  repetend: string;
}

/** Parses `0.1(6)`, or `0.1666...` with the repetend at least twice. Null for any other text. */
export function parseRepeatingDecimal(text: string): RepeatingDecimal | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const compactText = text.replace(/\s/g, '').replace(/[−–—]/g, '-');
  const match =
    PARENTHESIZED_PATTERN.exec(compactText) ??
    (compactText.length <= MAX_ELLIPSIS_TEXT_LENGTH ? ELLIPSIS_PATTERN.exec(compactText) : null);
  if (!match) return null;
  const [, sign, integerDigits, fixedDigits, repetend] = match;
  return { isNegative: sign === '-', integerDigits: integerDigits || '0', fixedDigits, repetend };
}

/** Returns decimal as an unreduced fraction: 0.1(6) is (16 - 1) / 90. repetend must not be empty. */
export function toUnreducedFraction(decimal: RepeatingDecimal): {
  numerator: bigint;
  denominator: bigint;
} {
  const { isNegative, integerDigits, fixedDigits, repetend } = decimal;
  const leadingDigits = integerDigits + fixedDigits;
  const magnitude = BigInt(leadingDigits + repetend) - BigInt(leadingDigits);
  return {
    numerator: isNegative ? -magnitude : magnitude,
    denominator: BigInt('9'.repeat(repetend.length) + '0'.repeat(fixedDigits.length)),
  };
}

/** Expands value by long division. Null when that takes more than maxDecimalCount decimals. */
export function toRepeatingDecimal(
  value: Rational,
  maxDecimalCount: number,
): RepeatingDecimal | null {
  const { numerator, denominator } = value.abs();
  const remainders: bigint[] = [];
  let decimals = '';
  let remainder = numerator % denominator;
  while (remainder !== 0n && !remainders.includes(remainder)) {
    if (decimals.length === maxDecimalCount) return null;
    remainders.push(remainder);
    decimals += (remainder * 10n) / denominator;
    remainder = (remainder * 10n) % denominator;
  }

  const repetendIndex = remainder === 0n ? decimals.length : remainders.indexOf(remainder);
  return {
    isNegative: value.sign() < 0,
    integerDigits: String(numerator / denominator),
    fixedDigits: decimals.slice(0, repetendIndex),
    repetend: decimals.slice(repetendIndex),
  };
}
