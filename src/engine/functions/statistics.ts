import { EngineException } from '../errors';
import {
  addValues,
  compareValues,
  divideValues,
  multiplyValues,
  subtractValues,
} from '../numbers/arithmetic';
import { checkDeadline, type Pass } from '../numbers/pass';
import { createInteger, type Value } from '../numbers/value';

export function calculateSum(values: Value[], pass: Pass): Value {
  return values.reduce((sum, value) => {
    checkDeadline(pass);
    return addValues(sum, value, pass);
  });
}

export function calculateMean(values: Value[], pass: Pass): Value {
  return divideValues(calculateSum(values, pass), createInteger(values.length), pass);
}

/** Identical balls are interchangeable, so their order needs no decision. */
function compareForOrdering(left: Value, right: Value, pass: Pass): number {
  checkDeadline(pass);
  if (left.kind === 'approximate' && right.kind === 'approximate') {
    if (left.exactLogarithm && right.exactLogarithm) {
      return compareValues(left.exactLogarithm, right.exactLogarithm, pass);
    }
    const { midpoint, logRadius } = left.ball;
    const isIdentical = logRadius === right.ball.logRadius && midpoint.equals(right.ball.midpoint);
    if (isIdentical && !left.exactLogarithm && !right.exactLogarithm) return 0;
  }
  return compareValues(left, right, pass);
}

export function findMinimum(values: Value[], pass: Pass): Value {
  return values.reduce((min, value) => (compareForOrdering(value, min, pass) < 0 ? value : min));
}

export function findMaximum(values: Value[], pass: Pass): Value {
  return values.reduce((max, value) => (compareForOrdering(value, max, pass) > 0 ? value : max));
}

export function calculateMedian(values: Value[], pass: Pass): Value {
  const sorted = [...values].sort((left, right) => compareForOrdering(left, right, pass));
  const middleIndex = Math.floor(sorted.length / 2);
  if (sorted.length % 2 === 1) return sorted[middleIndex];
  return calculateMean([sorted[middleIndex - 1], sorted[middleIndex]], pass);
}

function sumSquaredDeviations(values: Value[], pass: Pass): Value {
  const mean = calculateMean(values, pass);
  const squares = values.map((value) => {
    checkDeadline(pass);
    const deviation = subtractValues(value, mean, pass);
    return multiplyValues(deviation, deviation, pass);
  });
  return calculateSum(squares, pass);
}

export function calculateSampleVariance(values: Value[], pass: Pass): Value {
  if (values.length < 2) throw new EngineException('domain');
  return divideValues(sumSquaredDeviations(values, pass), createInteger(values.length - 1), pass);
}

export function calculatePopulationVariance(values: Value[], pass: Pass): Value {
  return divideValues(sumSquaredDeviations(values, pass), createInteger(values.length), pass);
}
