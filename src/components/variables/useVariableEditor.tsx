import { type ReactNode, useState } from 'react';

import type { VariableDraft } from './useVariableForm';
import { VariableEditor } from './VariableEditor';

interface VariableEditorHandle {
  openEditor: (draft: VariableDraft) => void;
  /** The sheet, to be rendered by the caller; inside another sheet, among its children. */
  editor: ReactNode;
}

export function useVariableEditor(): VariableEditorHandle {
  // openCount is the editor's key, so that each opening starts with a new form.
  const [{ draft, openCount }, setRequest] = useState({ draft: {} as VariableDraft, openCount: 0 });
  const [isOpen, setIsOpen] = useState(false);
  return {
    openEditor(newDraft) {
      setRequest({ draft: newDraft, openCount: openCount + 1 });
      setIsOpen(true);
    },
    editor: (
      <VariableEditor
        key={openCount}
        draft={draft}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
