import BetterSqlite3 from 'better-sqlite3';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Dialect } from 'kysely';
import { ExpoDialect } from 'kysely-expo';

import type { HistoryEntry } from '../src/db/history/historyEntry';
import { insertEntry } from '../src/db/history/historyRepository';
import { openDatabase } from '../src/db/openDatabase';
import type { Database } from '../src/db/schema';

// kysely-expo imports the native module, but calls it only when it is given a file name.
jest.mock('expo-sqlite', () => ({}));

export interface TestDatabase {
  status: 'ready';
  db: Database;
  /** The underlying connection, for raw SQL and fault injection. */
  sqlite: BetterSqlite3.Database;
}

/** The phone's dialect over better-sqlite3, through the four expo-sqlite methods that it calls. */
export function createTestDialect(sqlite: BetterSqlite3.Database): Dialect {
  const database = {
    execSync: (source: string) => void sqlite.exec(source),
    getAllAsync: async (source: string, parameters: unknown[]) => {
      const statement = sqlite.prepare(source);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    runAsync: async (source: string, parameters: unknown[]) => {
      const { changes, lastInsertRowid } = sqlite.prepare(source).run(parameters);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    closeAsync: async () => void sqlite.close(),
  };
  return new ExpoDialect({ database: database as unknown as SQLiteDatabase });
}

/** Opens a migrated database that holds `entries`. The result is a valid `Services.database`. */
export async function createTestDatabase(
  entries: Iterable<HistoryEntry> = [],
  filePath = ':memory:',
): Promise<TestDatabase> {
  const sqlite = new BetterSqlite3(filePath);
  const connection = await openDatabase(async () => createTestDialect(sqlite));
  if (connection.status !== 'ready') {
    throw new Error(`openDatabase returned status ${connection.status} for ${filePath}`);
  }
  await connection.db.transaction().execute(async (transaction) => {
    for (const entry of entries) await insertEntry(transaction, entry);
  });
  return { ...connection, sqlite };
}

export function readEntryRows({ sqlite }: TestDatabase): unknown[] {
  return sqlite.prepare('select * from history_entries order by sequence').all();
}

/** Makes every write that needs another page fail with SQLITE_FULL. Returns the inverse operation. */
export function fillDisk({ sqlite }: TestDatabase): () => void {
  const originalLimit = sqlite.pragma('max_page_count', { simple: true });
  sqlite.exec('vacuum');
  // SQLite raises a lower limit to the current page count.
  sqlite.pragma('max_page_count = 1');
  return () => void sqlite.pragma(`max_page_count = ${originalLimit}`);
}
