import { DEFAULT_FORMAT_OPTIONS } from '../../engine';
import { createHistoryEntry } from './createHistoryEntry';

function createFromDraft(draft, metadata = {}) {
  return createHistoryEntry(
    { kind: 'calc', input: '1', result: { format: 'number', value: '1' }, payload: {}, ...draft },
    { id: 'id', createdAt: new Date(), formatOptions: DEFAULT_FORMAT_OPTIONS, ...metadata },
  );
}

it.each([
  [{ format: 'number', value: '-1234.5' }, '-1234.5'],
  [{ format: 'money', value: '1199.1' }, '1199.10'],
  [{ format: 'text', text: 'x = 2' }, 'x = 2'],
])('writes %j as %j under a decimal comma', (result, expectedText) => {
  const formatOptions = { ...DEFAULT_FORMAT_OPTIONS, groupSeparator: '.', decimalSeparator: ',' };

  expect(createFromDraft({ result }, { formatOptions }).resultText).toBe(expectedText);
});

it.each([
  ['2^{1/3}', '2^(1/3)'],
  ['{17400}/12', '17400/12'],
  ['{-2}^2', '(-2)^2'],
  ['{~1.2345678901234567890123E0}+1', '1.23456789012346+1'],
])('expands the value tokens of %s in the input', (input, expectedInput) => {
  expect(createFromDraft({ input }).input).toBe(expectedInput);
});

it('keeps the value tokens in the expression', () => {
  expect(createFromDraft({ input: '2^{1/3}' }).expression).toBe('2^{1/3}');
});

it.each([
  [new Date(2027, 0, 10, 23, 59, 59, 999), '2027-01-10'],
  [new Date(2027, 0, 11), '2027-01-11'],
])('assigns %s to the local day %s', (createdAt, expectedDayKey) => {
  expect(createFromDraft({}, { createdAt }).dayKey).toBe(expectedDayKey);
});
