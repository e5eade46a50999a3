import { useState, type ReactNode } from 'react';

import { formatEntryCount } from '../../components/history/storageText';
import { useHistoryCommands } from '../../components/history/useHistoryCommands';
import { ConfirmDialog, ListRow, showToast } from '../../components/structure';
import { useFormatOptions } from '../../state/settings/useSettings';
import { useEntryCounter } from './useEntryCounter';

const UNPINNED_FILTER = { pinned: false };

export function ClearHistoryRow({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const formatOptions = useFormatOptions();
  const countEntries = useEntryCounter();
  const { changeEntries } = useHistoryCommands();
  const [isConfirming, setIsConfirming] = useState(false);
  const [message, setMessage] = useState('');

  async function requestConfirmation(): Promise<void> {
    const unpinnedCount = await countEntries(UNPINNED_FILTER);
    const pinnedCount = await countEntries({ pinned: true });
    if (unpinnedCount === null || pinnedCount === null) return;
    if (unpinnedCount === 0) {
      showToast({ message: pinnedCount > 0 ? 'Only pinned entries are left' : 'Nothing to clear' });
      return;
    }
    const deletedEntries = formatEntryCount(unpinnedCount, formatOptions);
    const pinnedEntries =
      pinnedCount > 0 ? `${formatEntryCount(pinnedCount, formatOptions, 'pinned')}, ` : '';
    setMessage(
      `This deletes ${deletedEntries}. Your ${pinnedEntries}variables and memory are kept.`,
    );
    setIsConfirming(true);
  }

  function clearHistory(): void {
    setIsConfirming(false);
    void changeEntries({ type: 'delete' }, UNPINNED_FILTER);
  }

  return (
    <>
      <ListRow
        title="Clear history"
        titleColor="danger"
        isDisabled={isDisabled}
        onPress={requestConfirmation}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Clear history?"
        message={message}
        confirmLabel="Clear history"
        onConfirm={clearHistory}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
