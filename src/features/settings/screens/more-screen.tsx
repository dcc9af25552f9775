import { router } from 'expo-router';

import { Row, RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';

import type { ReactNode } from 'react';

export function MoreScreen(): ReactNode {
  return (
    <Screen title="More">
      <RowGroup>
        <Row
          icon="pricetags-outline"
          title="Catalog"
          subtitle="Your products and services"
          onPress={() => router.navigate('/catalog')}
        />
      </RowGroup>
      <RowGroup title="Books">
        <Row
          icon="receipt-outline"
          title="Expenses"
          subtitle="Purchases and receipts"
          onPress={() => router.navigate('/expenses')}
        />
        <Row
          icon="wallet-outline"
          title="Cashbook"
          subtitle="Cash in and out"
          onPress={() => router.navigate('/cashbook')}
        />
        <Row
          icon="car-outline"
          title="Trips"
          subtitle="Business journeys"
          onPress={() => router.navigate('/trips')}
        />
        <Row
          icon="home-outline"
          title="Home office"
          subtitle="Days worked from home"
          onPress={() => router.navigate('/home-office')}
        />
      </RowGroup>
      <RowGroup title="Reports">
        <Row
          icon="pie-chart-outline"
          title="Taxes"
          subtitle="Reserve, profit and returns"
          onPress={() => router.navigate('/taxes')}
        />
        <Row
          icon="share-outline"
          title="Export"
          subtitle="Files for your accountant"
          onPress={() => router.navigate('/export')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="settings-outline"
          tone="neutral"
          title="Settings"
          subtitle="Your business and this app"
          onPress={() => router.navigate('/settings')}
        />
      </RowGroup>
    </Screen>
  );
}
