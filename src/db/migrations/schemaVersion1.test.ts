import BetterSqlite3 from 'better-sqlite3';
import { readFileSync } from 'node:fs';

import { createTestDialect } from '../../../test/createTestDatabase';
import { loadEditorState } from '../editorStateRepository';
import { countEntries, findEntry, listEntries } from '../history/historyRepository';
import { parseSearchQuery } from '../history/searchText';
import { loadMemoryValue } from '../memoryRepository';
import { openDatabase, requireDatabase } from '../openDatabase';
import { loadSettingValues } from '../settingsRepository';
import { loadVariables } from '../variableRepository';

async function openFile(contentSql) {
  const sqlite = new BetterSqlite3(':memory:').exec(contentSql);
  const db = requireDatabase(await openDatabase(async () => createTestDialect(sqlite)));
  return { db, sqlite };
}

function openFixture() {
  return openFile(readFileSync('test/fixtures/schema-v1.sql', 'utf8'));
}

function readSchema(sqlite) {
  const statements = sqlite.prepare('select sql from sqlite_schema order by name').pluck().all();
  return statements.map((statement) => statement?.replace(/\s+/g, ' '));
}

it('migrates to the schema of a new install', async () => {
  const [fixture, newInstall] = [await openFixture(), await openFile('')];

  expect(readSchema(fixture.sqlite)).toEqual(readSchema(newInstall.sqlite));
});

it('lists every history entry', async () => {
  const { db } = await openFixture();

  const { entries } = await listEntries(db, { filter: {}, cursor: null, pageSize: 50 });

  expect(
    entries.map((entry) => [entry.kind, entry.toolId, entry.resultText, entry.resultUnit]),
  ).toEqual([
    ['tool', 'equation-solver', 'x = 2, x = 3', null],
    ['tool', 'unit-converter', '1.609344', 'km'],
    ['tool', 'loan', '1199.10', null],
    ['ai', null, '5', null],
    ['calc', null, '0.0174524064', null],
    ['calc', null, '0.5', null],
    ['calc', null, '17400', null],
  ]);
});

it('keeps every field of an entry', async () => {
  const { db } = await openFixture();

  expect(await findEntry(db, '00000000-0000-4000-8000-000000000001')).toEqual({
    id: '00000000-0000-4000-8000-000000000001',
    kind: 'calc',
    input: 'rent*Ans',
    expression: 'rent*Ans',
    resultText: '17400',
    resultExact: '17400',
    resultFormat: 'number',
    resultUnit: null,
    toolId: null,
    payloadJson: '{"context":{"angleUnit":"deg","ans":"12","variables":{"rent":"1450"}}}',
    label: 'Café rent 🏠',
    pinned: true,
    createdAt: '2027-01-04T12:00:00.000Z',
    dayKey: '2027-01-04',
  });
});

it('keeps entries searchable', async () => {
  const { db } = await openFixture();

  expect(await countEntries(db, { searchTerms: parseSearchQuery('maple 1,199.10', '.') })).toBe(1);
});

it('keeps the variables', async () => {
  const { db } = await openFixture();

  expect(await loadVariables(db)).toMatchObject([
    { name: 'diagonal', value: '2*sqrt(2)' },
    { name: 'rent', value: '1450' },
  ]);
});

it('keeps the memory', async () => {
  const { db } = await openFixture();

  expect(await loadMemoryValue(db)).toBe('1/3');
});

it('keeps the editor state', async () => {
  const { db } = await openFixture();

  expect(await loadEditorState(db)).toEqual({ expression: '2^{1/3}+', ans: '17400' });
});

it('keeps the settings', async () => {
  const { db } = await openFixture();

  expect(await loadSettingValues(db)).toEqual({
    precision: 4,
    notation: 'fixed',
    thousandsSep: 'space',
    fractions: false,
    liveAnswers: false,
    haptics: false,
    angleUnit: 'rad',
    aiEnabled: false,
    retentionDays: 365,
  });
});
