import { PAYMENT_METHOD_LABELS } from '@/components/form/payment-method-options';

import type { PaymentMethod } from '@/domain/records/fields';
import type { LedgerSourceKind } from '@/domain/tax/ledger';

export const SOURCE_LABELS: Record<LedgerSourceKind, string> = {
  invoice: 'Invoice',
  cancellation: 'Cancellation',
  bad_debt: 'Write-off',
  payment: 'Payment',
  refund: 'Refund',
  transfer: 'Moved payment',
  bank_fee: 'Kept by bank',
  expense: 'Expense',
};

export function getMethodLabel(method: PaymentMethod | null): string | null {
  return method && PAYMENT_METHOD_LABELS[method];
}
