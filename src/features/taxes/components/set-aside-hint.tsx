import { Banner } from '@/components/banner';
import { getTaxLabel } from '@/domain/countries';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';

import type { PaymentSetAside } from '../repositories/payment-set-aside';
import type { ReactNode } from 'react';

export function SetAsideHint({ setAside }: { setAside: PaymentSetAside | null }): ReactNode {
  const { formatMoney } = useFormatter();
  const taxLabel = getTaxLabel(useProfile().address.country, 'middle');
  if (setAside === null) return null;

  const { salesTaxMinor, profitTaxMinor, totalMinor, needsOpeningProfit } = setAside;
  const caveat = needsOpeningProfit
    ? ' That may be too little until you enter your opening profit on the dashboard.'
    : '';
  if (totalMinor === 0) {
    return (
      <Banner
        icon="shield-checkmark-outline"
        title="Nothing to put aside"
        message={`This payment adds nothing to your tax reserve.${caveat}`}
      />
    );
  }
  const parts = [
    salesTaxMinor > 0 && `${formatMoney(salesTaxMinor)} for ${taxLabel}`,
    profitTaxMinor > 0 && `${formatMoney(profitTaxMinor)} for tax on your profit`,
  ];
  return (
    <Banner
      icon="shield-checkmark-outline"
      title={`Put aside ${formatMoney(totalMinor)} of this payment`}
      message={`${parts.filter(Boolean).join(' and ')}.${caveat}`}
    />
  );
}
