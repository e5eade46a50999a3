import { evaluateFormula, Rational, type Value } from '../../engine';
import { type SortedSample, sortSample } from './sortedSample';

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

/** Hyndman-Fan type 7: interpolates linearly at index (count - 1) × quarterCount / 4. */
function calculateQuartile(sample: SortedSample, quarterCount: number): Rational {
  const { integers, scale } = sample;
  const indexInQuarters = (integers.length - 1) * quarterCount;
  const lower = integers[Math.floor(indexInQuarters / 4)];
  const upper = integers[Math.ceil(indexInQuarters / 4)];
  return Rational.of(4n * lower + BigInt(indexInQuarters % 4) * (upper - lower), 4n * scale);
}

function findModes({ integers, scale }: SortedSample): Rational[] {
  let modes: bigint[] = [];
  let maxFrequency = 2;
  let frequency = 1;
  for (let index = 1; index < integers.length; index += 1) {
    frequency = integers[index] === integers[index - 1] ? frequency + 1 : 1;
    if (frequency > maxFrequency) {
      maxFrequency = frequency;
      modes = [];
    }
    if (frequency === maxFrequency) modes.push(integers[index]);
  }
  return modes.map((mode) => Rational.of(mode, scale));
}

function calculateStdev(variance: Rational): Value {
  const result = evaluateFormula('sqrt(v)', { v: variance });
  if (!result.ok) throw new RangeError(`sqrt(${variance}) failed with ${result.error.code}`);
  return result.value;
}

/** Sums are exact, so no result suffers from cancellation. */
export function summarizeSample(sample: SortedSample): Statistics {
  const { integers, scale } = sample;
  let sum = 0n;
  let sumOfSquares = 0n;
  for (const integer of integers) {
    sum += integer;
    sumOfSquares += integer * integer;
  }

  const count = BigInt(integers.length);
  const squaredDeviations = Rational.of(count * sumOfSquares - sum * sum, count * scale * scale);
  const populationVariance = squaredDeviations.divide(Rational.of(count));
  const sampleVariance = count > 1n ? squaredDeviations.divide(Rational.of(count - 1n)) : null;
  const min = calculateQuartile(sample, 0);
  const max = calculateQuartile(sample, 4);
  return {
    count: integers.length,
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

/** values must not be empty. */
export function calculateStatistics(values: readonly Rational[]): Statistics {
  return summarizeSample(sortSample(values));
}
