import { router } from 'expo-router';
import { useCallback } from 'react';

import { parseToolInputs, type ToolId } from '../../tool-catalog';
import { useToolInputsContext } from './ToolInputsProvider';

/**
 * Returns a function that navigates to a tool. When inputs is given, it replaces the whole form,
 * and omitted fields take their defaults.
 */
export function useOpenTool(): (toolId: ToolId, inputs?: object) => void {
  const { store, onError } = useToolInputsContext();
  return useCallback(
    (toolId, inputs) => {
      const parsedInputs = inputs && parseToolInputs(toolId, inputs);
      if (parsedInputs === null) {
        onError('Couldn’t fill in the tool with these values');
        return;
      }
      if (parsedInputs) store.setState({ [toolId]: parsedInputs });
      router.navigate(`/tools/${toolId}`);
    },
    [store, onError],
  );
}
