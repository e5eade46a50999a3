import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import { showToast } from '../../../components/structure';
import { evaluateBitwiseTokens } from '../../../math/bitwise/evaluate';
import { type Int64Failure, type NumberBase, toggleBit } from '../../../math/bitwise/int64';
import {
  type BitwiseToken,
  formatBitwiseExpression,
  tokenizeBitwiseExpression,
} from '../../../math/bitwise/tokens';
import { useServices } from '../../../services/ServicesProvider';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { useHaptics } from '../../../state/useHaptics';
import {
  createNumberToken,
  editTokens,
  evaluateLiveTokens,
  type ProgrammerEdit,
} from './editTokens';
import { getInt64ErrorMessage } from './programmerText';

export interface ProgrammerActions {
  applyEdit: (edit: ProgrammerEdit) => void;
  finishCalculation: () => void;
  changeBase: (base: NumberBase) => void;
  flipBit: (bitIndex: number) => void;
  pasteExpression: () => void;
}

interface EditorState {
  base: NumberBase;
  tokens: BitwiseToken[];
  /** True after Equals, when a digit starts a new calculation and an operator continues this one. */
  isFinal: boolean;
}

function getEditableTokens({ tokens, isFinal }: EditorState, edit: ProgrammerEdit): BitwiseToken[] {
  const result = isFinal && evaluateLiveTokens(tokens);
  if (!result || !result.ok || edit.kind === 'backspace') return tokens;
  return edit.kind === 'digit' || edit.kind === 'open' ? [] : [createNumberToken(result.value)];
}

/** The actions keep their identity, so that a key press renders no key. */
export function useProgrammer(): EditorState & { actions: ProgrammerActions } {
  const { inputs, updateInputs } = useToolInputs('programmer');
  const { clipboard } = useServices();
  const playHaptic = useHaptics();
  const [finalExpression, setFinalExpression] = useState<string | null>(null);
  const tokenized = tokenizeBitwiseExpression(inputs.expression, inputs.base);
  const state: EditorState = {
    base: inputs.base,
    tokens: tokenized.ok ? tokenized.tokens : [],
    isFinal: inputs.expression === finalExpression,
  };
  const stateRef = useRef(state);
  useLayoutEffect(() => {
    stateRef.current = state;
  });

  const actions = useMemo<ProgrammerActions>(() => {
    function updateState(changes: Partial<EditorState>): void {
      stateRef.current = { ...stateRef.current, ...changes };
      const { base, tokens, isFinal } = stateRef.current;
      const expression = formatBitwiseExpression(tokens, base);
      updateInputs({ base, expression });
      setFinalExpression(isFinal ? expression : null);
    }

    function reportFailure(failure: Int64Failure): void {
      playHaptic('warning');
      showToast({ message: getInt64ErrorMessage(failure, stateRef.current.base) });
    }

    function replaceWithText(text: string): void {
      if (text.trim() === '') return showToast({ message: 'Nothing to paste' });
      const pasted = tokenizeBitwiseExpression(text, stateRef.current.base);
      if (!pasted.ok) return reportFailure(pasted);
      const result = evaluateBitwiseTokens(pasted.tokens);
      return result.ok
        ? updateState({ tokens: pasted.tokens, isFinal: false })
        : reportFailure(result);
    }

    return {
      applyEdit: (edit) => {
        const edited = editTokens(
          getEditableTokens(stateRef.current, edit),
          edit,
          stateRef.current.base,
        );
        if (edited.ok) updateState({ tokens: edited.tokens, isFinal: false });
        else reportFailure(edited);
      },
      finishCalculation: () => {
        const isFinal = evaluateBitwiseTokens(stateRef.current.tokens).ok;
        playHaptic(isFinal ? 'mediumImpact' : 'warning');
        if (isFinal) updateState({ isFinal });
      },
      changeBase: (base) => updateState({ base }),
      flipBit: (bitIndex) => {
        const result = evaluateLiveTokens(stateRef.current.tokens);
        const value = toggleBit(result.ok ? result.value : 0n, bitIndex);
        playHaptic('selection');
        updateState({ tokens: [createNumberToken(value)], isFinal: false });
      },
      pasteExpression: () => {
        clipboard
          .readText()
          .then(replaceWithText, () => showToast({ message: 'Couldn’t paste. Try again.' }));
      },
    };
  }, [updateInputs, playHaptic, clipboard]);

  return { ...state, actions };
}
