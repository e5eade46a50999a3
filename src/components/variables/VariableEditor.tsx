import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { serializeValue } from '../../engine';
import { useFormatOptions } from '../../state/settings/useSettings';
import { useDebouncedValue } from '../../state/useDebouncedValue';
import { useVariableActions } from '../../state/variables/useVariables';
import { spacing } from '../../theme';
import { Button, ButtonRow, Text, TextField } from '../controls';
import { formatEquationResult } from '../numbers/valueText';
import { BottomSheet, ConfirmDialog, ListGroup, showToast } from '../structure';
import { useVariableForm, type VariableDraft } from './useVariableForm';

/** Errors wait for a pause in typing, because "e" is reserved on the way to "energy". */
const VALIDATION_DELAY_MS = 600;

interface VariableEditorProps {
  draft: VariableDraft;
  isOpen: boolean;
  onClose: () => void;
}

export function VariableEditor({ draft, isOpen, onClose }: VariableEditorProps): ReactNode {
  const form = useVariableForm(draft);
  const options = useFormatOptions();
  const { saveVariable, deleteVariable } = useVariableActions();
  const valueInputRef = useRef<TextInput>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const delayedNameError = useDebouncedValue(form.nameError, VALIDATION_DELAY_MS);
  const delayedValueError = useDebouncedValue(form.valueError, VALIDATION_DELAY_MS);
  const isCalculated = form.value !== null && /[^\d.,\s]/.test(form.valueText.slice(1));

  function handleSave(): void {
    if (form.name === null || form.value === null) return;
    void saveVariable(form.name, serializeValue(form.value), draft.name);
    onClose();
  }

  function handleDelete(name: string, value: string): void {
    showToast({
      message: `Deleted ${name}`,
      icon: Trash2,
      action: { label: 'Undo', onPress: () => void saveVariable(name, value) },
    });
    void deleteVariable(name);
    onClose();
  }

  const { name: savedName, value: savedValue } = draft;
  const buttons = (
    <ButtonRow>
      {savedName !== undefined && savedValue !== undefined && (
        <Button
          label="Delete"
          variant="secondary"
          contentColor="danger"
          icon={Trash2}
          onPress={() => handleDelete(savedName, savedValue)}
        />
      )}
      <Button label="Save" isDisabled={!form.name || !form.value} onPress={handleSave} />
    </ButtonRow>
  );

  return (
    <BottomSheet
      title={savedName === undefined ? 'New variable' : 'Edit variable'}
      isOpen={isOpen}
      onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={buttons}
    >
      <ListGroup>
        <TextField
          label="Name"
          variant="monospace"
          size={18}
          weight={500}
          autoFocus={savedName === undefined}
          returnKeyType="next"
          submitBehavior="submit"
          value={form.nameText}
          errorMessage={delayedNameError && form.nameError}
          onChangeText={form.setNameText}
          onSubmitEditing={() => valueInputRef.current?.focus()}
        />
        <TextField
          ref={valueInputRef}
          label="Value"
          caption={form.value && isCalculated ? formatEquationResult(form.value, options) : ''}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          value={form.valueText}
          errorMessage={delayedValueError && form.valueError}
          onChangeText={form.setValueText}
          onSubmitEditing={handleSave}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" style={styles.help}>
        Names start with a letter and use up to 16 lowercase letters, digits or underscores. A value
        can be a calculation, such as 1450/12.
      </Text>
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        title="Discard changes?"
        message="This variable hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onCancel={() => setIsConfirmingDiscard(false)}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          onClose();
        }}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ help: { paddingHorizontal: spacing.lg } });
