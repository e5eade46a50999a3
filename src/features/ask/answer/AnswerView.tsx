import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Answer } from '../../../assistant/answer/answer';
import {
  formatAnswerResult,
  formatAnswerValue,
  isValueRounded,
} from '../../../assistant/answer/formatAnswer';
import { Text } from '../../../components/controls';
import { Explanation } from '../../../components/explanation/Explanation';
import { removeGrouping, toAsciiMinus } from '../../../components/numbers/clipboardText';
import { StepList } from '../../../components/steps/StepList';
import { ListGroup, ListRow, useCopyText } from '../../../components/structure';
import { TOOL_ICONS } from '../../../components/tools/toolIcons';
import { useEditorActions } from '../../../state/editor/EditorProvider';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { useOpenTool } from '../../../state/tool-inputs/useOpenTool';
import { useLayout } from '../../../theme';
import { getToolTitle } from '../../../tool-catalog';
import { AskLayout } from '../AskLayout';
import type { AskSubject } from '../askSubject';
import { AnswerButtons } from './AnswerButtons';
import { AnswerCard } from './AnswerCard';
import { createAnswerDraft } from './entryDrafts';

interface AnswerViewProps extends AskSubject {
  answer: Answer;
  onNewQuestion: () => void;
}

export function AnswerView({ answer, onNewQuestion, ...subject }: AnswerViewProps): ReactNode {
  const formatOptions = useFormatOptions();
  const [isExplaining, setIsExplaining] = useState(false);
  const { question, candidate } = subject;
  return (
    <AskLayout
      display={<AnswerCard question={question} answer={answer} />}
      buttons={
        <AnswerButtons
          createDraft={() => createAnswerDraft(subject, answer, formatOptions)}
          onNewQuestion={onNewQuestion}
        />
      }
    >
      {isExplaining ? (
        <Explanation
          topic={{ kind: 'answer', question, candidate, answer, formatOptions }}
          onClose={() => setIsExplaining(false)}
        />
      ) : (
        <>
          <AnswerDetails answer={answer} />
          <AnswerActions answer={answer} onExplain={() => setIsExplaining(true)} />
        </>
      )}
    </AskLayout>
  );
}

/** The secondary results, or the steps when there are none. */
function AnswerDetails({ answer: { details, steps } }: { answer: Answer }): ReactNode {
  const formatOptions = useFormatOptions();
  const { isLargeText } = useLayout();
  if (details.length === 0) return steps.length > 0 && <StepList steps={steps} />;
  return (
    <ListGroup>
      {details.map(({ label, value }, index) => (
        <ListRow
          key={index}
          title={label}
          value={
            <Text
              variant="value"
              align={isLargeText ? 'left' : 'right'}
              style={!isLargeText && styles.detailValue}
            >
              {isValueRounded(value, formatOptions) ? '≈ ' : ''}
              {formatAnswerValue(value, formatOptions)}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}

interface AnswerActionsProps {
  answer: Answer;
  onExplain: () => void;
}

function AnswerActions({ answer, onExplain }: AnswerActionsProps): ReactNode {
  const formatOptions = useFormatOptions();
  const { insertValue } = useEditorActions();
  const openTool = useOpenTool();
  const copyText = useCopyText();
  const { reusableValue, tool } = answer;

  function copyResult(): void {
    copyText(toAsciiMinus(formatAnswerResult(answer, removeGrouping(formatOptions))));
  }

  return (
    <ListGroup>
      <ListRow icon={BookOpen} title="Explain" hasChevron onPress={onExplain} />
      {tool && (
        <ListRow
          icon={TOOL_ICONS[tool.toolId]}
          title={`Open in ${getToolTitle(tool.toolId)}`}
          hasChevron
          onPress={() => openTool(tool.toolId, tool.inputs)}
        />
      )}
      {reusableValue !== null && (
        <ListRow
          icon={CornerDownLeft}
          title="Use result"
          onPress={() => insertValue(reusableValue)}
        />
      )}
      <ListRow icon={Copy} title="Copy result" onPress={copyResult} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ detailValue: { maxWidth: '70%' } });
