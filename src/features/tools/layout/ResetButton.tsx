import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { IconButton } from '../../../components/controls';
import { showToast } from '../../../components/structure';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { createDefaultInputs, type ToolId } from '../../../tool-catalog';

/** Restores the initial form, and offers to undo that. */
export function ResetButton({ toolId }: { toolId: ToolId }): ReactNode {
  const { inputs, updateInputs } = useToolInputs(toolId);

  function resetInputs(): void {
    const defaultInputs = createDefaultInputs(toolId);
    if (JSON.stringify(inputs) === JSON.stringify(defaultInputs)) return;
    updateInputs(defaultInputs);
    showToast({
      message: 'Tool reset',
      icon: RotateCcw,
      action: { label: 'Undo', onPress: () => updateInputs(inputs) },
    });
  }

  return <IconButton icon={RotateCcw} label="Reset" color="textSecondary" onPress={resetInputs} />;
}
