import { evaluateValue } from '../../../test/evaluateValue';
import {
  DEFAULT_FORMAT_OPTIONS,
  deserializeValue,
  formatMoney,
  formatMoreDigits,
  formatPercent,
  formatSignificant,
  formatValue,
  toInputText,
} from '..';

function formatSource(source, options = {}) {
  return formatValue(evaluateValue(source), { ...DEFAULT_FORMAT_OPTIONS, ...options });
}

it.each([
  ['10^15', '1,000,000,000,000,000'],
  ['10^15+1', '1E15'],
  ['-10^16*1.5', '−1.5E16'],
  ['1E-10', '0.0000000001'],
  ['1E-11', '1E−11'],
  ['1/30000', '0.0000333333'],
  ['1/3000000', '3.3333333333E−7'],
  ['0', '0'],
])('selects the auto notation for %s: %s', (source, expected) => {
  expect(formatSource(source).text).toBe(expected);
});

it.each([
  ['2.675', 2, '2.68'],
  ['-2.5', 0, '−3'],
  ['999.9996', 3, '1,000'],
  ['0.6', 0, '1'],
  ['0.4', 0, '4E−1'],
])('rounds %s half away from zero at precision %d: %s', (source, precision, expected) => {
  expect(formatSource(source, { precision }).text).toBe(expected);
});

it.each([
  ['5', '5.00'],
  ['-0.001', '0.00'],
  ['10^20', '100,000,000,000,000,000,000.00'],
  ['10^30', '1E30'],
])('formats %s in fixed notation as %s', (source, expected) => {
  expect(formatSource(source, { notation: 'fixed', precision: 2 }).text).toBe(expected);
});

it('carries into the exponent in scientific notation', () => {
  expect(formatSource('9996', { notation: 'scientific', precision: 2 }).text).toBe('1E4');
});

it.each([
  ['', '.', '1234567.5'],
  ['.', ',', '1.234.567,5'],
  [' ', ',', '1 234 567,5'],
])('groups with "%s" and uses the decimal mark "%s"', (groupSeparator, decimalSeparator, text) => {
  expect(formatSource('1234567.5', { groupSeparator, decimalSeparator }).text).toBe(text);
});

it.each([
  ['1/4', false],
  ['10^20', false],
  ['1/3', true],
  ['10^20+1', true],
  ['1+1E-40', true],
  ['√2', true],
])('sets isRounded for %s to %s', (source, expected) => {
  expect(formatSource(source).isRounded).toBe(expected);
});

it('returns the fraction of a rational result', () => {
  expect(formatSource('-1/3-1/6').fraction).toEqual({
    isNegative: true,
    numerator: '1',
    denominator: '2',
  });
});

it.each(['4', '1/1000001', '√2', 'ln(2)'])('returns no fraction for %s', (source) => {
  expect(formatSource(source).fraction).toBeNull();
});

it.each([
  ['3/√2', '3√2/2'],
  ['-π/6', '−π/6'],
  ['2π', '2π'],
])('returns the exact form of %s as %s', (source, expected) => {
  expect(formatSource(source).exactForm.text).toBe(expected);
});

it('shows only the reliable digits of a stored value', () => {
  expect(formatValue(deserializeValue('~1.23456789E0±2E-5'), DEFAULT_FORMAT_OPTIONS).text).toBe(
    '1.2346',
  );
});

it.each([
  ['π', '3.1415926535897932384626433832795028841971693993751'],
  ['2^70', '1,180,591,620,717,411,303,424'],
])('shows more digits of %s', (source, expected) => {
  expect(formatMoreDigits(evaluateValue(source), DEFAULT_FORMAT_OPTIONS).text).toBe(expected);
});

it('formats money with two decimals', () => {
  expect(formatMoney(evaluateValue('1199.1'), DEFAULT_FORMAT_OPTIONS)).toBe('1,199.10');
});

it('formats a percentage without trailing zeros', () => {
  expect(formatPercent(evaluateValue('12.499'), DEFAULT_FORMAT_OPTIONS)).toBe('12.5%');
});

it('rounds to significant digits', () => {
  expect(formatSignificant(evaluateValue('1/300'), 4, DEFAULT_FORMAT_OPTIONS)).toBe('0.003333');
});

it.each([
  ['1234.5', '1234,5'],
  ['1/3', '1/3'],
  ['π', 'pi'],
])('writes %s as the field text %s', (source, expected) => {
  expect(toInputText(evaluateValue(source), ',')).toBe(expected);
});
