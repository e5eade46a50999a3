import { Rational } from '../../engine';
import type { Computation } from '../computation';
import { findShortestDecimal } from '../graph/confirmRoot';
import { findRoots } from '../graph/findRoots';
import { isIdenticallyZero, type RealFunction } from '../graph/realFunction';
import { FULL_BISECTION_COUNT } from '../graph/rootCandidates';
import { bisectBoundary, createUniformGrid } from '../graph/sampling';
import type { EquationOutcome, EquationRoot, SolutionInterval } from './equationSolution';

/** The first range with at most MAX_ROOT_COUNT roots is reported, so periodic equations list few. */
const SEARCH_LIMITS = [1e12, 1000, 100, 10, 1];
const MAX_ROOT_COUNT = 12;
const SAMPLE_INTERVAL_COUNT = 3000;
/** x! and nCr are defined only at integers, and 170! is the largest factorial that a double holds. */
const MAX_SAMPLED_INTEGER = 170;
const MIN_SIGNIFICANT_DIGIT_COUNT = 11;
const ROOT_DECIMAL_PLACES = 10;
const INTERVAL_END_TOLERANCE = 1e-12;

/** Samples are evenly spaced near 0, and spaced in proportion to |x| far from it. */
function createSearchGrid(searchLimit: number): number[] {
  const extent = Math.asinh(searchLimit);
  const xs = createUniformGrid(-extent, extent, SAMPLE_INTERVAL_COUNT).map(Math.sinh);
  const integerLimit = Math.min(searchLimit, MAX_SAMPLED_INTEGER);
  const integers = createUniformGrid(-integerLimit, integerLimit, 2 * integerLimit);
  const uniqueXs = new Set([-searchLimit, ...xs.slice(1, -1), ...integers, searchLimit]);
  return [...uniqueXs].sort((left, right) => left - right);
}

/** Keeps only the digits that the search supports. */
function createRoot(realFunction: RealFunction, x: number): EquationRoot {
  const isApproximate = !realFunction.isExactRoot(x);
  const text =
    Math.abs(x) < 1 ? x.toPrecision(MIN_SIGNIFICANT_DIGIT_COUNT) : x.toFixed(ROOT_DECIMAL_PLACES);
  const real = isApproximate ? Rational.parse(text) : Rational.fromNumber(x);
  return { real, imaginary: null, multiplicity: 1, isApproximate };
}

/** Finds runs of samples where the function is exactly 0, as opposed to underflowing. */
function findZeroIntervals(realFunction: RealFunction, xs: number[]): SolutionInterval[] {
  const isZero = (x: number): boolean => realFunction.evaluate(x) === 0;
  const locateEnd = (index: number, outerIndex: number): number => {
    const outerX = xs[outerIndex] ?? xs[index];
    const end = bisectBoundary(isZero, xs[index], outerX, FULL_BISECTION_COUNT);
    return findShortestDecimal(end, INTERVAL_END_TOLERANCE * Math.max(1, Math.abs(end)));
  };

  const intervals: SolutionInterval[] = [];
  for (let index = 0; index < xs.length && intervals.length <= MAX_ROOT_COUNT; index += 1) {
    if (!isZero(xs[index])) continue;
    const firstIndex = index;
    while (index + 1 < xs.length && isZero(xs[index + 1])) index += 1;
    const middleX = xs[Math.floor((firstIndex + index) / 2)];
    const isInterval =
      index > firstIndex && [xs[firstIndex], middleX].every(realFunction.isExactRoot);
    if (isInterval) {
      intervals.push({
        start: locateEnd(firstIndex, firstIndex - 1),
        end: locateEnd(index, index + 1),
      });
    }
  }
  return intervals;
}

/** Finds the real solutions of realFunction(x) = 0. */
export function* solveNumerically(realFunction: RealFunction): Computation<EquationOutcome> {
  if (yield* isIdenticallyZero(realFunction)) {
    return { status: 'all_values', method: { kind: 'numeric', searchLimit: SEARCH_LIMITS[0] } };
  }

  for (const searchLimit of SEARCH_LIMITS) {
    const xs = createSearchGrid(searchLimit);
    const roots = yield* findRoots(realFunction, xs, MAX_ROOT_COUNT);
    if (!roots) continue;
    const intervals = findZeroIntervals(realFunction, xs);
    if (intervals.length > MAX_ROOT_COUNT) continue;

    const method = { kind: 'numeric', searchLimit } as const;
    if (roots.length + intervals.length === 0) return { status: 'no_solution', method };
    const equationRoots = roots.map((x) => createRoot(realFunction, x));
    return { status: 'solved', roots: equationRoots, intervals, method };
  }
  const searchLimit = SEARCH_LIMITS[SEARCH_LIMITS.length - 1];
  return { status: 'too_many_roots', method: { kind: 'numeric', searchLimit } };
}
