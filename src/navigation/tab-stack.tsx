import { Stack } from 'expo-router';

import { ScreenLayout } from './screen-layout';

import type { ReactNode } from 'react';

/** The stack inside each tab. All four have the same routes, so a link opens in the current tab. */
export function TabStack(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, navigation, children }) => (
        <ScreenLayout kind={navigation.getState().routes[0]?.key === route.key ? 'root' : 'stack'}>
          {children}
        </ScreenLayout>
      )}
    />
  );
}
