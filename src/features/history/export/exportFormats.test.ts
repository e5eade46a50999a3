import Papa from 'papaparse';

import { createEntry } from '../../../../test/createEntry';
import { EXPORT_FORMATS } from './exportFormats';

const { csv, text } = EXPORT_FORMATS;

function exportCsvRecord(overrides) {
  const file = csv.header + csv.formatEntries([createEntry(overrides)]);
  return Papa.parse(file, { header: true, skipEmptyLines: true }).data[0];
}

describe('CSV', () => {
  it('starts with a byte-order mark and the column names', () => {
    expect(csv.header).toBe('\uFEFFdate,kind,input,result,label,pinned\r\n');
  });

  it('writes one CRLF-terminated record an entry', () => {
    const entries = [createEntry({ label: 'Sum', pinned: true }), createEntry({ input: '1+3' })];

    expect(csv.formatEntries(entries)).toBe(
      '2027-01-10,calc,2+2,4,Sum,true\r\n2027-01-10,calc,1+3,4,,false\r\n',
    );
  });

  it.each(['a, b', 'say "hi"', 'two\nlines', 'two\r\nlines', 'Café 🎉', ' padded '])(
    'preserves the text %j',
    (input) => {
      expect(exportCsvRecord({ input }).input).toBe(input);
    },
  );

  it.each(['=SUM(A1)', '+1', '-2+3', '@name', '\tTab', '\rReturn', '=1\n2', '-5\n=1'])(
    'prefixes the formula-like text %j with an apostrophe',
    (label) => {
      expect(exportCsvRecord({ label }).label).toBe(`'${label}`);
    },
  );

  it.each(['-5', '-1199.10', '-1.5E-7'])('leaves the negative number %s as it is', (resultText) => {
    expect(exportCsvRecord({ resultText }).result).toBe(resultText);
  });

  it('writes the unit after the result', () => {
    expect(exportCsvRecord({ resultText: '26.2', resultUnit: 'mi' }).result).toBe('26.2 mi');
  });
});

describe('text', () => {
  it('writes the day, input, result, label and pin', () => {
    expect(text.formatEntries([createEntry({ label: 'Sum', pinned: true })])).toBe(
      '2027-01-10  2+2 = 4  [Sum]  (pinned)\n',
    );
  });

  it('keeps an entry with line breaks on one line', () => {
    const entry = createEntry({ kind: 'ai', input: 'two\r\nplus\u2028two' });

    expect(text.formatEntries([entry])).toBe('2027-01-10  two plus two → 4\n');
  });
});
