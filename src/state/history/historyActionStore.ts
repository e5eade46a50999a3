import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntryFilter } from '../../db/history/entryFilter';
import {
  performAction,
  pruneUndoTables,
  redoAction,
  revertAction,
  type EntryChange,
  type HistoryAction,
} from '../../db/history/undoJournal';
import type { Database } from '../../db/schema';
import type { Persist } from '../persist';

export const MAX_UNDO_COUNT = 50;

/** Each resolves to the action, or to null when the write failed or the stack was empty. */
export interface HistoryActions {
  /** An action that alters no entry has an `entryCount` of 0 and is not recorded. */
  perform: (change: EntryChange, filter: EntryFilter) => Promise<HistoryAction | null>;
  /** With `actionId`, undoes only if that action is still the latest. */
  undo: (actionId?: number) => Promise<HistoryAction | null>;
  redo: () => Promise<HistoryAction | null>;
}

export interface HistoryActionState {
  undoStack: readonly HistoryAction[];
  redoStack: readonly HistoryAction[];
  actions: HistoryActions;
}

/** The stacks change only after the database has, so they match it after a failed write too. */
export function createHistoryActionStore(
  persist: Persist,
  onEntriesChange: () => void,
): StoreApi<HistoryActionState> {
  let nextActionId = 1;
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Runs operations one at a time, so that each reads the stacks that the previous one left. */
  function enqueueOperation(
    failureMessage: string,
    operation: (db: Database) => Promise<HistoryAction | null>,
  ): Promise<HistoryAction | null> {
    const pendingOperation = lastOperation.then(async () => {
      let action: HistoryAction | null = null;
      await persist(failureMessage, async (db) => {
        action = await operation(db);
      });
      onEntriesChange();
      return action;
    });
    lastOperation = pendingOperation;
    return pendingOperation;
  }

  return createStore<HistoryActionState>((set, get) => ({
    undoStack: [],
    redoStack: [],
    actions: {
      perform: (change, filter) =>
        enqueueOperation('Couldn’t change your history', async (db) => {
          const retainedActions = get().undoStack.slice(1 - MAX_UNDO_COUNT);
          const action = await db.transaction().execute(async (transaction) => {
            const performed = await performAction(transaction, nextActionId++, change, filter);
            if (performed.entryCount > 0)
              await pruneUndoTables(transaction, [...retainedActions, performed]);
            return performed;
          });
          if (action.entryCount > 0)
            set({ undoStack: [...retainedActions, action], redoStack: [] });
          return action;
        }),
      undo: (actionId) =>
        enqueueOperation('Couldn’t undo', async (db) => {
          const { undoStack, redoStack } = get();
          const action = undoStack.at(-1);
          if (!action || (actionId !== undefined && action.id !== actionId)) return null;
          await revertAction(db, action);
          set({ undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, action] });
          return action;
        }),
      redo: () =>
        enqueueOperation('Couldn’t redo', async (db) => {
          const { undoStack, redoStack } = get();
          const action = redoStack.at(-1);
          if (!action) return null;
          await redoAction(db, action);
          set({ undoStack: [...undoStack, action], redoStack: redoStack.slice(0, -1) });
          return action;
        }),
    },
  }));
}
