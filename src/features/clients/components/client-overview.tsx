import { router } from 'expo-router';
import { Linking } from 'react-native';

import { AmountRow } from '@/components/amount-row';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { LANGUAGE_OPTIONS } from '@/components/form/region-options';
import { Row, RowGroup, type RowProps } from '@/components/row';
import { SectionHeading } from '@/components/section';
import { formatAddressLines } from '@/domain/address';
import { TAX_TREATMENT_LABELS } from '@/domain/documents/tax-treatment';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { restoreClient } from '../repositories/client-commands';

import type { ClientWithBalance } from '../repositories/client-queries';
import type { Client } from '@/domain/records/client';
import type { ReactNode } from 'react';

function describeDefaults({ language, currency, paymentTermDays, taxTreatment }: Client): string {
  return [
    LANGUAGE_OPTIONS.find((option) => option.value === language)?.label,
    currency,
    paymentTermDays !== null && `${paymentTermDays}-day term`,
    taxTreatment && TAX_TREATMENT_LABELS[taxTreatment],
  ]
    .filter(Boolean)
    .join(' · ');
}

function listContactRows(client: Client): RowProps[] {
  const { address, email, phone } = client;
  const rows: RowProps[] = [
    {
      icon: 'location-outline',
      subtitle: 'Address',
      title: formatAddressLines(address, { language: 'en', homeCountry: null }).join(', '),
    },
    {
      icon: 'mail-outline',
      subtitle: 'E-mail',
      title: email,
      onPress: () =>
        Linking.openURL(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),
    },
    {
      icon: 'call-outline',
      subtitle: 'Phone',
      title: phone,
      // The trunk prefix in "+44 (0)20" is not dialled.
      onPress: () => Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`),
    },
    { icon: 'id-card-outline', subtitle: 'VAT ID', title: client.vatId },
    { icon: 'id-card-outline', subtitle: 'Tax ID', title: client.taxId },
    { icon: 'options-outline', subtitle: 'For new documents', title: describeDefaults(client) },
  ];
  return rows.filter((row) => row.title !== '');
}

/** Everything on the client's screen above the list of documents. */
export function ClientOverview({ client }: { client: ClientWithBalance }): ReactNode {
  const { store } = useRuntime();
  const { formatMoney } = useFormatter();
  const { unpaidMinor, overdueCount, overdueMinor } = client.receivables;

  function openEditor(type: 'invoice' | 'estimate'): void {
    router.navigate({ pathname: '/edit-document', params: { type, clientId: client.id } });
  }

  return (
    <>
      <Card>
        <AmountRow label="Open balance" value={formatMoney(unpaidMinor)} variant="total" />
        {overdueCount > 0 && (
          <AmountRow label="Of which overdue" value={formatMoney(overdueMinor)} color="danger" />
        )}
      </Card>
      {client.archivedAt === null ? (
        <Columns>
          <Button label="New invoice" isCompact onPress={() => openEditor('invoice')} />
          <Button
            label="New estimate"
            isCompact
            variant="secondary"
            onPress={() => openEditor('estimate')}
          />
        </Columns>
      ) : (
        <Banner
          tone="neutral"
          icon="archive-outline"
          message="This client is archived, and is not offered for new documents."
          action={{
            label: 'Restore',
            onPress: () => store.write((tx) => restoreClient(tx, client.id)),
          }}
        />
      )}
      <RowGroup>
        {listContactRows(client).map((row) => (
          <Row key={row.subtitle} {...row} />
        ))}
      </RowGroup>
      <SectionHeading title="Documents" />
    </>
  );
}
