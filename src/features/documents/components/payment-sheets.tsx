import { useState, type ReactNode } from 'react';

import { Card } from '@/components/card';
import { SwitchRow } from '@/components/switch-row';
import { getLatestPaymentMethod } from '@/domain/payments/clearing';

import { PaymentEffect } from './payment-effect';
import { PaymentEntrySheet } from './payment-entry-sheet';
import { useSavePayment } from '../hooks/use-save-payment';
import { recordPayment, recordRefund, refundAndWriteOff } from '../repositories/payments';

import type { InvoiceSheetProps } from './invoice-caption';
import type { Payment } from '@/domain/records/payment';

export function PaymentSheet({ invoice, onClose }: InvoiceSheetProps): ReactNode {
  const savePayment = useSavePayment(invoice.currency);
  return (
    <PaymentEntrySheet
      title="Record payment"
      saveLabel="Save payment"
      homeAmountLabel="Received in"
      invoice={invoice}
      defaultEntry={{ amountMinor: invoice.openMinor, method: 'bank' }}
      onSave={(entry) => savePayment((tx) => recordPayment(tx, invoice.id, entry))}
      onClose={onClose}
      renderEffect={(entry) => <PaymentEffect invoice={invoice} entry={entry} />}
    />
  );
}

export function RefundSheet({
  invoice,
  payments,
  onClose,
}: InvoiceSheetProps & { payments: Payment[] }): ReactNode {
  const savePayment = useSavePayment(invoice.currency);
  const { receivedMinor, overpaidMinor } = invoice;
  const [isStillOwed, setIsStillOwed] = useState(true);
  const saveRefund = isStillOwed ? recordRefund : refundAndWriteOff;
  return (
    <PaymentEntrySheet
      title="Record refund"
      saveLabel="Save refund"
      homeAmountLabel="Paid out in"
      invoice={invoice}
      defaultEntry={{
        amountMinor: overpaidMinor > 0 ? Math.min(overpaidMinor, receivedMinor) : receivedMinor,
        method: getLatestPaymentMethod(payments),
      }}
      onSave={(entry) => savePayment((tx) => saveRefund(tx, invoice.id, entry))}
      onClose={onClose}
      renderEffect={() =>
        overpaidMinor === 0 && (
          <Card isFlush>
            <SwitchRow
              title="The client still owes this"
              subtitle={
                isStillOwed ? 'What you refund is open again.' : 'What you refund is written off.'
              }
              value={isStillOwed}
              onChange={setIsStillOwed}
            />
          </Card>
        )
      }
    />
  );
}
