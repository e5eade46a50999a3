import { listEntries, type PageCursor } from '../../../db/history/historyRepository';
import type { Database } from '../../../db/schema';
import type { ExportFormat } from './exportFormats';

const EXPORT_PAGE_SIZE = 1000;

interface ExportOptions {
  onProgress?: (exportedCount: number) => void;
  /** An abort makes the iteration throw, so that an incomplete file is never shared. */
  signal?: AbortSignal;
}

/** Yields the whole history, newest first, one page at a time. */
export async function* generateExportChunks(
  db: Database,
  format: ExportFormat,
  { onProgress, signal }: ExportOptions = {},
): AsyncGenerator<string> {
  yield format.header;
  let cursor: PageCursor | null = null;
  let exportedCount = 0;
  do {
    const page = await listEntries(db, { filter: {}, cursor, pageSize: EXPORT_PAGE_SIZE });
    yield format.formatEntries(page.entries);
    if (signal?.aborted) throw new Error(`Export aborted after ${exportedCount} entries`);
    exportedCount += page.entries.length;
    onProgress?.(exportedCount);
    cursor = page.nextCursor;
  } while (cursor);
}
