import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Text } from './text';

import type { ReactNode } from 'react';

const WORD_SEPARATORS = /[\s!-/:-@[-`{-~]+/;

function getInitials(name: string): string {
  const words = name.split(WORD_SEPARATORS).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const backgroundColor = useColors().accentTint;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor, width: size, height: size }]}>
      <Text variant={size > 48 ? 'title' : 'label'} color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
