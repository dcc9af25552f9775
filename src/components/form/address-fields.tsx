import { CONTROL_HEIGHT } from '@/theme/metrics';

import { Columns } from '../columns';
import { COUNTRY_OPTIONS } from './region-options';
import { SelectField } from './select-field';
import { TextField } from './text-field';

import type { Address } from '@/domain/records/fields';
import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';

interface AddressFieldsProps<Values extends { address: Address }, Output> {
  control: Control<Values, unknown, Output>;
  hasCountry?: boolean;
  onCountryChange?(country: string): void;
}

/** Edits the form's `address` value. */
export function AddressFields<Values extends { address: Address }, Output>({
  control,
  hasCountry = true,
  onCountryChange,
}: AddressFieldsProps<Values, Output>): ReactNode {
  function getPath(key: keyof Address): Path<Values> {
    return `address.${key}` as Path<Values>;
  }

  return (
    <>
      <TextField
        multiline
        control={control}
        name={getPath('street')}
        label="Street"
        kind="name"
        style={{ minHeight: CONTROL_HEIGHT }}
      />
      <Columns>
        <TextField control={control} name={getPath('postcode')} label="Postcode" kind="code" />
        <TextField control={control} name={getPath('city')} label="City" kind="name" />
      </Columns>
      {hasCountry && (
        <SelectField
          control={control}
          name={getPath('country')}
          label="Country"
          options={COUNTRY_OPTIONS}
          onChange={onCountryChange}
        />
      )}
    </>
  );
}
