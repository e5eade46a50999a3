import type { Computation } from '../computation';
import { narrowBracket, type MinimumBracket } from './goldenSection';
import type { RealFunction } from './realFunction';
import type { RootCandidate } from './rootCandidates';
import type { FloatFunction } from './sampling';

/** A simple root is accepted when doubles resolve the function this close to it. */
const RESOLUTION = 2e-11;
const MAX_SLOPE_MISMATCH = 0.25;
const MAX_DOUBLE_DIGIT_COUNT = 17;
/** Relative distance within which a candidate is first tried as a short decimal. */
const SNAP_TOLERANCE = 1e-4;
/** Near 0, searches stop at the precision that doubles have at this magnitude. */
const MIN_MAGNITUDE = 1e-15;
/** A zero is part of a plateau when y is also 0 this fraction of the sample spacing away. */
const PLATEAU_OFFSET_RATIO = 1e-3;
const BRACKET_GROWTH_FACTOR = 100;
const EDGE_NUDGE_FACTOR = 64;
/** At a root, |y| is at least halved over the last three decades of distance. */
const DECAY_DISTANCE_FACTOR = 1000;
const MIN_LOG_DECAY = Math.log10(2);

/** Returns the decimal with the fewest digits within tolerance of x. */
export function findShortestDecimal(x: number, tolerance: number): number {
  if (Math.abs(x) <= tolerance) return 0;
  for (let digitCount = 1; digitCount < MAX_DOUBLE_DIGIT_COUNT; digitCount += 1) {
    const decimal = Number(x.toPrecision(digitCount));
    if (Math.abs(decimal - x) <= tolerance) return decimal;
  }
  return x;
}

/** Whether the slope over step matches the slope over farStep, which rounding noise prevents. */
export function isLocallyLinear(
  evaluate: FloatFunction,
  x: number,
  step: number,
  farStep: number,
): boolean {
  const y = evaluate(x);
  const farSlope = (evaluate(x + farStep) - evaluate(x - farStep)) / (2 * farStep);
  return [step, -step].every((offset) => {
    const slope = (evaluate(x + offset) - y) / offset;
    return Math.abs(slope / farSlope - 1) < MAX_SLOPE_MISMATCH;
  });
}

function getUlpTolerance(x: number): number {
  return 4 * Number.EPSILON * Math.max(Math.abs(x), MIN_MAGNITUDE);
}

function isSimpleRoot(evaluate: FloatFunction, x: number): boolean {
  const step = Math.max(RESOLUTION, 4 * getUlpTolerance(x));
  const changesSign = Math.sign(evaluate(x - step)) === -Math.sign(evaluate(x + step));
  return changesSign && isLocallyLinear(evaluate, x, step, 1000 * step);
}

/** Widens an interval around the candidate until it contains a minimum of |y|. */
function* bracketMinimum(
  getLogMagnitude: FloatFunction,
  { x: estimate, radius }: RootCandidate,
): Computation<MinimumBracket | null> {
  // At a domain edge, rounding can leave the estimate just outside the exact domain.
  const nudge = EDGE_NUDGE_FACTOR * getUlpTolerance(estimate);
  const x = [estimate, estimate - nudge, estimate + nudge].find(
    (nearX) => !Number.isNaN(getLogMagnitude(nearX)),
  );
  if (x === undefined) return null;

  const bestValue = getLogMagnitude(x);
  let offset = getUlpTolerance(x);
  while (offset < radius * BRACKET_GROWTH_FACTOR) {
    const [low, high] = [x - Math.min(offset, radius), x + Math.min(offset, radius)];
    yield;
    if (!(getLogMagnitude(low) <= bestValue) && !(getLogMagnitude(high) <= bestValue)) {
      return { low, best: x, high, bestValue };
    }
    offset *= BRACKET_GROWTH_FACTOR;
  }
  return null;
}

/** Minimizes |y| in exact or error-bounded arithmetic, and checks that it tends to 0 there. */
function* locateRootPrecisely(
  getLogMagnitude: FloatFunction,
  candidate: RootCandidate,
): Computation<number | null> {
  let bracket = yield* bracketMinimum(getLogMagnitude, candidate);
  if (!bracket) return null;
  const tolerance = getUlpTolerance(Math.abs(bracket.low) + Math.abs(bracket.high));
  while (bracket.high - bracket.low > tolerance) {
    bracket = narrowBracket(getLogMagnitude, bracket);
    yield;
  }

  const { best, bestValue } = bracket;
  const distance = tolerance * DECAY_DISTANCE_FACTOR;
  const decays = [best - distance, best + distance]
    .map((x) => getLogMagnitude(x) - bestValue)
    .filter((decay) => !Number.isNaN(decay));
  const isRoot = decays.length > 0 && decays.every((decay) => decay > MIN_LOG_DECAY);
  return isRoot ? findShortestDecimal(best, tolerance) : null;
}

/**
 * Returns the root at or near candidate, or null when there is none. Doubles settle simple roots.
 * They cannot tell a touching root from a near miss, nor locate it, so the engine settles the rest.
 */
export function* confirmRoot(
  { evaluate, getLogMagnitude, isExactRoot }: RealFunction,
  candidate: RootCandidate,
): Computation<number | null> {
  const { x, radius } = candidate;
  const nearestDecimal = findShortestDecimal(x, 4 * getUlpTolerance(x));
  if (isSimpleRoot(evaluate, nearestDecimal)) return nearestDecimal;

  const scale = Math.max(1, Math.abs(x));
  const shortDecimal = findShortestDecimal(x, Math.min(radius, SNAP_TOLERANCE * scale));
  if (isExactRoot(shortDecimal)) {
    const offset = Math.max(radius * PLATEAU_OFFSET_RATIO, RESOLUTION * scale);
    const isOnPlateau = [shortDecimal - offset, shortDecimal + offset].some(isExactRoot);
    return isOnPlateau ? null : shortDecimal;
  }

  const root = yield* locateRootPrecisely(getLogMagnitude, candidate);
  // y may tend to 0 at a point outside the domain, as x × ln(x) does at 0.
  const isHole = root === shortDecimal && Number.isNaN(getLogMagnitude(root));
  return isHole ? null : root;
}
