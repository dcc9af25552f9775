import { useConfirm } from '@/components/confirm-dialog';
import { CashShortfallError } from '@/domain/cash/shortfall';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import {
  saveExpense,
  saveExpenseWithDeposit,
  type ExpenseInput,
} from '../repositories/expense-commands';

/**
 * Returns a function that saves an expense. When the cash rule refuses it, the function offers an
 * owner's deposit, and resolves to false if the user declines.
 */
export function useSaveExpense(): (input: ExpenseInput) => Promise<boolean> {
  const { store } = useRuntime();
  const { formatMoney, formatDate } = useFormatter();
  const confirm = useConfirm();

  async function offerDeposit(
    input: ExpenseInput,
    { shortfall, requiredMinor }: CashShortfallError,
  ): Promise<boolean> {
    const laterDaysText = requiredMinor > shortfall.shortfallMinor ? ', and more after that' : '';
    const isAccepted = await confirm({
      title: 'Not enough cash',
      message:
        `Your cash balance would be ${formatMoney(shortfall.shortfallMinor)} short on ` +
        `${formatDate(shortfall.date)}${laterDaysText}. If you used your own money, record ` +
        `${formatMoney(requiredMinor)} of it as cash in together with this expense.`,
      confirmLabel: 'Add my money and save',
      cancelLabel: 'Keep editing',
    });
    if (isAccepted) await store.write((tx) => saveExpenseWithDeposit(tx, input, requiredMinor));
    return isAccepted;
  }

  return async (input) => {
    try {
      await store.write((tx) => saveExpense(tx, input));
      return true;
    } catch (error) {
      if (error instanceof CashShortfallError) return offerDeposit(input, error);
      throw error;
    }
  };
}
