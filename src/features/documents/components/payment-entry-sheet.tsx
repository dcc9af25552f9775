import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Columns } from '@/components/columns';
import { useConfirm } from '@/components/confirm-dialog';
import { SegmentedField } from '@/components/form/choice-fields';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { PAYMENT_METHOD_OPTIONS } from '@/components/form/payment-method-options';
import { MoneyField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { convertToHomeCurrency } from '@/domain/currency';
import { isHomeAmountPlausible } from '@/domain/payments/home-amount';
import { formatMoneyField } from '@/domain/validation/number-fields';
import { FiledPeriodNotice } from '@/features/taxes/components/filed-period-notice';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';

import { InvoiceCaption, type InvoiceSheetProps } from './invoice-caption';
import { createPaymentFormSchema } from '../validation/payment-form';

import type { PaymentEntry } from '@/domain/payments/payment-rules';
import type { z } from 'zod';

interface PaymentEntrySheetProps extends InvoiceSheetProps {
  title: string;
  saveLabel: string;
  /** Precedes the home currency in the label of the second amount. */
  homeAmountLabel: string;
  defaultEntry: Omit<PaymentEntry, 'date'>;
  /** `entry` is null while the form is invalid. */
  renderEffect(entry: PaymentEntry | null): ReactNode;
  onSave(entry: PaymentEntry): Promise<void>;
}

function toEntry(values: z.output<ReturnType<typeof createPaymentFormSchema>>): PaymentEntry {
  const { amount, homeAmount, date, method } = values;
  return { amountMinor: amount, homeAmountMinor: homeAmount, date, method };
}

/** The form that payments and refunds share. */
export function PaymentEntrySheet({
  invoice,
  homeAmountLabel,
  defaultEntry,
  renderEffect,
  onSave,
  ...sheetProps
}: PaymentEntrySheetProps): ReactNode {
  const today = useToday();
  const { vatBasis } = useProfile();
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const homeFormat = useFieldFormat();
  const homeCurrency = homeFormat.currency;
  const invoiceFormat = { ...homeFormat, currency: invoice.currency };
  const schema = createPaymentFormSchema(invoiceFormat, homeFormat);
  const convertAmount = (amountMinor: number): number =>
    convertToHomeCurrency(amountMinor, { ...invoice, homeCurrency });
  const formatConverted = (amountMinor: number): string =>
    formatMoneyField(convertAmount(amountMinor), homeFormat);

  const form = useZodForm(schema, {
    amount: formatMoneyField(defaultEntry.amountMinor, invoiceFormat),
    homeAmount: formatConverted(defaultEntry.amountMinor),
    date: today,
    method: defaultEntry.method,
  });
  const { control } = form;
  const { data: validValues } = schema.safeParse(useWatch({ control }));
  const date = useWatch({ control, name: 'date' });
  const [isHomeAmountEdited, setIsHomeAmountEdited] = useState(false);

  function updateHomeAmount(amountText: string): void {
    const amount = schema.shape.amount.safeParse(amountText);
    if (amount.success && !isHomeAmountEdited) {
      form.setValue('homeAmount', formatConverted(amount.data));
    }
  }

  function describeConversion(amountMinor: number): string {
    return `At the invoice’s rate, ${formatMoney(amountMinor, invoice.currency)} is ${formatMoney(convertAmount(amountMinor))}.`;
  }

  async function confirmHomeAmount({
    amountMinor,
    homeAmountMinor,
  }: PaymentEntry): Promise<boolean> {
    if (homeAmountMinor === undefined) return true;
    if (isHomeAmountPlausible(homeAmountMinor, convertAmount(amountMinor))) return true;
    return confirm({
      title: `Is ${formatMoney(homeAmountMinor)} right?`,
      message: describeConversion(amountMinor),
      confirmLabel: 'Yes, save it',
      cancelLabel: 'Correct it',
    });
  }

  async function saveEntry(entry: PaymentEntry): Promise<boolean> {
    const isConfirmed = await confirmHomeAmount(entry);
    if (isConfirmed) await onSave(entry);
    return isConfirmed;
  }

  return (
    <FormSheet {...sheetProps} form={form} onSave={(values) => saveEntry(toEntry(values))}>
      <InvoiceCaption invoice={invoice} />
      <Columns minWidth={150}>
        <MoneyField
          selectTextOnFocus
          control={control}
          name="amount"
          label="Amount"
          currency={invoice.currency}
          onChangeText={updateHomeAmount}
        />
        <DateField
          control={control}
          name="date"
          label="Date"
          maxDate={today}
          hint={date < invoice.issueDate ? 'Before the invoice date' : undefined}
        />
      </Columns>
      <FiledPeriodNotice date={date} affectsVat={vatBasis === 'paid'} />
      {invoice.currency !== homeCurrency && (
        <MoneyField
          selectTextOnFocus
          control={control}
          name="homeAmount"
          label={`${homeAmountLabel} ${homeCurrency}`}
          hint={
            isHomeAmountEdited && validValues
              ? describeConversion(validValues.amount)
              : 'Filled in at the invoice’s rate. Change it to match your bank statement.'
          }
          onChangeText={() => setIsHomeAmountEdited(true)}
        />
      )}
      <SegmentedField
        control={control}
        name="method"
        label="Method"
        options={PAYMENT_METHOD_OPTIONS}
      />
      {renderEffect(validValues ? toEntry(validValues) : null)}
    </FormSheet>
  );
}
