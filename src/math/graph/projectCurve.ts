import { createUniformGrid, type FloatFunction, sampleCurve } from './sampling';
import type { PlotScales, Point } from './viewport';

const SAMPLE_SPACING_POINTS = 2;
/** Locates a pole or a domain edge to a millionth of a point. */
const BISECTION_COUNT = 21;
/** Skia draws in single precision, so points far outside the plot are pulled in to this distance. */
const MAX_OVERSHOOT_POINTS = 1e5;

/** Returns the continuous segments of the curve as polylines, in points. */
export function projectCurve(evaluate: FloatFunction, scales: PlotScales): Point[][] {
  const [xMin, xMax] = scales.x.domain();
  const [yMin, yMax] = scales.y.domain();
  const [left, right] = scales.x.range();
  const [bottom, top] = scales.y.range();
  const intervalCount = Math.ceil((right - left) / SAMPLE_SPACING_POINTS);
  // Calling the scales for each sample takes longer than evaluating most functions.
  const xFactor = (right - left) / (xMax - xMin);
  const yFactor = (top - bottom) / (yMax - yMin);

  const segments = sampleCurve(evaluate, createUniformGrid(xMin, xMax, intervalCount), {
    bisectionCount: BISECTION_COUNT,
    minJump: SAMPLE_SPACING_POINTS / Math.abs(yFactor),
  });
  return segments.map(({ xs, ys }) =>
    xs.map((x, index) => {
      const y = bottom + (ys[index] - yMin) * yFactor;
      const isFarOutside = y > MAX_OVERSHOOT_POINTS || y < -MAX_OVERSHOOT_POINTS;
      return {
        x: left + (x - xMin) * xFactor,
        y: isFarOutside ? Math.sign(y) * MAX_OVERSHOOT_POINTS : y,
      };
    }),
  );
}
