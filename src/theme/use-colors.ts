import { createContext, use } from 'react';

import { darkColors, lightColors, type Colors } from './colors';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return use(ColorSchemeContext) === 'dark' ? darkColors : lightColors;
}
