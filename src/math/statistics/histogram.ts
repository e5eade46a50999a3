import { Rational } from '../../engine';

export interface HistogramBins {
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

function chooseBinWidth(values: readonly Rational[], range: Rational): Rational {
  if (range.isZero()) return Rational.ONE;
  const sturgesBinCount = Math.ceil(Math.log2(values.length)) + 1;
  const binCount = Math.min(sturgesBinCount, MAX_TARGET_BIN_COUNT);
  const width = roundUpBinWidth(range.divide(Rational.of(binCount)));
  const wouldSplitIntegers = !width.isInteger() && values.every((value) => value.isInteger());
  return wouldSplitIntegers ? Rational.ONE : width;
}

/** Counts values, which lie from min to max, in bins of equal width with round edges. */
export function calculateHistogram(
  values: readonly Rational[],
  { min, max }: { min: Rational; max: Rational },
): HistogramBins {
  const width = chooseBinWidth(values, max.subtract(min));
  const firstEdge = Rational.of(min.divide(width).floor()).multiply(width);
  const binCount = Number(max.subtract(firstEdge).divide(width).floor()) + 1;
  const firstMultiple = firstEdge.divide(width).numerator;

  const counts = new Array<number>(binCount).fill(0);
  for (const { numerator, denominator } of values) {
    // floor((value - firstEdge) / width), without the gcds that Rational arithmetic would take.
    const divisor = denominator * width.numerator;
    counts[Number((numerator * width.denominator - firstMultiple * divisor) / divisor)] += 1;
  }
  const edges = Array.from({ length: binCount + 1 }, (_, index) =>
    firstEdge.add(width.multiply(Rational.of(index))),
  );
  return { edges, counts };
}
