import { Columns } from '@/components/columns';
import { ChipField } from '@/components/form/choice-fields';
import { MoneyField } from '@/components/form/text-field';
import { useFieldFormat } from '@/components/form/use-zod-form';
import { listPurchaseVatRates } from '@/domain/expenses';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';

import { deriveAmountFields } from '../validation/amount-fields';

import type { ExpenseZodForm } from '../validation/expense-form';
import type { FieldFormat } from '@/domain/validation/number-fields';
import type { ReactNode } from 'react';

const AMOUNT_FIELD_NAMES = ['total', 'net', 'vat'] as const;

export function recalculateAmounts(form: ExpenseZodForm, format: FieldFormat): void {
  const texts = deriveAmountFields(form.getValues(), format);
  for (const name of AMOUNT_FIELD_NAMES) form.setValue(name, texts[name], { shouldDirty: true });
  const hasError = AMOUNT_FIELD_NAMES.some((name) => form.getFieldState(name).invalid);
  if (hasError) void form.trigger(AMOUNT_FIELD_NAMES);
}

interface ExpenseAmountFieldsProps {
  form: ExpenseZodForm;
  isVatReclaimable: boolean;
}

export function ExpenseAmountFields({
  form,
  isVatReclaimable,
}: ExpenseAmountFieldsProps): ReactNode {
  const { control } = form;
  const format = useFieldFormat();
  const { formatPercent } = useFormatter();
  const rateOptions = listPurchaseVatRates(useProfile()).map((rateE3) => ({
    value: rateE3,
    label: formatPercent(rateE3),
  }));

  function handleAmountInput(typedAmount: 'total' | 'net'): void {
    form.setValue('typedAmount', typedAmount);
    recalculateAmounts(form, format);
  }

  function handleVatInput(): void {
    form.setValue('vatRateE3', null);
    recalculateAmounts(form, format);
  }

  return (
    <>
      <MoneyField
        control={control}
        name="total"
        label="Total"
        hint={isVatReclaimable ? undefined : 'Including tax. The whole amount counts as a cost.'}
        onChangeText={() => handleAmountInput('total')}
      />
      {isVatReclaimable && (
        <>
          <ChipField
            control={control}
            name="vatRateE3"
            label="VAT rate"
            options={rateOptions}
            onChange={() => recalculateAmounts(form, format)}
          />
          <Columns>
            <MoneyField
              control={control}
              name="net"
              label="Net amount"
              onChangeText={() => handleAmountInput('net')}
            />
            <MoneyField
              control={control}
              name="vat"
              label="VAT amount"
              onChangeText={handleVatInput}
            />
          </Columns>
        </>
      )}
    </>
  );
}
