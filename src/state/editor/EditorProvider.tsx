import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { StoredEditorState } from '../../db/editorStateRepository';
import { useSettings } from '../settings/useSettings';
import { useStoredEditorState } from '../useStoredEditorState';
import {
  createEditorStore,
  type EditorActions,
  type EditorState,
  type EditorStore,
} from './editorStore';
import { toSource } from './editorToken';

const EditorContext = createContext<EditorStore | null>(null);

function toStoredState({ draft, calculation, ans }: EditorState): StoredEditorState {
  return { expression: calculation ? '' : toSource(draft.tokens), ans };
}

export function EditorProvider({ children }: { children: ReactNode }): ReactNode {
  const { initialState, saveState } = useStoredEditorState();
  const [store] = useState(() => createEditorStore(initialState.expression, initialState.ans));
  const angleUnit = useSettings((settings) => settings.angleUnit);

  useEffect(
    () =>
      store.state.subscribe((state, previousState) => {
        const isChanged =
          state.draft.tokens !== previousState.draft.tokens || state.ans !== previousState.ans;
        if (isChanged) saveState(toStoredState(state));
      }),
    [store, saveState],
  );

  // A result in degrees must not stay on display under the RAD badge.
  useEffect(() => {
    const { calculation } = store.state.getState();
    if (calculation?.steps.some((step) => step.operation === 'function')) {
      store.actions.reopenExpression();
    }
  }, [store, angleUnit]);

  return <EditorContext value={store}>{children}</EditorContext>;
}

/** For event handlers that read the state without subscribing to it. */
export function useEditorStore(): EditorStore {
  const store = use(EditorContext);
  if (!store) throw new Error('useEditorStore requires an EditorProvider ancestor');
  return store;
}

export function useEditor<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useEditorStore().state, selector);
}

export function useEditorActions(): EditorActions {
  return useEditorStore().actions;
}
