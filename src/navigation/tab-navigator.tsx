import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TABS } from './tab-bar';

import type { ReactNode } from 'react';

interface TabNavigatorProps {
  renderTabBar(props: BottomTabBarProps): ReactNode;
}

export function TabNavigator({ renderTabBar }: TabNavigatorProps): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
