import { memo, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Key } from '../../../components/keypad/Key';
import { useEditor, useEditorActions } from '../../../state/editor/EditorProvider';
import { useMemory, useMemoryActions } from '../../../state/memory/useMemory';
import { useCalculatorCommands } from '../useCalculatorCommands';

/** A row or a column, as the style says. */
export const MemoryKeys = memo(function MemoryKeys({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const memory = useMemory();
  const hasAns = useEditor((state) => state.ans !== null);
  const { clearMemory } = useMemoryActions();
  const { insertValue, insertText } = useEditorActions();
  const { applyToMemory } = useCalculatorCommands();

  const keys = [
    { label: 'MC', isDisabled: memory.isEmpty, onPress: clearMemory },
    { label: 'MR', isDisabled: memory.isEmpty, onPress: () => insertValue(memory.value) },
    { label: 'M−', onPress: () => applyToMemory('subtractFromMemory') },
    { label: 'M+', onPress: () => applyToMemory('addToMemory') },
    { label: 'Ans', isDisabled: !hasAns, onPress: () => insertText('Ans') },
  ];
  return (
    <View style={style}>
      {keys.map((key) => (
        <Key key={key.label} variant="plain" isCompact {...key} />
      ))}
    </View>
  );
});
