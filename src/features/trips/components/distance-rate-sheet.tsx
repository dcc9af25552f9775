import { z } from 'zod';

import { FormSheet } from '@/components/form/form-sheet';
import { MoneyField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { createDistanceRateField } from '@/domain/validation/distance-rate-field';
import { formatUnitPriceField } from '@/domain/validation/number-fields';
import { updateTaxRates } from '@/features/taxes/repositories/tax-settings';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { formatDistance, RATE_LABELS } from './distance-labels';

import type { Formatter } from '@/domain/formatter';
import type { TaxRates } from '@/domain/records/tax-settings';
import type { ReactNode } from 'react';

interface DistanceRateSheetProps {
  taxYear: number;
  rates: TaxRates;
  onClose(): void;
}

function describeRate(
  { secondDistanceTier, distanceUnit }: TaxRates,
  formatter: Formatter,
): string {
  if (secondDistanceTier === null) {
    return 'The flat rate your tax office allows for business driving.';
  }
  const distance = formatDistance(secondDistanceTier.aboveDistanceE3, distanceUnit, formatter);
  const secondRate = formatter.formatUnitPrice(secondDistanceTier.rateE4);
  return `For the first ${distance}. The ${secondRate} after that is set under Taxes, in Tax rates.`;
}

export function DistanceRateSheet({ taxYear, rates, onClose }: DistanceRateSheetProps): ReactNode {
  const { store } = useRuntime();
  const { taxYearStart } = useProfile();
  const formatter = useFormatter();
  const format = useFieldFormat();
  const form = useZodForm(z.object({ rate: createDistanceRateField(format) }), {
    rate: formatUnitPriceField(rates.distanceRateE4 || null, format),
  });
  return (
    <FormSheet
      title={`Trip rate ${formatTaxYear(taxYear, taxYearStart)}`}
      form={form}
      onSave={({ rate }) =>
        store.write((tx) => updateTaxRates(tx, taxYear, { distanceRateE4: rate }))
      }
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="rate"
        label={RATE_LABELS[rates.distanceUnit]}
        hint={describeRate(rates, formatter)}
      />
    </FormSheet>
  );
}
