import { Banner } from '@/components/banner';
import { getLatestPaymentMethod } from '@/domain/payments/clearing';

import { PaymentEffect } from './payment-effect';
import { PaymentEntrySheet } from './payment-entry-sheet';
import { useSavePayment } from '../hooks/use-save-payment';
import { recordPayment, recordRefund } from '../repositories/payments';

import type { InvoiceSheetProps } from './invoice-caption';
import type { Payment } from '@/domain/records/payment';
import type { ReactNode } from 'react';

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
      onSave={(entry) => savePayment((tx) => recordRefund(tx, invoice.id, entry))}
      onClose={onClose}
      renderEffect={() =>
        overpaidMinor === 0 && (
          <Banner message="What you refund is open again. If it is no longer owed, cancel the invoice instead." />
        )
      }
    />
  );
}
