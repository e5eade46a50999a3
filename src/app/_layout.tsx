import type { ReactNode } from 'react';

import { AppProviders } from '../features/shell/AppProviders';
import { RootStack } from '../features/shell/RootStack';

export { RecoveryScreen as ErrorBoundary } from '../features/shell/RecoveryScreen';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
