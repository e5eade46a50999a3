import { DEFAULT_FORMAT_OPTIONS } from '../../../engine';
import { getExpressionSegments } from './expressionSegments';

function getTexts(source: string, options = DEFAULT_FORMAT_OPTIONS) {
  return getExpressionSegments(source, options).map((segment) => segment.text);
}

it('attaches a group separator to the digit before it', () => {
  expect(getTexts('1234.5')).toEqual(['1,', '2', '3', '4', '.', '5']);
});

it('uses a decimal comma and a semicolon with period grouping', () => {
  const options = { ...DEFAULT_FORMAT_OPTIONS, groupSeparator: '.', decimalSeparator: ',' };
  expect(getTexts('max(1234.5,2)', options).join('')).toBe('max(1.234,5; 2)');
});

it('gives each segment of a grouped number its own source offset', () => {
  const segments = getExpressionSegments('1234+5', DEFAULT_FORMAT_OPTIONS);
  expect(segments.map((segment) => segment.sourceEnd)).toEqual([1, 2, 3, 4, 5, 6]);
});

it.each([
  ['2^10', '2¹⁰'],
  ['2^-3+1', '2⁻³+1'],
  ['2^3^2', '2^3²'],
])('raises the integer exponent of %s', (source, expected) => {
  expect(getTexts(source).join('')).toBe(expected);
});

it.each(['2^', '2^0.5', '2^3!', '2^3²', '2²^3'])('keeps the power sign of %s', (source) => {
  expect(getTexts(source).join('')).toBe(source);
});
