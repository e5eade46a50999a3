import { useAppState } from '../appStateContext';
import type { SaveHistoryEntry } from '../createAppState';

export function useSaveHistoryEntry(): SaveHistoryEntry {
  return useAppState().saveHistoryEntry;
}
