import Decimal from 'decimal.js';

import { EngineException } from '../errors';
import type { Rational } from './rational';

/**
 * An interval that contains the true value. Each operation rounds the midpoint to `precision`
 * significant digits, and adds that rounding error and the operands' errors to the radius.
 */
export interface Ball {
  readonly midpoint: Decimal;
  /** log10 of the radius, so that a double covers every magnitude. -Infinity means no error. */
  readonly logRadius: number;
}

export const LOG_TWO = Math.log10(2);
const DIGITS_PER_LIMB = 7;

const decimalClasses = new Map<number, Decimal.Constructor>();

function getDecimalClass(precision: number): Decimal.Constructor {
  const decimalClass = decimalClasses.get(precision) ?? Decimal.clone({ precision });
  decimalClasses.set(precision, decimalClass);
  return decimalClass;
}

/** Returns log10(|value|), or -Infinity for 0. */
export function getLogMagnitude(value: Decimal): number {
  const leadingLimbs = value.d[0] + (value.d.length > 1 ? value.d[1] / 10 ** DIGITS_PER_LIMB : 0);
  return Math.log10(leadingLimbs) + Math.floor(value.e / DIGITS_PER_LIMB) * DIGITS_PER_LIMB;
}

/** Returns log10(10^first + 10^second). */
export function addLogarithms(first: number, second: number): number {
  if (first === -Infinity) return second;
  if (second === -Infinity) return first;
  return Math.max(first, second) + Math.log10(1 + 10 ** -Math.abs(first - second));
}

/** Returns a ball with no error. */
export function createBall(value: Decimal.Value): Ball {
  return { midpoint: new Decimal(value), logRadius: -Infinity };
}

export function widenBall(ball: Ball, logError: number): Ball {
  return { midpoint: ball.midpoint, logRadius: addLogarithms(ball.logRadius, logError) };
}

function addRoundingError(midpoint: Decimal, logRadius: number, precision: number): Ball {
  if (midpoint.isZero()) return { midpoint, logRadius };
  return { midpoint, logRadius: addLogarithms(logRadius, midpoint.e + 1 - precision) };
}

export function roundBall(ball: Ball, precision: number): Ball {
  if (ball.midpoint.sd() <= precision) return ball;
  return addRoundingError(ball.midpoint.toSignificantDigits(precision), ball.logRadius, precision);
}

export function convertRationalToBall(value: Rational, precision: number): Ball {
  const logMagnitude = Math.floor(value.estimateLog10());
  if (value.isInteger() && logMagnitude < precision) return createBall(String(value.numerator));
  const decimalPlaces = precision - logMagnitude;
  const midpoint = new Decimal(`${value.toScaledInteger(decimalPlaces)}e${-decimalPlaces}`);
  return { midpoint, logRadius: -decimalPlaces };
}

/** True when the radius is under half of |midpoint|, so the sign is certain. */
export function excludesZero(ball: Ball): boolean {
  return ball.logRadius + LOG_TWO < getLogMagnitude(ball.midpoint);
}

/** Returns the number of leading digits of the midpoint that the radius leaves unaffected. */
export function countReliableDigits(ball: Ball): number {
  if (ball.logRadius === -Infinity) return Infinity;
  if (ball.midpoint.isZero()) return 0;
  return Math.max(0, Math.floor(ball.midpoint.e + 1 - ball.logRadius - LOG_TWO));
}

export function negateBall(ball: Ball): Ball {
  return { midpoint: ball.midpoint.negated(), logRadius: ball.logRadius };
}

export function addBalls(left: Ball, right: Ball, precision: number): Ball {
  const sum = getDecimalClass(precision).add(left.midpoint, right.midpoint);
  return addRoundingError(sum, addLogarithms(left.logRadius, right.logRadius), precision);
}

export function subtractBalls(left: Ball, right: Ball, precision: number): Ball {
  return addBalls(left, negateBall(right), precision);
}

export function multiplyBalls(left: Ball, right: Ball, precision: number): Ball {
  const product = getDecimalClass(precision).mul(left.midpoint, right.midpoint);
  const leftLogBound = addLogarithms(getLogMagnitude(left.midpoint), left.logRadius);
  const logRadius = addLogarithms(
    leftLogBound + right.logRadius,
    getLogMagnitude(right.midpoint) + left.logRadius,
  );
  const isProductExact =
    logRadius === -Infinity && left.midpoint.sd() + right.midpoint.sd() <= precision;
  return isProductExact
    ? { midpoint: product, logRadius }
    : addRoundingError(product, logRadius, precision);
}

export function divideBalls(dividend: Ball, divisor: Ball, precision: number): Ball {
  if (!excludesZero(divisor)) throw new EngineException('precision_limit');
  const quotient = getDecimalClass(precision).div(dividend.midpoint, divisor.midpoint);
  const divisorLog = getLogMagnitude(divisor.midpoint);
  const minDivisorLog = divisorLog + Math.log10(1 - 10 ** (divisor.logRadius - divisorLog));
  const logError = addLogarithms(dividend.logRadius, getLogMagnitude(quotient) + divisor.logRadius);
  return addRoundingError(quotient, logError - minDivisorLog, precision);
}

/** `ball` must be positive and exclude zero. */
export function calculateBallSqrt(ball: Ball, precision: number): Ball {
  const root = getDecimalClass(precision).sqrt(ball.midpoint);
  return addRoundingError(root, ball.logRadius - getLogMagnitude(root), precision);
}

/** Raises `base` to a positive integer `exponent` by repeated squaring. */
export function calculateBallPower(base: Ball, exponent: number, precision: number): Ball {
  if (exponent === 1) return base;
  const halfPower = calculateBallPower(base, Math.floor(exponent / 2), precision);
  const square = multiplyBalls(halfPower, halfPower, precision);
  return exponent % 2 === 0 ? square : multiplyBalls(square, base, precision);
}
