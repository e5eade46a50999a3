import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import History from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, Text } from '../../components/controls';
import { createThemedStyles, sizes, useLayout } from '../../theme';

export const TABS = [
  { routeName: 'index', label: 'Calculator', icon: Calculator },
  { routeName: 'tools', label: 'Tools', icon: LayoutGrid },
  { routeName: 'history', label: 'History', icon: History },
  { routeName: 'settings', label: 'Settings', icon: Settings2 },
];

const RAIL_WIDTH = 76;
const RAIL_ITEM_HEIGHT = 66;
/** iOS has no trait for `tablist` or `tab`; it announces the children of a `tabbar` as tabs. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** A bar at the bottom in portrait, and a rail at the left in landscape. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { isLandscape } = useLayout();
  const activeRoute = state.routes[state.index];
  const { tabBarStyle } = descriptors[activeRoute.key].options;
  const isHidden = StyleSheet.flatten(tabBarStyle as ViewStyle)?.display === 'none';
  if (isHidden && !isLandscape) return null;

  // The calculator's keypad continues into the bar without a border.
  const hasBorder = activeRoute.name !== 'index';
  const containerStyle = isLandscape
    ? [styles.rail, { paddingLeft: insets.left, width: RAIL_WIDTH + insets.left }]
    : [styles.bar, hasBorder && styles.border, { paddingBottom: insets.bottom }];

  return (
    <View accessibilityRole={TAB_BAR_ROLE} style={containerStyle}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === activeRoute.name;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={({ pressed }) => [
              styles.tab,
              isLandscape ? styles.railTab : styles.barTab,
              pressed && styles.pressed,
            ]}
          >
            <Icon icon={icon} size={23} color={color} strokeWidth={isSelected ? 2.2 : 1.8} />
            <Text variant="captionSmall" weight={isSelected ? 600 : 500} color={color}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.surfaceBase,
    backgroundColor: colors.surfaceBase,
  },
  border: { borderTopColor: colors.border },
  rail: { justifyContent: 'center', backgroundColor: colors.surfaceBase },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flex: 1, maxWidth: sizes.maxContentWidth / TABS.length, height: sizes.tabBar },
  railTab: { height: RAIL_ITEM_HEIGHT },
  pressed: { opacity: 0.6 },
}));
