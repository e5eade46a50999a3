import type { HistoryEntrySummary } from '../../../db/history/historyEntry';

export type ListItem =
  | { type: 'day'; key: string; dayKey: string }
  | { type: 'entry'; key: string; entry: HistoryEntrySummary; isLastOfDay: boolean };

/** Inserts a header before each day. `entries` must be sorted by day. */
export function createListItems(entries: readonly HistoryEntrySummary[]): ListItem[] {
  return entries.flatMap((entry, index): ListItem[] => {
    const { id, dayKey } = entry;
    const isLastOfDay = entries[index + 1]?.dayKey !== dayKey;
    const entryItem: ListItem = { type: 'entry', key: id, entry, isLastOfDay };
    const isFirstOfDay = entries[index - 1]?.dayKey !== dayKey;
    return isFirstOfDay ? [{ type: 'day', key: dayKey, dayKey }, entryItem] : [entryItem];
  });
}
