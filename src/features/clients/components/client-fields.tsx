import { useWatch } from 'react-hook-form';

import { Columns } from '@/components/columns';
import { AddressFields } from '@/components/form/address-fields';
import { CURRENCY_OPTIONS, LANGUAGE_OPTIONS } from '@/components/form/region-options';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { SectionHeading } from '@/components/section';
import { TAX_TREATMENT_LABELS } from '@/domain/documents/tax-treatment';
import { useProfile } from '@/providers/profile-context';

import { TAX_TREATMENT_OPTIONS } from './tax-treatment-options';
import { getTaxTreatmentHint, suggestLanguage } from '../validation/country-suggestions';

import type { ClientInput } from '../repositories/client-commands';
import type { ClientFormValues } from '../validation/client-form';
import type { ZodForm } from '@/components/form/use-zod-form';
import type { Option } from '@/components/option';
import type { ReactNode } from 'react';

function buildDefaultOption(valueLabel: string | undefined): Option<null> {
  return { value: null, label: `Default (${valueLabel})` };
}

export function ClientFields({
  form,
}: {
  form: ZodForm<ClientFormValues, ClientInput>;
}): ReactNode {
  const { control } = form;
  const profile = useProfile();
  const country = useWatch({ control, name: 'address.country' });
  const defaultLanguage = LANGUAGE_OPTIONS.find(({ value }) => value === profile.language);

  /** Follows the country until the user chooses another language. */
  function updateLanguage(nextCountry: string): void {
    if (form.getValues('language') !== suggestLanguage(country, profile)) return;
    form.setValue('language', suggestLanguage(nextCountry, profile));
  }

  return (
    <>
      <TextField control={control} name="name" label="Name" kind="name" />
      <AddressFields control={control} onCountryChange={updateLanguage} />
      <TextField control={control} name="email" label="E-mail" kind="email" />
      <TextField control={control} name="phone" label="Phone" kind="phone" />
      <Columns>
        <TextField control={control} name="vatId" label="VAT ID" kind="code" />
        <TextField control={control} name="taxId" label="Tax ID" kind="code" />
      </Columns>

      <SectionHeading title="New documents for this client" />
      <SelectField
        control={control}
        name="language"
        label="Language"
        options={[buildDefaultOption(defaultLanguage?.label), ...LANGUAGE_OPTIONS]}
      />
      <TextField
        control={control}
        name="paymentTermDays"
        label="Payment term"
        kind="integer"
        suffix="days"
        placeholder={String(profile.paymentTermDays)}
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        options={[buildDefaultOption(profile.currency), ...CURRENCY_OPTIONS]}
      />
      {profile.taxMode === 'regular' && (
        <SelectField
          control={control}
          name="taxTreatment"
          label="Tax treatment"
          hint={getTaxTreatmentHint(country, profile)}
          options={[buildDefaultOption(TAX_TREATMENT_LABELS.standard), ...TAX_TREATMENT_OPTIONS]}
        />
      )}
    </>
  );
}
