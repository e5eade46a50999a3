import type { NumberEntity } from '../entities/entity';

const NOTATIONS = ['digits', 'word', 'fraction', 'multiplier', 'ordinal'];
const MAGNITUDE_LIMITS = [0, 1, 2, 5, 13, 32, 101, 400, 1900, 2100, 10_000, 100_000, Infinity];
const MAX_RANK = 3;

function getMagnitudeFeature({ numericValue }: NumberEntity): number {
  const magnitudeIndex = MAGNITUDE_LIMITS.findIndex((limit) => numericValue < limit);
  return 1 + 2 * Math.max(0, magnitudeIndex) + Number(Number.isInteger(numericValue));
}

/** How many of the question's other numbers are larger and smaller. */
function getRankFeature(value: number, otherValues: readonly number[]): number {
  const largerCount = Math.min(MAX_RANK, otherValues.filter((other) => other > value).length);
  const smallerCount = Math.min(MAX_RANK, otherValues.filter((other) => other < value).length);
  return 1 + largerCount * (MAX_RANK + 1) + smallerCount;
}

function isProperMultiple(multiple: number, divisor: number): boolean {
  return divisor > 1 && multiple > divisor && multiple % divisor === 0;
}

function getDivisibilityFeature(value: number, otherValues: readonly number[]): number {
  const isDivisor = otherValues.some((other) => isProperMultiple(other, value));
  const isMultiple = otherValues.some((other) => isProperMultiple(value, other));
  return 1 + Number(isDivisor) + 2 * Number(isMultiple);
}

/** Returns the magnitude, rank, divisibility and notation features of number, each at least 1. */
export function getNumberFeatures(
  number: NumberEntity,
  numbers: readonly NumberEntity[],
): number[] {
  const isPercent = number.kind === 'percent';
  const otherValues = numbers
    .filter((other) => other !== number && (other.kind === 'percent') === isPercent)
    .map((other) => other.numericValue);
  return [
    getMagnitudeFeature(number),
    getRankFeature(number.numericValue, otherValues),
    getDivisibilityFeature(number.numericValue, otherValues),
    // The model reads a variable as a number written in digits.
    1 + Math.max(0, NOTATIONS.indexOf(number.notation)),
  ];
}
