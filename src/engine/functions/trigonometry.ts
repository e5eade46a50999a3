import { EngineException } from '../errors';
import {
  applyOddFunction,
  decideSign,
  divideValues,
  multiplyValues,
  negateValue,
  subtractValues,
} from '../numbers/arithmetic';
import { calculateBallAtan, calculateBallCos, calculateBallSin } from '../numbers/ballFunctions';
import type { Pass } from '../numbers/pass';
import { Rational } from '../numbers/rational';
import {
  createApproximate,
  createExact,
  createInteger,
  createPiMultiple,
  estimateLog10,
  getExactRational,
  getSign,
  HALF,
  isExactZero,
  ONE,
  PI,
  toBall,
  toNumber,
  ZERO,
  type Value,
} from '../numbers/value';
import { calculateSqrt } from './powers';
import { findNearestInteger } from './rounding';

const HALF_PI = createPiMultiple(Rational.of(1, 2));
const RADIANS_PER_DEGREE = createPiMultiple(Rational.of(1, 180));
const DEGREES_PER_HALF_TURN = createInteger(180);
/** Reducing an exact angle above 10^6 cancels enough digits to need a higher precision. */
const LARGE_ANGLE_LOG_MAGNITUDE = 6;
const LARGE_ANGLE_PRECISION_FACTOR = 3;

/** The angles in [0, π/4] whose sine and cosine have an exact form, as multiples of π. */
const SPECIAL_ANGLES = [
  { piMultiple: Rational.ZERO, sine: ZERO, cosine: ONE },
  { piMultiple: Rational.of(1, 6), sine: HALF, cosine: createExact(Rational.of(1, 2), 3) },
  {
    piMultiple: Rational.of(1, 4),
    sine: createExact(Rational.of(1, 2), 2),
    cosine: createExact(Rational.of(1, 2), 2),
  },
];

/** The angles in [0, π/2) whose tangent has an exact form. */
const SPECIAL_TANGENTS = [
  { squaredTangent: Rational.ZERO, angle: ZERO },
  { squaredTangent: Rational.of(1, 3), angle: createPiMultiple(Rational.of(1, 6)) },
  { squaredTangent: Rational.ONE, angle: createPiMultiple(Rational.of(1, 4)) },
  { squaredTangent: Rational.of(3), angle: createPiMultiple(Rational.of(1, 3)) },
];

/** quadrant * π/2 + remainder radians, with |remainder| <= π/4. */
interface ReducedAngle {
  quadrant: number;
  remainder: Value;
}

function reduceAngle(angle: Value, pass: Pass): ReducedAngle {
  const isLarge = angle.kind === 'exact' && estimateLog10(angle) > LARGE_ANGLE_LOG_MAGNITUDE;
  const reductionPass = isLarge
    ? { ...pass, precision: pass.precision * LARGE_ANGLE_PRECISION_FACTOR }
    : pass;
  const { precision } = reductionPass;
  const radians =
    pass.angleUnit === 'deg' ? multiplyValues(angle, RADIANS_PER_DEGREE, reductionPass) : angle;

  const quarterTurns = divideValues(radians, HALF_PI, reductionPass);
  const turnCount =
    getExactRational(quarterTurns)?.round() ??
    findNearestInteger(toBall(quarterTurns, precision), precision);
  if (turnCount === null) throw new EngineException('precision_limit');
  const offset = createPiMultiple(Rational.of(turnCount, 2));
  return {
    quadrant: Number(((turnCount % 4n) + 4n) % 4n),
    remainder: subtractValues(radians, offset, reductionPass),
  };
}

function findSpecialAngle(radians: Value): (typeof SPECIAL_ANGLES)[number] | undefined {
  if (radians.kind !== 'exact' || !(radians.hasPi || isExactZero(radians))) return undefined;
  return SPECIAL_ANGLES.find(({ piMultiple }) => piMultiple.equals(radians.coefficient.abs()));
}

