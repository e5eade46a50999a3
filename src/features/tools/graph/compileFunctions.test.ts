import { compileFunctions } from './compileFunctions';

function compile(text) {
  const context = { angleUnit: 'rad', variables: { a: '3', rent: '100' } };
  return compileFunctions([{ text, isVisible: true }], context);
}

it.each([
  ['y = 2x² − 1', 7],
  ['f(x) = x**3', 8],
  ['2X', 4],
  ['2 x + 1', 5],
  ['3x-5', 1],
  ['2x(3)', 12],
  ['x(x+1)', 6],
  ['|1 - x|', 1],
  ['1,250.50x', 2501],
  ['ax + rent', 106],
  ['xsin(pi/x)', 2],
])('evaluates the pasted text %s at 2', (text, expected) => {
  expect(compile(text).plotted[0]?.realFunction.evaluate(2)).toBe(expected);
});

it.each([
  ['2t', '“t” has no value. Use x as the variable.'],
  ['x^2+y^2=1', 'Enter only the part after “y =”.'],
  ['3x2+1', 'Write “x2” as x^2 or as 2x.'],
  ['x+', 'This isn’t finished yet.'],
])('names the fault in %s', (text, message) => {
  expect(compile(text)).toEqual({ plotted: [], errorMessages: [message] });
});
