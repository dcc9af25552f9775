import { use, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { darkColors, lightColors, type ColorName, type Colors } from '@/theme/colors';
import { textVariants, type TextVariant } from '@/theme/typography';
import { ColorSchemeContext } from '@/theme/use-colors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that amounts line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const scheme = use(ColorSchemeContext);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[scheme][color],
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

function createColorStyles(colors: Colors): Record<string, TextStyle> {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  );
}

const colorStyles = { light: createColorStyles(lightColors), dark: createColorStyles(darkColors) };

const variantStyles = StyleSheet.create(textVariants);

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
