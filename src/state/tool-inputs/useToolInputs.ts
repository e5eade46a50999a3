import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { createDefaultInputs, type ToolId, type ToolInputs } from '../../tool-catalog';
import { useToolInputsContext } from './ToolInputsProvider';

export interface ToolInputsHandle<Id extends ToolId> {
  inputs: ToolInputs<Id>;
  /** Stable. Merges changes into the inputs. */
  updateInputs: (changes: Partial<ToolInputs<Id>>) => void;
}

export function useToolInputs<Id extends ToolId>(toolId: Id): ToolInputsHandle<Id> {
  const { store } = useToolInputsContext();
  const defaultInputs = useMemo(() => createDefaultInputs(toolId), [toolId]);
  const storedInputs = useStore(store, (state) => state[toolId]);
  const updateInputs = useCallback(
    (changes: Partial<ToolInputs<Id>>) => {
      store.setState((state) => ({ [toolId]: { ...defaultInputs, ...state[toolId], ...changes } }));
    },
    [store, toolId, defaultInputs],
  );
  return { inputs: storedInputs ?? defaultInputs, updateInputs };
}
