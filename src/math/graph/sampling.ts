/** Returns NaN or an infinity outside its domain. */
export type FloatFunction = (x: number) => number;

/** Points in ascending x, between which the function is defined and continuous. */
export interface CurveSegment {
  xs: number[];
  ys: number[];
}

interface SamplingOptions {
  /** How often an interval is halved to locate a pole, a jump or a domain edge. */
  bisectionCount: number;
  /** A change in y below this is never examined for a jump. */
  minJump: number;
}

/** Where a curve stops and where it resumes. */
interface Gap {
  endX: number;
  startX: number;
}

/** An interval is examined when y changes this much more than in a neighboring interval. */
const SUSPECT_CHANGE_RATIO = 1.5;
/** A function is continuous where bisection shrinks the change in y to this fraction. */
const CONTINUOUS_CHANGE_FRACTION = 0.2;

export function createUniformGrid(xMin: number, xMax: number, intervalCount: number): number[] {
  const xs: number[] = [];
  for (let index = 0; index <= intervalCount; index += 1) {
    xs.push(xMin + ((xMax - xMin) * index) / intervalCount);
  }
  return xs;
}

/** Bisects between insideX, where isInside holds, and outsideX. Returns the last x inside. */
export function bisectBoundary(
  isInside: (x: number) => boolean,
  insideX: number,
  outsideX: number,
  bisectionCount: number,
): number {
  let inside = insideX;
  let outside = outsideX;
  for (let iteration = 0; iteration < bisectionCount; iteration += 1) {
    const middle = (inside + outside) / 2;
    if (middle === inside || middle === outside) break;
    if (isInside(middle)) inside = middle;
    else outside = middle;
  }
  return inside;
}

function findDomainEdge(
  evaluate: FloatFunction,
  definedX: number,
  undefinedX: number,
  bisectionCount: number,
): number {
  const isDefined = (x: number): boolean => Number.isFinite(evaluate(x));
  return bisectBoundary(isDefined, definedX, undefinedX, bisectionCount);
}

/** Follows the half with the larger change in y, which shrinks only if the function is continuous. */
function findDiscontinuity(
  evaluate: FloatFunction,
  lowX: number,
  highX: number,
  bisectionCount: number,
): Gap | null {
  let [endX, startX] = [lowX, highX];
  let [endY, startY] = [evaluate(lowX), evaluate(highX)];
  const continuousChange = Math.abs(startY - endY) * CONTINUOUS_CHANGE_FRACTION;
  for (let iteration = 0; iteration < bisectionCount; iteration += 1) {
    const middleX = (endX + startX) / 2;
    const middleY = evaluate(middleX);
    if (!Number.isFinite(middleY)) {
      return {
        endX: findDomainEdge(evaluate, endX, middleX, bisectionCount),
        startX: findDomainEdge(evaluate, startX, middleX, bisectionCount),
      };
    }
    if (Math.abs(middleY - endY) > Math.abs(startY - middleY)) {
      startX = middleX;
      startY = middleY;
    } else {
      endX = middleX;
      endY = middleY;
    }
    if (Math.abs(startY - endY) < continuousChange) return null;
  }
  return { endX, startX };
}

/** Whether y reverses direction from index - 1 to index, or changes unusually fast there. */
function isSuspectInterval(ys: number[], index: number, minJump: number): boolean {
  const change = ys[index] - ys[index - 1];
  if (Math.abs(change) <= minJump) return false;
  // A missing or undefined neighbor gives NaN, which counts as suspect.
  const previousRatio = (ys[index - 1] - ys[index - 2]) / change;
  const nextRatio = (ys[index + 1] - ys[index]) / change;
  return !(Math.min(previousRatio, nextRatio) * SUSPECT_CHANGE_RATIO > 1);
}

/** Samples evaluate at the ascending xs, and splits the curve at poles, jumps and domain edges. */
export function sampleCurve(
  evaluate: FloatFunction,
  xs: readonly number[],
  { bisectionCount, minJump }: SamplingOptions,
): CurveSegment[] {
  const ys = xs.map((x) => evaluate(x));
  const segments: CurveSegment[] = [];
  let segment: CurveSegment = { xs: [], ys: [] };

  function addPoint(x: number, y: number): void {
    if (x === segment.xs[segment.xs.length - 1]) return;
    segment.xs.push(x);
    segment.ys.push(y);
  }

  function startSegment(x: number): void {
    segment = { xs: [x], ys: [evaluate(x)] };
    segments.push(segment);
  }

  if (Number.isFinite(ys[0])) startSegment(xs[0]);
  for (let index = 1; index < xs.length; index += 1) {
    const wasDefined = Number.isFinite(ys[index - 1]);
    if (!Number.isFinite(ys[index])) {
      if (!wasDefined) continue;
      const edgeX = findDomainEdge(evaluate, xs[index - 1], xs[index], bisectionCount);
      addPoint(edgeX, evaluate(edgeX));
      continue;
    }

    if (!wasDefined) {
      startSegment(findDomainEdge(evaluate, xs[index], xs[index - 1], bisectionCount));
    } else if (isSuspectInterval(ys, index, minJump)) {
      const gap = findDiscontinuity(evaluate, xs[index - 1], xs[index], bisectionCount);
      if (gap) {
        addPoint(gap.endX, evaluate(gap.endX));
        startSegment(gap.startX);
      }
    }
    addPoint(xs[index], ys[index]);
  }
  return segments;
}
