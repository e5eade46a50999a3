import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { ToolId, ToolInputs } from '../../tool-catalog';

/** The form of each tool that was edited or opened with inputs since launch. */
type ToolInputsState = { [Id in ToolId]?: ToolInputs<Id> };

interface ToolInputsContextValue {
  store: StoreApi<ToolInputsState>;
  /** Shows message to the user. */
  onError: (message: string) => void;
}

const ToolInputsContext = createContext<ToolInputsContextValue | null>(null);

interface ToolInputsProviderProps extends Pick<ToolInputsContextValue, 'onError'> {
  children: ReactNode;
}

/** Keeps each tool's inputs while its screen is closed. */
export function ToolInputsProvider({ onError, children }: ToolInputsProviderProps): ReactNode {
  const [store] = useState(() => createStore<ToolInputsState>(() => ({})));
  const value = useMemo(() => ({ store, onError }), [store, onError]);
  return <ToolInputsContext value={value}>{children}</ToolInputsContext>;
}

export function useToolInputsContext(): ToolInputsContextValue {
  const value = use(ToolInputsContext);
  if (!value) throw new Error('useToolInputsContext requires a ToolInputsProvider ancestor');
  return value;
}
