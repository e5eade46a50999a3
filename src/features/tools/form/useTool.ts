import { useMemo } from 'react';

import { getDayKey } from '../../../db/history/dayKey';
import { useServices } from '../../../services/ServicesProvider';
import { useEvaluationContext } from '../../../state/editor/useEvaluationContext';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { type ToolInputsHandle, useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import type { ToolId, ToolInputs } from '../../../tool-catalog';
import type { FieldBinding } from '../fields/useToolField';
import type { ToolContext, ToolEvaluation, ToolEvaluator } from './toolEvaluation';

type TextFieldName<Inputs> = {
  [Name in keyof Inputs]: string extends Inputs[Name] ? Name : never;
}[keyof Inputs] &
  string;

export interface Tool<Id extends ToolId, Details> extends ToolInputsHandle<Id> {
  context: ToolContext;
  evaluation: ToolEvaluation<Id, Details>;
  /** Returns the props that connect a field to one of the inputs. */
  bindField: (name: TextFieldName<ToolInputs<Id>>) => FieldBinding;
}

export function useToolContext(): ToolContext {
  const evaluationContext = useEvaluationContext();
  const formatOptions = useFormatOptions();
  const today = getDayKey(useServices().clock.getCurrentDate());
  return useMemo(
    () => ({ evaluationContext, formatOptions, today }),
    [evaluationContext, formatOptions, today],
  );
}

/** Runs evaluate, a pure module-level function, whenever the tool's inputs or the settings change. */
export function useTool<Id extends ToolId, Details>(
  toolId: Id,
  evaluate: ToolEvaluator<Id, Details>,
): Tool<Id, Details> {
  const { inputs, updateInputs } = useToolInputs(toolId);
  const context = useToolContext();
  const evaluation = useMemo(() => evaluate(inputs, context), [evaluate, inputs, context]);
  return {
    inputs,
    updateInputs,
    context,
    evaluation,
    bindField: (name) => ({
      value: String(inputs[name]),
      onChangeText: (text) => updateInputs({ [name]: text } as Partial<ToolInputs<Id>>),
      errorMessage: evaluation.errors?.[name],
    }),
  };
}
