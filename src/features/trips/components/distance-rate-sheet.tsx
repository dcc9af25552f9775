import { z } from 'zod';

import { FormSheet } from '@/components/form/form-sheet';
import { MoneyField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { createUnitPriceField, formatUnitPriceField } from '@/domain/validation/number-fields';
import { updateTaxRates } from '@/features/taxes/repositories/tax-settings';
import { useRuntime } from '@/providers/runtime-context';

import { RATE_LABELS } from './distance-labels';

import type { TaxRates } from '@/domain/records/tax-settings';
import type { ReactNode } from 'react';

interface DistanceRateSheetProps {
  taxYear: number;
  rates: TaxRates;
  onClose(): void;
}

export function DistanceRateSheet({ taxYear, rates, onClose }: DistanceRateSheetProps): ReactNode {
  const { store } = useRuntime();
  const format = useFieldFormat();
  const form = useZodForm(
    z.object({ rate: createUnitPriceField(format, { requiredMessage: 'Enter the rate.' }) }),
    {
      rate: formatUnitPriceField(rates.distanceRateE4 || null, format),
    },
  );
  return (
    <FormSheet
      title="Trip rate"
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
        hint="The flat rate your tax office allows for business driving."
      />
    </FormSheet>
  );
}
