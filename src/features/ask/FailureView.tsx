import type { LucideIcon } from 'lucide-react-native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { suggestTool } from '../../assistant/answer/suggestTool';
import { Button, ButtonRow, Icon, Text } from '../../components/controls';
import { useAnnouncement } from '../../components/structure';
import { useEditorActions } from '../../state/editor/EditorProvider';
import { spacing, useLayout } from '../../theme';
import { AskLayout } from './AskLayout';
import type { AskFailure } from './askMachine';
import { QuestionText } from './question/QuestionText';
import { ToolSuggestion } from './ToolSuggestion';

const NOTICES: Record<AskFailure, { icon: LucideIcon; title: string; message: string }> = {
  not_understood: {
    icon: MessageCircleQuestionMark,
    title: 'Couldn’t understand—try rephrasing',
    message: 'Include the numbers, like “200,000 at 6% over 30 years”.',
  },
  needs_live_data: {
    icon: WifiOff,
    title: 'That needs live data',
    message:
      'The app never goes online, so it can’t look up rates or prices. Put the rate in your question, like “120 euros at 1.08 dollars each”.',
  },
  unavailable: {
    icon: MessageCircleOff,
    title: 'Assistant unavailable',
    message:
      'It couldn’t start, possibly because memory is low. The calculator and all tools still work.',
  },
};

interface FailureViewProps {
  question: string;
  failure: AskFailure;
  onEdit: () => void;
  onRetry: () => void;
}

export function FailureView({ question, failure, onEdit, onRetry }: FailureViewProps): ReactNode {
  const { isCompact } = useLayout();
  const { setMode } = useEditorActions();
  const { icon, title, message } = NOTICES[failure];
  const toolId = failure === 'needs_live_data' ? null : suggestTool(question);
  useAnnouncement(title);

  function returnToCalculator(): void {
    setMode('calc');
    onEdit();
  }

  const buttons =
    failure === 'unavailable' ? (
      <ButtonRow>
        <Button variant="secondary" label="Use calculator" onPress={returnToCalculator} />
        <Button label="Try again" icon={RotateCw} onPress={onRetry} />
      </ButtonRow>
    ) : (
      <Button label="Edit question" icon={Pencil} onPress={onEdit} />
    );

  return (
    <AskLayout display={<QuestionText question={question} />} buttons={buttons}>
      <View style={styles.notice}>
        {!isCompact && (
          <View style={styles.icon}>
            <Icon icon={icon} size={30} strokeWidth={1.6} color="textSecondary" />
          </View>
        )}
        <Text role="heading" variant="title" size={19}>
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {toolId && <ToolSuggestion title="This tool may help" toolId={toolId} />}
    </AskLayout>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, padding: spacing.sm },
  icon: { marginBottom: spacing.sm },
});
