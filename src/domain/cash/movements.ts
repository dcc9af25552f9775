import type { IsoDate } from '../dates';
import type { CashEntry } from '../records/cash-entry';
import type { Expense } from '../records/expense';
import type { Payment } from '../records/payment';

/** One line of the cashbook, derived from the record that moved the cash. */
export interface CashMovement {
  sourceEntity: 'cashEntry' | 'payment' | 'expense';
  sourceId: string;
  /** Set for a payment or refund. */
  invoiceId: string | null;
  date: IsoDate;
  direction: CashEntry['direction'];
  /** In the home currency. Negative for cash out. */
  changeMinor: number;
  /** A cash entry's description or an expense's vendor. Empty for a payment. */
  description: string;
  createdAt: number;
}

function createMovement(
  source: CashEntry | Payment | Expense,
  details: Pick<CashMovement, 'sourceEntity' | 'invoiceId' | 'changeMinor' | 'description'>,
): CashMovement | null {
  if (details.changeMinor === 0) return null;
  return {
    ...details,
    sourceId: source.id,
    date: source.date,
    direction: details.changeMinor > 0 ? 'in' : 'out',
    createdAt: source.createdAt,
  };
}

export function getCashEntryMovement(entry: CashEntry): CashMovement | null {
  return createMovement(entry, {
    sourceEntity: 'cashEntry',
    invoiceId: null,
    changeMinor: entry.direction === 'in' ? entry.amountMinor : -entry.amountMinor,
    description: entry.description,
  });
}

/** Returns null when `payment` is voided or its method is not cash. */
export function getPaymentMovement(payment: Payment): CashMovement | null {
  if (payment.method !== 'cash' || payment.voidedAt !== null) return null;
  return createMovement(payment, {
    sourceEntity: 'payment',
    invoiceId: payment.invoiceId,
    changeMinor: payment.homeAmountMinor,
    description: '',
  });
}

/** Returns null when the method of `expense` is not cash. */
export function getExpenseMovement(expense: Expense): CashMovement | null {
  if (expense.method !== 'cash') return null;
  return createMovement(expense, {
    sourceEntity: 'expense',
    invoiceId: null,
    changeMinor: -(expense.netMinor + expense.vatMinor),
    description: expense.vendor,
  });
}
