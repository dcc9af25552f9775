import { StyleSheet } from 'react-native';

import { useConfirm } from '@/components/confirm-dialog';
import { PAYMENT_METHOD_LABELS } from '@/components/form/payment-method-options';
import { Row, RowGroup } from '@/components/row';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { findVoidRefusal } from '@/domain/payments/payment-rules';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { voidPayment } from '../repositories/payments';
import { getPaymentLabel } from '../view/labels';

import type { DocumentDetail } from '../repositories/document-detail';
import type { Payment } from '@/domain/records/payment';
import type { ReactNode } from 'react';

export function PaymentsSection({ detail }: { detail: DocumentDetail }): ReactNode {
  const { summary, payments } = detail;
  const { store } = useRuntime();
  const confirm = useConfirm();
  const { formatDate, formatMoney } = useFormatter();
  const claim = { grossMinor: summary.totalMinor, isCancelled: summary.status === 'cancelled' };
  const canVoidAny = payments.some((payment) => findVoidRefusal(payment, payments, claim) === null);

  async function confirmVoid(payment: Payment): Promise<void> {
    const refusal = findVoidRefusal(payment, payments, claim);
    if (refusal !== null) return showToast(refusal, { tone: 'danger' });
    const cashNote = payment.method === 'cash' ? ' Its cashbook entry is removed.' : '';
    const isConfirmed = await confirm({
      title: `Void this ${getPaymentLabel(payment).toLowerCase()}?`,
      message: `Do this if it was recorded by mistake. It stays in the history but no longer counts.${cashNote}`,
      confirmLabel: 'Void',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) await store.write((tx) => voidPayment(tx, payment.id));
  }

  if (payments.length === 0) return null;
  return (
    <RowGroup
      title="Payments"
      footnote={canVoidAny ? 'Tap a mistaken entry to void it.' : undefined}
    >
      {payments.map((payment) => {
        const isVoided = payment.voidedAt !== null;
        const details = [
          formatDate(payment.date),
          payment.method && PAYMENT_METHOD_LABELS[payment.method],
          summary.exchangeRate !== null && formatMoney(payment.homeAmountMinor),
          isVoided && 'Voided',
        ];
        return (
          <Row
            key={payment.id}
            title={getPaymentLabel(payment)}
            subtitle={details.filter(Boolean).join(' · ')}
            onPress={isVoided ? undefined : () => confirmVoid(payment)}
            trailing={
              <Text
                isTabular
                variant="strong"
                color={isVoided ? 'muted' : 'text'}
                style={isVoided && styles.voided}
              >
                {formatMoney(payment.amountMinor, summary.currency)}
              </Text>
            }
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
