import type { LucideIcon } from 'lucide-react-native';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Redo from 'lucide-react-native/icons/redo-2';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { EntryFilter } from '../../db/history/entryFilter';
import type { EntryChange, HistoryAction } from '../../db/history/undoJournal';
import { useAppState } from '../../state/appStateContext';
import { useFormatOptions } from '../../state/settings/useSettings';
import { showToast } from '../structure';
import { formatEntryCount } from './storageText';

const CHANGE_TEXT: Record<EntryChange['type'], { done: string; undone: string; icon: LucideIcon }> =
  {
    delete: { done: 'deleted', undone: 'restored', icon: Trash },
    pin: { done: 'pinned', undone: 'unpinned', icon: Pin },
    unpin: { done: 'unpinned', undone: 'pinned again', icon: PinOff },
    label: { done: 'updated', undone: 'changed back', icon: Tag },
  };

interface HistoryCommands {
  /** Resolves to false when the write failed, which has then been shown to the user. */
  changeEntries: (change: EntryChange, filter: EntryFilter) => Promise<boolean>;
  undo: () => void;
  redo: () => void;
}

/** The undoable history actions, each confirmed by a toast. */
export function useHistoryCommands(): HistoryCommands {
  const actions = useStore(useAppState().historyActionStore, (state) => state.actions);
  const formatOptions = useFormatOptions();

  return useMemo(() => {
    async function undoAction(actionId?: number): Promise<void> {
      const action = await actions.undo(actionId);
      if (!action) return;
      const subject = formatEntryCount(action.entryCount, formatOptions);
      showToast({ message: `${subject} ${CHANGE_TEXT[action.change.type].undone}`, icon: Undo });
    }

    function confirmAction(action: HistoryAction | null, icon?: LucideIcon): void {
      if (!action || action.entryCount === 0) return;
      const text = CHANGE_TEXT[action.change.type];
      showToast({
        message: `${formatEntryCount(action.entryCount, formatOptions)} ${text.done}`,
        icon: icon ?? text.icon,
        action: { label: 'Undo', onPress: () => void undoAction(action.id) },
      });
    }

    return {
      changeEntries: async (change, filter) => {
        const action = await actions.perform(change, filter);
        confirmAction(action);
        return action !== null;
      },
      undo: () => void undoAction(),
      redo: () => void actions.redo().then((action) => confirmAction(action, Redo)),
    };
  }, [actions, formatOptions]);
}
