import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_LABEL_LENGTH } from '../../../assistant/labels/labelLength';
import type { LabelSubject } from '../../../assistant/labels/labelSubject';
import { Button, ButtonRow, FieldError, Text, TextInput } from '../../../components/controls';
import { formatEntryCount } from '../../../components/history/storageText';
import { BottomSheet, useAnnouncement } from '../../../components/structure';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { LabelSuggestion } from './LabelSuggestion';
import { getLabelLength, normalizeLabel } from './labelText';

const DISCARD_PROMPT = 'Discard this label?';

interface LabelEditorProps {
  isOpen: boolean;
  savedLabel: string | null;
  entryCount?: number;
  /** When given, the editor offers the assistant's label for it. */
  suggestionSubject?: LabelSubject;
  /** Null removes the label. Resolving to false keeps the editor open with its text. */
  onSave: (label: string | null) => Promise<boolean>;
  onClose: () => void;
}

export function LabelEditor(props: LabelEditorProps): ReactNode {
  const { isOpen, savedLabel, entryCount = 1, suggestionSubject, onSave, onClose } = props;
  const styles = useStyles();
  const formatOptions = useFormatOptions();
  const [editedText, setEditedText] = useState<string | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = editedText ?? savedLabel ?? '';
  const label = normalizeLabel(text);
  const labelLength = getLabelLength(label);
  const isTooLong = labelLength > MAX_LABEL_LENGTH;
  const canSave = !isTooLong && (label !== null || savedLabel !== null);
  useAnnouncement(isConfirmingDiscard ? DISCARD_PROMPT : null);

  function editText(nextText: string): void {
    setEditedText(nextText);
    setIsConfirmingDiscard(false);
  }

  function closeEditor(): void {
    setIsConfirmingDiscard(false);
    setEditedText(null);
    onClose();
  }

  function requestClose(): void {
    const hasUnsavedText = label !== null && label !== savedLabel;
    if (hasUnsavedText && !isConfirmingDiscard) setIsConfirmingDiscard(true);
    else closeEditor();
  }

  async function saveLabel(nextLabel: string | null): Promise<void> {
    if (await onSave(nextLabel)) closeEditor();
  }

  const saveButtons = (
    <ButtonRow>
      {(savedLabel !== null || entryCount > 1) && (
        <Button variant="secondary" label="Remove" onPress={() => saveLabel(null)} />
      )}
      <Button label="Save" isDisabled={!canSave} onPress={() => saveLabel(label)} />
    </ButtonRow>
  );

  const discardPrompt = (
    <>
      <Text weight={600} style={styles.prompt}>
        {DISCARD_PROMPT}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Keep editing"
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <Button variant="destructive" label="Discard" onPress={closeEditor} />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet
      title={entryCount > 1 ? `Label ${formatEntryCount(entryCount, formatOptions)}` : 'Label'}
      isOpen={isOpen}
      onClose={requestClose}
    >
      <View>
        <View style={styles.card}>
          <View style={[styles.field, isTooLong && styles.invalidField]}>
            <TextInput
              label="Label text"
              placeholder="What was this for?"
              size={17}
              autoFocus
              autoCapitalize="sentences"
              returnKeyType="done"
              submitBehavior="submit"
              value={text}
              onChangeText={editText}
              onSubmitEditing={() => canSave && saveLabel(label)}
              style={styles.input}
            />
            <Text variant="caption" color={isTooLong ? 'danger' : 'textSecondary'}>
              {labelLength}/{MAX_LABEL_LENGTH}
            </Text>
          </View>
        </View>
        {isTooLong && <FieldError message={`Use ${MAX_LABEL_LENGTH} characters or fewer`} />}
      </View>
      {suggestionSubject && <LabelSuggestion subject={suggestionSubject} onAccept={editText} />}
      {isConfirmingDiscard ? discardPrompt : saveButtons}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.xs, borderRadius: radius.xl, backgroundColor: colors.surfaceRaised },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md - 2,
    borderRadius: radius.xl - spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  prompt: { paddingHorizontal: spacing.xs },
  invalidField: { borderColor: colors.danger },
  input: { flex: 1, minHeight: sizes.touchTarget },
}));
