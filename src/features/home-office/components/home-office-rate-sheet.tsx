import { z } from 'zod';

import { FormSheet } from '@/components/form/form-sheet';
import { MoneyField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { createMoneyField, formatMoneyField } from '@/domain/validation/number-fields';
import { createOptionalField } from '@/domain/validation/text-fields';
import { updateTaxRates } from '@/features/taxes/repositories/tax-settings';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';

import type { TaxRates } from '@/domain/records/tax-settings';
import type { ReactNode } from 'react';

interface HomeOfficeRateSheetProps {
  taxYear: number;
  rates: TaxRates;
  onClose(): void;
}

export function HomeOfficeRateSheet({
  taxYear,
  rates,
  onClose,
}: HomeOfficeRateSheetProps): ReactNode {
  const { store } = useRuntime();
  const yearLabel = formatTaxYear(taxYear, useProfile().taxYearStart);
  const format = useFieldFormat();
  const schema = z.object({
    dailyRate: createMoneyField(format),
    cap: createOptionalField(createMoneyField(format, { sign: 'positive' })),
  });
  const form = useZodForm(schema, {
    dailyRate: formatMoneyField(rates.homeOfficeDailyRateMinor || null, format),
    cap: formatMoneyField(rates.homeOfficeCapMinor || null, format),
  });

  function saveRates({ dailyRate, cap }: z.output<typeof schema>): Promise<void> {
    return store.write((tx) =>
      updateTaxRates(tx, taxYear, { homeOfficeDailyRateMinor: dailyRate, homeOfficeCapMinor: cap }),
    );
  }

  return (
    <FormSheet title={`Home office ${yearLabel}`} form={form} onSave={saveRates} onClose={onClose}>
      <MoneyField
        control={form.control}
        name="dailyRate"
        label="Rate per day"
        hint="If your allowance is monthly or yearly, divide it by the days you work from home."
      />
      <MoneyField
        control={form.control}
        name="cap"
        label="Yearly cap"
        hint="Leave it empty if there is none."
      />
    </FormSheet>
  );
}
