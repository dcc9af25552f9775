import { COST_CATEGORIES, sumAccount, type CostCategory, type LedgerTotal } from './ledger';

export interface DeductionAmounts {
  tripsMinor: number;
  homeOfficeMinor: number;
}

export interface ProfitAndLoss extends DeductionAmounts {
  revenueMinor: number;
  /** The categories that have records. */
  expenses: { category: CostCategory; netMinor: number }[];
  expensesMinor: number;
  profitMinor: number;
}

export function calculateProfitAndLoss(
  totals: readonly LedgerTotal[],
  { tripsMinor, homeOfficeMinor }: DeductionAmounts,
): ProfitAndLoss {
  const revenueMinor = sumAccount(totals, 'paid', 'netMinor');
  const expensesMinor = sumAccount(totals, 'expense', 'netMinor');
  const expenses = COST_CATEGORIES.flatMap((category) => {
    const total = totals.find((candidate) => candidate.category === category);
    return total ? [{ category, netMinor: total.netMinor }] : [];
  });
  const profitMinor = revenueMinor - expensesMinor - tripsMinor - homeOfficeMinor;
  return { revenueMinor, expenses, expensesMinor, tripsMinor, homeOfficeMinor, profitMinor };
}
