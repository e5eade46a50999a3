import { calculateGcd, evaluateFormula, Rational, type Value } from '../../engine';

export interface Statistics {
  count: number;
  sum: Rational;
  min: Rational;
  max: Rational;
  range: Rational;
  mean: Rational;
  median: Rational;
  q1: Rational;
  q3: Rational;
  /** The most frequent values in ascending order; empty when no value repeats. */
  modes: Rational[];
  /** Null for a single value. */
  sampleVariance: Rational | null;
  populationVariance: Rational;
  /** Null for a single value. */
  sampleStdev: Value | null;
  populationStdev: Value;
}

/** Values as integer multiples of 1 / scale, so that sums need no gcd. */
interface ScaledSample {
  sortedIntegers: bigint[];
  scale: bigint;
}

/**
 * Many unrelated denominators have a common multiple past Hermes' BigInt limit. Such a list is
 * rounded to this many decimal places, 100 more than the smallest accepted magnitude needs.
 */
const MAX_DECIMAL_PLACES = 400;
const MAX_SCALE = 10n ** BigInt(MAX_DECIMAL_PLACES);

function findCommonDenominator(values: readonly Rational[]): bigint | null {
  let scale = 1n;
  for (const { denominator } of values) {
    if (scale % denominator === 0n) continue;
    scale *= denominator / calculateGcd(scale, denominator);
    if (scale > MAX_SCALE) return null;
  }
  return scale;
}

function scaleSample(values: readonly Rational[]): ScaledSample {
  const scale = findCommonDenominator(values);
  const integers = values.map((value) =>
    scale === null
      ? value.toScaledInteger(MAX_DECIMAL_PLACES)
      : value.numerator * (scale / value.denominator),
  );
  integers.sort((left, right) => (left < right ? -1 : left > right ? 1 : 0));
  return { sortedIntegers: integers, scale: scale ?? MAX_SCALE };
}

/** Hyndman-Fan type 7: interpolates linearly at index (count - 1) × quarterCount / 4. */
function calculateQuartile(sample: ScaledSample, quarterCount: number): Rational {
  const { sortedIntegers, scale } = sample;
  const indexInQuarters = (sortedIntegers.length - 1) * quarterCount;
  const lower = sortedIntegers[Math.floor(indexInQuarters / 4)];
  const upper = sortedIntegers[Math.ceil(indexInQuarters / 4)];
  return Rational.of(4n * lower + BigInt(indexInQuarters % 4) * (upper - lower), 4n * scale);
}

function findModes({ sortedIntegers, scale }: ScaledSample): Rational[] {
  let modes: bigint[] = [];
  let maxFrequency = 2;
  let frequency = 1;
  for (let index = 1; index < sortedIntegers.length; index += 1) {
    frequency = sortedIntegers[index] === sortedIntegers[index - 1] ? frequency + 1 : 1;
    if (frequency > maxFrequency) {
      maxFrequency = frequency;
      modes = [];
    }
    if (frequency === maxFrequency) modes.push(sortedIntegers[index]);
  }
  return modes.map((mode) => Rational.of(mode, scale));
}

function calculateStdev(variance: Rational): Value {
  const result = evaluateFormula('sqrt(v)', { v: variance });
  if (!result.ok) throw new RangeError(`sqrt(${variance}) failed with ${result.error.code}`);
  return result.value;
}

/** Sums are exact, so no result suffers from cancellation. values must not be empty. */
export function calculateStatistics(values: readonly Rational[]): Statistics {
  if (values.length === 0) throw new RangeError('values must not be empty');
  const sample = scaleSample(values);
  const { sortedIntegers, scale } = sample;
  let sum = 0n;
  let sumOfSquares = 0n;
  for (const integer of sortedIntegers) {
    sum += integer;
    sumOfSquares += integer * integer;
  }

  const count = BigInt(values.length);
  const squaredDeviations = Rational.of(count * sumOfSquares - sum * sum, count * scale * scale);
  const populationVariance = squaredDeviations.divide(Rational.of(count));
  const sampleVariance = count > 1n ? squaredDeviations.divide(Rational.of(count - 1n)) : null;
  const min = calculateQuartile(sample, 0);
  const max = calculateQuartile(sample, 4);
  return {
    count: values.length,
    sum: Rational.of(sum, scale),
    min,
    max,
    range: max.subtract(min),
    mean: Rational.of(sum, count * scale),
    median: calculateQuartile(sample, 2),
    q1: calculateQuartile(sample, 1),
    q3: calculateQuartile(sample, 3),
    modes: findModes(sample),
    sampleVariance,
    populationVariance,
    sampleStdev: sampleVariance && calculateStdev(sampleVariance),
    populationStdev: calculateStdev(populationVariance),
  };
}
