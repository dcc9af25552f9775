import { useWatch, type Control, type Path } from 'react-hook-form';

import { isPostcodeAfterCity } from '@/domain/address';
import { CONTROL_HEIGHT } from '@/theme/metrics';

import { Columns } from '../columns';
import { COUNTRY_OPTIONS } from './region-options';
import { SelectField } from './select-field';
import { TextField } from './text-field';

import type { Address } from '@/domain/records/fields';
import type { ReactNode } from 'react';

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

  const country = useWatch({ control, compute: (values: Values) => values.address.country });
  const postcodeField = (
    <TextField
      key="postcode"
      control={control}
      name={getPath('postcode')}
      label={country === 'US' ? 'ZIP code' : 'Postcode'}
      kind="code"
    />
  );
  const cityField = (
    <TextField
      key="city"
      control={control}
      name={getPath('city')}
      label={country === 'US' ? 'City and state' : 'City'}
      kind="name"
    />
  );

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
        {isPostcodeAfterCity(country) ? [cityField, postcodeField] : [postcodeField, cityField]}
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
