import { calculateGcd, calculateSafeGcd, isSafeInteger, type Rational } from '../../engine';

/** Values in ascending order, as integer multiples of 1 / scale, so that sums need no gcd. */
export interface SortedSample {
  integers: bigint[];
  scale: bigint;
}

/**
 * Many unrelated denominators have a common multiple past Hermes' BigInt limit. Such a list is
 * rounded to this many decimal places, 100 more than the smallest accepted magnitude needs.
 */
const MAX_DECIMAL_PLACES = 400;
const MAX_SCALE = 10n ** BigInt(MAX_DECIMAL_PLACES);

/**
 * Hermes divides and sorts doubles about ten times as fast as BigInts. Returns null unless every
 * scaled value is a safe integer, which doubles hold exactly.
 */
function sortInDoubles(values: readonly Rational[]): SortedSample | null {
  let scale = 1;
  for (const { numerator, denominator } of values) {
    if (!isSafeInteger(numerator) || !isSafeInteger(denominator)) return null;
    const divisor = Number(denominator);
    if (scale % divisor !== 0) scale *= divisor / calculateSafeGcd(scale, divisor);
    if (scale > Number.MAX_SAFE_INTEGER) return null;
  }

  const scaled = new Float64Array(values.length);
  for (let index = 0; index < values.length; index += 1) {
    const { numerator, denominator } = values[index];
    scaled[index] = Number(numerator) * (scale / Number(denominator));
  }
  scaled.sort();
  if (![scaled[0], scaled[scaled.length - 1]].every(Number.isSafeInteger)) return null;
  const integers: bigint[] = [];
  for (let index = 0; index < scaled.length; index += 1) integers.push(BigInt(scaled[index]));
  return { integers, scale: BigInt(scale) };
}

function findCommonDenominator(denominators: bigint[]): bigint | null {
  let scale = 1n;
  for (const denominator of denominators) {
    scale *= denominator / calculateGcd(scale, denominator);
    if (scale > MAX_SCALE) return null;
  }
  return scale;
}

function sortInBigInts(values: readonly Rational[]): SortedSample {
  const denominators = [...new Set(values.map(({ denominator }) => denominator))];
  const scale = findCommonDenominator(denominators);
  const factors = new Map(
    scale ? denominators.map((denominator) => [denominator, scale / denominator]) : [],
  );
  const integers = values.map((value) => {
    const factor = factors.get(value.denominator);
    return factor ? value.numerator * factor : value.toScaledInteger(MAX_DECIMAL_PLACES);
  });
  integers.sort((left, right) => (left < right ? -1 : left > right ? 1 : 0));
  return { integers, scale: scale ?? MAX_SCALE };
}

/** values must not be empty. */
export function sortSample(values: readonly Rational[]): SortedSample {
  if (values.length === 0) throw new RangeError('values must not be empty');
  return sortInDoubles(values) ?? sortInBigInts(values);
}
