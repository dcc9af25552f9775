import { router, type Href } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, spacing } from '@/theme/metrics';

import type { ReactNode } from 'react';

const MIN_ACTION_WIDTH = 56;

const QUICK_ACTIONS: { label: string; icon: IconName; href: Href }[] = [
  { label: 'New invoice', icon: 'document-text-outline', href: '/edit-document?type=invoice' },
  { label: 'New estimate', icon: 'calculator-outline', href: '/edit-document?type=estimate' },
  { label: 'Scan receipt', icon: 'scan-outline', href: '/scan-receipt' },
  { label: 'New trip', icon: 'car-outline', href: '/edit-trip' },
  { label: 'New cash entry', icon: 'wallet-outline', href: '/edit-cash-entry' },
];

export function QuickActions(): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View role="group" aria-label="Quick actions" style={styles.actions}>
      {QUICK_ACTIONS.map(({ label, icon, href }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => router.navigate(href)}
          style={[styles.action, { flexBasis: MIN_ACTION_WIDTH * fontScale }]}
        >
          <IconTile name={icon} size={44} />
          <Text variant="caption" align="center">
            {label.replace(' ', '\n')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  action: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, borderRadius: radius.tile },
});
