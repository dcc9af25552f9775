import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { useAppearanceStore } from '@/stores/appearance-store';

import { paperThemes } from './paper-theme';
import { ColorSchemeContext } from './use-colors';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useAppearanceStore((state) => state.themePreference);
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = paperThemes[scheme];

  useEffect(() => {
    // The root view is visible during rotation and screen transitions.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
    </ColorSchemeContext>
  );
}
