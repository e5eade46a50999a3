import { parseNumberList } from './parseNumberList';

function parseText(text, decimalSeparator = '.') {
  const result = parseNumberList(text, { decimalSeparator });
  return result.ok ? result.values.join(' ') : result.error.code;
}

it.each([
  ['1,2,3,', '1 2 3'],
  ['100,200,300', '100 200 300'],
  ['1.5, 2.5', '1.5 2.5'],
  ['-1 −2 3', '-1 -2 3'],
  ['1,250 2,500', '1250 2500'],
  ['$1,250.50\r\n\r\n3\r\n', '1250.5 3'],
  ['1,5\t\t2,5', '1.5 2.5'],
  ['"1,250","2,500"', '1250 2500'],
  ['12%\n1 1/2\n¼', '12 1.5 0.25'],
])('reads %j as %s', (text, expected) => {
  expect(parseText(text)).toBe(expected);
});

it.each([
  ['1,5\n1.234,5', '1.5 1234.5'],
  ['1,5; 2', '1.5 2'],
  ['100,200,300', '100 200 300'],
])('reads %j with a decimal comma as %s', (text, expected) => {
  expect(parseText(text, ',')).toBe(expected);
});

it('names the cells that are not numbers', () => {
  const result = parseNumberList('Week 1\n4\nn/a\n2027-01-10', { decimalSeparator: '.' });

  expect(result.skippedItems).toEqual(['Week 1', 'n/a', '2027-01-10']);
});

it.each([
  ['1,250', 'ambiguous_separator'],
  ['1,2\n3,4', 'ambiguous_separator'],
  ['100 200\n300 400', 'ambiguous_space'],
])('refuses %j with %s', (text, code) => {
  expect(parseText(text)).toBe(code);
});

it('returns too_long for 100,001 values', () => {
  expect(parseText('1\n'.repeat(100_001))).toBe('too_long');
});
