import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { ListGroup, ListRow, showToast } from '../../../components/structure';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { MAX_GRAPH_FUNCTION_COUNT } from '../../../tool-catalog/tools/graph';
import { useActiveField } from '../fields/activeField';
import type { FunctionInput } from './compileFunctions';
import { FunctionRow } from './FunctionRow';
import type { Graph } from './useGraph';

const BLANK_FUNCTION: FunctionInput = { text: '', isVisible: true };

export function FunctionList({ graph }: { graph: Graph }): ReactNode {
  const { inputs, updateInputs } = useToolInputs('graph');
  const { functions } = inputs;
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  // Outside editing, the highlight marks the row that the markers belong to.
  const selectedIndex = useActiveField() ? inputs.selectedIndex : graph.selected?.index;

  function addFunction(): void {
    setAddedIndex(functions.length);
    updateInputs({ functions: [...functions, BLANK_FUNCTION], selectedIndex: functions.length });
  }

  function updateFunction(index: number, value: FunctionInput): void {
    updateInputs({
      functions: functions.map((other, otherIndex) => (otherIndex === index ? value : other)),
    });
  }

  function removeFunction(index: number): void {
    const remaining = functions.filter((_function, otherIndex) => otherIndex !== index);
    Keyboard.dismiss();
    setAddedIndex(null);
    updateInputs({
      functions: remaining.length > 0 ? remaining : [BLANK_FUNCTION],
      selectedIndex: 0,
    });
    if (functions[index].text === '') return;
    const action = { label: 'Undo', onPress: () => updateInputs({ functions }) };
    showToast({ message: 'Function removed', icon: Trash, action });
  }

  return (
    <ListGroup>
      {functions.map((value, index) => (
        <FunctionRow
          key={index}
          index={index}
          value={value}
          errorMessage={graph.errorMessages[index]}
          isSelected={index === selectedIndex}
          autoFocus={index === addedIndex}
          onChange={(newValue) => updateFunction(index, newValue)}
          onSelect={() => updateInputs({ selectedIndex: index })}
          onRemove={() => removeFunction(index)}
        />
      ))}
      {functions.length < MAX_GRAPH_FUNCTION_COUNT && (
        <ListRow
          title="Add function"
          icon={Plus}
          titleColor="accent"
          titleWeight={600}
          onPress={addFunction}
        />
      )}
    </ListGroup>
  );
}
