import { useFormState, useWatch } from 'react-hook-form';

import { Banner } from '@/components/banner';
import { DISCARD_CONFIRMATION, useConfirm } from '@/components/confirm-dialog';
import { SegmentedField } from '@/components/form/choice-fields';
import { FormScreen } from '@/components/form/form-screen';
import { PercentField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { showToast } from '@/components/toast';
import { findTaxPreset, getPresetRates } from '@/domain/tax/tax-settings';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';

import { useCurrentTaxYear } from '../hooks/use-tax-year';
import { getRatesCaveat, getRatesSource } from '../rates-description';
import { DeductionRateFields } from './deduction-rate-fields';
import { IncomeTaxFields } from './income-tax-fields';
import { TaxYearStepper } from './tax-year-stepper';
import { getJurisdiction, updateTaxRates, updateTaxSettings } from '../repositories/tax-settings';
import { createTaxRatesSchema, type TaxRatesOutput } from '../validation/tax-rates-form';
import { toTaxRatesValues } from '../validation/tax-rates-values';

import type { RateFieldsProps } from './bracket-fields';
import type { TaxSettings } from '@/domain/records/tax-settings';
import type { TaxPreset } from '@/domain/tax/presets/tax-preset';
import type { ReactNode } from 'react';

const LEGAL_FORM_OPTIONS = [
  { value: 'sole', label: 'Self-employed' },
  { value: 'corporation', label: 'Corporation' },
];

const INCOME_TAX_FIELD_NAMES = [
  'incomeBrackets',
  'standardDeductionMinor',
  'businessIncomeDeduction',
  'solidarity',
  'class4Brackets',
  'selfEmployment',
  'localTax',
] as const;

/** Shows the fields of the chosen legal form, and those of the other while they hold an error. */
function ProfitTaxFields({
  control,
  preset,
}: RateFieldsProps & { preset: TaxPreset | null }): ReactNode {
  const legalForm = useWatch({ control, name: 'legalForm' });
  const { errors } = useFormState({ control });
  const hasIncomeTaxError = INCOME_TAX_FIELD_NAMES.some((name) => errors[name] !== undefined);
  return (
    <>
      {(legalForm === 'corporation' || errors.corporateRateE3) && (
        <PercentField
          control={control}
          name="corporateRateE3"
          label="Corporate rate"
          hint={preset?.corporateRateHint}
        />
      )}
      {(legalForm === 'sole' || hasIncomeTaxError) && <IncomeTaxFields control={control} />}
    </>
  );
}

interface TaxRatesFormProps {
  settings: TaxSettings;
  onYearChange(taxYear: number): void;
}

export function TaxRatesForm({ settings, onYearChange }: TaxRatesFormProps): ReactNode {
  const taxYear = Number(settings.id);
  const { store } = useRuntime();
  const profile = useProfile();
  const currentYear = useCurrentTaxYear();
  const confirm = useConfirm();
  const format = useFieldFormat();
  const form = useZodForm(
    createTaxRatesSchema(format),
    toTaxRatesValues(settings.legalForm, settings.rates, format),
  );
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const preset = findTaxPreset(getJurisdiction(profile));

  async function saveRates({ legalForm, ...rates }: TaxRatesOutput): Promise<void> {
    await store.write(async (tx) => {
      await updateTaxSettings(tx, taxYear, { legalForm });
      await updateTaxRates(tx, taxYear, rates);
    });
    showToast('Tax rates saved');
  }

  async function changeYear(nextYear: number): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onYearChange(nextYear);
  }

  function fillInPreset(taxPreset: TaxPreset): void {
    const values = toTaxRatesValues(
      form.getValues('legalForm'),
      getPresetRates(taxPreset, taxYear),
      format,
    );
    form.reset(values, { keepDefaultValues: true });
    showToast('Preset filled in. Save to use it.');
  }

  return (
    <FormScreen title="Tax rates" form={form} onSave={saveRates}>
      <TaxYearStepper taxYear={taxYear} maxYear={currentYear + 1} onChange={changeYear} />
      <Banner
        title={getRatesSource(settings, profile)}
        message={getRatesCaveat(profile)}
        action={
          preset ? { label: 'Reset to preset', onPress: () => fillInPreset(preset) } : undefined
        }
      />
      <SegmentedField
        control={control}
        name="legalForm"
        label="Legal form"
        options={LEGAL_FORM_OPTIONS}
      />
      <ProfitTaxFields control={control} preset={preset} />
      <DeductionRateFields control={control} />
    </FormScreen>
  );
}
