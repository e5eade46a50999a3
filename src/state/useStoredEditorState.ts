import { useCallback } from 'react';

import { saveEditorState, type StoredEditorState } from '../db/editorStateRepository';
import { useAppState } from './appStateContext';

interface EditorStateStorage {
  /** As loaded at launch. */
  initialState: StoredEditorState;
  saveState: (state: StoredEditorState) => void;
}

export function useStoredEditorState(): EditorStateStorage {
  const { initialEditorState, persist } = useAppState();
  const saveState = useCallback(
    (state: StoredEditorState) =>
      void persist('Couldn’t save your calculation', (db) => saveEditorState(db, state)),
    [persist],
  );
  return { initialState: initialEditorState, saveState };
}
