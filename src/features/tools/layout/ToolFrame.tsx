import type { ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputPanel, NavigationBar } from '../../../components/structure';
import { createThemedStyles, sizes, spacing, useLayout } from '../../../theme';
import { getToolTitle, type ToolId } from '../../../tool-catalog';
import { ActiveFieldProvider } from '../fields/activeField';
import { TOOLBAR_HEIGHT } from './KeyboardToolbar';
import { ResetButton } from './ResetButton';
import { ToolFooter } from './ToolFooter';
import type { ToolSave } from './useToolSave';

/** Leaves room for a field's error between the field and the toolbar. */
const FOCUSED_FIELD_CLEARANCE = TOOLBAR_HEIGHT + sizes.touchTarget;

export interface ToolFrameProps {
  toolId: ToolId;
  save: ToolSave;
  /** Above the panel, or left of it in landscape. */
  display: ReactNode;
  /** Replaces Reset; null removes it. */
  navigationAction?: ReactNode;
  /** When true, display takes the free height and the panel fits its content, as for a graph. */
  isDisplayFlexible?: boolean;
  onScroll?: ScrollViewProps['onScroll'];
  /** The form. */
  children: ReactNode;
}

/** The navigation bar, display area, scrolling input panel and footer of a tool. */
export function ToolFrame({
  toolId,
  save,
  display,
  navigationAction = <ResetButton toolId={toolId} />,
  isDisplayFlexible = false,
  onScroll,
  children,
}: ToolFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, screenMargin } = useLayout();
  const displayInsets = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: isLandscape ? insets.bottom : 0,
  };
  const panelInsets = isLandscape && { paddingTop: insets.top, paddingRight: insets.right };
  const formMargins = {
    padding: screenMargin,
    paddingBottom: spacing.sm,
    maxWidth: sizes.maxContentWidth + 2 * screenMargin,
  };

  return (
    <ActiveFieldProvider>
      <View style={[styles.screen, isLandscape && styles.columns]}>
        <View style={[displayInsets, (isLandscape || isDisplayFlexible) && styles.fill]}>
          <NavigationBar
            title={getToolTitle(toolId)}
            titleAlign={isLandscape ? 'left' : 'center'}
            action={navigationAction}
          />
          {display}
        </View>
        <InputPanel
          edge={isLandscape ? 'left' : 'top'}
          style={[
            isDisplayFlexible && !isLandscape ? styles.fittedPanel : styles.fill,
            panelInsets,
          ]}
        >
          <KeyboardAwareScrollView
            bottomOffset={FOCUSED_FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            onScroll={onScroll}
            scrollEventThrottle={16}
          >
            <View style={[styles.form, formMargins]}>{children}</View>
          </KeyboardAwareScrollView>
          <ToolFooter save={save} />
        </InputPanel>
      </View>
    </ActiveFieldProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
  fittedPanel: { flexShrink: 1, maxHeight: '62%' },
  form: { width: '100%', alignSelf: 'center', gap: spacing.md },
}));
