import { EngineException } from '../errors';
import { MAX_DECIMAL_EXPONENT } from '../limits';
import { addBalls, divideBalls, excludesZero, multiplyBalls, negateBall } from './ball';
import { calculateSafeGcd, estimateLog2, isSafeInteger } from './integers';
import type { Pass } from './pass';
import { Rational } from './rational';
import {
  createApproximate,
  createExact,
  estimateLog10,
  getSign,
  isExactZero,
  MAX_RADICAND,
  toBall,
  ZERO,
  type ExactValue,
  type Value,
} from './value';

/** In the final pass, a ball that contains zero equals zero when its log radius is under this. */
const NARROW_LOG_RADIUS = -100;
const NARROW_LOG_RADIUS_WITH_STORED_ERROR = -10;
/** Keeps 10^1000000 within the limit although its estimated logarithm is inexact. */
const LOG_TOLERANCE = 1e-9;

export function estimateBitCount(value: Rational): number {
  return Math.max(estimateLog2(value.numerator), estimateLog2(value.denominator));
}

/** Converts `value` to a ball when it is too large to remain exact. */
export function limitExactSize(value: ExactValue, pass: Pass): Value {
  const { coefficient } = value;
  const isSmall = isSafeInteger(coefficient.numerator) && isSafeInteger(coefficient.denominator);
  if (isSmall || estimateBitCount(coefficient) <= pass.maxExactBits) return value;
  return createApproximate(toBall(value, pass.precision));
}

/** Throws when `value` is beyond the magnitude limit, which no exact value reaches. */
export function checkMagnitude(value: Value): void {
  if (value.kind === 'exact') return;
  const logMagnitude = estimateLog10(value);
  if (excludesZero(value.ball)) {
    if (Math.abs(logMagnitude) <= MAX_DECIMAL_EXPONENT + LOG_TOLERANCE) return;
    throw new EngineException(logMagnitude > 0 ? 'too_large' : 'too_small');
  }
  const { logRadius } = value.ball;
  if (Number.isFinite(logRadius) && Math.abs(logRadius) > 2 * MAX_DECIMAL_EXPONENT) {
    throw new EngineException('precision_limit');
  }
}

/** Returns the sign of the true value, or throws `precision_limit` when it is not yet known. */
export function decideSign(value: Value, pass: Pass): number {
  if (value.kind === 'exact' || excludesZero(value.ball)) return getSign(value);
  const { logRadius } = value.ball;
  const narrowLogRadius = pass.hasStoredError
    ? NARROW_LOG_RADIUS_WITH_STORED_ERROR
    : NARROW_LOG_RADIUS;
  const isZero = logRadius === -Infinity || (pass.isFinal && logRadius < narrowLogRadius);
  if (!isZero) throw new EngineException('precision_limit');
  pass.hasAssumedEquality = true;
  return 0;
}

export function compareValues(left: Value, right: Value, pass: Pass): number {
  return decideSign(subtractValues(left, right, pass), pass);
}

export function negateValue(value: Value): Value {
  if (value.kind === 'approximate') return createApproximate(negateBall(value.ball));
  return createExact(value.coefficient.negate(), value.radicand, value.hasPi);
}

export function getAbsoluteValue(value: Value): Value {
  return getSign(value) < 0 ? negateValue(value) : value;
}

/** Extends `calculate` from non-negative arguments to all arguments as an odd function. */
export function applyOddFunction(value: Value, calculate: (magnitude: Value) => Value): Value {
  return getSign(value) < 0 ? negateValue(calculate(negateValue(value))) : calculate(value);
}

export function addValues(left: Value, right: Value, pass: Pass): Value {
  if (left.kind === 'exact' && right.kind === 'exact') {
    if (left.radicand === right.radicand && left.hasPi === right.hasPi) {
      const sum = left.coefficient.add(right.coefficient);
      return limitExactSize(createExact(sum, left.radicand, left.hasPi), pass);
    }
  }
  if (isExactZero(left)) return right;
  if (isExactZero(right)) return left;
  const { precision } = pass;
  return createApproximate(addBalls(toBall(left, precision), toBall(right, precision), precision));
}

export function subtractValues(left: Value, right: Value, pass: Pass): Value {
  return addValues(left, negateValue(right), pass);
}

/** Returns null when the product has no exact form. */
function multiplyExactValues(left: ExactValue, right: ExactValue): ExactValue | null {
  const hasPi = left.hasPi || right.hasPi;
  const hasRadical = left.radicand > 1 || right.radicand > 1;
  if ((left.hasPi && right.hasPi) || (hasPi && hasRadical)) return null;
  const product = left.coefficient.multiply(right.coefficient);
  if (!hasRadical) return createExact(product, 1, hasPi);

  const sharedFactor = calculateSafeGcd(left.radicand, right.radicand);
  const radicand = (left.radicand / sharedFactor) * (right.radicand / sharedFactor);
  if (radicand > MAX_RADICAND) return null;
  return createExact(product.multiply(Rational.of(sharedFactor)), radicand);
}

export function multiplyValues(left: Value, right: Value, pass: Pass): Value {
  if (left.kind === 'exact' && right.kind === 'exact') {
    const product = multiplyExactValues(left, right);
    if (product !== null) return limitExactSize(product, pass);
  }
  if (isExactZero(left) || isExactZero(right)) return ZERO;
  const { precision } = pass;
  return createApproximate(
    multiplyBalls(toBall(left, precision), toBall(right, precision), precision),
  );
}

/** Returns null when the quotient has no exact form. */
function divideExactValues(dividend: ExactValue, divisor: ExactValue): ExactValue | null {
  if (divisor.hasPi) {
    return dividend.hasPi ? createExact(dividend.coefficient.divide(divisor.coefficient)) : null;
  }
  // 1 / (c sqrt(n)) = sqrt(n) / (c n)
  const scaledDivisor =
    divisor.radicand === 1
      ? divisor.coefficient
      : divisor.coefficient.multiply(Rational.of(divisor.radicand));
  return multiplyExactValues(dividend, createExact(scaledDivisor.invert(), divisor.radicand));
}

export function divideValues(dividend: Value, divisor: Value, pass: Pass): Value {
  if (decideSign(divisor, pass) === 0) throw new EngineException('division_by_zero');
  if (isExactZero(dividend)) return ZERO;
  if (dividend.kind === 'exact' && divisor.kind === 'exact') {
    const quotient = divideExactValues(dividend, divisor);
    if (quotient !== null) return limitExactSize(quotient, pass);
  }
  const { precision } = pass;
  return createApproximate(
    divideBalls(toBall(dividend, precision), toBall(divisor, precision), precision),
  );
}
