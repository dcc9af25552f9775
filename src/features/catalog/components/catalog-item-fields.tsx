import { Columns } from '@/components/columns';
import { MoneyField, PercentField, TextField } from '@/components/form/text-field';
import { getTaxLabel } from '@/domain/countries';
import { useProfile } from '@/providers/profile-context';

import type { CatalogItemForm } from '../hooks/use-catalog-item-form';
import type { ReactNode } from 'react';

export function CatalogItemFields({ control }: Pick<CatalogItemForm, 'control'>): ReactNode {
  const { address, taxMode } = useProfile();
  const isExempt = taxMode === 'exempt';
  return (
    <>
      <TextField control={control} name="name" label="Name" placeholder="Product or service" />
      <Columns>
        <MoneyField
          control={control}
          name="unitPrice"
          label="Price"
          kind="signed"
          hint={isExempt ? undefined : `Before ${getTaxLabel(address.country, 'middle')}`}
        />
        <TextField
          control={control}
          name="unit"
          label="Unit"
          placeholder="h, day, piece"
          autoCapitalize="none"
        />
      </Columns>
      <PercentField
        control={control}
        name="vatRate"
        label={`${getTaxLabel(address.country, 'start')} rate`}
        hint={isExempt ? 'Not charged while your business is exempt.' : undefined}
      />
    </>
  );
}
