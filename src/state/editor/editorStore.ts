import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  evaluateExpressionAsync,
  parseExpression,
  serializeValue,
  type EngineError,
  type EvaluationContext,
  type InputError,
  type Step,
  type Value,
} from '../../engine';
import { EMPTY_DRAFT, createDraft, deletePreviousToken, type Draft } from './draft';
import { applyInput, createValueToken, requiresLeftOperand, type EditorInput } from './editorInput';
import { ANS_TOKEN, closeGroups, toEditorTokens, toSource, type EditorToken } from './editorToken';

export const MAX_UNDO_STEP_COUNT = 200;

export type EditorMode = 'calc' | 'ask';

export interface Calculation {
  source: string;
  value: Value;
  steps: Step[];
  /** The angle unit, variables and Ans that the source was evaluated with. */
  context: EvaluationContext;
}

/** The state that undo and redo restore. */
interface EditorSnapshot {
  draft: Draft;
  ans: string | null;
  /** The result of Equals, until the next edit. */
  calculation: Calculation | null;
}

export interface EditorState extends EditorSnapshot {
  mode: EditorMode;
  undoStack: readonly EditorSnapshot[];
  redoStack: readonly EditorSnapshot[];
  /** Why the last Equals, key press or paste was refused. */
  error: EngineError | InputError | null;
  isEvaluating: boolean;
}

export interface EditorActions {
  setMode: (mode: EditorMode) => void;
  /** Sets Ans to a result that was calculated elsewhere. */
  setAns: (storedText: string) => void;
  insertInput: (input: EditorInput) => void;
  insertValue: (storedText: string) => void;
  insertText: (source: string) => void;
  replaceExpression: (source: string) => void;
  deleteBackward: () => void;
  clearExpression: () => void;
  moveCaret: (caretIndex: number) => void;
  /** Returns from a result to the expression that produced it. */
  reopenExpression: () => void;
  /** Resolves to null when there is nothing new to evaluate, on an error, or when cancelled. */
  evaluateDraft: (context: Omit<EvaluationContext, 'ans'>) => Promise<Calculation | null>;
  reportError: (error: InputError) => void;
  undo: () => void;
  redo: () => void;
}

export interface EditorStore {
  state: StoreApi<EditorState>;
  actions: EditorActions;
}

export function findLimitError(tokens: readonly EditorToken[]): EngineError | null {
  const result = parseExpression(toSource(tokens));
  if (result.ok) return null;
  return result.error.code === 'too_long' || result.error.code === 'too_deep' ? result.error : null;
}

/** Replaces Ans by its value, so that the expression keeps its meaning when Ans changes. */
function inlineAns(draft: Draft, ans: string | null | undefined): Draft {
  const valueToken = createValueToken(ans ?? '0');
  const tokens = draft.tokens.map((token) => (token.kind === 'ans' ? valueToken : token));
  return { ...draft, tokens };
}

export function createEditorStore(initialSource: string, initialAns: string | null): EditorStore {
  const state = createStore<EditorState>(() => ({
    draft: createDraft(toEditorTokens(initialSource)),
    ans: initialAns,
    calculation: null,
    mode: 'calc',
    undoStack: [],
    redoStack: [],
    error: null,
    isEvaluating: false,
  }));
  const { getState } = state;
  let evaluationController: AbortController | null = null;

  /** Every change clears the last error and cancels a running evaluation. */
  function updateState(changes: Partial<EditorState>): void {
    evaluationController?.abort();
    evaluationController = null;
    state.setState({ error: null, isEvaluating: false, ...changes });
  }

  function getSnapshot(): EditorSnapshot {
    const { draft, ans, calculation } = getState();
    return { draft, ans, calculation };
  }

  function commitSnapshot(changes: Partial<EditorSnapshot>): void {
    const undoStack = [...getState().undoStack, getSnapshot()].slice(-MAX_UNDO_STEP_COUNT);
    updateState({ calculation: null, ...changes, undoStack, redoStack: [] });
  }

  function commitDraft(draft: Draft): void {
    const error = findLimitError(draft.tokens);
    if (error) updateState({ error });
    else commitSnapshot({ draft });
  }

  function insertInput(input: EditorInput): void {
    const { draft, calculation } = getState();
    const draftAfterEquals = requiresLeftOperand(input) ? createDraft([ANS_TOKEN]) : EMPTY_DRAFT;
    const baseDraft = calculation ? draftAfterEquals : draft;
    const editedDraft = applyInput(baseDraft, input);
    updateState({ mode: 'calc' });
    if (editedDraft !== baseDraft) commitDraft(editedDraft);
  }

  function reopenExpression(): void {
    const { draft, calculation } = getState();
    if (calculation) commitSnapshot({ draft: inlineAns(draft, calculation.context.ans) });
  }

  async function evaluateDraft(
    baseContext: Omit<EvaluationContext, 'ans'>,
  ): Promise<Calculation | null> {
    const { draft, ans, calculation: previousCalculation } = getState();
    if (previousCalculation || draft.tokens.length === 0) return null;

    const tokens = closeGroups(draft.tokens);
    const context = { ...baseContext, ans };
    const controller = new AbortController();
    updateState({ isEvaluating: true });
    evaluationController = controller;
    const result = await evaluateExpressionAsync(
      toSource(draft.tokens),
      context,
      controller.signal,
    );
    if (result === null || controller.signal.aborted) return null;
    if (!result.ok) {
      updateState({ error: result.error });
      return null;
    }

    const { value, steps } = result;
    const calculation = { source: toSource(tokens), value, steps, context };
    commitSnapshot({ draft: createDraft(tokens), ans: serializeValue(value), calculation });
    return calculation;
  }

  const actions: EditorActions = {
    insertInput,
    reopenExpression,
    evaluateDraft,
    setMode: (mode) => updateState({ mode }),
    insertValue: (storedText) => insertInput({ type: 'value', storedText }),
    insertText: (source) => insertInput({ type: 'source', source }),
    reportError: (error) => updateState({ error }),

    setAns(storedText) {
      const { draft, ans, calculation } = getState();
      commitSnapshot({ ans: storedText, draft: calculation ? EMPTY_DRAFT : inlineAns(draft, ans) });
    },

    replaceExpression(source) {
      updateState({ mode: 'calc' });
      commitDraft(createDraft(toEditorTokens(source)));
    },

    deleteBackward() {
      const { draft, calculation } = getState();
      if (calculation) reopenExpression();
      else if (draft.caretIndex > 0) commitSnapshot({ draft: deletePreviousToken(draft) });
      else updateState({});
    },

    clearExpression() {
      if (getState().draft.tokens.length > 0) commitSnapshot({ draft: EMPTY_DRAFT });
      else updateState({});
    },

    moveCaret(caretIndex) {
      const { tokens } = getState().draft;
      const clampedIndex = Math.min(Math.max(caretIndex, 0), tokens.length);
      updateState({ draft: { tokens, caretIndex: clampedIndex } });
    },

    undo() {
      const { undoStack, redoStack } = getState();
      const snapshot = undoStack.at(-1);
      if (!snapshot) return;
      updateState({
        ...snapshot,
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, getSnapshot()],
      });
    },

    redo() {
      const { undoStack, redoStack } = getState();
      const snapshot = redoStack.at(-1);
      if (!snapshot) return;
      updateState({
        ...snapshot,
        undoStack: [...undoStack, getSnapshot()],
        redoStack: redoStack.slice(0, -1),
      });
    },
  };

  return { state, actions };
}
