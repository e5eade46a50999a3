import { EngineException } from '../errors';
import { MAX_DECIMAL_EXPONENT, MAX_EXACT_BITS, STORED_DIGIT_COUNT } from '../limits';
import { checkMagnitude, divideValues, multiplyValues } from './arithmetic';
import { createBall, getLogMagnitude, LOG_TWO, roundBall, widenBall, type Ball } from './ball';
import type { Pass } from './pass';
import { Rational } from './rational';
import {
  createApproximate,
  createExact,
  PI,
  toValue,
  ZERO,
  type Numeric,
  type Value,
} from './value';

/*
 * exact       = decimal ["/" integer] ["*pi" | "*sqrt(" integer ")"]     0.3, 1/3, 2*sqrt(2)
 * approximate = "~" decimal ["±" decimal]                                ~2.71828…E0
 *
 * The radius follows "±". Without one, it is one unit in the 50th digit.
 */
const DECIMAL = String.raw`\d+(?:\.\d+)?(?:[Ee][+-]?\d{1,7})?`;
const EXACT_PATTERN = new RegExp(
  String.raw`^(-?${DECIMAL})(?:/([1-9]\d*))?(?:\*(?:(pi)|sqrt\(([1-9]\d{0,11})\)))?$`,
);
const APPROXIMATE_PATTERN = new RegExp(`^~(-?${DECIMAL})(?:±(${DECIMAL}))?$`);

const DESERIALIZATION_PASS: Pass = {
  angleUnit: 'rad',
  precision: STORED_DIGIT_COUNT,
  maxExactBits: MAX_EXACT_BITS,
  isFinal: false,
  deadlineMs: Infinity,
  hasStoredError: false,
  hasAssumedEquality: false,
};

/** Reads decimal text such as `-1.5E-3`. The result is exact unless that would be too large. */
export function readDecimal(text: string, pass: Pass): Value {
  const shortDecimal = Rational.parseShortDecimal(text);
  if (shortDecimal !== null) return createExact(shortDecimal);
  const exponentIndex = text.search(/e/i);
  const mantissa = exponentIndex < 0 ? text : text.slice(0, exponentIndex);
  const exponent = exponentIndex < 0 ? 0 : Number(text.slice(exponentIndex + 1));
  if (!/[1-9]/.test(mantissa)) return ZERO;
  if (Math.abs(exponent) > 2 * MAX_DECIMAL_EXPONENT) {
    throw new EngineException(exponent > 0 ? 'too_large' : 'too_small');
  }
  // The sign and the leading digit are not counted, so the longest stored text reads back exactly.
  const digitCount = mantissa.length - 2 + Math.abs(exponent);
  if (digitCount <= pass.maxExactBits * LOG_TWO) return createExact(Rational.parse(text));
  return createApproximate(roundBall(createBall(text), pass.precision));
}

function getDefaultLogRadius({ midpoint }: Ball): number {
  return midpoint.isZero() ? -Infinity : midpoint.e + 1 - STORED_DIGIT_COUNT;
}

export function readStoredValue(storedText: string, pass: Pass): Value {
  const approximateMatch = APPROXIMATE_PATTERN.exec(storedText);
  if (approximateMatch !== null) {
    const [, midpointText, radiusText] = approximateMatch;
    const ball = createBall(midpointText);
    const logRadius = radiusText
      ? getLogMagnitude(createBall(radiusText).midpoint)
      : getDefaultLogRadius(ball);
    pass.hasStoredError = true;
    return createApproximate(widenBall(ball, logRadius));
  }

  const exactMatch = EXACT_PATTERN.exec(storedText);
  if (exactMatch === null) throw new EngineException('syntax');
  const [, numeratorText, denominatorText, piText, radicandText] = exactMatch;
  const numerator = readDecimal(numeratorText, pass);
  const coefficient = denominatorText
    ? divideValues(numerator, readDecimal(denominatorText, pass), pass)
    : numerator;
  if (piText) return multiplyValues(coefficient, PI, pass);
  if (!radicandText) return coefficient;
  return multiplyValues(coefficient, createExact(Rational.ONE, Number(radicandText)), pass);
}

/** Throws when `storedText` is malformed; isStoredValue checks first. */
export function deserializeValue(storedText: string): Value {
  const value = readStoredValue(storedText, { ...DESERIALIZATION_PASS });
  checkMagnitude(value);
  return value;
}

export function isStoredValue(text: string): boolean {
  try {
    deserializeValue(text);
    return true;
  } catch (exception) {
    if (exception instanceof EngineException) return false;
    throw exception;
  }
}

function serializeBall(ball: Ball): string {
  const midpoint = ball.midpoint.toSignificantDigits(STORED_DIGIT_COUNT);
  const midpointText = `~${midpoint.toExponential().replace(/e\+?/, 'E')}`;
  const hasDefaultRadius = ball.logRadius + LOG_TWO <= getDefaultLogRadius(ball);
  const isDeserialized = ball.logRadius === getDefaultLogRadius(ball) && midpoint.eq(ball.midpoint);
  if (hasDefaultRadius || isDeserialized) return midpointText;

  const { logRadius } = roundBall(ball, STORED_DIGIT_COUNT);
  const radiusExponent = Math.floor(logRadius);
  return `${midpointText}±${(10 ** (logRadius - radiusExponent)).toFixed(3)}E${radiusExponent}`;
}

/** Returns the canonical text in which Ans, memory, variables and history keep a value. */
export function serializeValue(numeric: Numeric): string {
  const value = toValue(numeric);
  if (value.kind === 'approximate') return serializeBall(value.ball);
  const coefficientText = value.coefficient.toString();
  if (value.hasPi) return `${coefficientText}*pi`;
  return value.radicand === 1 ? coefficientText : `${coefficientText}*sqrt(${value.radicand})`;
}

/** Wraps stored text as one atomic token of an expression. */
export function toValueToken(storedText: string): string {
  return `{${storedText}}`;
}
