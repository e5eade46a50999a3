import { showToast } from '../../components/structure';
import type { EntryFilter } from '../../db/history/entryFilter';
import { countEntries } from '../../db/history/historyRepository';
import { requireDatabase } from '../../db/openDatabase';
import { useServices } from '../../services/ServicesProvider';

/** Returns a function that counts entries at that moment, or reports a failure and gives null. */
export function useEntryCounter(): (filter: EntryFilter) => Promise<number | null> {
  const { database } = useServices();
  return async (filter) => {
    try {
      return await countEntries(requireDatabase(database), filter);
    } catch {
      showToast({ message: 'Couldn’t read your history. Nothing was deleted.' });
      return null;
    }
  };
}
