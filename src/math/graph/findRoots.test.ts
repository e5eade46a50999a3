import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { runToCompletion } from '../computation';
import { parseFormula } from '../equations/formula';
import { findRoots } from './findRoots';
import { createRealFunction } from './realFunction';
import { createUniformGrid } from './sampling';

const SEEDED = { seed: 1, numRuns: 150 };
const { PI, SQRT2 } = Math;

function findRootsOf(source, xMin = -10, xMax = 10, angleUnit = 'rad') {
  const context = { angleUnit };
  const { realFunction } = createRealFunction(parseFormula(source, context).node, 'x', context);
  return runToCompletion(findRoots(realFunction, createUniformGrid(xMin, xMax, 1000), 60));
}

function expectRoots(roots, expectedRoots) {
  expect(roots).toEqual(expectedRoots.map((root) => expect.closeTo(root, 10)));
}

describe('findRoots', () => {
  it.each(readCases('tools').filter((row) => row.tool === 'graph_roots'))(
    'finds the roots of $id',
    ({ input, expected }) => {
      const roots = findRootsOf(input.function, input.xMin, input.xMax, input.angleUnit);

      expectRoots(roots, expected.roots.map(Number));
    },
  );

  it.each([
    ['cos(x)+1', [-3 * PI, -PI, PI, 3 * PI]],
    ['x^2-2*sqrt(2)*x+2', [SQRT2]],
    ['(x^2-2)^4', [-SQRT2, SQRT2]],
    ['exp(x)-x-1', [0]],
    ['abs(x-pi)', [PI]],
    ['sqrt(abs(x-1/3))', [1 / 3]],
    ['x^400', [0]],
    ['ln(x)-x/e', [Math.E]],
  ])('finds the touching roots of %s', (source, expected) => {
    expectRoots(findRootsOf(source), expected);
  });

  it.each([
    ['x^3-3x^2+3x-1', [1]],
    ['x^3-x^2+x/3-1/27', [1 / 3]],
    ['x-sin(x)', [0]],
    ['cbrt(x-sqrt(2))', [SQRT2]],
  ])('locates the flat or vertical crossing of %s', (source, expected) => {
    expectRoots(findRootsOf(source), expected);
  });

  it.each([
    ['sqrt(x)', [0]],
    ['sqrt(x-0.123)', [0.123]],
    ['sqrt(2-x^2)', [-SQRT2, SQRT2]],
    ['sqrt(pi-x)', [PI]],
    ['sqrt(x^2-3)', [-Math.sqrt(3), Math.sqrt(3)]],
    ['sqrt(3x-1)', [1 / 3]],
    ['sqrt(sin(x))', [-3, -2, -1, 0, 1, 2, 3].map((multiple) => multiple * PI)],
    ['acos(x)', [1]],
    ['ln(x)+20', [Math.exp(-20)]],
  ])('finds the roots at the domain edge of %s', (source, expected) => {
    expectRoots(findRootsOf(source), expected);
  });

  it.each([
    ['(x-1)(x-1.001)(x-1.002)', [1, 1.001, 1.002]],
    ['(x-1.2345)(x-1.2345001)', [1.2345, 1.2345001]],
    ['x^2(x-0.001)', [0, 0.001]],
    ['(x-1.003)^2(x-1.004)^2', [1.003, 1.004]],
    ['x^2-1E-12', [-1e-6, 1e-6]],
  ])('separates the clustered roots of %s', (source, expected) => {
    expectRoots(findRootsOf(source), expected);
  });

  it.each([
    ['1/(x-0.311)-1000', [0.312]],
    ['(x-1.003)/(x-1.004)', [1.003]],
  ])('finds the root beside the pole of %s', (source, expected) => {
    expectRoots(findRootsOf(source), expected);
  });

  it.each(['1/x', '1/(x-pi)', 'sec(x)', 'floor(x)-0.5', 'x-0.3+0.001*abs(x-0.3)/(x-0.3)'])(
    'finds no root across the poles or jumps of %s',
    (source) => {
      expect(findRootsOf(source)).toEqual([]);
    },
  );

  it.each([
    'x^2+1E-12',
    'x^2+1E-30',
    'sin(x)-1-1E-18',
    'exp(-100x^2)',
    'tanh(5x)-1',
    'sqrt(x)+1E-9',
  ])('finds no root where %s only comes close to 0', (source) => {
    expect(findRootsOf(source)).toEqual([]);
  });

  it.each([
    ['x^2/x', []],
    ['(x-0.31)^2/(x-0.31)', []],
    ['x*ln(x)', [1]],
  ])('finds no root at the hole of %s', (source, expected) => {
    expectRoots(findRootsOf(source), expected);
  });

  it('finds roots at both ends of the range', () => {
    expectRoots(findRootsOf('x^2-100'), [-10, 10]);
  });

  it('uses the angle unit', () => {
    expectRoots(findRootsOf('sin(x)-1', -400, 400, 'deg'), [-270, 90]);
  });

  it('returns null when there are more than maxRootCount roots', () => {
    expect(findRootsOf('sin(50x)')).toBeNull();
  });

  it('finds every root of a product of linear factors', () => {
    const factor = fc.record({
      thousandths: fc.integer({ min: -9000, max: 9000 }),
      exponent: fc.integer({ min: 1, max: 3 }),
    });
    const factors = fc.uniqueArray(factor, {
      minLength: 1,
      maxLength: 4,
      selector: ({ thousandths }) => thousandths,
    });
    fc.assert(
      fc.property(factors, (terms) => {
        const powers = terms.map(
          ({ thousandths, exponent }) => `(x-(${thousandths}/1000))^${exponent}`,
        );
        const expected = terms.map(({ thousandths }) => thousandths / 1000);

        expectRoots(
          findRootsOf(powers.join('*')),
          expected.sort((left, right) => left - right),
        );
      }),
      SEEDED,
    );
  });
});
