import { Columns } from '@/components/columns';
import { VStack } from '@/components/flex';
import { Field } from '@/components/form/field';
import { KEYBOARD_PROPS } from '@/components/form/text-field';
import { Input, type InputProps } from '@/components/input';
import { getTaxLabel } from '@/domain/countries';
import { useProfile } from '@/providers/profile-context';

import { CatalogSuggestions } from './catalog-suggestions';
import { isLineFieldVisible, type LineField } from '../validation/line-values';

import type { LineProps } from './line-props';
import type { ReactNode } from 'react';

interface LineFieldsProps extends LineProps {
  /** Whether an empty required field shows its error. Other errors always show. */
  showsMissingValues: boolean;
}

export function LineFields({
  parsedLine,
  settings,
  dispatch,
  showsMissingValues,
}: LineFieldsProps): ReactNode {
  const { values, errors, isBlank } = parsedLine;
  const taxLabel = getTaxLabel(useProfile().address.country, 'start');

  function renderField(field: LineField, label: string, inputProps: InputProps): ReactNode {
    if (!isLineFieldVisible(field, settings)) return null;
    const error = showsMissingValues || values[field] !== '' ? errors[field] : undefined;
    return (
      <Field label={label} error={error}>
        <Input
          {...inputProps}
          aria-label={label}
          accessibilityHint={error}
          value={values[field]}
          isInvalid={error !== undefined}
          onChangeText={(text) => dispatch({ type: 'edit', lineId: values.id, field, text })}
        />
      </Field>
    );
  }

  return (
    <VStack>
      {renderField('description', 'Description', {
        multiline: true,
        autoFocus: isBlank,
        style: { minHeight: 68 },
      })}
      {values.catalogItemId === null && (
        <CatalogSuggestions
          description={values.description}
          onSelect={(item) =>
            dispatch({ type: 'fill_from_item', lineId: values.id, item, format: settings })
          }
        />
      )}
      <Columns minWidth={100}>
        {renderField('quantity', 'Quantity', { ...KEYBOARD_PROPS.signed, selectTextOnFocus: true })}
        {renderField('unitPrice', 'Unit price', {
          ...KEYBOARD_PROPS.signed,
          suffix: settings.currency,
        })}
      </Columns>
      <Columns minWidth={92}>
        {renderField('unit', 'Unit', { autoCapitalize: 'none' })}
        {renderField('discount', 'Discount', { ...KEYBOARD_PROPS.decimal, suffix: '%' })}
        {renderField('vatRate', taxLabel, { ...KEYBOARD_PROPS.decimal, suffix: '%' })}
      </Columns>
    </VStack>
  );
}
