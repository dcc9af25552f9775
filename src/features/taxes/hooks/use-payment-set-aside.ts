import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';

import {
  getPaymentSetAside,
  type PaymentSetAside,
  type PendingPayment,
} from '../repositories/payment-set-aside';

/** Returns what to put aside of a payment that is being entered, or null until that is known. */
export function usePaymentSetAside(pending: PendingPayment | null): PaymentSetAside | null {
  const today = useToday();
  const { data } = useLiveQuery(
    ['paymentSetAside', pending, today],
    async (db) => (pending === null ? null : getPaymentSetAside(db, pending, today)),
    { keepsPreviousData: true },
  );
  return data ?? null;
}
