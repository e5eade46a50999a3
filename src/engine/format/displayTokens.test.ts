import { formatExpression, getDisplayTokens } from './displayTokens';
import { DEFAULT_FORMAT_OPTIONS } from './notation';

it.each([
  ['120+3*(8-2)^2/4+10%', '120 + 3 × (8 − 2)² ÷ 4 + 10%'],
  ['-2400*-pi', '−2,400 × −π'],
  ['NCR(52,5)', 'nCr(52, 5)'],
  ['2^2.5', '2^2.5'],
  ['12.+sin(', '12. + sin('],
])('displays %s as %s', (source, expected) => {
  expect(formatExpression(source, DEFAULT_FORMAT_OPTIONS)).toBe(expected);
});

it.each([
  ['2^{1/3}', '2^(1/3)'],
  ['{-5}^2', '(−5)²'],
  ['2{0.5}', '2(0.5)'],
])('parenthesizes the value token of %s', (source, expected) => {
  expect(formatExpression(source, DEFAULT_FORMAT_OPTIONS)).toBe(expected);
});

it('separates arguments with a semicolon when the decimal mark is a comma', () => {
  const options = { ...DEFAULT_FORMAT_OPTIONS, groupSeparator: '.', decimalSeparator: ',' };

  expect(formatExpression('max(1250.5,2)', options)).toBe('max(1.250,5; 2)');
});

it('returns a stored value as one token with its source span', () => {
  expect(getDisplayTokens('{1/3}', DEFAULT_FORMAT_OPTIONS)).toEqual([
    { kind: 'value', text: '1/3', span: { start: 0, end: 5 }, isSpaced: false },
  ]);
});
