import { createEntry } from '../../../../test/createEntry';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import { EXPORT_FORMATS } from './exportFormats';
import { generateExportChunks } from './generateExportChunks';

async function exportText(entryCount, options = {}) {
  const entries = Array.from({ length: entryCount }, (_, index) =>
    createEntry({ input: `${index}+0` }),
  );
  const { db } = await createTestDatabase(entries);
  let text = '';
  for await (const chunk of generateExportChunks(db, EXPORT_FORMATS.text, options)) text += chunk;
  return text;
}

it.each([1, 1000, 1001])('exports each of %i entries once', async (entryCount) => {
  const lines = (await exportText(entryCount)).trimEnd().split('\n');

  expect([lines.length, new Set(lines).size]).toEqual([entryCount, entryCount]);
});

it('reports progress after each page', async () => {
  const onProgress = jest.fn();

  await exportText(1500, { onProgress });

  expect(onProgress.mock.calls).toEqual([[1000], [1500]]);
});

it('throws when the signal is aborted', async () => {
  await expect(exportText(1, { signal: AbortSignal.abort() })).rejects.toThrow('Export aborted');
});
