import { type ReactNode, useState } from 'react';

import { Button, ButtonRow } from '../../../components/controls';
import { type SaveAction, SaveButton } from '../../../components/history/SaveButton';
import { useAnnouncement } from '../../../components/structure';
import type { EntryDraft } from '../../../state/history/createHistoryEntry';
import { useSaveHistoryEntry } from '../../../state/history/useSaveHistoryEntry';
import { useHaptics } from '../../../state/useHaptics';
import { useLayout } from '../../../theme';

interface AnswerButtonsProps {
  createDraft: () => EntryDraft;
  onNewQuestion: () => void;
}

/** "New question" and "Save to history". An answer is saved at most once. */
export function AnswerButtons({ createDraft, onNewQuestion }: AnswerButtonsProps): ReactNode {
  const { isCompact } = useLayout();
  const saveHistoryEntry = useSaveHistoryEntry();
  const playHaptic = useHaptics();
  const [status, setStatus] = useState<SaveAction['status']>('ready');
  useAnnouncement(status === 'saved' ? 'Saved to history' : null);

  async function saveAnswer(): Promise<void> {
    if (status !== 'ready') return;
    setStatus('saving');
    const isStored = await saveHistoryEntry(createDraft());
    setStatus(isStored ? 'saved' : 'ready');
    if (isStored) playHaptic('mediumImpact');
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label="New question"
        isSmall={isCompact}
        onPress={onNewQuestion}
      />
      <SaveButton save={{ status, saveResult: () => void saveAnswer() }} isSmall={isCompact} />
    </ButtonRow>
  );
}
