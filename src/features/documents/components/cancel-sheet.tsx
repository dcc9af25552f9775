import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { OptionRow } from '@/components/picker-sheet';
import { RowGroup } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { getLatestPaymentMethod } from '@/domain/payments/clearing';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { InvoiceCaption, type InvoiceSheetProps } from './invoice-caption';
import { RefundMethodField } from './refund-method-field';
import { cancelAndReissueInvoice, cancelInvoice } from '../repositories/cancellation';
import { openDocument, openDraftEditor } from '../routes';

import type { Payment } from '@/domain/records/payment';

export function CancelSheet({
  invoice,
  payments,
  onClose,
}: InvoiceSheetProps & { payments: Payment[] }): ReactNode {
  const { store } = useRuntime();
  const { formatMoney } = useFormatter();
  const [mode, setMode] = useState<'reissue' | 'cancel'>('reissue');
  const [refundMethod, setRefundMethod] = useState(getLatestPaymentMethod(payments));
  const hasMoney = invoice.receivedMinor > 0;
  const receivedText = formatMoney(invoice.receivedMinor, invoice.currency);

  const options = [
    {
      value: 'reissue',
      label: 'Replace it with a new invoice',
      description: hasMoney
        ? `You correct a copy. Finalising it cancels this invoice and moves the ${receivedText} over.`
        : 'This invoice is cancelled now, and a copy opens for you to correct.',
    },
    {
      value: 'cancel',
      label: 'Only cancel it',
      description: hasMoney
        ? `Nothing is owed any more, and the ${receivedText} goes back to your client.`
        : 'Nothing is owed any more.',
    },
  ] as const;

  async function saveReissue(): Promise<void> {
    const draft = await store.write((tx) => cancelAndReissueInvoice(tx, invoice.id));
    onClose();
    openDraftEditor(draft.id);
  }

  async function saveCancellation(): Promise<void> {
    const cancellation = await store.write((tx) => cancelInvoice(tx, invoice.id, { refundMethod }));
    onClose();
    openDocument(cancellation.id);
  }

  const confirmation =
    mode === 'reissue'
      ? { label: 'Cancel and reissue', onPress: saveReissue }
      : { label: hasMoney ? 'Refund and cancel' : 'Cancel invoice', onPress: saveCancellation };

  return (
    <Sheet
      title="Cancel invoice"
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" {...confirmation} />
          <Button variant="neutral" label="Keep invoice" onPress={onClose} />
        </>
      }
    >
      <InvoiceCaption invoice={invoice} />
      <View role="radiogroup" aria-label="What happens next">
        <RowGroup footnote="A cancellation document reverses the invoice. Both stay in your books, and this cannot be undone.">
          {options.map((option) => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === mode}
              onPress={() => setMode(option.value)}
            />
          ))}
        </RowGroup>
      </View>
      {hasMoney && mode === 'cancel' && (
        <RefundMethodField
          amountText={receivedText}
          value={refundMethod}
          onChange={setRefundMethod}
        />
      )}
    </Sheet>
  );
}
