import { resolveFormulaText, typesetFormula } from './formulaText';

it.each([
  ['x^2-5x+6=0', 'x² − 5x + 6 = 0'],
  ['x/2*-4', 'x ÷ 2 × −4'],
  ['-x^-2', '−x^−2'],
  ['x^2.5', 'x^2.5'],
  ['x^25.5', 'x^25.5'],
  ['2^3^2', '2^3²'],
  ['1e-7x', '1e−7x'],
  ['2pi*sqrt(x)', '2π × √(x)'],
  ['a+b+c', 'a + b + c'],
])('typesets %s as %s', (text, expected) => {
  expect(typesetFormula(text)).toBe(expected);
});

it.each([
  ['ax+rent=Ans', '(1/3)x+(100)=(7)'],
  ['x² − 1', 'x² − 1'],
])('resolves the saved values in %s', (text, expected) => {
  const context = { angleUnit: 'rad', variables: { a: '1/3', rent: '100', x: '5' }, ans: '7' };

  expect(resolveFormulaText(text, ['x'], context)).toBe(expected);
});
