import { parseJson } from './parseJson';
import type { Database } from './schema';

/** Returns the stored values by key, unvalidated. A malformed value is `undefined`. */
export async function loadSettingValues(db: Database): Promise<Record<string, unknown>> {
  const rows = await db.selectFrom('settings').selectAll().execute();
  return Object.fromEntries(rows.map((row) => [row.key, parseJson(row.value_json)]));
}

export async function saveSettingValue(db: Database, key: string, value: unknown): Promise<void> {
  await db
    .replaceInto('settings')
    .values({ key, value_json: JSON.stringify(value) })
    .execute();
}
