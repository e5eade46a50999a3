import type { DatabaseFailure } from '../../db/openDatabase';
import { formatInteger, type FormatOptions } from '../../engine';

export const DATABASE_FAILURE_MESSAGES: Record<DatabaseFailure, string> = {
  open_failed: 'Your saved data couldn’t be opened. Close the app and open it again.',
  corrupt: 'Your saved data is damaged. To start again with an empty history, reinstall the app.',
  newer_version: 'Your data was saved by a newer version of this app. Update the app to see it.',
  migration_failed:
    'Your saved data couldn’t be updated. Free up some storage, then open the app again.',
};

/** Returns "1 entry", or with a qualifier "2 pinned entries". */
export function formatEntryCount(count: number, options: FormatOptions, qualifier = ''): string {
  const noun = count === 1 ? 'entry' : 'entries';
  return [formatInteger(count, options), qualifier, noun].filter(Boolean).join(' ');
}
