import { toNumber } from '../../../engine';
import type { EquationRoot } from '../../../math/equations/equationSolution';
import type { FloatFunction } from '../../../math/graph/sampling';
import type { SolutionChart } from './solverEvaluation';

/** Doubles cannot draw a curve around larger roots. */
const MAX_CHARTED_MAGNITUDE = 1e100;
/** The room on each side of the outermost roots, relative to the distance between them. */
const PAIR_MARGIN_RATIO = 1.4;
const MARGIN_RATIO = 0.15;
const MIN_SINGLE_ROOT_MARGIN = 2;
/** Keeps the range resolvable when two roots agree in most of their digits. */
const MIN_RELATIVE_MARGIN = 1e-6;

function calculateMargin(rootCount: number, firstRoot: number, spread: number): number {
  if (spread === 0) return Math.max(MIN_SINGLE_ROOT_MARGIN, Math.abs(firstRoot) / 2);
  const margin = spread * (rootCount === 2 ? PAIR_MARGIN_RATIO : MARGIN_RATIO);
  return Math.max(margin, Math.abs(firstRoot) * MIN_RELATIVE_MARGIN);
}

/** Frames the real roots, or the vertex of a parabola whose roots are complex. */
export function createSolutionChart(
  roots: EquationRoot[],
  evaluate: FloatFunction,
): SolutionChart | null {
  if (roots.length === 0) return null;
  const xs = roots.map(({ real }) => toNumber(real));
  const [first, last] = [xs[0], xs[xs.length - 1]];
  const { imaginary } = roots[0];
  const spread = imaginary ? 2 * Math.abs(toNumber(imaginary)) : last - first;
  if (![first, last, spread].every((value) => Math.abs(value) < MAX_CHARTED_MAGNITUDE)) return null;

  const margin = calculateMargin(roots.length, first, spread);
  const finding = imaginary ? 'never reaches zero' : 'is zero at each solution';
  return {
    evaluate,
    roots: imaginary ? [] : xs,
    xRange: [first - margin, last + margin],
    summary: `Graph of the left side minus the right side. It ${finding}.`,
  };
}
