import { sql } from 'kysely';

import type { Database } from '../schema';

export async function createInitialSchema(db: Database): Promise<void> {
  // SQLite reads a row up to the last requested column, so the large payload_json comes last.
  await sql`
    create table history_entries (
      sequence integer primary key autoincrement,
      id text not null unique,
      kind text not null check (kind in ('calc', 'ai', 'tool')),
      pinned integer not null check (pinned in (0, 1)),
      created_at text not null,
      day_key text not null,
      search_text text not null,
      label_search_text text not null,
      label text,
      tool_id text,
      input text not null,
      expression text not null,
      result_text text not null,
      result_exact text,
      result_format text not null check (result_format in ('number', 'money', 'text')),
      result_unit text,
      payload_json text
    ) strict`.execute(db);
  // The columns after the sort key let a search scan the index alone, without reading the table.
  await sql`
    create index history_entries_order on history_entries (
      day_key, created_at, sequence, kind, pinned, search_text, label_search_text
    )`.execute(db);
  await sql`
    create table variables (
      name text primary key,
      value text not null,
      updated_at text not null
    ) strict`.execute(db);
  await sql`
    create table memory (
      id integer primary key check (id = 1),
      value text not null
    ) strict`.execute(db);
  await sql`
    create table settings (
      key text primary key,
      value_json text not null
    ) strict`.execute(db);
  await sql`
    create table editor_state (
      id integer primary key check (id = 1),
      expression text not null,
      ans text
    ) strict`.execute(db);
}
