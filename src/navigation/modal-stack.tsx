import { Stack } from 'expo-router';

import { ScreenLayout } from './screen-layout';

import type { ReactNode } from 'react';

/**
 * The tabs, with every other route as a full-screen modal over them. Modals are stack cards that
 * slide up: a natively presented one would cover the app's sheets, toasts and lock screen on iOS.
 */
export function ModalStack(): ReactNode {
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'slide_from_bottom',
        animationDuration: 280,
        gestureEnabled: false,
      }}
      screenLayout={({ children }) => <ScreenLayout kind="modal">{children}</ScreenLayout>}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
