import Copy from 'lucide-react-native/icons/copy';
import { useCallback } from 'react';

import { useServices } from '../../services/ServicesProvider';
import { showToast } from './Toast';

/** Short, because the toast covers the keypad's last row. */
const COPIED_DURATION_MS = 1500;

/** Returns a function that copies text to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string) => void {
  const { clipboard } = useServices();
  return useCallback(
    (text) => {
      clipboard.writeText(text).then(
        () => showToast({ message: 'Copied', icon: Copy, durationMs: COPIED_DURATION_MS }),
        () => showToast({ message: 'Couldn’t copy. Try again.' }),
      );
    },
    [clipboard],
  );
}
