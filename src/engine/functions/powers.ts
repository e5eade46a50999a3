import { EngineException } from '../errors';
import {
  decideSign,
  divideValues,
  estimateBitCount,
  getAbsoluteValue,
  multiplyValues,
  negateValue,
} from '../numbers/arithmetic';
import { calculateBallPower, calculateBallSqrt } from '../numbers/ball';
import { extractSquareFactor, findIntegerRoot } from '../numbers/integers';
import type { Pass } from '../numbers/pass';
import { Rational } from '../numbers/rational';
import {
  createApproximate,
  createExact,
  createInteger,
  getExactRational,
  isExactZero,
  MAX_RADICAND,
  ONE,
  toBall,
  ZERO,
  type ExactValue,
  type Value,
} from '../numbers/value';
import { calculateExp, calculateLn } from './logarithms';
import { requireInteger } from './rounding';

/** A larger integer exponent is applied through exp and ln, which detect overflow first. */
const MAX_REPEATED_SQUARING_EXPONENT = 2n ** 20n;

/** Returns the rational `degree`-th root of the positive `value`, or null when none exists. */
function findRationalRoot(value: Value, degree: bigint): Value | null {
  const rational = getExactRational(value);
  if (rational === null) return null;
  const denominatorRoot = findIntegerRoot(rational.denominator, degree);
  if (denominatorRoot === null) return null;
  const numeratorRoot = findIntegerRoot(rational.numerator, degree);
  return numeratorRoot === null ? null : createExact(Rational.of(numeratorRoot, denominatorRoot));
}

export function calculateSqrt(value: Value, pass: Pass): Value {
  const sign = decideSign(value, pass);
  if (sign < 0) throw new EngineException('domain');
  if (sign === 0) return ZERO;

  const rational = getExactRational(value);
  // sqrt(n / d) = sqrt(n d) / d
  if (rational !== null && rational.numerator * rational.denominator <= BigInt(MAX_RADICAND)) {
    const radicand = Number(rational.numerator * rational.denominator);
    const { squareRoot, squarefreePart } = extractSquareFactor(radicand);
    return createExact(Rational.of(squareRoot, rational.denominator), squarefreePart);
  }
  return (
    findRationalRoot(value, 2n) ??
    createApproximate(calculateBallSqrt(toBall(value, pass.precision), pass.precision))
  );
}

/** Returns null when the power has no exact form within the size limit. `exponent` is positive. */
function findExactPower(base: ExactValue, exponent: number, pass: Pass): ExactValue | null {
  const bitCount = exponent * (estimateBitCount(base.coefficient) + Math.log2(base.radicand) / 2);
  if (base.hasPi || bitCount > pass.maxExactBits) return null;
  const coefficient = base.coefficient.pow(exponent);
  if (base.radicand === 1) return createExact(coefficient);
  const radicandPower = Rational.of(base.radicand).pow(Math.floor(exponent / 2));
  return createExact(coefficient.multiply(radicandPower), exponent % 2 === 0 ? 1 : base.radicand);
}

/** `base` must be positive. */
function calculateRealPower(base: Value, exponent: Value, pass: Pass): Value {
  return calculateExp(multiplyValues(exponent, calculateLn(base, pass), pass), pass);
}

/** `exponent` must be positive. The sign of `base` may be unknown. */
function calculateNaturalPower(base: Value, exponent: number, pass: Pass): Value {
  if (exponent === 1) return base;
  const exactPower = base.kind === 'exact' ? findExactPower(base, exponent, pass) : null;
  const { precision } = pass;
  return (
    exactPower ??
    createApproximate(calculateBallPower(toBall(base, precision), exponent, precision))
  );
}

/** `base` must be positive. */
function calculateRationalPower(base: Value, exponent: Rational, pass: Pass): Value {
  const { numerator, denominator } = exponent;
  const isSmallNumerator = exponent.abs().numerator <= MAX_REPEATED_SQUARING_EXPONENT;
  const root = isSmallNumerator ? findSimpleRoot(base, denominator, pass) : null;
  if (root === null) return calculateRealPower(base, createExact(exponent), pass);
  const factor = numerator < 0n ? divideValues(ONE, root, pass) : root;
  return calculateNaturalPower(factor, Math.abs(Number(numerator)), pass);
}

/** Returns the root when it needs no logarithm, and otherwise null. */
function findSimpleRoot(base: Value, degree: bigint, pass: Pass): Value | null {
  if (degree === 1n) return base;
  return degree === 2n ? calculateSqrt(base, pass) : findRationalRoot(base, degree);
}

function calculatePowerOfZero(exponent: Value, pass: Pass): Value {
  const exponentSign = decideSign(exponent, pass);
  if (exponentSign > 0) return ZERO;
  throw new EngineException(exponentSign === 0 ? 'domain' : 'division_by_zero');
}

/** A negative base needs a rational exponent with an odd denominator. */
function calculatePowerOfNegative(base: Value, exponent: Value, pass: Pass): Value {
  const rational = getExactRational(exponent) ?? Rational.of(requireInteger(exponent, pass));
  if (rational.denominator % 2n === 0n) throw new EngineException('domain');
  const magnitude = calculatePower(getAbsoluteValue(base), createExact(rational), pass);
  return rational.numerator % 2n === 0n ? magnitude : negateValue(magnitude);
}

export function calculatePower(base: Value, exponent: Value, pass: Pass): Value {
  if (base.kind === 'approximate' && base.exactLogarithm) {
    return calculateRealPower(base, exponent, pass);
  }
  const rationalExponent = getExactRational(exponent);
  if (rationalExponent?.isInteger()) {
    const { numerator } = rationalExponent;
    const isSmallPositive = numerator > 0n && numerator <= MAX_REPEATED_SQUARING_EXPONENT;
    if (isSmallPositive) return calculateNaturalPower(base, Number(numerator), pass);
  }

  const baseSign = decideSign(base, pass);
  if (baseSign === 0) return calculatePowerOfZero(exponent, pass);
  if (baseSign < 0) return calculatePowerOfNegative(base, exponent, pass);
  if (isExactZero(exponent)) return ONE;
  return rationalExponent === null
    ? calculateRealPower(base, exponent, pass)
    : calculateRationalPower(base, rationalExponent, pass);
}

export function calculateRoot(value: Value, degree: Value, pass: Pass): Value {
  if (decideSign(degree, pass) === 0) throw new EngineException('domain');
  const needsIntegerDegree = degree.kind === 'approximate' && decideSign(value, pass) < 0;
  const resolvedDegree = needsIntegerDegree ? createInteger(requireInteger(degree, pass)) : degree;
  return calculatePower(value, divideValues(ONE, resolvedDegree, pass), pass);
}
