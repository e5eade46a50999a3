import { EngineException } from '../errors';
import {
  addBalls,
  createBall,
  divideBalls,
  excludesZero,
  getLogMagnitude,
  LOG_TWO,
  multiplyBalls,
  negateBall,
  subtractBalls,
  widenBall,
  type Ball,
} from './ball';
import { ARCTANGENT_SERIES, COSINE_SERIES, EXPM1_SERIES, SINE_SERIES, sumSeries } from './series';

const ONE = createBall(1);
const TWO = createBall(2);
/** exp(x) is far outside the magnitude limit when |x| exceeds 10^7. */
const MAX_EXP_ARGUMENT_LOG = 7;
const TAN_PI_OVER_8 = Math.SQRT2 - 1;

function scaleBall(ball: Ball, factor: number | string, precision: number): Ball {
  return multiplyBalls(ball, createBall(factor), precision);
}

function sumAtanSeries(x: Ball, precision: number): Ball {
  const argument = negateBall(multiplyBalls(x, x, precision));
  return multiplyBalls(x, sumSeries(ARCTANGENT_SERIES, argument, precision), precision);
}

/** ln(1 + x) = 2 atanh(x / (2 + x)), for -0.5 <= x <= 1. */
function sumLog1pSeries(x: Ball, precision: number): Ball {
  const ratio = divideBalls(x, addBalls(TWO, x, precision), precision);
  const sum = sumSeries(ARCTANGENT_SERIES, multiplyBalls(ratio, ratio, precision), precision);
  return scaleBall(multiplyBalls(ratio, sum, precision), 2, precision);
}

function memoizeConstant(calculate: (precision: number) => Ball): (precision: number) => Ball {
  const ballsByPrecision = new Map<number, Ball>();
  return (precision) => {
    const ball = ballsByPrecision.get(precision) ?? calculate(precision);
    ballsByPrecision.set(precision, ball);
    return ball;
  };
}

/** Machin's formula: π = 16 atan(1/5) - 4 atan(1/239). */
export const getPiBall = memoizeConstant((precision) => {
  const firstAngle = sumAtanSeries(createBall(0.2), precision);
  const secondAngle = sumAtanSeries(divideBalls(ONE, createBall(239), precision), precision);
  const firstTerm = scaleBall(firstAngle, 16, precision);
  return subtractBalls(firstTerm, scaleBall(secondAngle, 4, precision), precision);
});

const getLn2Ball = memoizeConstant((precision) => sumLog1pSeries(ONE, precision));

/** ln 10 = 3 ln 2 + ln 1.25. */
const getLn10Ball = memoizeConstant((precision) => {
  const ln8 = scaleBall(getLn2Ball(precision), 3, precision);
  return addBalls(ln8, sumLog1pSeries(createBall(0.25), precision), precision);
});

export function calculateBallExp(x: Ball, precision: number): Ball {
  if (getLogMagnitude(x.midpoint) > MAX_EXP_ARGUMENT_LOG) {
    if (!excludesZero(x)) throw new EngineException('precision_limit');
    throw new EngineException(x.midpoint.isNegative() ? 'too_small' : 'too_large');
  }
  const decimalExponent = Math.round(x.midpoint.toNumber() / Math.LN10);
  const offset = scaleBall(getLn10Ball(precision), decimalExponent, precision);
  const remainder = subtractBalls(x, offset, precision);
  const mantissa = addBalls(ONE, sumExpm1Series(remainder, precision), precision);
  return scaleBall(mantissa, `1e${decimalExponent}`, precision);
}

function sumExpm1Series(x: Ball, precision: number): Ball {
  return multiplyBalls(x, sumSeries(EXPM1_SERIES, x, precision), precision);
}

/** Returns exp(x) - 1 without cancellation near 0, and without underflow for negative x. */
export function calculateBallExpm1(x: Ball, precision: number): Ball {
  if (getLogMagnitude(x.midpoint) < 0) return sumExpm1Series(x, precision);
  const isExpNegligible = excludesZero(x) && x.midpoint.lessThan(-2 * precision * Math.LN10);
  if (isExpNegligible) return widenBall(negateBall(ONE), -precision);
  return subtractBalls(calculateBallExp(x, precision), ONE, precision);
}

/** `x` must be positive. */
export function calculateBallLn(x: Ball, precision: number): Ball {
  if (!excludesZero(x)) throw new EngineException('precision_limit');
  // x = mantissa * 2^binaryExponent * 10^decimalExponent, with the mantissa between 0.7 and 1.42.
  const logMagnitude = getLogMagnitude(x.midpoint);
  const decimalExponent = Math.round(logMagnitude);
  const binaryExponent = Math.round((logMagnitude - decimalExponent) / LOG_TWO);
  const mantissa = scaleBall(x, `${2 ** -binaryExponent}e${-decimalExponent}`, precision);
  const offset = addBalls(
    scaleBall(getLn2Ball(precision), binaryExponent, precision),
    scaleBall(getLn10Ball(precision), decimalExponent, precision),
    precision,
  );
  const mantissaLn = sumLog1pSeries(subtractBalls(mantissa, ONE, precision), precision);
  return addBalls(offset, mantissaLn, precision);
}

/** Returns ln(1 + x) without cancellation near 0. `x` must exceed -1. */
export function calculateBallLog1p(x: Ball, precision: number): Ball {
  if (getLogMagnitude(x.midpoint) < -LOG_TWO) return sumLog1pSeries(x, precision);
  return calculateBallLn(addBalls(ONE, x, precision), precision);
}

/** `x` is in radians, at most about π/4 in magnitude. */
export function calculateBallSin(x: Ball, precision: number): Ball {
  const argument = negateBall(multiplyBalls(x, x, precision));
  return multiplyBalls(x, sumSeries(SINE_SERIES, argument, precision), precision);
}

/** `x` is in radians, at most about π/4 in magnitude. */
export function calculateBallCos(x: Ball, precision: number): Ball {
  return sumSeries(COSINE_SERIES, negateBall(multiplyBalls(x, x, precision)), precision);
}

export function calculateBallAtan(x: Ball, precision: number): Ball {
  const estimate = x.midpoint.toNumber();
  if (Math.abs(estimate) <= TAN_PI_OVER_8) return sumAtanSeries(x, precision);
  if (estimate < 0) return negateBall(calculateBallAtan(negateBall(x), precision));

  const pi = getPiBall(precision);
  if (estimate > 1 / TAN_PI_OVER_8) {
    const complement = sumAtanSeries(divideBalls(ONE, x, precision), precision);
    return subtractBalls(scaleBall(pi, 0.5, precision), complement, precision);
  }
  const ratio = divideBalls(
    subtractBalls(x, ONE, precision),
    addBalls(x, ONE, precision),
    precision,
  );
  return addBalls(scaleBall(pi, 0.25, precision), sumAtanSeries(ratio, precision), precision);
}
