import { Rational } from '../../engine';

/** The sign applies to the whole sum: -1 1/2 is -(1 + 1/2). */
interface MixedNumber {
  isNegative: boolean;
  whole: bigint;
  numerator: bigint;
  denominator: bigint;
}

export function toMixedNumber(value: Rational): MixedNumber {
  const { numerator, denominator } = value.abs();
  return {
    isNegative: value.sign() < 0,
    whole: numerator / denominator,
    numerator: numerator % denominator,
    denominator,
  };
}

/** Returns the value of a mixed number, whose fraction extends whole away from zero. */
export function fromMixedNumber(whole: Rational, fraction: Rational): Rational {
  return whole.sign() < 0 ? whole.subtract(fraction) : whole.add(fraction);
}
