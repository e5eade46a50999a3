import { evaluateValue } from '../../../test/evaluateValue';
import { compileExpression, FUNCTION_DEFINITIONS, parseExpression, toNumber } from '..';

function compileSource(source, context = {}) {
  return compileExpression(parseExpression(source).node, 'x', { angleUnit: 'rad', ...context });
}

const INTEGER_FUNCTION_NAMES = ['nCr', 'nPr', 'gcd', 'lcm', 'acosh'];

describe.each(['deg', 'rad'])('with angleUnit %s', (angleUnit) => {
  it.each(FUNCTION_DEFINITIONS)(
    'agrees with the evaluator on $name',
    ({ name, maxArgumentCount }) => {
      const x = INTEGER_FUNCTION_NAMES.includes(name) ? 6 : 0.625;
      const source = maxArgumentCount === 1 ? `${name}(x)` : `${name}(x,2)`;
      const expected = toNumber(evaluateValue(source, { angleUnit, variables: { x: String(x) } }));

      expect(compileSource(source, { angleUnit }).evaluate(x)).toBeCloseTo(expected, 10);
    },
  );
});

it.each([
  ['x^(1/3)', -8, -2],
  ['x+10%', 200, 220],
  ['x mod -3', 7, -2],
  ['x!', 5, 120],
  ['x+(1E100+π-1E100)', 0, Math.PI],
])('follows the evaluator for %s at %d', (source, x, expected) => {
  expect(compileSource(source).evaluate(x)).toBeCloseTo(expected, 10);
});

it.each([
  ['1/x', 0],
  ['x^x', 0],
  ['x^0.5', -4],
  ['x!', 2.5],
])('returns NaN for %s at %d', (source, x) => {
  expect(compileSource(source).evaluate(x)).toBeNaN();
});

it('returns unknown_name for another undefined variable', () => {
  expect(compileSource('x+y').error).toMatchObject({ code: 'unknown_name', name: 'y' });
});
