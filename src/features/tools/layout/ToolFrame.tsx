import type { ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationBar } from '../../../components/structure';
import { createThemedStyles, useLayout } from '../../../theme';
import { getToolTitle, type ToolId } from '../../../tool-catalog';
import { ActiveFieldProvider } from '../fields/activeField';
import { ResetButton } from './ResetButton';
import { ToolPanel } from './ToolPanel';
import type { ToolSave } from './useToolSave';

interface ToolFrameProps {
  toolId: ToolId;
  save: ToolSave;
  /** Above the panel, or left of it in landscape. */
  display: ReactNode;
  /** Replaces Reset; null removes it. */
  navigationAction?: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
  /** The form. */
  children: ReactNode;
}

/** The navigation bar, display area and input panel of a tool. */
export function ToolFrame({
  toolId,
  save,
  display,
  navigationAction = <ResetButton toolId={toolId} />,
  onScroll,
  children,
}: ToolFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const displayInsets = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: isLandscape ? insets.bottom : 0,
  };
  const panelInsets = isLandscape && { paddingTop: insets.top, paddingRight: insets.right };

  return (
    <ActiveFieldProvider>
      <View style={[styles.screen, isLandscape && styles.columns]}>
        <View style={[displayInsets, isLandscape && styles.fill]}>
          <NavigationBar
            title={getToolTitle(toolId)}
            titleAlign={isLandscape ? 'left' : 'center'}
            action={navigationAction}
          />
          {display}
        </View>
        <ToolPanel
          save={save}
          edge={isLandscape ? 'left' : 'top'}
          style={[styles.fill, panelInsets]}
          onScroll={onScroll}
        >
          {children}
        </ToolPanel>
      </View>
    </ActiveFieldProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
}));
