import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Button, type ButtonProps } from './button';
import { IconTile, type IconName } from './icon';
import { Text } from './text';

import type { Tone } from '@/theme/colors';
import type { ReactNode } from 'react';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} size={56} />
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: 340, gap: spacing.sm },
});
