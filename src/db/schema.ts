import type { Generated, Kysely } from 'kysely';

export type EntryKind = 'calc' | 'ai' | 'tool';

/** `number` and `money` results are formatted again from `result_exact`; `text` is shown as saved. */
export type ResultFormat = 'number' | 'money' | 'text';

export interface HistoryEntryTable {
  /** Insertion order. AUTOINCREMENT never reuses a value, so a restored row keeps its position. */
  sequence: Generated<number>;
  id: string;
  kind: EntryKind;
  pinned: 0 | 1;
  created_at: string;
  day_key: string;
  search_text: string;
  label_search_text: string;
  label: string | null;
  tool_id: string | null;
  input: string;
  expression: string;
  result_text: string;
  result_exact: string | null;
  result_format: ResultFormat;
  result_unit: string | null;
  payload_json: string | null;
}

export interface DatabaseSchema {
  history_entries: HistoryEntryTable;
  variables: { name: string; value: string; updated_at: string };
  memory: { id: 1; value: string };
  settings: { key: string; value_json: string };
  editor_state: { id: 1; expression: string; ans: string | null };
  /** Temporary: the rows that each undoable action deleted. */
  undo_deleted_entries: HistoryEntryTable & { action_id: number };
  /** Temporary: the pin and label that each undoable action overwrote. */
  undo_updated_entries: Pick<HistoryEntryTable, 'pinned' | 'label' | 'label_search_text'> & {
    action_id: number;
    sequence: number;
  };
}

export type Database = Kysely<DatabaseSchema>;
