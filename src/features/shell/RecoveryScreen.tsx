import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useEffect } from 'react';

import { Button } from '../../components/controls';
import { NoticeScreen } from './NoticeScreen';

/** Replaces the app after a render error. Retrying reloads the stored state from the database. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <NoticeScreen
      icon={LifeBuoy}
      title="Something went wrong"
      message="Your history, variables and settings are safe on this phone."
      action={<Button label="Try again" icon={RotateCw} onPress={() => void retry()} />}
    />
  );
}
