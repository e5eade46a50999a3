import { useMemo } from 'react';

import { showToast } from '../../components/structure';
import { serializeValue, tokenizeExpression } from '../../engine';
import { useEditorStore } from '../../state/editor/EditorProvider';
import type { Calculation } from '../../state/editor/editorStore';
import { isPlainNumber } from '../../state/editor/editorToken';
import { useSaveHistoryEntry } from '../../state/history/useSaveHistoryEntry';
import { useMemoryActions } from '../../state/memory/useMemory';
import { useSettings } from '../../state/settings/useSettings';
import { useHaptics } from '../../state/useHaptics';
import { useVariableValues } from '../../state/variables/useVariables';

interface CalculatorCommands {
  submitExpression: () => Promise<void>;
  /** Finishes the calculation as Equals does, so that the next digit starts a new one. */
  applyToMemory: (operation: 'addToMemory' | 'subtractFromMemory') => Promise<void>;
}

/** The commands read the editor when called, so typing does not render their keys again. */
export function useCalculatorCommands(): CalculatorCommands {
  const { state, actions } = useEditorStore();
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const variables = useVariableValues();
  const memoryActions = useMemoryActions();
  const saveHistoryEntry = useSaveHistoryEntry();
  const playHaptic = useHaptics();

  return useMemo(() => {
    function saveCalculation({ source, value, context }: Calculation): void {
      const usedNames = tokenizeExpression(source).map((token) => token.text);
      const usedVariables = Object.entries(variables).filter(([name]) => usedNames.includes(name));
      void saveHistoryEntry({
        kind: 'calc',
        input: source,
        result: { format: 'number', value: serializeValue(value) },
        payload: { context: { ...context, variables: Object.fromEntries(usedVariables) } },
      });
    }

    return {
      async submitExpression() {
        const calculation = await actions.evaluateDraft({ angleUnit, variables });
        if (!calculation) return;
        playHaptic('mediumImpact');
        saveCalculation(calculation);
      },

      async applyToMemory(operation) {
        const isNumberOnly = isPlainNumber(state.getState().draft.tokens);
        const newCalculation = await actions.evaluateDraft({ angleUnit, variables });
        if (newCalculation && !isNumberOnly) saveCalculation(newCalculation);
        const { calculation } = state.getState();
        if (calculation && !memoryActions[operation](serializeValue(calculation.value))) {
          showToast({ message: 'Too large for memory' });
        }
      },
    };
  }, [state, actions, angleUnit, variables, memoryActions, saveHistoryEntry, playHaptic]);
}
