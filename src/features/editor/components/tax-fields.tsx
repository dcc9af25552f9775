import { router, type Href } from 'expo-router';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SelectField } from '@/components/form/select-field';
import { SwitchRow } from '@/components/switch-row';
import { TAX_TREATMENT_OPTIONS } from '@/features/clients/components/tax-treatment-options';
import { useProfile } from '@/providers/profile-context';

import type { HeaderForm } from '../hooks/use-draft-form';
import type { Client } from '@/domain/records/client';
import type { TaxTreatment } from '@/domain/records/fields';
import type { ReactNode } from 'react';

const NON_EXEMPT_OPTIONS = TAX_TREATMENT_OPTIONS.filter(({ value }) => value !== 'exempt');

interface TaxFieldsProps {
  form: HeaderForm;
  taxTreatment: TaxTreatment;
  client: Client | null;
}

export function TaxFields({ form, taxTreatment, client }: TaxFieldsProps): ReactNode {
  const { taxMode, vatId } = useProfile();

  function openVatIdForm(href: Href): void {
    form.clearErrors('taxTreatment');
    router.navigate(href);
  }

  return (
    <>
      <Card isFlush>
        <SwitchRow
          title="Small-business exemption"
          subtitle="Charges no tax and prints your exemption note."
          disabledReason={
            taxMode === 'exempt' ? 'Always on while your tax mode in Settings is exempt.' : null
          }
          value={taxTreatment === 'exempt'}
          onChange={(isExempt) => form.setValue('taxTreatment', isExempt ? 'exempt' : 'standard')}
        />
      </Card>
      {taxTreatment !== 'exempt' && (
        <SelectField
          control={form.control}
          name="taxTreatment"
          label="Tax treatment"
          options={NON_EXEMPT_OPTIONS}
        />
      )}
      {taxTreatment === 'reverse_charge' && vatId === '' && (
        <Button
          label="Add your VAT ID"
          isCompact
          variant="secondary"
          onPress={() => openVatIdForm('/settings/business')}
        />
      )}
      {taxTreatment === 'reverse_charge' && client?.vatId === '' && (
        <Button
          label="Add the client’s VAT ID"
          isCompact
          variant="secondary"
          onPress={() =>
            openVatIdForm({ pathname: '/edit-client', params: { clientId: client.id } })
          }
        />
      )}
    </>
  );
}
