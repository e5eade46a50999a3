import {
  EMPTY_EDITOR_STATE,
  loadEditorState,
  type StoredEditorState,
} from '../db/editorStateRepository';
import { EMPTY_MEMORY_VALUE, loadMemoryValue } from '../db/memoryRepository';
import type { Database } from '../db/schema';
import { loadSettingValues } from '../db/settingsRepository';
import { loadVariables, type Variable } from '../db/variableRepository';
import { isStoredValue } from '../engine';

export interface StoredState {
  settingValues: Record<string, unknown>;
  memoryValue: string;
  variables: Variable[];
  editorState: StoredEditorState;
}

export const EMPTY_STORED_STATE: StoredState = {
  settingValues: {},
  memoryValue: EMPTY_MEMORY_VALUE,
  variables: [],
  editorState: EMPTY_EDITOR_STATE,
};

/** A value that the engine cannot read is left out of the result, and stays in the database. */
export async function loadStoredState(db: Database): Promise<StoredState> {
  const [settingValues, memoryValue, variables, { expression, ans }] = await Promise.all([
    loadSettingValues(db),
    loadMemoryValue(db),
    loadVariables(db),
    loadEditorState(db),
  ]);
  return {
    settingValues,
    memoryValue: isStoredValue(memoryValue) ? memoryValue : EMPTY_MEMORY_VALUE,
    variables: variables.filter((variable) => isStoredValue(variable.value)),
    editorState: { expression, ans: ans !== null && isStoredValue(ans) ? ans : null },
  };
}
