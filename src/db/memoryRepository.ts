import type { Database } from './schema';

export const EMPTY_MEMORY_VALUE = '0';

export async function loadMemoryValue(db: Database): Promise<string> {
  const row = await db.selectFrom('memory').select('value').executeTakeFirst();
  return row?.value ?? EMPTY_MEMORY_VALUE;
}

export async function saveMemoryValue(db: Database, value: string): Promise<void> {
  await db.replaceInto('memory').values({ id: 1, value }).execute();
}
