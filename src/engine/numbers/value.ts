import {
  calculateBallSqrt,
  convertRationalToBall,
  createBall,
  getLogMagnitude,
  multiplyBalls,
  type Ball,
} from './ball';
import { getPiBall } from './ballFunctions';
import { Rational } from './rational';

/** coefficient, coefficient * π or coefficient * sqrt(radicand). Zero has neither factor. */
export interface ExactValue {
  readonly kind: 'exact';
  readonly coefficient: Rational;
  /** A squarefree integer, or 1 for no square root. */
  readonly radicand: number;
  readonly hasPi: boolean;
}

export interface ApproximateValue {
  readonly kind: 'approximate';
  readonly ball: Ball;
  /** Set when the value is exp of an exact value, so that ln(e^2) is exactly 2. */
  readonly exactLogarithm?: ExactValue;
}

export type Value = ExactValue | ApproximateValue;

export type Numeric = Value | Rational;

/** Finding square factors takes trial division up to the cube root of this. */
export const MAX_RADICAND = 1e12;

export function createExact(coefficient: Rational, radicand = 1, hasPi = false): ExactValue {
  return coefficient.isZero()
    ? { kind: 'exact', coefficient, radicand: 1, hasPi: false }
    : { kind: 'exact', coefficient, radicand, hasPi };
}

export function createInteger(value: bigint | number): ExactValue {
  return createExact(Rational.of(value));
}

export function createPiMultiple(coefficient: Rational): ExactValue {
  return createExact(coefficient, 1, true);
}

export function createApproximate(ball: Ball): ApproximateValue {
  return { kind: 'approximate', ball };
}

export const ZERO = createInteger(0);
export const ONE = createInteger(1);
export const TWO = createInteger(2);
export const HALF = createExact(Rational.of(1, 2));
export const PI = createPiMultiple(Rational.ONE);

export function toValue(value: Numeric): Value {
  return value instanceof Rational ? createExact(value) : value;
}

/** Returns null for an irrational or approximate value. */
export function getExactRational(value: Numeric): Rational | null {
  if (value instanceof Rational) return value;
  return value.kind === 'exact' && value.radicand === 1 && !value.hasPi ? value.coefficient : null;
}

export function isExactZero(value: Value): boolean {
  return value.kind === 'exact' && value.coefficient.isZero();
}

export function toBall(value: Value, precision: number): Ball {
  if (value.kind === 'approximate') return value.ball;
  const coefficient = convertRationalToBall(value.coefficient, precision);
  if (value.hasPi) return multiplyBalls(coefficient, getPiBall(precision), precision);
  if (value.radicand === 1) return coefficient;
  const root = calculateBallSqrt(createBall(value.radicand), precision);
  return multiplyBalls(coefficient, root, precision);
}

function getIrrationalFactor(value: ExactValue): number {
  return value.hasPi ? Math.PI : Math.sqrt(value.radicand);
}

export function toNumber(numeric: Numeric): number {
  const value = toValue(numeric);
  if (value.kind === 'approximate') return value.ball.midpoint.toNumber();
  return value.coefficient.toNumber() * getIrrationalFactor(value);
}

/** Returns -1, 0 or 1. For an approximate value this is the sign of the midpoint. */
export function getSign(numeric: Numeric): number {
  const value = toValue(numeric);
  if (value.kind === 'exact') return value.coefficient.sign();
  return value.ball.midpoint.isZero() ? 0 : value.ball.midpoint.s;
}

/** Returns log10(|value|) to double precision, or -Infinity for 0. */
export function estimateLog10(value: Value): number {
  if (value.kind === 'approximate') return getLogMagnitude(value.ball.midpoint);
  if (value.coefficient.isZero()) return -Infinity;
  return value.coefficient.estimateLog10() + Math.log10(getIrrationalFactor(value));
}
