import { EngineException } from '../errors';
import { decideSign, divideValues, estimateBitCount, subtractValues } from '../numbers/arithmetic';
import { calculateBallExp, calculateBallLn, calculateBallLog1p } from '../numbers/ballFunctions';
import type { Pass } from '../numbers/pass';
import {
  createApproximate,
  createInteger,
  estimateLog10,
  getExactRational,
  isExactZero,
  ONE,
  toBall,
  ZERO,
  type Value,
} from '../numbers/value';

const NEAR_ONE_LOG_MAGNITUDE = 0.1;

export function calculateExp(value: Value, pass: Pass): Value {
  if (isExactZero(value)) return ONE;
  const ball = calculateBallExp(toBall(value, pass.precision), pass.precision);
  return { kind: 'approximate', ball, exactLogarithm: value.kind === 'exact' ? value : undefined };
}

/** Returns ln(1 + value). `value` must exceed -1. */
export function calculateLog1p(value: Value, pass: Pass): Value {
  if (isExactZero(value)) return ZERO;
  return createApproximate(calculateBallLog1p(toBall(value, pass.precision), pass.precision));
}

export function calculateLn(value: Value, pass: Pass): Value {
  if (decideSign(value, pass) <= 0) throw new EngineException('domain');
  if (value.kind === 'approximate' && value.exactLogarithm) return value.exactLogarithm;
  // Subtracting 1 before rounding keeps every digit of an argument such as 1 + 1E-600.
  if (Math.abs(estimateLog10(value)) < NEAR_ONE_LOG_MAGNITUDE) {
    return calculateLog1p(subtractValues(value, ONE, pass), pass);
  }
  return createApproximate(calculateBallLn(toBall(value, pass.precision), pass.precision));
}

/** Returns the integer n for which base^n is exactly `value`, or null. */
function findIntegerLogarithm(value: Value, base: Value): Value | null {
  const rational = getExactRational(value);
  const rationalBase = getExactRational(base);
  if (rational === null || rationalBase === null || rationalBase.sign() <= 0) return null;
  const exponent = Math.round(rational.estimateLog10() / rationalBase.estimateLog10());
  const bitCountDifference =
    Math.abs(exponent) * estimateBitCount(rationalBase) - estimateBitCount(rational);
  const isSizeEqual = Math.abs(bitCountDifference) < 1;
  return isSizeEqual && rationalBase.pow(exponent).equals(rational)
    ? createInteger(exponent)
    : null;
}

export function calculateLogarithm(value: Value, base: Value, pass: Pass): Value {
  const integerLogarithm = findIntegerLogarithm(value, base);
  if (integerLogarithm !== null) return integerLogarithm;
  const baseLn = calculateLn(base, pass);
  if (decideSign(baseLn, pass) === 0) throw new EngineException('domain');
  return divideValues(calculateLn(value, pass), baseLn, pass);
}
