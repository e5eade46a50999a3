import BetterSqlite3 from 'better-sqlite3';
import { sql } from 'kysely';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createEntry } from '../../test/createEntry';
import { createTestDatabase, createTestDialect } from '../../test/createTestDatabase';
import { countEntries, deleteEntries } from './history/historyRepository';
import { getSchemaVersion, MIGRATIONS } from './migrations/migrateDatabase';
import { openDatabase } from './openDatabase';

const PAGE_SIZE_BYTES = 4096;

let directory;
let filePath;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'calculator-'));
  filePath = join(directory, 'calculator.db');
});

afterEach(() => rmSync(directory, { recursive: true }));

function openFile(migrations = MIGRATIONS) {
  return openDatabase(async () => createTestDialect(new BetterSqlite3(filePath)), migrations);
}

async function createPopulatedFile(statement = '') {
  const { sqlite } = await createTestDatabase([createEntry()], filePath);
  sqlite.exec(statement).close();
}

async function failMigration(db) {
  await sql`delete from history_entries`.execute(db);
  throw new Error('Injected migration failure');
}

it('migrates a new file to the latest schema version', async () => {
  const { db } = await openFile();

  expect(await getSchemaVersion(db)).toBe(MIGRATIONS.length);
});

it('keeps the entries of an existing file', async () => {
  await createPopulatedFile();

  const { db } = await openFile();

  expect(await countEntries(db, {})).toBe(1);
});

it('runs only the pending migrations', async () => {
  await createPopulatedFile();
  const nextMigration = jest.fn();

  const { db } = await openFile([...MIGRATIONS, nextMigration]);

  expect(nextMigration).toHaveBeenCalledTimes(1);
  expect(await getSchemaVersion(db)).toBe(MIGRATIONS.length + 1);
});

it('returns open_failed when createDialect rejects', async () => {
  const connection = await openDatabase(() => Promise.reject(new Error('database is locked')));

  expect(connection).toEqual({ status: 'open_failed' });
});

it('leaves the file unchanged when a migration fails midway', async () => {
  await createPopulatedFile();
  const originalBytes = readFileSync(filePath);
  const addTable = (db) => sql`create table added (id integer)`.execute(db);

  const connection = await openFile([...MIGRATIONS, addTable, failMigration]);

  expect(connection).toEqual({ status: 'migration_failed' });
  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

it('leaves a file from a newer version unchanged', async () => {
  await createPopulatedFile(`pragma user_version = ${MIGRATIONS.length + 1}`);
  const originalBytes = readFileSync(filePath);

  const connection = await openFile();

  expect(connection).toEqual({ status: 'newer_version' });
  expect(readFileSync(filePath).equals(originalBytes)).toBe(true);
});

it.each([
  ['an overwritten header', (bytes) => bytes.fill(0xff, 0, 100)],
  ['an overwritten table page', (bytes) => bytes.fill(0xff, PAGE_SIZE_BYTES, 2 * PAGE_SIZE_BYTES)],
  ['a missing second half', (bytes) => bytes.subarray(0, bytes.length / 2)],
])('leaves a file with %s unchanged', async (_description, corruptBytes) => {
  await createPopulatedFile();
  const corruptedBytes = corruptBytes(readFileSync(filePath));
  writeFileSync(filePath, corruptedBytes);

  const connection = await openFile();

  expect(connection).toEqual({ status: 'corrupt' });
  expect(readFileSync(filePath).equals(corruptedBytes)).toBe(true);
});

it('erases the text of a deleted entry from the file', async () => {
  const { db } = await createTestDatabase([createEntry({ label: 'confidential' })], filePath);

  await deleteEntries(db, {});

  expect(readFileSync(filePath).includes('confidential')).toBe(false);
});
