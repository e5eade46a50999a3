import { normalizeInput } from './normalizeInput';
import { parseNumberInput } from './parseNumberInput';

function parseText(text, decimalSeparator = '.', options = {}) {
  const result = parseNumberInput(text, { decimalSeparator, ...options });
  return result.ok ? result.rational.toString() : result.error.code;
}

describe.each(['.', ','])('with the decimal mark "%s"', (decimalSeparator) => {
  it.each([
    ['$1,250.50', '1250.5'],
    ['1.234,56', '1234.56'],
    ['12,50 €', '12.5'],
    ['1\u202f234\u202f567,5', '1234567.5'],
    ["1'234.50", '1234.5'],
    ['1,23,456', '123456'],
    ['0,125', '0.125'],
    ['1e-7', '0.0000001'],
    ['3 x 4', '12'],
    ['2x3x4', '24'],
    ['2 X (3+1)', '8'],
    ['-1 1/2', '-1.5'],
    ['1½', '1.5'],
    ['−5 – 3', '-8'],
    ['2⁻³', '0.125'],
    ['sin⁻¹(1)', '90'],
    ['|−3|', '3'],
    ['６＋７＝', '13'],
    ['20% of 50', '10'],
    ['5,', '5'],
    ['mean(1,2,3)', '2'],
    ['mean(1,5; 2,5)', '2'],
    ['gcd(12,144)', '12'],
    ['7 mod (2,5)', '2'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseText(text, decimalSeparator)).toBe(expected);
  });

  it.each([
    ['  ', 'empty'],
    ['mean(1,250)', 'ambiguous_separator'],
    ['1,23,4.5', 'invalid_grouping'],
    ['12 34', 'ambiguous_space'],
    ['100\n200', 'ambiguous_space'],
    ['0x10', 'unknown_name'],
    ['1E301', 'too_large'],
    ['1'.repeat(2001), 'too_long'],
  ])('refuses %j with %s', (text, code) => {
    expect(parseText(text, decimalSeparator)).toBe(code);
  });
});

it.each([
  ['1,250', '.', '1250'],
  ['1,250', ',', '1.25'],
  ['1.250', '.', '1.25'],
  ['1.250', ',', '1250'],
])('resolves %s by the decimal mark "%s"', (text, decimalSeparator, expected) => {
  expect(parseText(text, decimalSeparator)).toBe(expected);
});

it.each([
  ['sum(1,250, 2,500)', '3750'],
  ['sum(1,2, 3)', '6'],
  ['sum(1 ,2)', '3'],
])('tells grouping from argument commas in %s', (text, expected) => {
  expect(parseText(text)).toBe(expected);
});

it('reads 6 % as 6 in a percent field', () => {
  expect(parseText('6 %', '.', { isPercentField: true })).toBe('6');
});

it('names the ambiguous fragment', () => {
  expect(normalizeInput('2+mean(1,250)', { decimalSeparator: '.' }).error.fragment).toBe('1,250');
});

it('keeps x as a variable in an equation', () => {
  const { source } = normalizeInput('2x(x − 1) = 4', {
    decimalSeparator: '.',
    variableNames: ['x'],
  });

  expect(source).toBe('2x(x-1)=4');
});
