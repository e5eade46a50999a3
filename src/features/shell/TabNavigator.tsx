import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useLayout } from '../../theme';
import { TabBar, TABS } from './TabBar';

export function TabNavigator(): ReactNode {
  const { isLandscape } = useLayout();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom' }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.routeName} name={tab.routeName} options={{ title: tab.label }} />
      ))}
    </Tabs>
  );
}
