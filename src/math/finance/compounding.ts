import Decimal from 'decimal.js';

import { Rational } from '../../engine';
import { roundToCents } from './money';

// An exact (1 + rate)^36500 exceeds Hermes' BigInt limit, so growth factors use 60 digits.
const PreciseDecimal = Decimal.clone({ precision: 60 });

/** Below this rate, (1 + rate)^n − 1 cancels too many digits, and the interest is far under a cent. */
const NEGLIGIBLE_RATE = '1e-25';

/** Dropping the unreliable digits first lets an exact half cent round away from zero. */
const RELIABLE_DIGIT_COUNT = 32;

const MAX_GROWTH_FACTOR = '1e300';

export interface GrowthFactors {
  /** (1 + rate)^periodCount: the future value of 1. */
  growth: Decimal;
  /** ((1 + rate)^periodCount − 1) / rate: the future value of 1 deposited at each period's end. */
  annuity: Decimal;
}

export function toDecimal(value: Rational): Decimal {
  return new PreciseDecimal(value.numerator.toString()).div(value.denominator.toString());
}

export function roundDecimalToCents(amount: Decimal): Rational {
  return roundToCents(Rational.parse(amount.toSignificantDigits(RELIABLE_DIGIT_COUNT).toString()));
}

/** Converts a nominal annual percentage to the rate of one period, as a fraction of 1. */
export function getPeriodRate(annualRatePercent: Rational, periodsPerYear: number): Rational {
  return annualRatePercent.divide(Rational.of(100 * periodsPerYear));
}

export function calculateGrowthFactors(periodRate: Rational, periodCount: Rational): GrowthFactors {
  const rate = toDecimal(periodRate);
  const exponent = toDecimal(periodCount);
  if (rate.lte(-1))
    throw new RangeError(`periodRate must be above -1, got ${periodRate.toString()}`);
  if (rate.abs().lt(NEGLIGIBLE_RATE)) return { growth: new PreciseDecimal(1), annuity: exponent };

  const growth = rate.plus(1).pow(exponent);
  if (growth.gt(MAX_GROWTH_FACTOR)) {
    throw new RangeError(
      `growth factor must be at most ${MAX_GROWTH_FACTOR}, got ${growth.toExponential(2)}`,
    );
  }
  return { growth, annuity: growth.minus(1).div(rate) };
}
