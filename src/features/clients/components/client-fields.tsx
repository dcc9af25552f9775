import { Columns } from '@/components/columns';
import { AddressFields } from '@/components/form/address-fields';
import { CURRENCY_OPTIONS, LANGUAGE_OPTIONS } from '@/components/form/region-options';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { SectionHeading } from '@/components/section';
import { useProfile } from '@/providers/profile-context';

import { TAX_TREATMENT_OPTIONS } from './tax-treatment-options';

import type { ClientInput } from '../repositories/client-commands';
import type { ClientFormValues } from '../validation/client-form';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

const PROFILE_DEFAULT_OPTION = { value: null, label: 'As usual' };

export function ClientFields({
  control,
}: {
  control: Control<ClientFormValues, unknown, ClientInput>;
}): ReactNode {
  const profile = useProfile();
  return (
    <>
      <TextField control={control} name="name" label="Name" kind="name" />
      <AddressFields control={control} />
      <TextField control={control} name="email" label="E-mail" kind="email" />
      <TextField control={control} name="phone" label="Phone" kind="phone" />
      <Columns>
        <TextField control={control} name="vatId" label="VAT ID" kind="code" />
        <TextField control={control} name="taxId" label="Tax ID" kind="code" />
      </Columns>

      <SectionHeading title="New documents for this client" />
      <Columns>
        <SelectField
          control={control}
          name="language"
          label="Language"
          options={[PROFILE_DEFAULT_OPTION, ...LANGUAGE_OPTIONS]}
        />
        <TextField
          control={control}
          name="paymentTermDays"
          label="Payment term"
          kind="integer"
          suffix="days"
          placeholder={String(profile.paymentTermDays)}
        />
      </Columns>
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        options={[PROFILE_DEFAULT_OPTION, ...CURRENCY_OPTIONS]}
      />
      {profile.taxMode === 'regular' && (
        <SelectField
          control={control}
          name="taxTreatment"
          label="Tax treatment"
          options={[PROFILE_DEFAULT_OPTION, ...TAX_TREATMENT_OPTIONS]}
        />
      )}
    </>
  );
}
