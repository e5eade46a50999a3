import { createToolContext } from '../../../../test/createToolContext';
import { evaluateStatistics } from './evaluateStatistics';

function evaluate(values, decimalSeparator = null) {
  return evaluateStatistics({ values, decimalSeparator }, createToolContext());
}

it.each([
  ['2,4,9', '5'],
  ['2 4 9', '5'],
  ['2\t\t4\t9', '5'],
  ['Score\r\n2\r\n\r\n4\r\n9\r\n', '5'],
  ['$1,250.50\n$749.50', '1,000'],
  ['1.234,56\n2.765,44', '2,000'],
  ['6 %\n8 %', '7'],
  ['−2; 1e1', '4'],
])('reads the pasted text %j', (values, expectedMean) => {
  expect(evaluate(values).result?.text).toBe(expectedMean);
});

it('reads the list with the decimal mark that it was entered with', () => {
  expect(evaluate('1,5; 2,5', ',').result.text).toBe('2');
});

it('asks about a comma that may be a decimal mark', () => {
  expect(evaluate('1.234,56\n765,44').errors).toEqual({ values: 'Is “765,44” one number or two?' });
});

it('names the first skipped items and counts the rest', () => {
  expect(evaluate('1\nn/a\nfoo\nbar\nbaz\nqux').result.skippedNotice).toBe(
    'Skipped “n/a”, “foo”, “bar” and 2 more.',
  );
});

it('has no sample deviation for one value', () => {
  expect(evaluate('42').result.statistics).toContainEqual({
    label: 'Std dev (sample)',
    value: 'Needs 2 values',
  });
});

it('refuses more than 100,000 values', () => {
  expect(evaluate('1\n'.repeat(100_001)).errors).toEqual({
    values: 'Enter at most 100,000 values.',
  });
});

it('bins values whose magnitudes differ by 600 orders', () => {
  const { counts } = evaluate('1E-300 -1E300 1E300').result.histogram;

  expect(counts.reduce((sum, count) => sum + count)).toBe(3);
});
