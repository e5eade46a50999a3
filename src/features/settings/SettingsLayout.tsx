import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/controls';
import { InputPanel } from '../../components/structure';
import {
  createThemedStyles,
  MAX_DISPLAY_SCALE,
  motion,
  sizes,
  spacing,
  useLayout,
} from '../../theme';

const TITLE = 'Settings';
const SCROLL_THROTTLE_MS = 16;

interface SettingsLayoutProps {
  preview: ReactNode;
  children: ReactNode;
}

/** The title and preview scroll away above the panel; in landscape they stay beside it. */
export function SettingsLayout({ preview, children }: SettingsLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape, screenMargin } = useLayout();
  const [headerHeight, setHeaderHeight] = useState(Infinity);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const barStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: motion.selectionMs }),
  }));

  const title = (
    <Text
      role="heading"
      variant="titleLarge"
      maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
      style={styles.title}
    >
      {TITLE}
    </Text>
  );
  const sections = (
    <View style={[styles.column, styles.sections, { paddingHorizontal: screenMargin }]}>
      {children}
    </View>
  );

  if (isLandscape) {
    return (
      <View style={[styles.screen, styles.sideBySide, { paddingTop: insets.top }]}>
        <View style={styles.fill}>
          {title}
          <View style={styles.centered}>{preview}</View>
        </View>
        <InputPanel edge="left" style={[styles.sidePanel, { paddingRight: insets.right }]}>
          <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
            {sections}
          </ScrollView>
        </InputPanel>
      </View>
    );
  }
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.contentOffset.y > headerHeight - sizes.touchTarget)
        }
        contentContainerStyle={styles.grow}
      >
        <View
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          style={styles.column}
        >
          {title}
          {preview}
        </View>
        <InputPanel style={styles.grow}>{sections}</InputPanel>
      </ScrollView>
      <Animated.View
        aria-hidden
        style={[
          styles.bar,
          { paddingTop: insets.top, pointerEvents: isCollapsed ? 'auto' : 'none' },
          barStyle,
        ]}
      >
        <Text
          variant="headline"
          align="center"
          maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
          style={styles.barTitle}
        >
          {TITLE}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centered: { flex: 1, justifyContent: 'center', paddingBottom: sizes.row },
  sidePanel: { flex: 1.15 },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  title: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md - 2 },
  sections: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xxl },
  bar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surfaceBase,
  },
  barTitle: { paddingVertical: spacing.md - 1 },
}));
