import { RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';

import { LinkRow } from '../components/link-row';

import type { ReactNode } from 'react';

export function MoreScreen(): ReactNode {
  return (
    <Screen title="More">
      <RowGroup>
        <LinkRow
          icon="pricetags-outline"
          title="Catalog"
          subtitle="Your products and services"
          href="/catalog"
        />
      </RowGroup>
      <RowGroup title="Books">
        <LinkRow
          icon="receipt-outline"
          title="Expenses"
          subtitle="Purchases and receipts"
          href="/expenses"
        />
        <LinkRow
          icon="wallet-outline"
          title="Cashbook"
          subtitle="Cash in and out"
          href="/cashbook"
        />
        <LinkRow icon="car-outline" title="Trips" subtitle="Business journeys" href="/trips" />
        <LinkRow
          icon="home-outline"
          title="Home office"
          subtitle="Days worked from home"
          href="/home-office"
        />
      </RowGroup>
      <RowGroup title="Reports">
        <LinkRow
          icon="pie-chart-outline"
          title="Taxes"
          subtitle="Reserve, profit and returns"
          href="/taxes"
        />
        <LinkRow
          icon="share-outline"
          title="Export"
          subtitle="Files for your accountant"
          href="/export"
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon="settings-outline"
          tone="neutral"
          title="Settings"
          subtitle="Your business and this app"
          href="/settings"
        />
      </RowGroup>
    </Screen>
  );
}
