import { createHomeViewport, createPlotScales, panViewport, zoomViewport } from './viewport';

const SIZE = { width: 400, height: 300 };
const VIEWPORT = { centerX: 3, centerY: -1, xScale: 0.02, yScale: 0.05 };

function getGraphPoint(viewport, x, y) {
  const scales = createPlotScales(viewport, SIZE);
  return [scales.x.invert(x), scales.y.invert(y)];
}

const createCloseMatchers = (values) => values.map((value) => expect.closeTo(value, 12));

it('keeps the dragged point under the finger', () => {
  const panned = panViewport(VIEWPORT, { x: 30, y: -20 });

  expect(getGraphPoint(panned, 130, 80)).toEqual(
    createCloseMatchers(getGraphPoint(VIEWPORT, 100, 100)),
  );
});

it('keeps the focus of a zoom in place', () => {
  const zoomed = zoomViewport(VIEWPORT, 2.5, { x: 50, y: -100 });

  expect(getGraphPoint(zoomed, 250, 50)).toEqual(
    createCloseMatchers(getGraphPoint(VIEWPORT, 250, 50)),
  );
});

it.each([1e-12, 1e12])('ignores a zoom by %d, which is past the limits', (factor) => {
  expect(zoomViewport(VIEWPORT, factor, { x: 0, y: 0 })).toBe(VIEWPORT);
});

it('centers the home view on the origin when a function passes through it', () => {
  expect(createHomeViewport([(x) => x * x + 100, Math.sin], false).centerY).toBe(0);
});

it('moves the home view to a function that would be out of sight', () => {
  expect(createHomeViewport([(x) => x * x + 100], false).centerY).toBe(100);
});
