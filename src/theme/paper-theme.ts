import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

import type { ColorScheme } from './use-colors';

const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400' } });

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const isDark = scheme === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const inverseColors = isDark ? lightColors : darkColors;
  return {
    // Paper's Babel plugin has no mapping for MD3DarkTheme, and would import the whole library.
    ...DefaultTheme,
    dark: isDark,
    fonts,
    colors: {
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      tertiary: colors.success,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.successTint,
      onTertiaryContainer: colors.success,
      error: colors.danger,
      onError: colors.onAccent,
      errorContainer: colors.dangerTint,
      onErrorContainer: colors.danger,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.neutralTint,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.neutralTint,
      onSurfaceDisabled: colors.muted,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      inverseSurface: inverseColors.card,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      shadow: DefaultTheme.colors.shadow,
      scrim: DefaultTheme.colors.scrim,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export const paperThemes = {
  light: createPaperTheme('light'),
  dark: createPaperTheme('dark'),
};
