import { useFormContext, useWatch } from 'react-hook-form';

import { RadioField } from '@/components/form/choice-fields';
import { PercentField, TextField } from '@/components/form/text-field';
import { getTaxLabel } from '@/domain/countries';

import type { TaxModeFormValues } from '../validation/tax-mode-form';
import type { ReactNode } from 'react';

export function TaxModeFields({ country }: { country: string }): ReactNode {
  const { control } = useFormContext<TaxModeFormValues>();
  const taxMode = useWatch({ control, name: 'taxMode' });
  const taxLabel = getTaxLabel(country, 'middle');
  return (
    <>
      <RadioField
        control={control}
        name="taxMode"
        label="Tax mode"
        options={[
          { value: 'regular', label: 'Regular', description: `I add ${taxLabel} to my invoices.` },
          { value: 'exempt', label: 'Exempt', description: `I charge no ${taxLabel}.` },
        ]}
      />
      {taxMode === 'regular' && (
        <PercentField
          control={control}
          name="defaultVatRateE3"
          label={`Default ${taxLabel} rate`}
          hint="Each item can have its own rate."
        />
      )}
    </>
  );
}

export function ExemptionNoteField(): ReactNode {
  const { control } = useFormContext<TaxModeFormValues>();
  return (
    <TextField
      multiline
      control={control}
      name="exemptionNote"
      label="Exemption note"
      hint="Printed on every exempt invoice."
    />
  );
}
