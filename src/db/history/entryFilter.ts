import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';

import type { DatabaseSchema, EntryKind } from '../schema';

/** Selects the entries that satisfy every given condition. */
export interface EntryFilter {
  kind?: EntryKind;
  pinned?: boolean;
  /** From `parseSearchQuery`. */
  searchTerms?: string[][];
  ids?: readonly string[];
  excludedIds?: readonly string[];
  /** ISO 8601, exclusive. */
  createdBefore?: string;
}

type EntryExpressionBuilder = ExpressionBuilder<DatabaseSchema, 'history_entries'>;

/** Binds the list as one JSON parameter, because SQLite limits a statement to 32,766 parameters. */
function createIdCondition(ids: readonly string[]): Expression<SqlBool> {
  return sql`id in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** Uses instr instead of LIKE, so `%` and `_` have no special meaning. */
function createTextCondition(text: string): Expression<SqlBool> {
  return sql`(instr(search_text, ${text}) or instr(label_search_text, ${text}))`;
}

export function createFilterCondition(
  builder: EntryExpressionBuilder,
  filter: EntryFilter,
): Expression<SqlBool> {
  const conditions: Expression<SqlBool>[] = [];
  if (filter.kind) conditions.push(builder('kind', '=', filter.kind));
  if (filter.pinned !== undefined) conditions.push(builder('pinned', '=', filter.pinned ? 1 : 0));
  if (filter.ids) conditions.push(createIdCondition(filter.ids));
  if (filter.excludedIds) conditions.push(builder.not(createIdCondition(filter.excludedIds)));
  if (filter.createdBefore) conditions.push(builder('created_at', '<', filter.createdBefore));
  for (const spellings of filter.searchTerms ?? []) {
    conditions.push(builder.or(spellings.map(createTextCondition)));
  }
  return builder.and(conditions);
}
