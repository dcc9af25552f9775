import { showToast } from '@/components/toast';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { voidPayment } from '../repositories/payments';
import { getPaymentLabel } from '../view/labels';

import type { Payment } from '@/domain/records/payment';
import type { Transaction } from '@/storage/transaction';

type PaymentCommand = (tx: Transaction) => Promise<Payment>;

/** Returns a function that runs a command, then offers to undo the payment that it recorded. */
export function useSavePayment(currency: string): (command: PaymentCommand) => Promise<void> {
  const { store } = useRuntime();
  const { formatMoney } = useFormatter();
  return async (command) => {
    const payment = await store.write(command);
    const amount = formatMoney(Math.abs(payment.amountMinor), currency);
    showToast(`${getPaymentLabel(payment)} of ${amount} recorded`, {
      action: { label: 'Undo', onPress: () => store.write((tx) => voidPayment(tx, payment.id)) },
    });
  };
}
