import { sql } from 'kysely';

import type { Database } from '../schema';
import { createInitialSchema } from './createInitialSchema';

export type Migration = (db: Database) => Promise<void>;

/** The migration at index n produces schema version n + 1. Append only: never edit a released one. */
export const MIGRATIONS: readonly Migration[] = [createInitialSchema];

export async function getSchemaVersion(db: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  return rows[0].user_version;
}

/** Runs all pending migrations in one transaction, so a failure leaves the schema version as it was. */
export async function migrateDatabase(
  db: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const pendingMigrations = migrations.slice(await getSchemaVersion(db));
  if (pendingMigrations.length === 0) return;

  await db.transaction().execute(async (transaction) => {
    for (const migrate of pendingMigrations) await migrate(transaction);
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
