import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { Root } from './src/Root';
import { createNativeServices } from './src/services/native/createNativeServices';

function App(): ReactNode {
  return <Root createServices={createNativeServices} />;
}

registerRootComponent(App);
