import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing, useLayout } from '../../theme';
import { InputPanel } from './InputPanel';

const SCROLL_THROTTLE_MS = 16;

interface PanelScreenProps {
  /** Stays in view above the display. */
  header?: ReactNode;
  display: ReactNode;
  /** Stays in view at the bottom of the panel. */
  footer?: ReactNode;
  /** False in a tab, where the tab bar or rail already covers the bottom or left inset. */
  isFullScreen: boolean;
  /** Reports whether the display has scrolled out of view, in portrait. */
  onCollapseChange?: (isCollapsed: boolean) => void;
  children: ReactNode;
}

/**
 * A display above a panel, scrolling together; in landscape, the display stays beside the panel.
 * `children` has the same ancestors in both layouts, so a rotation keeps its sheets and text.
 */
export function PanelScreen(props: PanelScreenProps): ReactNode {
  const { header, display, footer, isFullScreen, onCollapseChange, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, screenMargin } = useLayout();
  const [displayHeight, setDisplayHeight] = useState(Infinity);
  const bottomInset = isFullScreen || isLandscape ? insets.bottom : 0;
  const bottomPadding = { paddingBottom: Math.max(bottomInset, spacing.md) };
  const screenPadding = { paddingTop: insets.top, paddingLeft: isFullScreen ? insets.left : 0 };

  return (
    <View style={[styles.screen, isLandscape && styles.sideBySide, screenPadding]}>
      <View style={isLandscape && styles.fill}>
        {header}
        {isLandscape && (
          <ScrollView contentContainerStyle={styles.sideDisplay}>{display}</ScrollView>
        )}
      </View>
      <InputPanel
        edge="left"
        style={isLandscape ? [styles.sidePanel, { paddingRight: insets.right }] : styles.plainPanel}
      >
        <ScrollView
          bounces={isLandscape}
          // Otherwise it captures the first tap in a sheet among children, to dismiss the keyboard.
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          onScroll={({ nativeEvent }) =>
            onCollapseChange?.(nativeEvent.contentOffset.y > displayHeight - sizes.touchTarget)
          }
          contentContainerStyle={styles.grow}
        >
          {!isLandscape && (
            <View
              onLayout={({ nativeEvent }) => setDisplayHeight(nativeEvent.layout.height)}
              style={styles.column}
            >
              {display}
            </View>
          )}
          <InputPanel style={[styles.grow, !footer && bottomPadding]}>
            <View style={[styles.column, styles.groups, { padding: screenMargin }]}>
              {children}
            </View>
          </InputPanel>
        </ScrollView>
        {footer && (
          <View style={[styles.footer, bottomPadding]}>
            <View style={[styles.column, { paddingHorizontal: screenMargin }]}>{footer}</View>
          </View>
        )}
      </InputPanel>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  sideDisplay: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxl },
  sidePanel: { flex: 1.1 },
  plainPanel: {
    flex: 1,
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
    backgroundColor: colors.surfaceDisplay,
  },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  groups: { gap: spacing.md },
  footer: { backgroundColor: colors.surfaceBase },
}));
