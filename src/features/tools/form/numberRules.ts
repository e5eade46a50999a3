import { Rational } from '../../../engine';

/** What a number field accepts. */
export interface NumberRule {
  /** Names the field in prompts: "Enter the {noun} to see…". */
  noun: string;
  /** Returns a message that says what is allowed, or null when value is valid. */
  validate?: (value: Rational) => string | null;
  /** When true, "6 %" is 6 and not 0.06. */
  isPercent?: boolean;
  /** Matches the field's own unit at the end of pasted text, as in "30 years". */
  unitPattern?: RegExp;
  /** Makes the field optional. */
  emptyValue?: Rational;
}

export const YEARS_PATTERN = /(?<=\d\s?)(years?|yrs?)\.?\s*$/i;
const PERCENT_WORDS_PATTERN = /(?<=[\d%]\s?)(per ?cent|apr|p\.a\.)\s*$/i;

/** Keeps every amount within the digits that compounding guarantees. */
const MAX_AMOUNT = Rational.of(10n ** 15n);

export function isInRange(value: Rational, min: number, max: number): boolean {
  return value.compare(Rational.of(min)) >= 0 && value.compare(Rational.of(max)) <= 0;
}

/** An amount of money: 0 or more, or at least one cent when isPositive. */
export function createAmountRule(noun: string, { isPositive = false } = {}): NumberRule {
  return {
    noun,
    validate: (value) => {
      if (isPositive && value.toScaledInteger(2) <= 0n) return 'Enter an amount above 0.';
      if (value.sign() < 0) return 'Enter an amount of 0 or more.';
      return value.compare(MAX_AMOUNT) > 0 ? 'Enter an amount up to 1 quadrillion.' : null;
    },
  };
}

/** min and max are integers, and both are allowed. */
export function createPercentRule(noun: string, min: number, max: number): NumberRule {
  const message = `Enter a ${noun} from ${String(min).replace('-', '−')} to ${max}%.`;
  return {
    noun,
    isPercent: true,
    unitPattern: PERCENT_WORDS_PATTERN,
    validate: (value) => (isInRange(value, min, max) ? null : message),
  };
}

/** For a share of a price that is divided out again, which 100% makes impossible. */
export function createPartialPercentRule(noun: string): NumberRule {
  const message = `Enter a ${noun} of 0 or more and below 100%.`;
  return {
    ...createPercentRule(noun, 0, 100),
    validate: (value) =>
      value.sign() >= 0 && value.compare(Rational.HUNDRED) < 0 ? null : message,
  };
}

/** Returns rule with an empty field read as 0. */
export function makeOptional(rule: NumberRule): NumberRule {
  return { ...rule, emptyValue: Rational.ZERO };
}
