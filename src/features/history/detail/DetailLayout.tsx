import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InputPanel } from '../../../components/structure';
import { createThemedStyles, sizes, spacing, useLayout } from '../../../theme';

interface DetailLayoutProps {
  navigationBar: ReactNode;
  result: ReactNode;
  /** Stays in view at the bottom of the panel. */
  footer: ReactNode;
  children: ReactNode;
}

/** The result above a panel, scrolling together; in landscape, beside it. */
export function DetailLayout({
  navigationBar,
  result,
  footer,
  children,
}: DetailLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, screenMargin } = useLayout();
  const panelContent = (
    <View style={[styles.column, styles.groups, { padding: screenMargin }]}>{children}</View>
  );
  const footerView = (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={[styles.column, { paddingHorizontal: screenMargin }]}>{footer}</View>
    </View>
  );

  if (isLandscape) {
    return (
      <View
        style={[
          styles.screen,
          styles.sideBySide,
          { paddingTop: insets.top, paddingLeft: insets.left },
        ]}
      >
        <View style={styles.fill}>
          {navigationBar}
          <ScrollView contentContainerStyle={styles.centered}>{result}</ScrollView>
        </View>
        <InputPanel edge="left" style={[styles.fill, { paddingRight: insets.right }]}>
          <ScrollView>{panelContent}</ScrollView>
          {footerView}
        </InputPanel>
      </View>
    );
  }
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {navigationBar}
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        <View style={styles.column}>{result}</View>
        <InputPanel style={styles.grow}>{panelContent}</InputPanel>
      </ScrollView>
      {footerView}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  groups: { gap: spacing.md },
  footer: { backgroundColor: colors.surfaceBase },
}));
