import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { IconButton } from './icon-button';
import { Text } from './text';

export type ScreenKind = 'root' | 'stack' | 'modal';

/** Set by the navigators. A `root` screen has a large title and no way back. */
export const ScreenKindContext = createContext<ScreenKind>('root');

/** Closes the current screen, or opens the dashboard when there is no earlier screen. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons, a compact button or a status pill. */
  actions?: ReactNode;
  /** Replaces what the Back or Close button does. */
  onClose?(): unknown;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onClose = closeScreen,
}: ScreenHeaderProps): ReactNode {
  const kind = use(ScreenKindContext);
  return (
    <View style={styles.header}>
      {kind !== 'root' && (
        <View style={styles.closeButton}>
          <IconButton
            icon={kind === 'modal' ? 'close' : 'arrow-back'}
            label={kind === 'modal' ? 'Close' : 'Back'}
            onPress={onClose}
          />
        </View>
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={kind === 'root' ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  closeButton: { marginLeft: -spacing.md },
  titles: { flex: 1 },
});
