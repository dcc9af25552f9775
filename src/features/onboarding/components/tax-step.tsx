import { useFormContext, useWatch } from 'react-hook-form';

import { Banner } from '@/components/banner';
import { SegmentedField } from '@/components/form/choice-fields';
import { PercentField, TextField } from '@/components/form/text-field';
import { SectionHeading } from '@/components/section';
import { getTaxLabel } from '@/domain/countries';
import { formatDocumentNumber } from '@/domain/documents/numbering';
import { findTaxPreset, type Jurisdiction } from '@/domain/tax/tax-settings';
import { NumberPatternField } from '@/features/settings/components/number-pattern-field';
import { ExemptionNoteField, TaxModeFields } from '@/features/settings/components/tax-mode-fields';
import {
  lastSequenceField,
  numberPatternField,
} from '@/features/settings/validation/numbering-form';
import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';
import { seriesLetterValue } from '@/storage/local-values';

import { StepHeading } from './step-screen';

import type { TaxStepValues } from '../validation/onboarding-forms';
import type { ReactNode } from 'react';

function FirstNumberExample(): ReactNode {
  const issueDate = useToday();
  const { data: seriesLetter = '' } = useLiveQuery(['onboarding', 'series-letter'], (db) =>
    seriesLetterValue.read(db),
  );
  const { control } = useFormContext<TaxStepValues>();
  const [patternText, sequenceText] = useWatch({
    control,
    name: ['numberPattern', 'lastSequence'],
  });
  const pattern = numberPatternField.safeParse(patternText).data;
  const lastSequence = lastSequenceField.safeParse(sequenceText).data;
  if (pattern === undefined || lastSequence === undefined) {
    return (
      <Banner icon="document-text-outline" tone="neutral" message="Check the two fields below." />
    );
  }

  const number = formatDocumentNumber(pattern, {
    type: 'invoice',
    seriesLetter,
    issueDate,
    sequence: lastSequence + 1,
  });
  return <Banner icon="document-text-outline" message={`Your next invoice will be ${number}.`} />;
}

export function TaxStep({ region }: { region: Jurisdiction }): ReactNode {
  const { control } = useFormContext<TaxStepValues>();
  const taxMode = useWatch({ control, name: 'taxMode' });
  const preset = findTaxPreset(region);

  return (
    <>
      <StepHeading
        title="Tax and numbers"
        message="Check what we have filled in. You can change all of it later."
      />
      <TaxModeFields country={region.country} />
      {taxMode === 'exempt' ? (
        <ExemptionNoteField />
      ) : (
        <SegmentedField
          control={control}
          name="vatBasis"
          label={`${getTaxLabel(region.country)} is due`}
          hint="Your tax office or accountant can tell you which applies."
          options={[
            { value: 'paid', label: 'When paid' },
            { value: 'invoiced', label: 'When invoiced' },
          ]}
        />
      )}

      <SectionHeading title="Tax reserve" />
      <SegmentedField
        control={control}
        name="legalForm"
        label="Legal form"
        hint={
          preset
            ? 'Your country’s tax rates are built in. You can review them under Taxes.'
            : undefined
        }
        options={[
          { value: 'sole', label: 'Self-employed' },
          { value: 'corporation', label: 'Corporation' },
        ]}
      />
      {preset === null && (
        <PercentField
          control={control}
          name="flatRateE3"
          label="Tax on your profit"
          hint="No rates are built in for your country and currency, so the reserve uses this flat rate."
        />
      )}

      <SectionHeading title="Invoice numbers" />
      <FirstNumberExample />
      <NumberPatternField />
      <TextField
        control={control}
        name="lastSequence"
        label="Last number I used"
        kind="integer"
        placeholder="None yet"
        hint="Switching from another tool? Enter 41 to carry on with 42."
      />
    </>
  );
}
