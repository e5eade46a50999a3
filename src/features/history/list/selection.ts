import type { EntryFilter } from '../../../db/history/entryFilter';

/** "Select all" covers entries that the list has not loaded, so it stores the exceptions. */
export interface Selection {
  mode: 'only' | 'all_except';
  ids: readonly string[];
}

export const ALL_SELECTED: Selection = { mode: 'all_except', ids: [] };
export const NONE_SELECTED: Selection = { mode: 'only', ids: [] };

export function isEntrySelected({ mode, ids }: Selection, id: string): boolean {
  return ids.includes(id) === (mode === 'only');
}

export function toggleEntry({ mode, ids }: Selection, id: string): Selection {
  return { mode, ids: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id] };
}

export function countSelectedEntries({ mode, ids }: Selection, listedCount: number): number {
  return mode === 'only' ? ids.length : Math.max(0, listedCount - ids.length);
}

export function createSelectionFilter(
  { mode, ids }: Selection,
  listFilter: EntryFilter,
): EntryFilter {
  return mode === 'only' ? { ids } : { ...listFilter, excludedIds: ids };
}
