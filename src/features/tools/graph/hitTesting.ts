import type { GraphMarker, PlottedFunction } from '../../../math/graph/markers';
import type { PlotScales, Point } from '../../../math/graph/viewport';
import { sizes } from '../../../theme/metrics';

/** The traced position on the selected function. */
export interface Cursor {
  x: number;
  /** The marker that the cursor rests on. */
  marker: GraphMarker | null;
}

const TOUCH_RADIUS = sizes.touchTarget / 2;
const SNAP_DISTANCE = 12;

function findNearest<Item>(
  items: readonly Item[],
  getDistance: (item: Item) => number,
  maxDistance: number,
): Item | null {
  let nearest: Item | null = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = getDistance(item);
    if (distance < nearestDistance) [nearest, nearestDistance] = [item, distance];
  }
  return nearest;
}

function measureDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const projection =
    ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const fraction = Math.max(0, Math.min(projection || 0, 1));
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

interface ProjectedCurve {
  plotted: PlottedFunction;
  polylines: Point[][];
}

export function findTouchedCurve(curves: ProjectedCurve[], touch: Point): ProjectedCurve | null {
  const measureDistance = ({ polylines }: ProjectedCurve): number =>
    Math.min(
      ...polylines.flatMap((points) =>
        points.map((point, index) =>
          measureDistanceToSegment(touch, point, points[index + 1] ?? point),
        ),
      ),
    );
  return findNearest(curves, measureDistance, TOUCH_RADIUS);
}

export function findTouchedMarker(
  markers: GraphMarker[],
  touch: Point,
  scales: PlotScales,
): GraphMarker | null {
  const measureDistance = ({ x, y }: GraphMarker): number =>
    Math.hypot(scales.x(x) - touch.x, scales.y(y) - touch.y);
  return findNearest(markers, measureDistance, TOUCH_RADIUS);
}

/** Returns the number of decimals at which one step is no more than a point on screen. */
export function getTracePrecision(unitsPerPoint: number): number {
  return Math.max(0, Math.ceil(-Math.log10(unitsPerPoint)));
}

/** Returns the cursor for a finger at touchX: on a nearby marker, or else at a round x. */
export function createCursor(touchX: number, markers: GraphMarker[], scales: PlotScales): Cursor {
  const marker = findNearest(markers, ({ x }) => Math.abs(scales.x(x) - touchX), SNAP_DISTANCE);
  if (marker) return { x: marker.x, marker };
  const precision = getTracePrecision(scales.x.invert(1) - scales.x.invert(0));
  return { x: Number(scales.x.invert(touchX).toFixed(precision)), marker: null };
}
