import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/banner';
import { AddressFields } from '@/components/form/address-fields';
import { SwitchField } from '@/components/form/choice-fields';
import { TextField } from '@/components/form/text-field';
import { useZodForm } from '@/components/form/use-zod-form';
import { SectionHeading } from '@/components/section';
import { Text } from '@/components/text';
import { useProfile } from '@/providers/profile-context';

import { BusinessNameField, TaxIdFields } from '../components/business-fields';
import { SettingsForm } from '../components/settings-form';
import { saveBusinessDetails } from '../repositories/profile';
import { businessFormSchema } from '../validation/business-form';

import type { ReactNode } from 'react';

export function BusinessScreen(): ReactNode {
  const { name, address, email, phone, taxId, vatId, printsTaxId } = useProfile();
  const form = useZodForm(businessFormSchema, {
    name,
    address,
    email,
    phone,
    taxId,
    vatId,
    printsTaxId,
  });
  const { control } = form;
  const isCountryChanged = useWatch({ control, name: 'address.country' }) !== address.country;

  return (
    <SettingsForm title="Business profile" form={form} command={saveBusinessDetails}>
      <BusinessNameField />
      <AddressFields control={control} />
      {isCountryChanged && (
        <Banner
          tone="warning"
          message="Another country can change your tax rates and reserve. Your currency and tax year stay as they are, so check all three after saving."
        />
      )}
      <SectionHeading title="Contact" />
      <TextField control={control} name="email" label="E-mail" kind="email" autoComplete="email" />
      <TextField control={control} name="phone" label="Phone" kind="phone" autoComplete="tel" />
      <SectionHeading title="Tax numbers" />
      <TaxIdFields />
      <SwitchField control={control} name="printsTaxId" label="Print the tax ID on documents" />
      <Text variant="small" color="muted">
        Finalised documents keep the details they were issued with.
      </Text>
    </SettingsForm>
  );
}
