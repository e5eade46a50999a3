import { useMemo } from 'react';

import type { EvaluationContext } from '../../engine';
import { useSettings } from '../settings/useSettings';
import { useVariableValues } from '../variables/useVariables';
import { useEditor } from './EditorProvider';

export function useEvaluationContext(): Required<EvaluationContext> {
  const angleUnit = useSettings((settings) => settings.angleUnit);
  const variables = useVariableValues();
  const ans = useEditor((state) => state.ans);
  return useMemo(() => ({ angleUnit, variables, ans }), [angleUnit, variables, ans]);
}
