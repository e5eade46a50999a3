import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { showToast, ToastHost } from '../../components/structure';
import { AppStateProvider } from '../../state/AppStateProvider';
import { EditorProvider } from '../../state/editor/EditorProvider';
import { ToolInputsProvider } from '../../state/tool-inputs/ToolInputsProvider';
import { createThemedStyles } from '../../theme';

function showError(message: string): void {
  showToast({ message, icon: CircleAlert });
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <AppStateProvider onError={showError}>
          <EditorProvider>
            <ToolInputsProvider onError={showError}>{children}</ToolInputsProvider>
          </EditorProvider>
        </AppStateProvider>
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.surfaceDisplay },
}));
