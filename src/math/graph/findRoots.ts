import type { Computation } from '../computation';
import { confirmRoot, isLocallyLinear } from './confirmRoot';
import type { RealFunction } from './realFunction';
import { findCandidatesAt, FULL_BISECTION_COUNT, type RootCandidate } from './rootCandidates';
import { sampleCurve, type CurveSegment, type FloatFunction } from './sampling';

/** Roots are located to within this distance, and roots closer than it count as one. */
const ROOT_TOLERANCE = 1e-10;
/** Smaller steps are rounding noise, as in sin(x)² + cos(x)². */
const MIN_JUMP = 1e-12;
const SAMPLES_PER_YIELD = 64;

/** Returns null as soon as there are more than maxCount candidates. */
function* collectCandidates(
  evaluate: FloatFunction,
  segments: CurveSegment[],
  maxCount: number,
): Computation<RootCandidate[] | null> {
  const candidates: RootCandidate[] = [];
  for (const segment of segments) {
    for (let index = 0; index < segment.xs.length; index += 1) {
      const found = findCandidatesAt(evaluate, segment, index);
      if (found.length > 0) candidates.push(...found);
      if (candidates.length > maxCount) return null;
      if (index % SAMPLES_PER_YIELD === 0) yield;
    }
  }
  return candidates;
}

/**
 * Samples one side of a root at shrinking distances, to expose further roots in the same sample
 * interval. Stops where the values become rounding noise.
 */
function sampleBesideRoot(evaluate: FloatFunction, root: number, radius: number): CurveSegment {
  const xs: number[] = [];
  for (let offset = radius; Math.abs(offset) > ROOT_TOLERANCE; offset *= Math.SQRT1_2) {
    const x = root + offset;
    const step = offset / 1e4;
    // A turning point also fails the test, so the next distance must fail it too.
    const isNoise = (noisyX: number): boolean => !isLocallyLinear(evaluate, noisyX, step, 8 * step);
    if (isNoise(x) && isNoise(root + offset * Math.SQRT1_2)) break;
    xs.push(x);
  }
  if (radius > 0) xs.reverse();
  return { xs, ys: xs.map((x) => evaluate(x)) };
}

function findNeighborCandidates(
  evaluate: FloatFunction,
  root: number,
  radius: number,
): RootCandidate[] {
  return [-radius, radius].flatMap((signedRadius) => {
    const segment = sampleBesideRoot(evaluate, root, signedRadius);
    const nearestIndex = signedRadius > 0 ? 0 : segment.xs.length - 1;
    return segment.xs.flatMap((_, index) => {
      const candidates = findCandidatesAt(evaluate, segment, index);
      // The sample nearest to the root is always a minimum of |y|; only a sign change counts there.
      const isSignChange = segment.ys[index] * segment.ys[index + 1] < 0;
      return index === nearestIndex && !isSignChange ? [] : candidates;
    });
  });
}

/** Samples evaluate at the ascending xs, with discontinuities located to full precision. */
function sampleForRoots(evaluate: FloatFunction, xs: readonly number[]): CurveSegment[] {
  return sampleCurve(evaluate, xs, { bisectionCount: FULL_BISECTION_COUNT, minJump: MIN_JUMP });
}

/**
 * Returns the isolated roots between the first and last of the ascending xs, in ascending order:
 * sign changes, touching roots and roots at a domain edge, but no pole or jump. Returns null when
 * there appear to be more than maxRootCount.
 */
export function* findRoots(
  realFunction: RealFunction,
  xs: readonly number[],
  maxRootCount: number,
): Computation<number[] | null> {
  const { evaluate } = realFunction;
  const queue = yield* collectCandidates(evaluate, sampleForRoots(evaluate, xs), maxRootCount);
  if (!queue) return null;

  const roots: number[] = [];
  const isKnown = (x: number): boolean =>
    roots.some((root) => Math.abs(root - x) <= ROOT_TOLERANCE * Math.max(1, Math.abs(x) / 1e4));
  for (let candidate = queue.pop(); candidate; candidate = queue.pop()) {
    if (isKnown(candidate.x)) continue;
    const root = yield* confirmRoot(realFunction, candidate);
    yield;
    if (root === null || isKnown(root) || root < xs[0] || root > xs[xs.length - 1]) continue;
    roots.push(root);
    if (roots.length > maxRootCount) return null;
    queue.push(...findNeighborCandidates(evaluate, root, candidate.radius));
  }
  return roots.sort((left, right) => left - right);
}
