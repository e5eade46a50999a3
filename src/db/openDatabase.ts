import { Kysely, sql, type Dialect } from 'kysely';

import { createUndoTables } from './history/undoJournal';
import {
  getSchemaVersion,
  migrateDatabase,
  MIGRATIONS,
  type Migration,
} from './migrations/migrateDatabase';
import type { Database, DatabaseSchema } from './schema';

export type DatabaseFailure = 'open_failed' | 'corrupt' | 'newer_version' | 'migration_failed';

export type DatabaseConnection = { status: 'ready'; db: Database } | { status: DatabaseFailure };

/** SQLite's messages for SQLITE_NOTADB and SQLITE_CORRUPT; expo-sqlite exposes no numeric code. */
const CORRUPTION_MESSAGE_PATTERN = /not a database|malformed/i;

async function isDatabaseIntact(db: Database): Promise<boolean> {
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db);
  return rows[0].quick_check === 'ok';
}

async function prepareDatabase(
  db: Database,
  migrations: readonly Migration[],
): Promise<DatabaseConnection> {
  if (!(await isDatabaseIntact(db))) return { status: 'corrupt' };
  if ((await getSchemaVersion(db)) > migrations.length) return { status: 'newer_version' };

  // Overwrites deleted content, which would otherwise stay readable in the file's free pages.
  await sql`pragma secure_delete = on`.execute(db);
  // Keeps the undo tables and statement journals out of the file system.
  await sql`pragma temp_store = memory`.execute(db);
  try {
    await migrateDatabase(db, migrations);
  } catch {
    return { status: 'migration_failed' };
  }
  await createUndoTables(db);
  return { status: 'ready', db };
}

/** Never rejects. On any failure status, nothing has been written to the database file. */
export async function openDatabase(
  createDialect: () => Promise<Dialect>,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<DatabaseConnection> {
  try {
    const db = new Kysely<DatabaseSchema>({ dialect: await createDialect() });
    return await prepareDatabase(db, migrations);
  } catch (error) {
    return { status: CORRUPTION_MESSAGE_PATTERN.test(String(error)) ? 'corrupt' : 'open_failed' };
  }
}

export function requireDatabase(connection: DatabaseConnection): Database {
  if (connection.status === 'ready') return connection.db;
  throw new Error(`connection.status must be ready, got ${connection.status}`);
}
