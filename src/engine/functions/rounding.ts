import { EngineException } from '../errors';
import {
  addValues,
  applyOddFunction,
  compareValues,
  divideValues,
  multiplyValues,
  negateValue,
  subtractValues,
} from '../numbers/arithmetic';
import { widenBall, type Ball } from '../numbers/ball';
import type { Pass } from '../numbers/pass';
import {
  createApproximate,
  createInteger,
  getExactRational,
  HALF,
  toBall,
  type Value,
} from '../numbers/value';

const MAX_LOG_RADIUS_TO_ROUND = -1;

/** Returns null when the units digit of `ball` is unknown. */
export function findNearestInteger(ball: Ball, precision: number): bigint | null {
  if (ball.logRadius > MAX_LOG_RADIUS_TO_ROUND || ball.midpoint.e >= precision) return null;
  return BigInt(ball.midpoint.toFixed(0));
}

/** Returns `value` as an integer, or throws `domain` when it is not one. */
export function requireInteger(value: Value, pass: Pass): bigint {
  if (value.kind === 'exact') {
    const rational = getExactRational(value);
    if (rational === null || !rational.isInteger()) throw new EngineException('domain');
    return rational.numerator;
  }
  const nearest = findNearestInteger(value.ball, pass.precision);
  if (nearest === null) throw new EngineException('precision_limit');
  if (compareValues(value, createInteger(nearest), pass) !== 0) throw new EngineException('domain');
  return nearest;
}

export function calculateFloor(value: Value, pass: Pass): Value {
  const rational = getExactRational(value);
  if (rational !== null) return createInteger(rational.floor());
  const ball = toBall(value, pass.precision);
  const nearest = findNearestInteger(ball, pass.precision);
  // The floor is within 1 of the value, which is a tight bound when the value is huge.
  if (nearest === null) return createApproximate(widenBall(ball, 0));
  const isBelowNearest = compareValues(value, createInteger(nearest), pass) < 0;
  return createInteger(isBelowNearest ? nearest - 1n : nearest);
}

export function calculateCeil(value: Value, pass: Pass): Value {
  return negateValue(calculateFloor(negateValue(value), pass));
}

/** Truncation is 0 on both sides of 0, so the sign of the midpoint is enough. */
export function calculateTrunc(value: Value, pass: Pass): Value {
  const isNearZero = value.kind === 'approximate' && isWithinHalfOfZero(value.ball);
  if (isNearZero) return createInteger(0);
  return applyOddFunction(value, (magnitude) => calculateFloor(magnitude, pass));
}

function isWithinHalfOfZero(ball: Ball): boolean {
  return ball.logRadius <= MAX_LOG_RADIUS_TO_ROUND && ball.midpoint.abs().lessThan(0.5);
}

/** Rounds half away from zero to a multiple of `increment`. */
export function roundToIncrement(value: Value, increment: Value, pass: Pass): Value {
  const incrementCount = applyOddFunction(divideValues(value, increment, pass), (magnitude) =>
    calculateFloor(addValues(magnitude, HALF, pass), pass),
  );
  return multiplyValues(incrementCount, increment, pass);
}

/** The result has the sign of `divisor`. */
export function calculateModulo(dividend: Value, divisor: Value, pass: Pass): Value {
  const quotient = calculateFloor(divideValues(dividend, divisor, pass), pass);
  return subtractValues(dividend, multiplyValues(divisor, quotient, pass), pass);
}
