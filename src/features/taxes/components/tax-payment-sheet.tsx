import { useWatch } from 'react-hook-form';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { useConfirm } from '@/components/confirm-dialog';
import { ChipField, SegmentedField } from '@/components/form/choice-fields';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { SelectField } from '@/components/form/select-field';
import { MoneyField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { showToast } from '@/components/toast';
import { getTaxYear, type IsoDate } from '@/domain/dates';
import { taxKindSchema, type TaxKind, type TaxPayment } from '@/domain/records/tax-payment';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { formatMoneyField } from '@/domain/validation/number-fields';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { useCurrentTaxYear } from '../hooks/use-tax-year';
import { getTaxKindLabel } from '../labels';
import { UnpaidYearSuggestion } from './unpaid-year-suggestion';
import { getYearReserve, listEarlierYears } from '../repositories/reserve';
import {
  listApplicableTaxKinds,
  saveTaxPayment,
  type TaxPaymentInput,
} from '../repositories/tax-payments';
import { createTaxPaymentSchema } from '../validation/tax-payment-form';

import type { ReactNode } from 'react';

const DIRECTION_OPTIONS = [
  { value: 'payment', label: 'I paid tax' },
  { value: 'refund', label: 'I got a refund' },
];

/** A stored tax payment, or the year of a new one. */
export type EditedTaxPayment = Partial<TaxPayment> & Pick<TaxPayment, 'taxYear'>;

interface TaxPaymentSheetProps {
  taxPayment: EditedTaxPayment;
  onClose(): void;
}

/** Returns a hint with the reserve's amount for `kind` in `taxYear`, once a kind is chosen. */
function useReservedAmountHint(kind: TaxKind | null, taxYear: number): string | undefined {
  const today = useToday();
  const { taxYearStart } = useProfile();
  const { formatMoney } = useFormatter();
  const { data: year } = useLiveQuery(['yearReserve', taxYear, today], (db) =>
    getYearReserve(db, taxYear, today),
  );
  if (kind === null || year === undefined || year.input.settings.isSettled) return undefined;
  const amountText = formatMoney(year.liabilities[kind].outstandingMinor);
  return `Your reserve has ${amountText} of this tax for ${formatTaxYear(taxYear, taxYearStart)}.`;
}

export function TaxPaymentSheet({ taxPayment, onClose }: TaxPaymentSheetProps): ReactNode {
  const { id, amountMinor, taxYear } = taxPayment;
  const { store } = useRuntime();
  const { address, taxYearStart } = useProfile();
  const confirm = useConfirm();
  const today = useToday();
  const currentYear = useCurrentTaxYear();
  const format = useFieldFormat();
  const form = useZodForm(createTaxPaymentSchema(format), {
    direction: amountMinor !== undefined && amountMinor < 0 ? 'refund' : 'payment',
    kind: taxPayment.kind ?? null,
    amount: amountMinor === undefined ? '' : formatMoneyField(Math.abs(amountMinor), format),
    taxYear,
    date: taxPayment.date ?? today,
  });
  const { control } = form;
  const [direction, chosenKind, chosenYear] = useWatch({
    control,
    name: ['direction', 'kind', 'taxYear'],
  });
  const amountHint = useReservedAmountHint(chosenKind, chosenYear);
  const isNewPayment = id === undefined && direction === 'payment';
  const { data: applicableKinds } = useLiveQuery(['applicableTaxKinds'], listApplicableTaxKinds);
  const kindOptions = taxKindSchema.options
    .filter((kind) => kind === taxPayment.kind || applicableKinds?.includes(kind))
    .map((kind) => ({ value: kind, label: getTaxKindLabel(kind, address.country) }));
  const yearOptions = [
    ...new Set([currentYear, ...listEarlierYears(currentYear), taxYear, chosenYear]),
  ].map((year) => ({ value: year, label: formatTaxYear(year, taxYearStart) }));

  // A payment is rarely for a year that has not begun.
  function limitTaxYear(date: IsoDate | null): void {
    if (date) form.setValue('taxYear', Math.min(chosenYear, getTaxYear(date, taxYearStart)));
  }

  async function savePayment(input: TaxPaymentInput): Promise<void> {
    await store.write((tx) => saveTaxPayment(tx, input, id));
    showToast(`Saved for tax year ${formatTaxYear(input.taxYear, taxYearStart)}`);
  }

  async function deletePayment(taxPaymentId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.write((tx) => tx.deleteRecord('taxPayment', taxPaymentId));
    onClose();
  }

  return (
    <FormSheet title="Tax payment" form={form} onSave={savePayment} onClose={onClose}>
      <SegmentedField control={control} name="direction" label="Type" options={DIRECTION_OPTIONS} />
      <ChipField control={control} name="kind" label="Which tax" options={kindOptions} />
      {isNewPayment && chosenKind !== null && (
        <UnpaidYearSuggestion
          kind={chosenKind}
          taxYear={chosenYear}
          onAccept={(year) => form.setValue('taxYear', year)}
        />
      )}
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        hint={isNewPayment ? amountHint : undefined}
      />
      <Columns minWidth={150}>
        <DateField
          control={control}
          name="date"
          label="Date"
          maxDate={today}
          onChange={limitTaxYear}
        />
        <SelectField control={control} name="taxYear" label="For tax year" options={yearOptions} />
      </Columns>
      {id !== undefined && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label="Delete entry"
          onPress={() => deletePayment(id)}
        />
      )}
    </FormSheet>
  );
}
