import { StyleSheet } from 'react-native';

import { AmountRow } from '@/components/amount-row';
import { VStack } from '@/components/flex';
import { SetAsideHint } from '@/features/taxes/components/set-aside-hint';
import { usePaymentSetAside } from '@/features/taxes/hooks/use-payment-set-aside';
import { useFormatter } from '@/providers/use-formatter';

import type { PaymentEntry } from '@/domain/payments/payment-rules';
import type { DocumentSummary } from '@/storage/schema/document-summaries';
import type { ReactNode } from 'react';

interface PaymentEffectProps {
  invoice: DocumentSummary;
  entry: PaymentEntry | null;
}

/** What a payment that is being entered leaves open, and how much of it belongs in the reserve. */
export function PaymentEffect({ invoice, entry }: PaymentEffectProps): ReactNode {
  const { formatMoney } = useFormatter();
  const payment =
    entry !== null && entry.amountMinor <= invoice.openMinor
      ? {
          invoiceId: invoice.id,
          date: entry.date,
          amountMinor: entry.amountMinor,
          homeAmountMinor: entry.homeAmountMinor ?? entry.amountMinor,
        }
      : null;
  const setAside = usePaymentSetAside(payment);

  return (
    <VStack style={styles.container}>
      <AmountRow
        label={payment ? 'Open after this payment' : 'Open now'}
        value={formatMoney(invoice.openMinor - (payment?.amountMinor ?? 0), invoice.currency)}
      />
      <SetAsideHint setAside={setAside} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  // Reserves the hint's height, so that the sheet's fields do not move while the user types.
  container: { minHeight: 118 },
});
