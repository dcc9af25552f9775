import { router } from 'expo-router';

import { Row, RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';

import type { ReactNode } from 'react';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <RowGroup title="Documents">
        <Row
          icon="color-palette-outline"
          title="Templates"
          onPress={() => router.navigate('/settings/templates')}
        />
      </RowGroup>
      <RowGroup title="App">
        <Row
          icon="cloud-outline"
          title="Account and sync"
          onPress={() => router.navigate('/settings/account')}
        />
        <Row
          icon="finger-print-outline"
          title="Biometric lock"
          onPress={() => router.navigate('/settings/lock')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="trash-outline"
          tone="danger"
          title="Delete all data"
          onPress={() => router.navigate('/settings/delete-data')}
        />
      </RowGroup>
    </Screen>
  );
}
