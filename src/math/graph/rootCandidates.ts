import { narrowBracket, type MinimumBracket } from './goldenSection';
import { bisectBoundary, type CurveSegment, type FloatFunction } from './sampling';

/** A point where floating-point evaluation suggests a root. */
export interface RootCandidate {
  x: number;
  /** The local sample spacing, which bounds the distance to the root. */
  radius: number;
}

/** Enough halvings to reduce any sample interval to adjacent doubles, except very near 0. */
export const FULL_BISECTION_COUNT = 100;
const GOLDEN_SECTION_STEP_COUNT = 70;
/** A sample is examined for a touching root when |y| is below this fraction of a neighbor's. */
const DIP_RATIO = 0.9;
/** A minimum of |y| below this fraction of a neighboring sample may be rounding error. */
const NOISE_RATIO = 1e-7;
/** The offset, relative to the sample spacing, at which a minimum is tested for being a cusp. */
const CUSP_OFFSET_RATIO = 1e-8;

function bisectSignChange(evaluate: FloatFunction, lowX: number, highX: number): number {
  if (lowX < 0 && highX > 0 && evaluate(0) === 0) return 0;
  const highSign = Math.sign(evaluate(highX));
  const isBeforeChange = (x: number): boolean => Math.sign(evaluate(x)) !== highSign;
  return bisectBoundary(isBeforeChange, lowX, highX, FULL_BISECTION_COUNT);
}

/** Whether |y| at x is indistinguishable from 0, or is still falling steeply as at a cusp. */
function isNearZero(evaluate: FloatFunction, { x, radius }: RootCandidate, scale: number): boolean {
  const magnitude = Math.abs(evaluate(x));
  if (magnitude <= NOISE_RATIO * scale) return true;
  const offset = radius * CUSP_OFFSET_RATIO;
  return [x - offset, x + offset].some((nearX) => Math.abs(evaluate(nearX)) > 2 * magnitude);
}

/** Searches around a sample that is nearer to 0 than its neighbors, all of one sign. */
function examineDip(
  evaluate: FloatFunction,
  { xs, ys }: CurveSegment,
  index: number,
  radius: number,
): RootCandidate[] {
  const [lowIndex, highIndex] = [Math.max(index - 1, 0), Math.min(index + 1, xs.length - 1)];
  const sign = Math.sign(ys[index]);
  const [before, value, after] = [sign * ys[lowIndex], sign * ys[index], sign * ys[highIndex]];
  const scale = Math.max(before, after);
  if (value > before || value > after || value > DIP_RATIO * scale) return [];

  const objective = (x: number): number => sign * evaluate(x);
  const [low, high] = [xs[lowIndex], xs[highIndex]];
  let bracket: MinimumBracket = { low, best: xs[index], high, bestValue: value };
  for (let step = 0; step < GOLDEN_SECTION_STEP_COUNT && bracket.bestValue >= 0; step += 1) {
    bracket = narrowBracket(objective, bracket);
  }
  if (bracket.bestValue < 0) {
    return [
      { x: bisectSignChange(evaluate, low, bracket.best), radius },
      { x: bisectSignChange(evaluate, bracket.best, high), radius },
    ];
  }
  const candidate = { x: bracket.best, radius };
  return isNearZero(evaluate, candidate, scale) ? [candidate] : [];
}

/** Returns the candidates that the sample at index gives rise to. */
export function findCandidatesAt(
  evaluate: FloatFunction,
  segment: CurveSegment,
  index: number,
): RootCandidate[] {
  const { xs, ys } = segment;
  const y = ys[index];
  const previousY = index > 0 ? ys[index - 1] : y;
  const nextY = index < ys.length - 1 ? ys[index + 1] : y;
  const hasSignChange = y < 0 ? nextY > 0 : y > 0 && nextY < 0;
  const isNearestToZero = Math.abs(y) <= Math.min(Math.abs(previousY), Math.abs(nextY));
  if (!hasSignChange && !isNearestToZero) return [];

  const radius = (xs[Math.min(index + 2, xs.length - 1)] - xs[Math.max(index - 2, 0)]) / 2;
  if (hasSignChange) return [{ x: bisectSignChange(evaluate, xs[index], xs[index + 1]), radius }];
  if (y !== 0) return examineDip(evaluate, segment, index, radius);

  // A run of zeros is a plateau or an underflow. It yields one candidate, at its center, unless it
  // reaches an end of the segment, where the function has only decayed.
  if (index > 0 && previousY === 0) return [];
  let lastIndex = index;
  while (ys[lastIndex + 1] === 0) lastIndex += 1;
  if (lastIndex === index) return [{ x: xs[index], radius }];
  if (index === 0 || lastIndex === ys.length - 1) return [];
  const halfWidth = (xs[lastIndex] - xs[index]) / 2;
  return [{ x: xs[index] + halfWidth, radius: halfWidth + radius }];
}
