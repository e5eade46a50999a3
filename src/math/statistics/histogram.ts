import { Rational } from '../../engine';
import type { SortedSample } from './sortedSample';

interface HistogramBins {
  /** One more than counts. A bin includes its lower edge and excludes its upper edge. */
  edges: Rational[];
  counts: number[];
}

const MAX_TARGET_BIN_COUNT = 10;
const WIDTH_MANTISSAS = [1, 2, 5, 10];

/** Returns the smallest width of the form 1, 2 or 5 × 10^n that is at least minWidth. */
function roundUpBinWidth(minWidth: Rational): Rational {
  const powerOfTen = Rational.of(10).pow(Math.floor(minWidth.estimateLog10()));
  const widths = WIDTH_MANTISSAS.map((mantissa) => powerOfTen.multiply(Rational.of(mantissa)));
  return widths.find((width) => width.compare(minWidth) >= 0) ?? widths[widths.length - 1];
}

function chooseBinWidth({ integers, scale }: SortedSample, range: Rational): Rational {
  if (range.isZero()) return Rational.ONE;
  const sturgesBinCount = Math.ceil(Math.log2(integers.length)) + 1;
  const binCount = Math.min(sturgesBinCount, MAX_TARGET_BIN_COUNT);
  const width = roundUpBinWidth(range.divide(Rational.of(binCount)));
  const wouldSplitIntegers = scale === 1n && !width.isInteger();
  return wouldSplitIntegers ? Rational.ONE : width;
}

/** A binary search. */
function countValuesBelow({ integers, scale }: SortedSample, limit: Rational): number {
  const scaledLimit = limit.numerator * scale;
  let [low, high] = [0, integers.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (integers[middle] * limit.denominator < scaledLimit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Counts the values in bins of equal width with round edges. */
export function calculateHistogram(sample: SortedSample): HistogramBins {
  const { integers, scale } = sample;
  const min = Rational.of(integers[0], scale);
  const max = Rational.of(integers[integers.length - 1], scale);
  const width = chooseBinWidth(sample, max.subtract(min));
  const firstMultiple = min.divide(width).floor();
  const binCount = Number(max.divide(width).floor() - firstMultiple) + 1;

  const edges = Array.from({ length: binCount + 1 }, (_, index) =>
    width.multiply(Rational.of(firstMultiple + BigInt(index))),
  );
  const countsBelow = edges.map((edge) => countValuesBelow(sample, edge));
  return { edges, counts: countsBelow.slice(1).map((count, index) => count - countsBelow[index]) };
}
