import Constants from 'expo-constants';

import { AppMark } from '@/components/app-mark';
import { VStack } from '@/components/flex';
import { RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { getTaxLabel } from '@/domain/countries';
import { getTaxYear } from '@/domain/dates';
import { previewNextNumber } from '@/features/documents/repositories/numbering';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { AppearanceRow } from '../components/appearance-row';
import { LinkRow } from '../components/link-row';

import type { Profile } from '@/domain/records/profile';
import type { ReactNode } from 'react';

function summariseBankDetails({ iban, paymentDetails }: Profile): string {
  if (iban !== '') return `…${iban.slice(-4)}`;
  return paymentDetails === '' ? 'None' : 'Added';
}

export function SettingsScreen(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const { formatPercent } = useFormatter();
  const { data: nextNumber } = useLiveQuery(['settings', 'next-number', today], (db) =>
    previewNextNumber(db, today),
  );

  return (
    <Screen title="Settings">
      <RowGroup title="Business">
        <LinkRow
          href="/settings/business"
          icon="business-outline"
          title="Business profile"
          subtitle={profile.name}
        />
        <LinkRow
          href="/settings/logo"
          icon="image-outline"
          title="Logo"
          value={profile.documentStyle.logoFileId === null ? 'None' : 'Added'}
        />
        <LinkRow
          href="/settings/bank"
          icon="card-outline"
          title="Bank details"
          value={summariseBankDetails(profile)}
        />
        <LinkRow
          href="/settings/currency"
          icon="cash-outline"
          title="Home currency"
          value={profile.currency}
        />
      </RowGroup>
      <RowGroup title="Documents">
        <LinkRow href="/settings/templates" icon="color-palette-outline" title="Templates" />
        <LinkRow
          href="/settings/numbering"
          icon="list-outline"
          title="Numbering"
          value={nextNumber?.number}
        />
        <LinkRow href="/settings/defaults" icon="time-outline" title="Terms and language" />
      </RowGroup>
      <RowGroup title="Tax">
        <LinkRow
          href="/settings/tax-mode"
          icon="receipt-outline"
          title={`${getTaxLabel(profile.address.country)} on invoices`}
          value={profile.taxMode === 'exempt' ? 'Exempt' : formatPercent(profile.defaultVatRateE3)}
        />
        <LinkRow href="/taxes/settings" icon="calendar-outline" title="Tax year and returns" />
        <LinkRow
          href={`/edit-tax-rates?year=${getTaxYear(today, profile.taxYearStart)}`}
          icon="calculator-outline"
          title="Tax rates"
        />
      </RowGroup>
      <RowGroup title="App">
        <LinkRow href="/settings/account" icon="cloud-outline" title="Account and sync" />
        <LinkRow href="/settings/lock" icon="finger-print-outline" title="Biometric lock" />
        <AppearanceRow />
      </RowGroup>
      <RowGroup>
        <LinkRow
          href="/settings/delete-data"
          icon="trash-outline"
          tone="danger"
          title="Delete all data"
        />
      </RowGroup>
      <VStack align="center" gap="sm">
        <AppMark size={36} />
        <Text variant="caption" color="muted">
          Billwren {Constants.expoConfig?.version}
        </Text>
      </VStack>
    </Screen>
  );
}
