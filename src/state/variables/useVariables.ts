import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Variable } from '../../db/variableRepository';
import { useAppState } from '../appStateContext';
import type { VariableActions } from './variableStore';

export function useVariables(): readonly Variable[] {
  return useStore(useAppState().variableStore, (state) => state.variables);
}

/** Returns stored text by variable name, as the engine's `EvaluationContext` takes it. */
export function useVariableValues(): Readonly<Record<string, string>> {
  const variables = useVariables();
  return useMemo(
    () => Object.fromEntries(variables.map(({ name, value }) => [name, value])),
    [variables],
  );
}

export function useVariableActions(): VariableActions {
  return useStore(useAppState().variableStore, (state) => state.actions);
}
