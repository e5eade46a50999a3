import type { EvaluationContext, ExpressionNode } from '../../engine';
import type { Computation } from '../computation';
import { createDifferenceNode } from '../equations/formula';
import { findShortestDecimal } from './confirmRoot';
import { findRoots } from './findRoots';
import { createRealFunction, isIdenticallyZero, type RealFunction } from './realFunction';
import { createUniformGrid } from './sampling';

export interface PlottedFunction {
  /** The position among the graph's function rows. */
  index: number;
  node: ExpressionNode;
  realFunction: RealFunction;
}

export interface GraphMarker {
  x: number;
  y: number;
  /** The function that is crossed here, or null for a root. */
  otherIndex: number | null;
}

export interface GraphMarkers {
  /** In ascending x. */
  markers: GraphMarker[];
  /** True when a search was abandoned because its markers would be too dense to tell apart. */
  isIncomplete: boolean;
}

const SAMPLE_INTERVAL_COUNT = 1000;
const MAX_MARKER_COUNT_PER_SEARCH = 60;
/** Removes the rounding noise from y, so that sin(π) reads 0. */
const Y_TOLERANCE = 1e-12;

function* findIsolatedRoots(
  realFunction: RealFunction,
  xs: number[],
): Computation<number[] | null> {
  if (yield* isIdenticallyZero(realFunction)) return [];
  return yield* findRoots(realFunction, xs, MAX_MARKER_COUNT_PER_SEARCH);
}

/** Finds the roots of selected, and its intersections with others, from xMin to xMax. */
export function* findMarkers(
  selected: PlottedFunction,
  others: readonly PlottedFunction[],
  [xMin, xMax]: readonly number[],
  context: EvaluationContext,
): Computation<GraphMarkers> {
  const xs = createUniformGrid(xMin, xMax, SAMPLE_INTERVAL_COUNT);
  const roots = yield* findIsolatedRoots(selected.realFunction, xs);
  const markers: GraphMarker[] = (roots ?? []).map((x) => ({ x, y: 0, otherIndex: null }));
  let isIncomplete = roots === null;

  for (const other of others) {
    const differenceNode = createDifferenceNode(selected.node, other.node);
    const difference = createRealFunction(differenceNode, 'x', context);
    if (!difference.ok) continue;
    const crossings = yield* findIsolatedRoots(difference.realFunction, xs);
    isIncomplete ||= crossings === null;
    for (const x of crossings ?? []) {
      // At a domain edge, rounding can leave x outside one of the two domains.
      const y = [selected, other]
        .map(({ realFunction }) => realFunction.evaluate(x))
        .find(Number.isFinite);
      if (y === undefined) continue;
      markers.push({ x, y: findShortestDecimal(y, Y_TOLERANCE), otherIndex: other.index });
    }
  }
  return { markers: markers.sort((left, right) => left.x - right.x), isIncomplete };
}
