import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Button } from '../controls';

export interface SaveAction {
  status: 'disabled' | 'ready' | 'saving' | 'saved';
  saveResult: () => void;
}

interface SaveButtonProps {
  save: SaveAction;
  isSmall?: boolean;
  /** Drops "to history" where the toolbar is narrow. */
  hasShortLabel?: boolean;
}

export function SaveButton({ save, isSmall, hasShortLabel = false }: SaveButtonProps): ReactNode {
  const isSaved = save.status === 'saved';
  const verb = isSaved ? 'Saved' : 'Save';
  return (
    <Button
      label={hasShortLabel ? verb : `${verb} to history`}
      icon={isSaved ? Check : BookmarkPlus}
      variant={isSaved ? 'plain' : 'tonal'}
      isSmall={isSmall}
      isDisabled={save.status === 'disabled'}
      onPress={save.saveResult}
    />
  );
}
