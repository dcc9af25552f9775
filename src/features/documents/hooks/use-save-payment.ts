import { showToast } from '@/components/toast';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { voidPayment } from '../repositories/payments';
import { getPaymentLabel } from '../view/labels';

import type { Payment } from '@/domain/records/payment';
import type { Transaction } from '@/storage/transaction';

type PaymentCommand = (tx: Transaction) => Promise<Payment | [Payment, Payment]>;

/** Voids the latest entry first, because it can depend on an earlier one. */
async function voidEntries(tx: Transaction, entries: Payment[]): Promise<void> {
  for (const { id } of [...entries].reverse()) await voidPayment(tx, id);
}

/** Returns a function that runs a command, then offers to undo the entries that it recorded. */
export function useSavePayment(currency: string): (command: PaymentCommand) => Promise<void> {
  const { store } = useRuntime();
  const { formatMoney } = useFormatter();
  return async (command) => {
    const result = await store.write(command);
    const payment = Array.isArray(result) ? result[0] : result;
    const amount = formatMoney(Math.abs(payment.amountMinor), currency);
    showToast(`${getPaymentLabel(payment)} of ${amount} recorded`, {
      action: {
        label: 'Undo',
        onPress: () => store.write((tx) => voidEntries(tx, [result].flat())),
      },
    });
  };
}
