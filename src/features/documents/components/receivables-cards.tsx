import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { Text } from '@/components/text';
import { formatCount } from '@/domain/plural';
import { useFormatter } from '@/providers/use-formatter';
import { spacing } from '@/theme/metrics';

import { openInvoiceList } from '../routes';

import type { Receivables } from '../repositories/receivables';
import type { ReactNode } from 'react';

/** The width of a tabular digit in the `title` text variant. */
const DIGIT_WIDTH = 12;

interface ReceivablesCardProps {
  status: 'unpaid' | 'overdue';
  invoiceCount: number;
  amountMinor: number;
}

function ReceivablesCard({ status, invoiceCount, amountMinor }: ReceivablesCardProps): ReactNode {
  const { formatMoney } = useFormatter();
  const title = status === 'unpaid' ? 'Open' : 'Overdue';
  const amountText = formatMoney(amountMinor);
  const countText = formatCount(invoiceCount, 'invoice');
  const color = status === 'overdue' && invoiceCount > 0 ? 'danger' : 'text';
  return (
    <Card
      aria-label={`${title} ${amountText}, ${countText}`}
      onPress={() => openInvoiceList(status)}
      style={styles.card}
    >
      <Text variant="label" color={color}>
        {title}
      </Text>
      <Text isTabular adjustsFontSizeToFit numberOfLines={1} variant="title" color={color}>
        {amountText}
      </Text>
      <Text variant="caption" color="muted">
        {countText}
      </Text>
    </Card>
  );
}

export function ReceivablesCards({ receivables }: { receivables: Receivables }): ReactNode {
  const { unpaidCount, unpaidMinor, overdueCount, overdueMinor } = receivables;
  const { formatMoney } = useFormatter();
  return (
    <Columns minWidth={formatMoney(unpaidMinor).length * DIGIT_WIDTH + 2 * spacing.lg}>
      <ReceivablesCard status="unpaid" invoiceCount={unpaidCount} amountMinor={unpaidMinor} />
      <ReceivablesCard status="overdue" invoiceCount={overdueCount} amountMinor={overdueMinor} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md },
});
