import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useDeferredValue, type ReactNode } from 'react';

import { useHasElapsed } from '@/components/use-has-elapsed';

import { TABS } from './tab-bar';

/** The tab that most launches open next. It mounts in the background, after the dashboard. */
const PRELOADED_TAB = '(documents)';
const PRELOAD_DELAY_MS = 300;

interface TabNavigatorProps {
  renderTabBar(props: BottomTabBarProps): ReactNode;
}

export function TabNavigator({ renderTabBar }: TabNavigatorProps): ReactNode {
  const isPreloadDue = useDeferredValue(useHasElapsed(PRELOAD_DELAY_MS));
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ name }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ lazy: !(isPreloadDue && name === PRELOADED_TAB) }}
        />
      ))}
    </Tabs>
  );
}
