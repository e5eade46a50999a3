import { useMemo, useState } from 'react';

import { evaluateExpressionAsync } from '../../engine';
import { useEditorStore } from '../../state/editor/EditorProvider';
import type { Calculation } from '../../state/editor/editorStore';
import { closeGroups, toSource } from '../../state/editor/editorToken';
import { useEvaluationContext } from '../../state/editor/useEvaluationContext';

type SheetName = 'variables' | 'steps' | 'result';

interface CalculatorSheets {
  openSheetName: SheetName | null;
  /** What Steps and Result show. It outlives the sheet, for the closing animation. */
  calculation: Calculation | null;
  openVariables: () => void;
  openSteps: () => void;
  openResult: () => void;
  closeSheet: () => void;
}

export function useCalculatorSheets(): CalculatorSheets {
  const { state } = useEditorStore();
  const context = useEvaluationContext();
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const [calculation, setCalculation] = useState<Calculation | null>(null);

  const commands = useMemo(() => {
    /** A live result has only the displayed digits, so the sheets evaluate the draft in full. */
    async function getCalculation(): Promise<Calculation | null> {
      const { draft, calculation: finalCalculation } = state.getState();
      if (finalCalculation) return finalCalculation;
      const source = toSource(closeGroups(draft.tokens));
      const result = await evaluateExpressionAsync(source, context);
      return result?.ok ? { source, context, value: result.value, steps: result.steps } : null;
    }

    async function openCalculation(sheetName: SheetName): Promise<void> {
      const currentCalculation = await getCalculation();
      if (!currentCalculation) return;
      setCalculation(currentCalculation);
      setOpenSheetName(sheetName);
    }

    return {
      openVariables: () => setOpenSheetName('variables'),
      openSteps: () => void openCalculation('steps'),
      openResult: () => void openCalculation('result'),
      closeSheet: () => setOpenSheetName(null),
    };
  }, [state, context]);

  return { openSheetName, calculation, ...commands };
}
