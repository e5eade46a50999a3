import { sql, type Insertable } from 'kysely';

import type { Database, HistoryEntryTable } from '../schema';
import { createFilterCondition, type EntryFilter } from './entryFilter';
import type { HistoryEntry, HistoryEntrySummary } from './historyEntry';
import { createEntrySearchText, createSearchText } from './searchText';

/** The sort key of the last entry of a page. */
export interface PageCursor {
  dayKey: string;
  createdAt: string;
  sequence: number;
}

export interface EntryPage {
  entries: HistoryEntrySummary[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

interface PageRequest {
  filter: EntryFilter;
  cursor: PageCursor | null;
  pageSize: number;
}

const SUMMARY_COLUMNS = [
  'id',
  'kind',
  'input',
  'result_text as resultText',
  'result_exact as resultExact',
  'result_format as resultFormat',
  'result_unit as resultUnit',
  'tool_id as toolId',
  'label',
  'pinned',
  'created_at as createdAt',
  'day_key as dayKey',
] as const;

function toRow(entry: HistoryEntry): Insertable<HistoryEntryTable> {
  return {
    id: entry.id,
    kind: entry.kind,
    pinned: entry.pinned ? 1 : 0,
    created_at: entry.createdAt,
    day_key: entry.dayKey,
    search_text: createEntrySearchText(entry),
    label_search_text: createSearchText(entry.label),
    label: entry.label,
    tool_id: entry.toolId,
    input: entry.input,
    expression: entry.expression,
    result_text: entry.resultText,
    result_exact: entry.resultExact,
    result_format: entry.resultFormat,
    result_unit: entry.resultUnit,
    payload_json: entry.payloadJson,
  };
}

export async function insertEntry(db: Database, entry: HistoryEntry): Promise<void> {
  await db.insertInto('history_entries').values(toRow(entry)).execute();
}

export async function findEntry(db: Database, id: string): Promise<HistoryEntry | null> {
  const row = await db
    .selectFrom('history_entries')
    .select([...SUMMARY_COLUMNS, 'expression', 'payload_json as payloadJson'])
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? { ...row, pinned: row.pinned === 1 } : null;
}

/** Lists entries newest first. Sorting by day first keeps a day in one group after a time zone change. */
export async function listEntries(
  db: Database,
  { filter, cursor, pageSize }: PageRequest,
): Promise<EntryPage> {
  let query = db
    .selectFrom('history_entries')
    .select([...SUMMARY_COLUMNS, 'sequence'])
    .where((builder) => createFilterCondition(builder, filter))
    .orderBy('day_key', 'desc')
    .orderBy('created_at', 'desc')
    .orderBy('sequence', 'desc')
    .limit(pageSize);
  if (cursor) {
    query = query.where(
      sql<boolean>`(day_key, created_at, sequence) < (${cursor.dayKey}, ${cursor.createdAt}, ${cursor.sequence})`,
    );
  }
  const rows = await query.execute();

  const entries = rows.map(({ sequence, ...row }) => ({ ...row, pinned: row.pinned === 1 }));
  if (rows.length < pageSize) return { entries, nextCursor: null };
  const { dayKey, createdAt, sequence } = rows[rows.length - 1];
  return { entries, nextCursor: { dayKey, createdAt, sequence } };
}

export async function countEntries(db: Database, filter: EntryFilter): Promise<number> {
  const { entryCount } = await db
    .selectFrom('history_entries')
    .select((builder) => builder.fn.countAll<number>().as('entryCount'))
    .where((builder) => createFilterCondition(builder, filter))
    .executeTakeFirstOrThrow();
  return entryCount;
}

/** Deletes without an undo record, and returns the number of deleted entries. */
export async function deleteEntries(db: Database, filter: EntryFilter): Promise<number> {
  const { numDeletedRows } = await db
    .deleteFrom('history_entries')
    .where((builder) => createFilterCondition(builder, filter))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
