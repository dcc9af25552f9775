import { useWatch } from 'react-hook-form';

import { Columns } from '@/components/columns';
import { SegmentedField } from '@/components/form/choice-fields';
import { MoneyField, TextField } from '@/components/form/text-field';
import { Section } from '@/components/section';

import type { RateFieldsProps } from './bracket-fields';
import type { ReactNode } from 'react';

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

export function DeductionRateFields({ control }: RateFieldsProps): ReactNode {
  const unit = useWatch({ control, name: 'distanceUnit' });
  return (
    <>
      <Section
        title="Trips"
        footnote="Fill in the last two only if the rate changes after a yearly distance."
      >
        <SegmentedField
          control={control}
          name="distanceUnit"
          label="Distance unit"
          options={UNIT_OPTIONS}
        />
        <MoneyField
          control={control}
          name="distanceRateE4"
          label={`Rate per ${unit === 'km' ? 'km' : 'mile'}`}
        />
        <Columns>
          <TextField
            control={control}
            name="secondDistanceTier.aboveDistanceE3"
            label="After the first"
            kind="decimal"
            placeholder="Optional"
            suffix={unit}
          />
          <MoneyField
            control={control}
            name="secondDistanceTier.rateE4"
            label="The rate becomes"
            placeholder="Optional"
          />
        </Columns>
      </Section>
      <Section title="Home office">
        <Columns>
          <MoneyField control={control} name="homeOfficeDailyRateMinor" label="Rate per day" />
          <MoneyField
            control={control}
            name="homeOfficeCapMinor"
            label="Yearly cap"
            placeholder="No cap"
          />
        </Columns>
      </Section>
    </>
  );
}
