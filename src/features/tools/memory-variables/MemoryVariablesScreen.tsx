import { router } from 'expo-router';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ButtonRow } from '../../../components/controls';
import { ListGroup, ListRow, SectionHeader, showToast } from '../../../components/structure';
import { useVariableEditor } from '../../../components/variables/useVariableEditor';
import { VariableList } from '../../../components/variables/VariableList';
import { VariablesEmptyState } from '../../../components/variables/VariablesEmptyState';
import { useEditorActions } from '../../../state/editor/EditorProvider';
import { useEvaluationContext } from '../../../state/editor/useEvaluationContext';
import { useMemory, useMemoryActions } from '../../../state/memory/useMemory';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { useVariables } from '../../../state/variables/useVariables';
import { ToolLayout } from '../layout/ToolLayout';
import { evaluateMemoryVariables } from './evaluateMemoryVariables';

export function MemoryVariablesScreen(): ReactNode {
  const memory = useMemory();
  const variables = useVariables();
  const context = useEvaluationContext();
  const { addToMemory, clearMemory } = useMemoryActions();
  const { insertText, insertValue } = useEditorActions();
  const { openEditor, editor } = useVariableEditor();
  const evaluation = evaluateMemoryVariables(
    { memory: memory.value, ans: context.ans, variables: context.variables },
    useFormatOptions(),
  );

  function handleUseMemory(): void {
    insertValue(memory.value);
    router.dismissTo('/');
  }

  function handleClearMemory(): void {
    clearMemory();
    showToast({
      message: 'Memory cleared',
      action: { label: 'Undo', onPress: () => addToMemory(memory.value) },
    });
  }

  function handleInsertVariable(name: string): void {
    insertText(name);
    router.dismissTo('/');
  }

  return (
    <ToolLayout toolId="memory-variables" evaluation={evaluation} navigationAction={null}>
      <ButtonRow>
        <Button
          label="Use memory"
          variant="secondary"
          icon={CornerDownLeft}
          isDisabled={memory.isEmpty}
          onPress={handleUseMemory}
        />
        <Button
          label="Clear memory"
          variant="secondary"
          isDisabled={memory.isEmpty}
          onPress={handleClearMemory}
        />
      </ButtonRow>
      {variables.length > 0 && (
        <View>
          <SectionHeader title="Variables" detail="Tap to insert" />
          <VariableList variables={variables} onInsert={handleInsertVariable} onEdit={openEditor} />
        </View>
      )}
      <ListGroup>
        <ListRow
          icon={Plus}
          title="Add variable"
          titleColor="accent"
          titleWeight={600}
          onPress={() => openEditor({})}
        />
      </ListGroup>
      {variables.length === 0 && <VariablesEmptyState />}
      {editor}
    </ToolLayout>
  );
}
