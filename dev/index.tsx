import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { Root } from '../src/Root';
import { installFocusNavigation } from './focusNavigation';
import { createPreviewServices } from './services/createPreviewServices';
import { preventSwipeFling } from './swipeFling';

function App(): ReactNode {
  return <Root createServices={createPreviewServices} />;
}

installFocusNavigation();
preventSwipeFling();
registerRootComponent(App);
