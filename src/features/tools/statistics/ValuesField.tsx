import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, FieldError, Text, TextInput } from '../../../components/controls';
import { ListGroup } from '../../../components/structure';
import { spacing } from '../../../theme';
import { FocusRing } from '../fields/FocusRing';
import { type FieldBinding, NO_SYMBOLS, useToolField } from '../fields/useToolField';

/** A native input lays out all of its text, which takes seconds for a long spreadsheet column. */
const MAX_EAGER_TEXT_LENGTH = 20_000;
const PREVIEW_LENGTH = 200;

export function ValuesField(binding: FieldBinding): ReactNode {
  const field = useToolField(binding, NO_SYMBOLS);
  const [isEditingLongText, setIsEditingLongText] = useState(false);
  const isLongText = binding.value.length > MAX_EAGER_TEXT_LENGTH;
  if (isEditingLongText && !isLongText) setIsEditingLongText(false);

  return (
    <View>
      <ListGroup>
        {isLongText && !isEditingLongText ? (
          <View style={styles.preview}>
            <Text numberOfLines={2} style={styles.previewText}>
              {binding.value.slice(0, PREVIEW_LENGTH).replace(/\s+/g, '  ')}
            </Text>
            <Button
              label="Edit"
              icon={Pencil}
              variant="plain"
              isSmall
              onPress={() => setIsEditingLongText(true)}
            />
          </View>
        ) : (
          <View>
            <TextInput
              {...field.inputProps}
              label="Values"
              placeholder="Type or paste numbers"
              keyboardType="numbers-and-punctuation"
              multiline
              size={18}
              style={styles.input}
            />
            <FocusRing field={field} />
          </View>
        )}
      </ListGroup>
      {field.visibleError ? <FieldError message={field.visibleError} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    maxHeight: 130,
    marginVertical: spacing.md,
    marginHorizontal: spacing.lg,
    textAlignVertical: 'top',
  },
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  previewText: { flex: 1 },
});
