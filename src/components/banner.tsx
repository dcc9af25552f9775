import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

import type { Tone } from '@/theme/colors';
import type { ReactNode } from 'react';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Banner({ message, title, tone = 'accent', icon, action }: BannerProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <View style={styles.content}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && <Button {...action} isCompact variant="text" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
});
