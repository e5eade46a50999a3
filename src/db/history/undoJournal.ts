/**
 * Undoable changes to history entries. Before a change, the affected rows are copied to an
 * in-memory temporary table under an action id. No row passes through JavaScript, and the copies
 * are gone when the app closes.
 */
import { sql, type Transaction } from 'kysely';

import type { Database, DatabaseSchema } from '../schema';
import { createFilterCondition, type EntryFilter } from './entryFilter';
import { createSearchText } from './searchText';

export type EntryChange =
  | { type: 'delete' }
  | { type: 'pin' }
  | { type: 'unpin' }
  | { type: 'label'; label: string | null };

export interface HistoryAction {
  id: number;
  change: EntryChange;
  entryCount: number;
}

const UPDATED_COLUMNS = ['sequence', 'pinned', 'label', 'label_search_text'] as const;

const ALL_COLUMNS = [
  ...UPDATED_COLUMNS,
  'id',
  'kind',
  'created_at',
  'day_key',
  'search_text',
  'tool_id',
  'input',
  'expression',
  'result_text',
  'result_exact',
  'result_format',
  'result_unit',
  'payload_json',
] as const;

export async function createUndoTables(db: Database): Promise<void> {
  await sql`
    create temp table undo_deleted_entries as
    select 0 as action_id, * from history_entries limit 0`.execute(db);
  await sql`
    create temp table undo_updated_entries as
    select 0 as action_id, sequence, pinned, label, label_search_text
    from history_entries limit 0`.execute(db);
}

function getUndoTable(change: EntryChange): 'undo_deleted_entries' | 'undo_updated_entries' {
  return change.type === 'delete' ? 'undo_deleted_entries' : 'undo_updated_entries';
}

/** Copies the entries that match `filter` and that `change` would alter; returns their number. */
async function copyAffectedRows(
  db: Database,
  actionId: number,
  change: EntryChange,
  filter: EntryFilter,
): Promise<number> {
  const columns = change.type === 'delete' ? ALL_COLUMNS : UPDATED_COLUMNS;
  let affectedRows = db
    .selectFrom('history_entries')
    .select([sql.val(actionId).as('action_id'), ...columns])
    .where((builder) => createFilterCondition(builder, filter));
  if (change.type === 'pin') affectedRows = affectedRows.where('pinned', '=', 0);
  if (change.type === 'unpin') affectedRows = affectedRows.where('pinned', '=', 1);
  if (change.type === 'label') {
    affectedRows = affectedRows.where(sql<boolean>`label is not ${change.label}`);
  }

  const insertion =
    change.type === 'delete'
      ? db.insertInto('undo_deleted_entries').columns(['action_id', ...ALL_COLUMNS])
      : db.insertInto('undo_updated_entries').columns(['action_id', ...UPDATED_COLUMNS]);
  const result = await insertion.expression(affectedRows).executeTakeFirstOrThrow();
  return Number(result.numInsertedOrUpdatedRows);
}

async function applyChange(db: Database, actionId: number, change: EntryChange): Promise<void> {
  const sequences = db
    .selectFrom(getUndoTable(change))
    .select('sequence')
    .where('action_id', '=', actionId);
  if (change.type === 'delete') {
    await db.deleteFrom('history_entries').where('sequence', 'in', sequences).execute();
    return;
  }
  const values =
    change.type === 'label'
      ? { label: change.label, label_search_text: createSearchText(change.label) }
      : { pinned: change.type === 'pin' ? (1 as const) : (0 as const) };
  await db.updateTable('history_entries').set(values).where('sequence', 'in', sequences).execute();
}

/** Applies `change` to the entries that match `filter`, and records how to revert it. */
export async function performAction(
  transaction: Transaction<DatabaseSchema>,
  actionId: number,
  change: EntryChange,
  filter: EntryFilter,
): Promise<HistoryAction> {
  const entryCount = await copyAffectedRows(transaction, actionId, change, filter);
  await applyChange(transaction, actionId, change);
  return { id: actionId, change, entryCount };
}

export async function redoAction(db: Database, action: HistoryAction): Promise<void> {
  await applyChange(db, action.id, action.change);
}

export async function revertAction(db: Database, action: HistoryAction): Promise<void> {
  if (action.change.type === 'delete') {
    await db
      .insertInto('history_entries')
      .columns(ALL_COLUMNS)
      .expression(
        db
          .selectFrom('undo_deleted_entries')
          .select(ALL_COLUMNS)
          .where('action_id', '=', action.id),
      )
      .execute();
    return;
  }
  await db
    .updateTable('history_entries')
    .from('undo_updated_entries as previous')
    .set((builder) => ({
      pinned: builder.ref('previous.pinned'),
      label: builder.ref('previous.label'),
      label_search_text: builder.ref('previous.label_search_text'),
    }))
    .whereRef('previous.sequence', '=', 'history_entries.sequence')
    .where('previous.action_id', '=', action.id)
    .execute();
}

/** Frees the copies of every action that is not in `retainedActions`. */
export async function pruneUndoTables(
  db: Database,
  retainedActions: HistoryAction[],
): Promise<void> {
  const retainedActionIds = retainedActions.map((action) => action.id);
  for (const table of ['undo_deleted_entries', 'undo_updated_entries'] as const) {
    await db.deleteFrom(table).where('action_id', 'not in', retainedActionIds).execute();
  }
}
