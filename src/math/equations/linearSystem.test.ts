import fc from 'fast-check';

import { readCases } from '../../../test/readCases';
import { Rational } from '../../engine';
import { createExactCoefficient } from './foldArithmetic';
import { solveLinearEquations, solveLinearSystem } from './linearSystem';

const SEEDED = { seed: 1, numRuns: 300 };
const solveSources = (sources) => solveLinearEquations(sources, { angleUnit: 'rad' });

function getAssignments({ variableNames, values }) {
  return (
    values && Object.fromEntries(variableNames.map((name, index) => [name, String(values[index])]))
  );
}

describe('solveLinearEquations', () => {
  it.each(readCases('tools').filter((row) => row.tool === 'linear_system'))(
    'solves $id',
    ({ input, expected }) => {
      const solution = solveSources(input.equations);

      expect({ status: solution.status, solution: getAssignments(solution) }).toEqual(expected);
    },
  );

  it('accepts any letters, with terms on both sides', () => {
    expect(getAssignments(solveSources(['b=2a+1', 'b/3=(10-a)/3']))).toEqual({ a: '3', b: '7' });
  });

  it.each([
    [['x+2y=4', '2x+4y=8'], 'dependent'],
    [['0.1x+0.2y=0.3', '0.3x+0.6y=1'], 'inconsistent'],
    [['x+y+z=1', 'x-y=0'], 'dependent'],
    [['sqrt(2)x+y=1', '2x+sqrt(2)y=sqrt(2)'], 'dependent'],
  ])('finds that %j is %s', (sources, reason) => {
    expect(solveSources(sources)).toMatchObject({ status: 'no_unique_solution', reason });
  });

  it.each(['xy=1', 'x^2+y=1', '1/x+y=1', 'sin(x)=y'])(
    'names the nonlinear equation %s',
    (source) => {
      expect(solveSources(['x+y=2', source])).toEqual({
        status: 'invalid',
        equationIndex: 1,
        error: { code: 'not_linear' },
      });
    },
  );
});

describe('solveLinearSystem', () => {
  it('returns values that satisfy every equation', () => {
    const entry = fc.integer({ min: -3, max: 3 }).map((integer) => Rational.of(integer, 2));
    const createArray = (element, length) =>
      fc.array(element, { minLength: length, maxLength: length });
    const matrix = fc
      .integer({ min: 2, max: 4 })
      .chain((size) => createArray(createArray(entry, size + 1), size));
    fc.assert(
      fc.property(matrix, (rows) => {
        const outcome = solveLinearSystem(rows.map((row) => row.map(createExactCoefficient)));
        fc.pre(outcome.status === 'solved');

        for (const row of rows) {
          const terms = outcome.values.map((value, index) => value.multiply(row[index]));
          expect(terms.reduce((sum, term) => sum.add(term)).equals(row.at(-1))).toBe(true);
        }
      }),
      SEEDED,
    );
  });
});
