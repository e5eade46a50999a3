import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, IconButton, Text } from '../../../components/controls';
import { navigateBack, NavigationBar, useKeyboardHeight } from '../../../components/structure';
import type { PlotSize } from '../../../math/graph/viewport';
import { useToolInputs } from '../../../state/tool-inputs/useToolInputs';
import { createThemedStyles, sizes, spacing, useLayout } from '../../../theme';
import { getToolTitle } from '../../../tool-catalog';
import { ActiveFieldProvider } from '../fields/activeField';
import { TOOLBAR_HEIGHT } from '../layout/KeyboardToolbar';
import { ResetButton } from '../layout/ResetButton';
import { ToolPanel } from '../layout/ToolPanel';
import type { ToolSave } from '../layout/useToolSave';
import { FloatingGroup } from './PlotControls';

/** Two rows and an error message stay visible above the keyboard, when the screen allows it. */
const EDITING_FORM_HEIGHT = 150;
const COMPACT_EDITING_FORM_HEIGHT = 100;
const LANDSCAPE_PANEL_WIDTH = 340;

function AngleUnitButton({ isOnPanel = false }: { isOnPanel?: boolean }): ReactNode {
  const styles = useStyles();
  const { inputs, updateInputs } = useToolInputs('graph');
  const isRadians = inputs.angleUnit === 'rad';
  return (
    <Pressable
      role="button"
      aria-label={isRadians ? 'RAD' : 'DEG'}
      accessibilityHint={`Switches to ${isRadians ? 'degrees' : 'radians'}`}
      onPress={() => updateInputs({ angleUnit: isRadians ? 'deg' : 'rad', viewport: null })}
      style={({ pressed }) => [styles.angleUnit, pressed && styles.pressed]}
    >
      <Badge label={isRadians ? 'RAD' : 'DEG'} isOnPanel={isOnPanel} />
    </Pressable>
  );
}

interface GraphFrameProps {
  save: ToolSave;
  plot: ReactNode;
  onResizePlot: (size: PlotSize) => void;
  /** The function rows. */
  children: ReactNode;
}

/** Gives the plot all the room that the panel leaves, and extends it behind the panel's corners. */
export function GraphFrame({ save, plot, onResizePlot, children }: GraphFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, isCompact, panelRadius } = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const title = getToolTitle('graph');

  const formHeight = isCompact ? COMPACT_EDITING_FORM_HEIGHT : EDITING_FORM_HEIGHT;
  const portraitPanel =
    keyboardHeight > 0
      ? { height: keyboardHeight + TOOLBAR_HEIGHT + formHeight, flexShrink: 1 }
      : ({ maxHeight: isCompact ? '42%' : '50%' } as const);
  const landscapePanel = {
    width: LANDSCAPE_PANEL_WIDTH + insets.right,
    maxWidth: '50%',
    paddingTop: insets.top,
    paddingRight: insets.right,
  } as const;

  return (
    <ActiveFieldProvider>
      <View style={[styles.screen, isLandscape ? styles.columns : { paddingTop: insets.top }]}>
        {!isLandscape && (
          <View>
            <NavigationBar title={title} action={<ResetButton toolId="graph" />} />
            <View style={styles.navigationAccessory}>
              <AngleUnitButton />
            </View>
          </View>
        )}
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            onResizePlot({ width: layout.width, height: layout.height })
          }
          style={[
            styles.plot,
            isLandscape ? { marginRight: -panelRadius } : { marginBottom: -panelRadius },
          ]}
        >
          {plot}
          {isLandscape && (
            <View style={[styles.back, { top: insets.top, left: insets.left }]}>
              <FloatingGroup>
                <IconButton icon={ChevronLeft} iconSize={26} label="Back" onPress={navigateBack} />
              </FloatingGroup>
            </View>
          )}
        </View>
        <ToolPanel
          save={save}
          edge={isLandscape ? 'left' : 'top'}
          style={isLandscape ? landscapePanel : portraitPanel}
        >
          {isLandscape && (
            <View style={styles.panelHeader}>
              <Text role="heading" variant="headline" style={styles.panelTitle}>
                {title}
              </Text>
              <AngleUnitButton isOnPanel />
              <ResetButton toolId="graph" />
            </View>
          )}
          {children}
        </ToolPanel>
      </View>
    </ActiveFieldProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  columns: { flexDirection: 'row' },
  plot: { flex: 1, overflow: 'hidden' },

  navigationAccessory: { position: 'absolute', right: sizes.touchTarget + spacing.xs },
  angleUnit: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  back: { position: 'absolute', padding: spacing.md },
  panelHeader: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  panelTitle: { flex: 1, paddingLeft: spacing.xs },
}));
