import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteVariable, saveVariable, type Variable } from '../../db/variableRepository';
import type { Clock } from '../../services/services';
import type { Persist } from '../persist';

/** Each action applies at once, and resolves to whether the change was also stored. */
export interface VariableActions {
  /** Adds or replaces a variable; `value` is stored text. Pass `previousName` to rename. */
  saveVariable: (name: string, value: string, previousName?: string) => Promise<boolean>;
  deleteVariable: (name: string) => Promise<boolean>;
}

export interface VariableState {
  /** Sorted by name. */
  variables: readonly Variable[];
  actions: VariableActions;
}

export function createVariableStore(
  initialVariables: Variable[],
  persist: Persist,
  clock: Clock,
): StoreApi<VariableState> {
  return createStore<VariableState>((set, get) => ({
    variables: initialVariables,
    actions: {
      saveVariable: (name, value, previousName = name) => {
        const variable = { name, value, updatedAt: clock.getCurrentDate().toISOString() };
        const otherVariables = get().variables.filter(
          (other) => other.name !== name && other.name !== previousName,
        );
        set({
          variables: [...otherVariables, variable].sort((a, b) => (a.name < b.name ? -1 : 1)),
        });
        return persist(`Couldn’t save ${name}`, (db) => saveVariable(db, variable, previousName));
      },
      deleteVariable: (name) => {
        set({ variables: get().variables.filter((variable) => variable.name !== name) });
        return persist(`Couldn’t delete ${name}`, (db) => deleteVariable(db, name));
      },
    },
  }));
}
