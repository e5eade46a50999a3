import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';

/** Focus moves between two fields within this time, and the toolbar must not flicker meanwhile. */
const BLUR_GRACE_MS = 250;

/** What the keyboard toolbar can do to the focused field. */
export interface FieldController {
  /** The toolbar's keys for a field that uses the full keyboard. Absent for a number field. */
  symbols?: readonly string[];
  focus: () => void;
  insertText: (text: string) => void;
  toggleSign: () => void;
}

interface ActiveFieldActions {
  activateField: (field: FieldController) => void;
  /** Has no effect when another field has been activated since. */
  releaseField: (field: FieldController) => void;
  clearActiveField: () => void;
}

const ActiveFieldContext = createContext<FieldController | null>(null);
const ActionsContext = createContext<ActiveFieldActions | null>(null);

export function ActiveFieldProvider({ children }: { children: ReactNode }): ReactNode {
  const [activeField, setActiveField] = useState<FieldController | null>(null);
  const [blurredField, setBlurredField] = useState<FieldController | null>(null);

  useEffect(() => {
    if (!activeField || blurredField !== activeField) return undefined;
    const timer = setTimeout(() => setActiveField(null), BLUR_GRACE_MS);
    return () => clearTimeout(timer);
  }, [activeField, blurredField]);

  const actions = useMemo<ActiveFieldActions>(
    () => ({
      activateField: (field) => {
        setActiveField(field);
        setBlurredField(null);
      },
      releaseField: setBlurredField,
      clearActiveField: () => setActiveField(null),
    }),
    [],
  );

  return (
    <ActionsContext value={actions}>
      <ActiveFieldContext value={activeField}>{children}</ActiveFieldContext>
    </ActionsContext>
  );
}

export function useActiveField(): FieldController | null {
  return use(ActiveFieldContext);
}

export function useActiveFieldActions(): ActiveFieldActions {
  const actions = use(ActionsContext);
  if (!actions) throw new Error('useActiveFieldActions requires a ToolFrame ancestor');
  return actions;
}
