import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { StoredEditorState } from '../db/editorStateRepository';
import { deleteEntries, insertEntry } from '../db/history/historyRepository';
import type { Services } from '../services/services';
import { createHistoryEntry, type EntryDraft } from './history/createHistoryEntry';
import { createHistoryActionStore, type HistoryActionState } from './history/historyActionStore';
import { createExpiredEntryFilter } from './history/retention';
import { EMPTY_STORED_STATE, loadStoredState } from './loadStoredState';
import { createMemoryStore, type MemoryState } from './memory/memoryStore';
import { createPersist, type Persist } from './persist';
import { createFormatOptions, parseSettings } from './settings/settings';
import { createSettingsStore, type SettingsState } from './settings/settingsStore';
import { createVariableStore, type VariableState } from './variables/variableStore';

export const HISTORY_QUERY_KEY = 'history';

/** Resolves to whether the entry was stored. A failure has already been shown to the user. */
export type SaveHistoryEntry = (draft: EntryDraft) => Promise<boolean>;

export interface AppState {
  settingsStore: StoreApi<SettingsState>;
  memoryStore: StoreApi<MemoryState>;
  variableStore: StoreApi<VariableState>;
  historyActionStore: StoreApi<HistoryActionState>;
  initialEditorState: StoredEditorState;
  queryClient: QueryClient;
  persist: Persist;
  saveHistoryEntry: SaveHistoryEntry;
  deleteExpiredEntries: () => Promise<void>;
}

/** Never rejects: without a readable database, every store starts from its defaults. */
export async function createAppState(
  {
    clock,
    createId,
    database,
    locale,
  }: Pick<Services, 'clock' | 'createId' | 'database' | 'locale'>,
  showError: (message: string) => void,
): Promise<AppState> {
  const storedState =
    database.status === 'ready' ? await loadStoredState(database.db).catch(() => null) : null;
  if (!storedState) showError('Couldn’t open your saved data. You can still calculate.');
  const { settingValues, memoryValue, variables, editorState } = storedState ?? EMPTY_STORED_STATE;

  const persist = createPersist(database, (message) =>
    showError(`${message}. Storage may be full.`),
  );
  const settingsStore = createSettingsStore(
    parseSettings(settingValues, locale.groupSeparator),
    persist,
  );
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
  });

  function invalidateHistory(): void {
    void queryClient.invalidateQueries({ queryKey: [HISTORY_QUERY_KEY] });
  }

  async function saveHistoryEntry(draft: EntryDraft): Promise<boolean> {
    // Equals saves implicitly, so only an explicit Save repeats the notice from the launch.
    if (database.status !== 'ready' && draft.kind !== 'calc') {
      showError('Couldn’t save. History is unavailable.');
    }
    const { settings } = settingsStore.getState();
    const entry = createHistoryEntry(draft, {
      id: createId(),
      createdAt: clock.getCurrentDate(),
      formatOptions: createFormatOptions(settings, locale.decimalSeparator),
    });
    const isStored = await persist('Couldn’t save to history', (db) => insertEntry(db, entry));
    invalidateHistory();
    return isStored;
  }

  async function deleteExpiredEntries(): Promise<void> {
    const { retentionDays } = settingsStore.getState().settings;
    if (retentionDays === null) return;
    const filter = createExpiredEntryFilter(retentionDays, clock.getCurrentDate());
    await persist('Couldn’t remove old entries', (db) => deleteEntries(db, filter));
    invalidateHistory();
  }

  return {
    settingsStore,
    memoryStore: createMemoryStore(memoryValue, persist),
    variableStore: createVariableStore(variables, persist, clock),
    historyActionStore: createHistoryActionStore(persist, invalidateHistory),
    initialEditorState: editorState,
    queryClient,
    persist,
    saveHistoryEntry,
    deleteExpiredEntries,
  };
}
