import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/use-colors';

import type { ColorName, Tone } from '@/theme/colors';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 36 }: IconTileProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, width: size, height: size, borderRadius: size * 0.28 },
      ]}
    >
      <Icon name={name} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