function calculateReducedSin({ quadrant, remainder }: ReducedAngle, pass: Pass): Value {
  if (quadrant >= 2) {
    return negateValue(calculateReducedSin({ quadrant: quadrant - 2, remainder }, pass));
  }
  const specialAngle = findSpecialAngle(remainder);
  if (specialAngle !== undefined) {
    if (quadrant === 1) return specialAngle.cosine;
    return getSign(remainder) < 0 ? negateValue(specialAngle.sine) : specialAngle.sine;
  }
  const calculate = quadrant === 1 ? calculateBallCos : calculateBallSin;
  return createApproximate(calculate(toBall(remainder, pass.precision), pass.precision));
}

function calculateReducedCos({ quadrant, remainder }: ReducedAngle, pass: Pass): Value {
  return calculateReducedSin({ quadrant: quadrant + 1, remainder }, pass);
}

/** A pole is a domain error, not a division by zero. */
function divideOutsidePole(dividend: Value, divisor: Value, pass: Pass): Value {
  if (decideSign(divisor, pass) === 0) throw new EngineException('domain');
  return divideValues(dividend, divisor, pass);
}

export function calculateSin(angle: Value, pass: Pass): Value {
  return calculateReducedSin(reduceAngle(angle, pass), pass);
}

export function calculateCos(angle: Value, pass: Pass): Value {
  return calculateReducedCos(reduceAngle(angle, pass), pass);
}

export function calculateTan(angle: Value, pass: Pass): Value {
  const reduced = reduceAngle(angle, pass);
  const sine = calculateReducedSin(reduced, pass);
  return divideOutsidePole(sine, calculateReducedCos(reduced, pass), pass);
}

export function calculateCot(angle: Value, pass: Pass): Value {
  const reduced = reduceAngle(angle, pass);
  const cosine = calculateReducedCos(reduced, pass);
  return divideOutsidePole(cosine, calculateReducedSin(reduced, pass), pass);
}

export function calculateSec(angle: Value, pass: Pass): Value {
  return divideOutsidePole(ONE, calculateCos(angle, pass), pass);
}

export function calculateCsc(angle: Value, pass: Pass): Value {
  return divideOutsidePole(ONE, calculateSin(angle, pass), pass);
}

/** Converts `degrees` to the angle unit of the pass. */
export function convertFromDegrees(degrees: Value, pass: Pass): Value {
  return pass.angleUnit === 'deg' ? degrees : multiplyValues(degrees, RADIANS_PER_DEGREE, pass);
}

function convertFromRadians(radians: Value, pass: Pass): Value {
  if (pass.angleUnit === 'rad') return radians;
  return multiplyValues(divideValues(radians, PI, pass), DEGREES_PER_HALF_TURN, pass);
}

function calculateAtanRadians(tangent: Value, pass: Pass): Value {
  const square = tangent.kind === 'exact' ? multiplyValues(tangent, tangent, pass) : tangent;
  const rationalSquare = getExactRational(square);
  const special = SPECIAL_TANGENTS.find((entry) => rationalSquare?.equals(entry.squaredTangent));
  if (special !== undefined) return applyOddFunction(tangent, () => special.angle);
  return createApproximate(calculateBallAtan(toBall(tangent, pass.precision), pass.precision));
}

/** Returns sqrt(1 - value²), and throws `domain` when |value| exceeds 1. */
function calculateComplement(value: Value, pass: Pass): Value {
  return calculateSqrt(subtractValues(ONE, multiplyValues(value, value, pass), pass), pass);
}

function calculateAsinRadians(sine: Value, pass: Pass): Value {
  const cosine = calculateComplement(sine, pass);
  if (isExactZero(cosine)) return applyOddFunction(sine, () => HALF_PI);
  return calculateAtanRadians(divideValues(sine, cosine, pass), pass);
}

export function calculateAtan(value: Value, pass: Pass): Value {
  return convertFromRadians(calculateAtanRadians(value, pass), pass);
}

export function calculateAsin(value: Value, pass: Pass): Value {
  return convertFromRadians(calculateAsinRadians(value, pass), pass);
}

export function calculateAcos(value: Value, pass: Pass): Value {
  // π/2 - asin(value) cancels near 1.
  const radians =
    toNumber(value) > 0.5
      ? calculateAtanRadians(divideValues(calculateComplement(value, pass), value, pass), pass)
      : subtractValues(HALF_PI, calculateAsinRadians(value, pass), pass);
  return convertFromRadians(radians, pass);
}
