import { createEntry } from '../../../test/createEntry';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { countEntries, findEntry, listEntries } from './historyRepository';
import { parseSearchQuery } from './searchText';

async function listInputs(db, filter = {}, pageSize = 50) {
  const inputs = [];
  let cursor = null;
  do {
    const page = await listEntries(db, { filter, cursor, pageSize });
    inputs.push(...page.entries.map((entry) => entry.input));
    cursor = page.nextCursor;
  } while (cursor);
  return inputs;
}

async function isMatch(overrides, query, decimalSeparator = '.') {
  const { db } = await createTestDatabase([createEntry(overrides)]);
  return (await countEntries(db, { searchTerms: parseSearchQuery(query, decimalSeparator) })) === 1;
}

describe('findEntry', () => {
  it('returns every field as it was inserted', async () => {
    const entry = createEntry({ label: 'Café 🎉', pinned: true, resultUnit: 'km' });
    const { db } = await createTestDatabase([entry]);

    expect(await findEntry(db, entry.id)).toEqual(entry);
  });

  it('returns null for an unknown id', async () => {
    const { db } = await createTestDatabase([createEntry()]);

    expect(await findEntry(db, 'unknown')).toBeNull();
  });
});

describe('listEntries', () => {
  it('lists the newest entry first', async () => {
    const { db } = await createTestDatabase([
      createEntry({ input: 'newer', createdAt: '2027-01-10T12:00:00.000Z' }),
      createEntry({ input: 'older', createdAt: '2027-01-10T11:59:00.000Z' }),
    ]);

    expect(await listInputs(db)).toEqual(['newer', 'older']);
  });

  it('pages through entries that share a timestamp without a gap or a repeat', async () => {
    const inputs = ['1', '2', '3', '4', '5'];
    const { db } = await createTestDatabase(inputs.map((input) => createEntry({ input })));

    expect(await listInputs(db, {}, 2)).toEqual(['5', '4', '3', '2', '1']);
  });

  it('keeps each day contiguous after a move to an earlier time zone', async () => {
    const { db } = await createTestDatabase([
      createEntry({
        input: 'Tokyo 10',
        createdAt: '2027-01-10T10:00:00.000Z',
        dayKey: '2027-01-10',
      }),
      createEntry({
        input: 'Tokyo 11',
        createdAt: '2027-01-10T16:00:00.000Z',
        dayKey: '2027-01-11',
      }),
      createEntry({
        input: 'Hawaii 10',
        createdAt: '2027-01-11T01:00:00.000Z',
        dayKey: '2027-01-10',
      }),
    ]);

    expect(await listInputs(db)).toEqual(['Tokyo 11', 'Hawaii 10', 'Tokyo 10']);
  });

  it.each([
    [{ kind: 'calc' }, ['calculation']],
    [{ kind: 'ai' }, ['question']],
    [{ kind: 'tool' }, ['loan']],
    [{ pinned: true }, ['question']],
  ])('applies the filter %j', async (filter, expectedInputs) => {
    const { db } = await createTestDatabase([
      createEntry({ input: 'calculation' }),
      createEntry({ input: 'question', kind: 'ai', pinned: true }),
      createEntry({ input: 'loan', kind: 'tool' }),
    ]);

    expect(await listInputs(db, filter)).toEqual(expectedInputs);
  });
});

describe('search', () => {
  it.each([
    [{ label: 'Café Müller' }, 'cafe MULLER'],
    [{ label: 'cafe' }, 'Café'],
    [{ label: 'Yearly rent' }, 'rent yearly'],
    [{ label: "Sam's share" }, 'sam’s'],
    [{ label: 'Rent', resultText: '17400' }, 'rent 17,400'],
    [{ resultText: '1199.10' }, '1199.10'],
    [{ resultText: '1199.10' }, '1,199.10'],
    [{ resultText: '1199.10' }, '1 199.10'],
    [{ resultText: '1199.10' }, '1,19'],
    [{ resultText: '-5' }, '−5'],
    [{ resultText: '0.5', resultExact: '0.5' }, '1/2'],
    [{ input: '1450*12' }, '1,450 × 12'],
    [{ input: '1,450 × 12' }, '1450*12'],
    [{ input: '200,000 at 6%, 30 yr' }, '200000'],
    [{ input: 'sqrt(2)*pi' }, '√(2) × π'],
    [{ input: 'mean(1,250)' }, 'mean(1, 250)'],
    [{ input: 'tax_rate*2' }, 'x_r'],
    [{ input: '200+10%' }, '10%'],
  ])('finds %j by %j', async (overrides, query) => {
    expect(await isMatch(overrides, query)).toBe(true);
  });

  it.each([
    [{ resultText: '1199.10' }, '1.199,10'],
    [{ resultText: '0.5' }, '0,5'],
    [{ input: '1.199,10 at 6%' }, '1199,10'],
  ])('finds %j by %j with a decimal comma', async (overrides, query) => {
    expect(await isMatch(overrides, query, ',')).toBe(true);
  });

  it.each([
    [{ input: '2+2' }, '%'],
    [{ input: '2+2' }, '_'],
    [{ input: '2+2' }, "' or 1=1 --"],
    [{ resultText: '15' }, '1.5'],
    [{ label: 'Rent' }, 'rent groceries'],
  ])('does not find %j by %j', async (overrides, query) => {
    expect(await isMatch(overrides, query)).toBe(false);
  });
});
