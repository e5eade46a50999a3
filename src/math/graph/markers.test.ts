import { runToCompletion } from '../computation';
import { parseFormula } from '../equations/formula';
import { findMarkers } from './markers';
import { createRealFunction } from './realFunction';

function findMarkersOf(...sources) {
  const context = { angleUnit: 'rad' };
  const [selected, ...others] = sources.map((source, index) => {
    const { node } = parseFormula(source, context);
    return { index, node, realFunction: createRealFunction(node, 'x', context).realFunction };
  });
  return runToCompletion(findMarkers(selected, others, [-3, 3], context));
}

it('lists roots and intersections in ascending x', () => {
  expect(findMarkersOf('x^2-1', 'x+1').markers).toEqual([
    { x: -1, y: 0, otherIndex: null },
    { x: -1, y: 0, otherIndex: 1 },
    { x: 1, y: 0, otherIndex: null },
    { x: 2, y: 3, otherIndex: 1 },
  ]);
});

it('finds a tangent intersection', () => {
  expect(findMarkersOf('sin(x)+2', '3').markers).toEqual([
    { x: expect.closeTo(Math.PI / 2, 10), y: 3, otherIndex: 1 },
  ]);
});

it('marks no intersection of two functions that coincide', () => {
  expect(findMarkersOf('sin(x)^2+1', '2-cos(x)^2')).toEqual({ markers: [], isIncomplete: false });
});

it('reports roots that are too dense to mark', () => {
  expect(findMarkersOf('sin(100x)')).toEqual({ markers: [], isIncomplete: true });
});
