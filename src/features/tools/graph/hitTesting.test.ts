import { createPlotScales } from '../../../math/graph/viewport';
import { createCursor, findTouchedCurve, findTouchedMarker } from './hitTesting';

// One graph unit is 50 points, and the origin is at (200, 200).
const scales = createPlotScales(
  { centerX: 0, centerY: 0, xScale: 0.02, yScale: 0.02 },
  { width: 400, height: 400 },
);
const root = { x: Math.SQRT2, y: 0, otherIndex: null };

it('snaps the cursor to a marker within 12 points', () => {
  expect(createCursor(280, [root], scales)).toEqual({ x: Math.SQRT2, marker: root });
});

it('rounds the cursor elsewhere to the precision of a point', () => {
  expect(createCursor(300.7, [root], scales)).toEqual({ x: 2.01, marker: null });
});

it('finds the nearer of two touched markers', () => {
  const neighbor = { x: 1.6, y: 0, otherIndex: 1 };

  expect(findTouchedMarker([root, neighbor], { x: 279, y: 205 }, scales)).toBe(neighbor);
});

it('finds a steep curve that is touched between two samples', () => {
  const curve = {
    polylines: [
      [
        { x: 100, y: 0 },
        { x: 102, y: 400 },
      ],
    ],
  };

  expect(findTouchedCurve([curve], { x: 115, y: 200 })).toBe(curve);
});
