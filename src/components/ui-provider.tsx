import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LocaleProvider } from '@/providers/locale-provider';
import { ThemeProvider } from '@/theme/theme-provider';
import { fontAssets } from '@/theme/typography';

import { OverlayHost } from './overlay-host';

const FONTS = { ...fontAssets, ...Ionicons.font };

/** Starts loading before the first render. `UiProvider` handles the outcome. */
export function preloadFonts(): void {
  loadAsync(FONTS).catch(() => undefined);
}

/** Everything that the shared components need. It depends on neither the router nor the database. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemeProvider>
          <LocaleProvider>
            <OverlayHost>{children}</OverlayHost>
          </LocaleProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
