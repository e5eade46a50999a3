import { getExactRational, Rational } from '../../../engine';
import type { WrittenFraction } from '../../../math/fractions/fractionArithmetic';
import { fromMixedNumber } from '../../../math/fractions/mixedNumber';
import type { ToolInputs } from '../../../tool-catalog';
import type { FormReader } from '../form/FormReader';

export type OperandSide = 'left' | 'right';

const MAX_PART_DIGIT_COUNT = 100;
const MAX_PART = 10n ** BigInt(MAX_PART_DIGIT_COUNT);

export const TOO_MANY_DIGITS_MESSAGE = `Enter at most ${MAX_PART_DIGIT_COUNT} digits.`;

export function hasSupportedDigitCount({ numerator, denominator }: WrittenFraction): boolean {
  return numerator < MAX_PART && -numerator < MAX_PART && denominator <= MAX_PART;
}

/** Reads a field whose value must be exactly rational. */
export function readRational(
  form: FormReader,
  fieldName: string,
  text: string,
  noun: string,
): Rational | null {
  const parsed = form.readValue(fieldName, text, { noun });
  if (!parsed) return null;
  const value = getExactRational(parsed.value);
  if (value && hasSupportedDigitCount(value)) return value;
  form.addError(fieldName, noun, value ? TOO_MANY_DIGITS_MESSAGE : 'This isn’t an exact fraction.');
  return null;
}

export function isOperandBlank(inputs: ToolInputs<'fractions'>, side: OperandSide): boolean {
  const texts = [inputs[`${side}Whole`], inputs[`${side}Numerator`], inputs[`${side}Denominator`]];
  return texts.every((text) => text.trim() === '');
}

/** Reads a whole number, a fraction or a mixed number, and keeps the denominator as it was typed. */
export function readOperand(
  form: FormReader,
  inputs: ToolInputs<'fractions'>,
  side: OperandSide,
): WrittenFraction | null {
  const wholeName = `${side}Whole` as const;
  const numeratorName = `${side}Numerator` as const;
  const denominatorName = `${side}Denominator` as const;
  const [hasWhole, hasNumerator, hasDenominator] = [wholeName, numeratorName, denominatorName].map(
    (name) => inputs[name].trim() !== '',
  );

  const whole = hasWhole
    ? readRational(form, wholeName, inputs[wholeName], 'whole number')
    : Rational.ZERO;
  if (hasWhole && !hasNumerator && !hasDenominator) return whole;
  const numerator = readRational(form, numeratorName, inputs[numeratorName], 'numerator');
  const denominator =
    hasDenominator || hasWhole
      ? readRational(form, denominatorName, inputs[denominatorName], 'denominator')
      : Rational.ONE;
  if (denominator?.isZero()) {
    form.addError(denominatorName, 'denominator', 'Enter a denominator other than 0.');
    return null;
  }
  if (!whole || !numerator || !denominator) return null;

  const fraction = numerator.divide(denominator);
  if (!whole.isZero() && fraction.sign() < 0) {
    form.addError(numeratorName, 'mixed number', 'Put the minus sign on the whole number.');
    return null;
  }
  const value = fromMixedNumber(whole, fraction);
  const scaledNumerator = value.multiply(denominator.abs());
  return denominator.isInteger() && scaledNumerator.isInteger()
    ? { numerator: scaledNumerator.numerator, denominator: denominator.abs().numerator }
    : value;
}
