import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_QUESTION_LENGTH } from '../../../assistant/assistant';
import { FieldError, Icon, IconButton, TextInput } from '../../../components/controls';
import { ListGroup, ListRow, SectionHeader } from '../../../components/structure';
import { TOOL_ICONS } from '../../../components/tools/toolIcons';
import { formatInteger } from '../../../engine';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { sizes, spacing, useLayout } from '../../../theme';
import { AskLayout } from '../AskLayout';
import { isSubmittable } from '../askMachine';
import { useQuestionFontSize } from './QuestionText';

const EXAMPLES = [
  { icon: TOOL_ICONS['tip-split'], question: 'Split 86 between 4 with an 18% tip' },
  { icon: TOOL_ICONS['unit-converter'], question: 'How many miles is 42 km?' },
  { icon: TOOL_ICONS.loan, question: '200k at 6% over 30 years' },
  { icon: BookOpen, question: 'Explain standard deviation' },
];

/** Past these heights the input scrolls, so the caret and the submit button clear the keyboard. */
const MAX_INPUT_HEIGHT = 180;
const MAX_COMPACT_INPUT_HEIGHT = 90;

interface QuestionViewProps {
  question: string;
  onChange: (question: string) => void;
  onSubmit: () => void;
}

export function QuestionView(props: QuestionViewProps): ReactNode {
  return (
    <AskLayout display={<QuestionInput {...props} />}>
      <View>
        <SectionHeader title="Try one" />
        <ListGroup>
          {EXAMPLES.map(({ icon, question }) => (
            <ListRow
              key={question}
              icon={icon}
              title={question}
              titleWeight={400}
              trailing={<Icon icon={ArrowUpLeft} size={18} color="textSecondary" />}
              onPress={() => props.onChange(question)}
            />
          ))}
        </ListGroup>
      </View>
    </AskLayout>
  );
}

function QuestionInput({ question, onChange, onSubmit }: QuestionViewProps): ReactNode {
  const { isCompact, isLandscape } = useLayout();
  const formatOptions = useFormatOptions();
  const excessLength = question.length - MAX_QUESTION_LENGTH;
  const limitText = formatInteger(MAX_QUESTION_LENGTH, formatOptions);
  const excessText = formatInteger(excessLength, formatOptions);
  return (
    <>
      <View style={isLandscape ? styles.landscapeEditor : styles.editor}>
        <TextInput
          label="Ask in plain English"
          placeholder="Ask in plain English"
          variant="question"
          size={useQuestionFontSize(question)}
          weight={question === '' ? 400 : 500}
          autoFocus
          multiline
          blurOnSubmit
          returnKeyType="go"
          textAlignVertical="top"
          value={question}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          style={[
            styles.input,
            isLandscape && styles.landscapeInput,
            { maxHeight: isCompact ? MAX_COMPACT_INPUT_HEIGHT : MAX_INPUT_HEIGHT },
          ]}
        />
        <IconButton
          icon={ArrowUp}
          label="Submit question"
          color="onAccent"
          background="accent"
          isDisabled={!isSubmittable(question)}
          onPress={onSubmit}
          style={styles.submitButton}
        />
      </View>
      {excessLength > 0 && (
        <FieldError
          message={`A question can have up to ${limitText} characters. Remove ${excessText}.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, justifyContent: 'space-between' },
  landscapeEditor: { flexDirection: 'row', gap: spacing.sm },
  input: { flexGrow: 1, minHeight: sizes.touchTarget },
  landscapeInput: { flex: 1 },
  submitButton: { alignSelf: 'flex-end' },
});
