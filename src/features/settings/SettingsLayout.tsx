import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/controls';
import { PanelScreen } from '../../components/structure/PanelScreen';
import { createThemedStyles, MAX_DISPLAY_SCALE, motion, spacing, useLayout } from '../../theme';

const TITLE = 'Settings';

interface SettingsLayoutProps {
  preview: ReactNode;
  children: ReactNode;
}

/** In portrait the title scrolls away with the preview, and a compact bar replaces it. */
export function SettingsLayout({ preview, children }: SettingsLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const isBarVisible = isCollapsed && !isLandscape;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isBarVisible ? 1 : 0, { duration: motion.selectionMs }),
  }));
  const barStyle = {
    paddingTop: insets.top,
    pointerEvents: isBarVisible ? 'auto' : 'none',
  } as const;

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
  return (
    <View style={styles.screen}>
      <PanelScreen
        isFullScreen={false}
        header={isLandscape && title}
        display={
          <>
            {!isLandscape && title}
            {preview}
          </>
        }
        onCollapseChange={setIsCollapsed}
      >
        {children}
      </PanelScreen>
      <Animated.View aria-hidden style={[styles.bar, barStyle, fadeStyle]}>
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
  screen: { flex: 1 },
  title: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md - 2 },
  bar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surfaceBase,
  },
  barTitle: { paddingVertical: spacing.md - 1 },
}));
