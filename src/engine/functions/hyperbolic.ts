// The formulas use expm1 and log1p, so that no digits cancel near 0 or 1.
import { EngineException } from '../errors';
import {
  addValues,
  applyOddFunction,
  decideSign,
  divideValues,
  getAbsoluteValue,
  multiplyValues,
  negateValue,
  subtractValues,
} from '../numbers/arithmetic';
import { calculateBallExpm1 } from '../numbers/ballFunctions';
import type { Pass } from '../numbers/pass';
import {
  createApproximate,
  HALF,
  isExactZero,
  ONE,
  toBall,
  TWO,
  ZERO,
  type Value,
} from '../numbers/value';
import { calculateExp, calculateLog1p } from './logarithms';
import { calculateSqrt } from './powers';

function calculateExpm1(value: Value, pass: Pass): Value {
  if (isExactZero(value)) return ZERO;
  return createApproximate(calculateBallExpm1(toBall(value, pass.precision), pass.precision));
}

/** (m + m / (m + 1)) / 2, with m = expm1(x). */
export function calculateSinh(value: Value, pass: Pass): Value {
  return applyOddFunction(value, (x) => {
    const expm1 = calculateExpm1(x, pass);
    const ratio = divideValues(expm1, addValues(expm1, ONE, pass), pass);
    return multiplyValues(addValues(expm1, ratio, pass), HALF, pass);
  });
}

export function calculateCosh(value: Value, pass: Pass): Value {
  const exp = calculateExp(getAbsoluteValue(value), pass);
  return multiplyValues(addValues(exp, divideValues(ONE, exp, pass), pass), HALF, pass);
}

/** -m / (m + 2), with m = expm1(-2x). */
export function calculateTanh(value: Value, pass: Pass): Value {
  return applyOddFunction(value, (x) => {
    const expm1 = calculateExpm1(negateValue(multiplyValues(x, TWO, pass)), pass);
    return divideValues(negateValue(expm1), addValues(expm1, TWO, pass), pass);
  });
}

/** log1p(x + x² / (1 + sqrt(1 + x²))). */
export function calculateAsinh(value: Value, pass: Pass): Value {
  return applyOddFunction(value, (x) => {
    const square = multiplyValues(x, x, pass);
    const divisor = addValues(ONE, calculateSqrt(addValues(ONE, square, pass), pass), pass);
    return calculateLog1p(addValues(x, divideValues(square, divisor, pass), pass), pass);
  });
}

/** log1p(d + sqrt(d (d + 2))), with d = x - 1. */
export function calculateAcosh(value: Value, pass: Pass): Value {
  const offset = subtractValues(value, ONE, pass);
  const offsetSign = decideSign(offset, pass);
  if (offsetSign < 0) throw new EngineException('domain');
  if (offsetSign === 0) return ZERO;
  const root = calculateSqrt(multiplyValues(offset, addValues(offset, TWO, pass), pass), pass);
  return calculateLog1p(addValues(offset, root, pass), pass);
}

/** log1p(2x / (1 - x)) / 2. */
export function calculateAtanh(value: Value, pass: Pass): Value {
  return applyOddFunction(value, (x) => {
    const complement = subtractValues(ONE, x, pass);
    if (decideSign(complement, pass) <= 0) throw new EngineException('domain');
    const ratio = divideValues(multiplyValues(x, TWO, pass), complement, pass);
    return multiplyValues(calculateLog1p(ratio, pass), HALF, pass);
  });
}
