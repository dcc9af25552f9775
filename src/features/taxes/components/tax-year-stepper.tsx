import { getTaxYearRange } from '@/domain/dates';
import { formatDateRange } from '@/domain/periods';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';

import { PeriodStepper } from './period-stepper';

import type { ReactNode } from 'react';

interface TaxYearStepperProps {
  taxYear: number;
  maxYear: number;
  onChange(taxYear: number): void;
}

export function TaxYearStepper({ taxYear, maxYear, onChange }: TaxYearStepperProps): ReactNode {
  const { taxYearStart } = useProfile();
  const formatter = useFormatter();
  return (
    <PeriodStepper
      unit="year"
      title={formatTaxYear(taxYear, taxYearStart)}
      subtitle={formatDateRange(getTaxYearRange(taxYear, taxYearStart), formatter)}
      onPrevious={() => onChange(taxYear - 1)}
      onNext={taxYear < maxYear ? () => onChange(taxYear + 1) : undefined}
    />
  );
}
