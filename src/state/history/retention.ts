import type { EntryFilter } from '../../db/history/entryFilter';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Measures elapsed time, so no time zone or daylight saving change can expire an entry early. */
export function createExpiredEntryFilter(retentionDays: number, now: Date): EntryFilter {
  const cutoffDate = new Date(now.getTime() - retentionDays * DAY_MS);
  return { pinned: false, createdBefore: cutoffDate.toISOString() };
}
