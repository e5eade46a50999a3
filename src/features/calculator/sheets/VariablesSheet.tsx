import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components/controls';
import { BottomSheet, ListGroup, SectionHeader } from '../../../components/structure';
import { InsertValueRow } from '../../../components/variables/InsertValueRow';
import { useVariableEditor } from '../../../components/variables/useVariableEditor';
import { VariableList } from '../../../components/variables/VariableList';
import { VariablesEmptyState } from '../../../components/variables/VariablesEmptyState';
import { useEditor, useEditorActions } from '../../../state/editor/EditorProvider';
import { useMemory } from '../../../state/memory/useMemory';
import { useVariables } from '../../../state/variables/useVariables';
import { spacing } from '../../../theme';

interface VariablesSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export const VariablesSheet = memo(function VariablesSheet({
  isOpen,
  onClose,
}: VariablesSheetProps): ReactNode {
  const variables = useVariables();
  const memory = useMemory();
  const ans = useEditor((state) => state.ans);
  const { insertText, insertValue } = useEditorActions();
  const { openEditor, editor } = useVariableEditor();

  function insertName(name: string): void {
    insertText(name);
    onClose();
  }

  function recallMemory(): void {
    insertValue(memory.value);
    onClose();
  }

  return (
    <BottomSheet
      title="Variables"
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Add variable" icon={Plus} onPress={() => openEditor({})} />}
    >
      {variables.length === 0 ? (
        <VariablesEmptyState />
      ) : (
        <>
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            Tap one to insert it into your calculation.
          </Text>
          <VariableList variables={variables} onInsert={insertName} onEdit={openEditor} />
        </>
      )}
      {(ans !== null || !memory.isEmpty) && (
        <View>
          <SectionHeader title="Stored values" />
          <ListGroup>
            {ans !== null && (
              <StoredValueRow
                symbol="Ans"
                title="Last result"
                storedText={ans}
                onPress={() => insertName('Ans')}
              />
            )}
            {!memory.isEmpty && (
              <StoredValueRow
                symbol="M"
                title="Memory"
                storedText={memory.value}
                onPress={recallMemory}
              />
            )}
          </ListGroup>
        </View>
      )}
      {editor}
    </BottomSheet>
  );
});

interface StoredValueRowProps {
  symbol: string;
  title: string;
  storedText: string;
  onPress: () => void;
}

function StoredValueRow({ symbol, title, storedText, onPress }: StoredValueRowProps): ReactNode {
  const label = (
    <>
      <Text weight={600} style={styles.symbol}>
        {symbol}
      </Text>
      <Text color="textSecondary">{title}</Text>
    </>
  );
  return <InsertValueRow name={title} label={label} storedText={storedText} onPress={onPress} />;
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
  symbol: { minWidth: 38 },
});
