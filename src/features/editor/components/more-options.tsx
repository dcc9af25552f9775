import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { VStack } from '@/components/flex';
import { SegmentedField } from '@/components/form/choice-fields';
import { DateField } from '@/components/form/date-field';
import { CURRENCY_OPTIONS, LANGUAGE_OPTIONS } from '@/components/form/region-options';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { hasPrices } from '@/domain/documents/finalisation';
import { TAX_TREATMENT_LABELS } from '@/domain/documents/tax-treatment';

import { ScrollTarget } from './scroll-target';
import { TaxFields } from './tax-fields';

import type { DraftForm } from '../hooks/use-draft-form';
import type { HeaderValues } from '../validation/draft-values';
import type { Client } from '@/domain/records/client';

function summariseOptions({
  type,
  language,
  currency,
  taxTreatment,
  clientReference,
}: HeaderValues): string {
  return [
    LANGUAGE_OPTIONS.find((option) => option.value === language)?.label,
    hasPrices(type) && currency,
    hasPrices(type) &&
      (taxTreatment === 'standard' ? 'Standard tax' : TAX_TREATMENT_LABELS[taxTreatment]),
    clientReference.trim(),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface MoreOptionsProps extends Pick<DraftForm, 'form' | 'header'> {
  client: Client | null;
}

/** The rarely changed fields. They unfold by themselves when one of them has an error. */
export function MoreOptions({ form, header, client }: MoreOptionsProps): ReactNode {
  const { control } = form;
  const { errors } = useFormState({ control });
  const detailsError = errors.supplyEndDate ?? errors.clientReference ?? null;
  const taxError = errors.taxTreatment ?? errors.currency ?? null;
  const [isExpanded, setIsExpanded] = useState(false);
  const [scrollRequest, setScrollRequest] = useState<object | null>(null);
  if ((detailsError || taxError) && !isExpanded) setIsExpanded(true);

  function toggleOptions(): void {
    setScrollRequest(isExpanded ? null : {});
    setIsExpanded(!isExpanded);
  }

  return (
    <ScrollTarget request={scrollRequest}>
      <VStack gap="lg">
        <Card isFlush>
          <Row
            icon="options-outline"
            title="More options"
            subtitle={summariseOptions(header)}
            aria-expanded={isExpanded}
            trailing={
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
            }
            onPress={toggleOptions}
          />
        </Card>
        {isExpanded && (
          <ScrollTarget request={detailsError}>
            <VStack gap="lg">
              <Columns minWidth={150}>
                <DateField
                  control={control}
                  name="supplyDate"
                  label="Supply date"
                  placeholder={header.type === 'estimate' ? 'None' : 'Issue date'}
                  isClearable
                />
                <DateField
                  control={control}
                  name="supplyEndDate"
                  label="Supplied until"
                  placeholder="Same day"
                  minDate={header.supplyDate ?? header.issueDate}
                  isClearable
                />
              </Columns>
              <TextField
                control={control}
                name="clientReference"
                label="Client’s reference"
                placeholder="Order or project number"
              />
              <SegmentedField
                control={control}
                name="language"
                label="Language"
                options={LANGUAGE_OPTIONS}
              />
            </VStack>
          </ScrollTarget>
        )}
        {isExpanded && hasPrices(header.type) && (
          <ScrollTarget request={taxError}>
            <VStack gap="lg">
              <TaxFields form={form} taxTreatment={header.taxTreatment} client={client} />
              <SelectField
                control={control}
                name="currency"
                label="Currency"
                options={CURRENCY_OPTIONS}
                onChange={(currency) => {
                  if (currency !== header.currency) form.setValue('exchangeRate', '');
                }}
              />
            </VStack>
          </ScrollTarget>
        )}
      </VStack>
    </ScrollTarget>
  );
}
