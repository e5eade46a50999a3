import { EngineException } from '../errors';
import { addLogarithms, createBall, LOG_TWO, widenBall, type Ball } from './ball';
import { getPowerOfTen } from './integers';

/** Term k of a power series in t is term k-1 times t * getNumerator(k) / getDenominator(k). */
interface PowerSeries {
  getNumerator(termIndex: number): number;
  getDenominator(termIndex: number): number;
}

/** (exp(x) - 1) / x, with t = x. */
export const EXPM1_SERIES: PowerSeries = {
  getNumerator: () => 1,
  getDenominator: (termIndex) => termIndex + 1,
};

/** sin(x) / x, with t = -x². */
export const SINE_SERIES: PowerSeries = {
  getNumerator: () => 1,
  getDenominator: (termIndex) => 2 * termIndex * (2 * termIndex + 1),
};

/** cos(x), with t = -x². */
export const COSINE_SERIES: PowerSeries = {
  getNumerator: () => 1,
  getDenominator: (termIndex) => 2 * termIndex * (2 * termIndex - 1),
};

/** atan(x) / x with t = -x², and atanh(x) / x with t = x². */
export const ARCTANGENT_SERIES: PowerSeries = {
  getNumerator: (termIndex) => 2 * termIndex - 1,
  getDenominator: (termIndex) => 2 * termIndex + 1,
};

/** Each term truncates twice; these digits absorb that error for up to 10,000 terms. */
const GUARD_DIGIT_COUNT = 6;
const MAX_ARGUMENT_LOG_RADIUS = -2;

/**
 * Sums `series` in binary fixed point. Every sum is near 1, so its absolute precision is also its
 * relative precision. Callers reduce `argument` to where the derivative of the sum is under 2:
 * |t| <= 1.2, or 0.2 for the arctangent series.
 *
 * The functions of decimal.js state no error bound, and block Hermes for seconds at 500 digits.
 */
export function sumSeries(series: PowerSeries, argument: Ball, precision: number): Ball {
  if (argument.logRadius > MAX_ARGUMENT_LOG_RADIUS) throw new EngineException('precision_limit');
  const decimalPlaces = precision + GUARD_DIGIT_COUNT;
  const decimalScale = getPowerOfTen(decimalPlaces);
  const fractionBits = BigInt(Math.ceil(decimalPlaces / LOG_TWO));
  const scaledArgument = BigInt(argument.midpoint.toFixed(decimalPlaces).replace('.', ''));
  const fixedArgument = (scaledArgument << fractionBits) / decimalScale;

  let sum = 0n;
  let term = 1n << fractionBits;
  for (let termIndex = 1; term !== 0n; termIndex += 1) {
    sum += term;
    const product = (term * fixedArgument) >> fractionBits;
    term =
      (product * BigInt(series.getNumerator(termIndex))) / BigInt(series.getDenominator(termIndex));
  }

  const midpoint = createBall(`${(sum * decimalScale) >> fractionBits}e-${decimalPlaces}`);
  return widenBall(midpoint, addLogarithms(argument.logRadius + LOG_TWO, -precision));
}
