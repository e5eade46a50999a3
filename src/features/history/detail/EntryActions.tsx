import Copy from 'lucide-react-native/icons/copy';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow, Text } from '../../../components/controls';
import { useHistoryCommands } from '../../../components/history/useHistoryCommands';
import { removeGrouping, toAsciiMinus } from '../../../components/numbers/clipboardText';
import { StepsSheet } from '../../../components/steps/StepsSheet';
import { ListGroup, ListRow, showToast, useCopyText } from '../../../components/structure';
import { TOOL_ICONS } from '../../../components/tools/toolIcons';
import type { HistoryEntry } from '../../../db/history/historyEntry';
import {
  evaluateExpressionAsync,
  type EvaluationContext,
  type Step,
  type Value,
} from '../../../engine';
import { useServices } from '../../../services/ServicesProvider';
import type { EntryPayload } from '../../../state/history/entryPayload';
import { useFormatOptions, useSettings } from '../../../state/settings/useSettings';
import { useOpenTool } from '../../../state/tool-inputs/useOpenTool';
import { spacing, useLayout } from '../../../theme';
import { getToolTitle } from '../../../tool-catalog';
import { formatSavedTime } from '../dateText';
import { formatEntryResult, getEntryToolId } from '../entryDisplay';
import { createLabelSubject } from '../label/createLabelSubject';
import { LabelEditor } from '../label/LabelEditor';
import { useTodayKey } from '../useTodayKey';

function getToolInputs(details: EntryPayload | null): object | undefined {
  if (details?.kind === 'tool') return details.payload.inputs;
  return details?.kind === 'ai' ? details.payload.toolInputs : undefined;
}

interface EntryActionsProps {
  entry: HistoryEntry;
  /** Null when the payload is malformed; the actions that need it are then left out. */
  details: EntryPayload | null;
}

export function EntryActions({ entry, details }: EntryActionsProps): ReactNode {
  const { locale } = useServices();
  const todayKey = useTodayKey();
  const formatOptions = useFormatOptions();
  const isAssistantOn = useSettings((settings) => settings.aiEnabled);
  const { changeEntries } = useHistoryCommands();
  const copyText = useCopyText();
  const openTool = useOpenTool();
  const [isLabelEditorOpen, setIsLabelEditorOpen] = useState(false);
  const [isSuggesting, setIsSuggesting] = useState(false);

  const filter = { ids: [entry.id] };
  const toolId = getEntryToolId(entry);
  const toolInputs = getToolInputs(details);
  const context = details?.payload.context;

  function openLabelEditor(hasSuggestion: boolean): void {
    setIsSuggesting(hasSuggestion);
    setIsLabelEditorOpen(true);
  }

  function copyResult(): void {
    const { text } = formatEntryResult(entry, removeGrouping(formatOptions));
    copyText(toAsciiMinus(entry.resultFormat === 'text' ? entry.resultText : text));
  }

  return (
    <>
      <View>
        <ListGroup>
          <ListRow
            title="Label"
            accessibleName={`Label, ${entry.label ?? 'None'}`}
            value={<LabelValue label={entry.label} />}
            hasChevron
            onPress={() => openLabelEditor(false)}
          />
          <SwitchRow
            title="Pinned"
            isOn={entry.pinned}
            onChange={(isOn) => changeEntries({ type: isOn ? 'pin' : 'unpin' }, filter)}
          />
          <ListRow title="Saved" value={formatSavedTime(entry, todayKey, locale.uses24HourClock)} />
        </ListGroup>
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          Pinned entries are never removed automatically.
        </Text>
      </View>
      <ListGroup>
        {isAssistantOn && (
          <ListRow icon={Tag} title="Suggest label" onPress={() => openLabelEditor(true)} />
        )}
        {context && entry.expression !== '' && (
          <StepsRow source={entry.expression} context={context} />
        )}
        {toolId && toolInputs && (
          <ListRow
            icon={TOOL_ICONS[toolId]}
            title={`Open in ${getToolTitle(toolId)}`}
            onPress={() => openTool(toolId, toolInputs)}
          />
        )}
        <ListRow icon={Copy} title="Copy result" onPress={copyResult} />
      </ListGroup>
      <LabelEditor
        isOpen={isLabelEditorOpen}
        savedLabel={entry.label}
        suggestionSubject={
          isSuggesting ? createLabelSubject(entry, details, formatOptions) : undefined
        }
        onSave={(label) => changeEntries({ type: 'label', label }, filter)}
        onClose={() => setIsLabelEditorOpen(false)}
      />
    </>
  );
}

function LabelValue({ label }: { label: string | null }): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <Text
      weight={label ? 600 : 400}
      color={label ? 'accent' : 'textSecondary'}
      align={isLargeText ? 'left' : 'right'}
      style={!isLargeText && styles.labelValue}
    >
      {label ?? 'None'}
    </Text>
  );
}

interface StepsRowProps {
  source: string;
  context: EvaluationContext;
}

/** Evaluates `source` again in its saved context, because steps are not stored. */
function StepsRow({ source, context }: StepsRowProps): ReactNode {
  const [evaluation, setEvaluation] = useState<{ value: Value; steps: Step[] } | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  async function showSteps(): Promise<void> {
    const result = await evaluateExpressionAsync(source, context);
    if (!result?.ok) {
      showToast({ message: 'Couldn’t work out the steps for this entry' });
      return;
    }
    setEvaluation(result);
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon={ListOrdered} title="Show steps" onPress={showSteps} />
      {evaluation && (
        <StepsSheet
          isOpen={isOpen}
          source={source}
          steps={evaluation.steps}
          value={evaluation.value}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  labelValue: { maxWidth: '70%', paddingVertical: 6 },
});
