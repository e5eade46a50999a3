import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import type { Services } from './services/services';
import { ServicesProvider } from './services/ServicesProvider';
import { fontAssets } from './theme';

// RootStack hides the splash screen once the stored state has loaded.
void preventAutoHideAsync();

const routeContext = require.context('./app');

interface RootProps {
  createServices: () => Promise<Services>;
}

export function Root({ createServices }: RootProps): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    void createServices().then(setServices);
  }, [createServices]);

  if (!services || !(areFontsLoaded || fontError)) return null;
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
