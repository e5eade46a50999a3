import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState as AppLifecycle } from 'react-native';

import { useServices } from '../services/ServicesProvider';
import { AppStateContext } from './appStateContext';
import { createAppState, type AppState } from './createAppState';

interface AppStateProviderProps {
  /** Shows the user a storage failure. Must be stable: a new function reloads the state. */
  onError: (message: string) => void;
  children: ReactNode;
}

/** Loads the stored state before it renders `children`. Applies retention at launch and on resume. */
export function AppStateProvider({ onError, children }: AppStateProviderProps): ReactNode {
  const services = useServices();
  const [appState, setAppState] = useState<AppState | null>(null);

  useEffect(() => {
    void createAppState(services, onError).then(setAppState);
    // A file that cannot be deleted now is deleted by the next export or launch.
    services.fileSharing.deleteExportedFiles().catch(() => undefined);
  }, [services, onError]);

  useEffect(() => {
    if (!appState) return;
    void appState.deleteExpiredEntries();
    const subscription = AppLifecycle.addEventListener('change', (status) => {
      if (status === 'active') void appState.deleteExpiredEntries();
    });
    return () => subscription.remove();
  }, [appState]);

  if (!appState) return null;
  return (
    <AppStateContext value={appState}>
      <QueryClientProvider client={appState.queryClient}>{children}</QueryClientProvider>
    </AppStateContext>
  );
}
