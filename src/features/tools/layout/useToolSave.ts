import { useState } from 'react';

import type { SaveAction } from '../../../components/history/SaveButton';
import { useAnnouncement } from '../../../components/structure';
import { useSaveHistoryEntry } from '../../../state/history/useSaveHistoryEntry';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { useHaptics } from '../../../state/useHaptics';
import { TOOL_CATALOG, type ToolId } from '../../../tool-catalog';
import type { ToolEvaluation } from '../form/toolEvaluation';

/** Its status stays "saved" until the inputs or the result change. */
export type ToolSave = SaveAction;

interface SaveAttempt {
  inputs: object;
  resultText: string;
  status: 'saving' | 'saved';
}

export function useToolSave<Id extends ToolId>(
  toolId: Id,
  { caption, result }: ToolEvaluation<Id>,
): ToolSave {
  const { inputs } = useToolInputs(toolId);
  const saveHistoryEntry = useSaveHistoryEntry();
  const playHaptic = useHaptics();
  const [attempt, setAttempt] = useState<SaveAttempt | null>(null);

  const isAttemptCurrent = attempt?.inputs === inputs && attempt.resultText === result?.text;
  const attemptStatus = isAttemptCurrent ? attempt.status : 'ready';
  const status = result?.record ? attemptStatus : 'disabled';
  useAnnouncement(status === 'saved' ? 'Saved to history' : null);

  async function saveResult(): Promise<void> {
    if (!result?.record || status !== 'ready') return;
    const { record, text: resultText } = result;
    const { inputSchema, outputSchema } = TOOL_CATALOG[toolId];
    const payload = {
      inputs: inputSchema.parse({ ...inputs, ...record.resolvedInputs }),
      outputs: outputSchema.parse(record.outputs),
      caption,
      rows: record.rows,
    };
    setAttempt({ inputs, resultText, status: 'saving' });
    const isStored = await saveHistoryEntry({
      kind: 'tool',
      toolId,
      input: record.summary,
      result: record.result,
      payload,
    });
    setAttempt(isStored ? { inputs, resultText, status: 'saved' } : null);
    if (isStored) playHaptic('mediumImpact');
  }

  return { status, saveResult: () => void saveResult() };
}
