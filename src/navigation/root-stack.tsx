import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { use, type ReactNode } from 'react';

import { OverlayHost } from '@/components/overlay-host';
import { ProfileContext } from '@/providers/profile-context';
import { ColorSchemeContext, useColors } from '@/theme/use-colors';

export function RootStack(): ReactNode {
  const hasProfile = use(ProfileContext) !== null;
  const { page } = useColors();
  const baseTheme = use(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: page } }}>
      {/* UiProvider's own host is above the runtime and the profile, which sheets need. */}
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={hasProfile}>
            <Stack.Screen name="(protected)" />
          </Stack.Protected>
          <Stack.Protected guard={!hasProfile}>
            <Stack.Screen name="(public)/onboarding" />
          </Stack.Protected>
        </Stack>
      </OverlayHost>
    </ThemeProvider>
  );
}
