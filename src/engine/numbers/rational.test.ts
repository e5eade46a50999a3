import { Rational } from './rational';

it('reduces to lowest terms with a positive denominator', () => {
  expect(Rational.of(6, -8)).toMatchObject({ numerator: -3n, denominator: 4n });
});

it('throws RangeError for a denominator of 0', () => {
  expect(() => Rational.of(1, 0)).toThrow(RangeError);
});

it.each([
  ['-12.50', '-12.5'],
  ['-0.0', '0'],
  ['999999999.999999', '999999999.999999'],
  ['1E-7', '0.0000001'],
  ['1.5e3', '1500'],
  ['10/18', '5/9'],
])('parses %s as %s', (text, expected) => {
  expect(Rational.parse(text).toString()).toBe(expected);
});

it.each(['', '.', '1,5', 'abc'])('throws SyntaxError when parsing "%s"', (text) => {
  expect(() => Rational.parse(text)).toThrow(SyntaxError);
});

it.each([
  ['1/3', 'add', '1/6', '0.5'],
  ['1/6', 'subtract', '1/6', '0'],
  ['2/3', 'multiply', '9/4', '1.5'],
  ['2/3', 'divide', '-4/7', '-7/6'],
])('calculates %s %s %s as %s', (left, operation, right, expected) => {
  expect(Rational.parse(left)[operation](Rational.parse(right)).toString()).toBe(expected);
});

it.each([
  ['floor', -3n],
  ['ceil', -2n],
  ['trunc', -2n],
  ['round', -3n],
])('applies %s to -2.5', (operation, expected) => {
  expect(Rational.parse('-2.5')[operation]()).toBe(expected);
});

it.each([
  ['2.675', '2.68'],
  ['-0.005', '-0.01'],
  ['-0.004', '0.00'],
])('rounds %s half away from zero to %s', (text, expected) => {
  expect(Rational.parse(text).toFixed(2)).toBe(expected);
});

it('converts to a double when both terms exceed the double range', () => {
  expect(Rational.of(10n ** 400n + 1n, 4n * 10n ** 400n).toNumber()).toBe(0.25);
});
