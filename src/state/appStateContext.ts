import { createContext, useContext } from 'react';

import type { AppState } from './createAppState';

export const AppStateContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const appState = useContext(AppStateContext);
  if (!appState) throw new Error('useAppState must be called inside AppStateProvider');
  return appState;
}
