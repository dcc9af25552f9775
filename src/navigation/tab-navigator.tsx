import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS, type TabBarSlots } from './tab-bar';

import type { ReactNode } from 'react';

export function TabNavigator(slots: TabBarSlots): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} {...slots} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
