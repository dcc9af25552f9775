import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { HStack, VStack } from '@/components/flex';
import { IconTile } from '@/components/icon';
import { QueryView } from '@/components/query-view';
import { Text } from '@/components/text';
import { useFormatter } from '@/providers/use-formatter';

import { useReceivables } from '../hooks/use-receivables';
import { openInvoiceList } from '../routes';

import type { ReactNode } from 'react';

const CARD_APPEARANCES = {
  unpaid: { title: 'Open', icon: 'time-outline', tone: 'warning', amountColor: 'text' },
  overdue: {
    title: 'Overdue',
    icon: 'alert-circle-outline',
    tone: 'danger',
    amountColor: 'danger',
  },
} as const;

interface ReceivablesCardProps {
  status: keyof typeof CARD_APPEARANCES;
  invoiceCount: number;
  amountMinor: number;
}

function ReceivablesCard({ status, invoiceCount, amountMinor }: ReceivablesCardProps): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  const { title, icon, tone, amountColor } = CARD_APPEARANCES[status];
  const amountText = formatMoney(amountMinor);
  const countText = invoiceCount === 1 ? '1 invoice' : `${formatNumber(invoiceCount)} invoices`;
  const hasInvoices = invoiceCount > 0;
  return (
    <Card
      aria-label={`${title} ${amountText}, ${countText}`}
      onPress={() => openInvoiceList(status)}
    >
      <HStack gap="sm">
        <IconTile name={icon} tone={hasInvoices ? tone : 'neutral'} size={26} />
        <Text variant="label" color="muted">
          {title}
        </Text>
      </HStack>
      <VStack gap="none">
        <Text
          isTabular
          adjustsFontSizeToFit
          numberOfLines={1}
          variant="title"
          color={hasInvoices ? amountColor : 'text'}
        >
          {amountText}
        </Text>
        <Text variant="caption" color="muted">
          {countText}
        </Text>
      </VStack>
    </Card>
  );
}

export function ReceivablesCards(): ReactNode {
  return (
    <QueryView query={useReceivables()}>
      {({ unpaidCount, unpaidMinor, overdueCount, overdueMinor }) => (
        <Columns>
          <ReceivablesCard status="unpaid" invoiceCount={unpaidCount} amountMinor={unpaidMinor} />
          <ReceivablesCard
            status="overdue"
            invoiceCount={overdueCount}
            amountMinor={overdueMinor}
          />
        </Columns>
      )}
    </QueryView>
  );
}
