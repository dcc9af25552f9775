import { negateAmount } from '@/domain/decimal';
import { useProfile } from '@/providers/profile-context';

import { CATEGORY_LABELS, getRevenueHint } from '../labels';
import { getDeductionHref, getExpensesHref, getRevenueHref } from '../routes';
import { FigureRow } from './figure-row';

import type { DateRange } from '@/domain/dates';
import type { ProfitAndLoss } from '@/domain/tax/profit-and-loss';
import type { ReactNode } from 'react';

interface ProfitRowsProps {
  range: DateRange;
  profitAndLoss: ProfitAndLoss;
  showsCategories?: boolean;
}

/** The lines that sum to the profit, each linked to its records. */
export function ProfitRows({ range, profitAndLoss, showsCategories }: ProfitRowsProps): ReactNode {
  const profile = useProfile();
  return (
    <>
      <FigureRow
        label="Revenue"
        hint={getRevenueHint(profile)}
        amountMinor={profitAndLoss.revenueMinor}
        href={getRevenueHref(range)}
      />
      <FigureRow
        label="Expenses"
        amountMinor={negateAmount(profitAndLoss.expensesMinor)}
        href={getExpensesHref(range)}
      />
      {showsCategories &&
        profitAndLoss.expenses.map(({ category, netMinor }) => (
          <FigureRow
            key={category}
            variant="detail"
            label={CATEGORY_LABELS[category]}
            amountMinor={negateAmount(netMinor)}
            href={getExpensesHref(range, category)}
          />
        ))}
      <FigureRow
        label="Trip deduction"
        amountMinor={negateAmount(profitAndLoss.tripsMinor)}
        href={getDeductionHref(range, 'trips')}
      />
      <FigureRow
        label="Home-office deduction"
        amountMinor={negateAmount(profitAndLoss.homeOfficeMinor)}
        href={getDeductionHref(range, 'home-office')}
      />
    </>
  );
}
