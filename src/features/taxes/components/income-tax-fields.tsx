import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { MoneyField, PercentField } from '@/components/form/text-field';
import { Section } from '@/components/section';

import { LEVY_LABELS } from '../labels';
import { BracketFields, type RateFieldsProps } from './bracket-fields';

function IncomeBracketFields({ control }: RateFieldsProps): ReactNode {
  const hasRisingRate = useWatch({
    control,
    name: 'incomeBrackets.brackets',
    compute: (brackets) => brackets.some(({ rateToE3 }) => rateToE3 !== ''),
  });
  const [offersRisingRates, setOffersRisingRates] = useState(false);
  // Once shown, the fields stay, so that clearing the last rising rate does not remove its field.
  if (hasRisingRate && !offersRisingRates) setOffersRisingRates(true);
  return (
    <>
      <BracketFields
        control={control}
        name="incomeBrackets"
        title="Income tax"
        offersRisingRates={offersRisingRates}
      />
      {!offersRisingRates && (
        <Button
          isCompact
          variant="text"
          label="Use rates that rise inside a bracket"
          onPress={() => setOffersRisingRates(true)}
        />
      )}
    </>
  );
}

function SelfEmploymentFields({ control }: RateFieldsProps): ReactNode {
  return (
    <Section title={LEVY_LABELS.selfEmployment}>
      <Columns>
        <PercentField
          control={control}
          name="selfEmployment.socialSecurityRateE3"
          label="Social Security"
        />
        <MoneyField control={control} name="selfEmployment.wageBaseMinor" label="Wage base" />
      </Columns>
      <PercentField control={control} name="selfEmployment.medicareRateE3" label="Medicare" />
      <Columns>
        <PercentField
          control={control}
          name="selfEmployment.additionalRateE3"
          label="Additional rate"
        />
        <MoneyField
          control={control}
          name="selfEmployment.additionalThresholdMinor"
          label="On earnings above"
        />
      </Columns>
    </Section>
  );
}

/** A sole trader's brackets, and whichever deductions and levies the rates include. */
export function IncomeTaxFields({ control }: RateFieldsProps): ReactNode {
  const [businessIncomeDeduction, solidarity, class4Brackets, selfEmployment, localTax] = useWatch({
    control,
    name: ['businessIncomeDeduction', 'solidarity', 'class4Brackets', 'selfEmployment', 'localTax'],
  });
  return (
    <>
      {localTax && (
        <PercentField
          control={control}
          name="localTax.rateE3"
          label={LEVY_LABELS.localTax}
          hint="As a share of your profit. If you paid $3,000 on $50,000 last year, enter 6. Enter 0 if you pay none."
        />
      )}
      <IncomeBracketFields control={control} />
      <MoneyField
        control={control}
        name="standardDeductionMinor"
        label="Standard deduction"
        hint="Taken off the year’s profit before the brackets apply."
      />
      {businessIncomeDeduction && (
        <Section title="Business-income deduction">
          <Columns>
            <PercentField
              control={control}
              name="businessIncomeDeduction.rateE3"
              label="Share deducted"
            />
            <MoneyField
              control={control}
              name="businessIncomeDeduction.limitMinor"
              label="Income limit"
            />
          </Columns>
        </Section>
      )}
      {solidarity && (
        <Section title={LEVY_LABELS.solidarity}>
          <Columns>
            <PercentField control={control} name="solidarity.rateE3" label="Surcharge rate" />
            <MoneyField
              control={control}
              name="solidarity.freeTaxMinor"
              label="None on tax up to"
            />
          </Columns>
        </Section>
      )}
      {class4Brackets && (
        <BracketFields control={control} name="class4Brackets" title={LEVY_LABELS.class4} />
      )}
      {selfEmployment && <SelfEmploymentFields control={control} />}
    </>
  );
}
