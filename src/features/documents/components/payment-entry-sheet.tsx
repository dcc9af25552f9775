import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Columns } from '@/components/columns';
import { SegmentedField } from '@/components/form/choice-fields';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { PAYMENT_METHOD_OPTIONS } from '@/components/form/payment-method-options';
import { MoneyField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { convertToHomeCurrency } from '@/domain/currency';
import { formatMoneyField } from '@/domain/validation/number-fields';
import { useToday } from '@/providers/today-provider';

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
  const homeFormat = useFieldFormat();
  const homeCurrency = homeFormat.currency;
  const invoiceFormat = { ...homeFormat, currency: invoice.currency };
  const schema = createPaymentFormSchema(invoiceFormat, homeFormat);
  const formatConverted = (amountMinor: number): string =>
    formatMoneyField(convertToHomeCurrency(amountMinor, { ...invoice, homeCurrency }), homeFormat);

  const form = useZodForm(schema, {
    amount: formatMoneyField(defaultEntry.amountMinor, invoiceFormat),
    homeAmount: formatConverted(defaultEntry.amountMinor),
    date: today,
    method: defaultEntry.method,
  });
  const { control } = form;
  const { data: validValues } = schema.safeParse(useWatch({ control }));
  const [isHomeAmountEdited, setIsHomeAmountEdited] = useState(false);

  function updateHomeAmount(amountText: string): void {
    const amount = schema.shape.amount.safeParse(amountText);
    if (amount.success && !isHomeAmountEdited) {
      form.setValue('homeAmount', formatConverted(amount.data));
    }
  }

  return (
    <FormSheet {...sheetProps} form={form} onSave={(values) => onSave(toEntry(values))}>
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
        <DateField control={control} name="date" label="Date" maxDate={today} />
      </Columns>
      {invoice.currency !== homeCurrency && (
        <MoneyField
          selectTextOnFocus
          control={control}
          name="homeAmount"
          label={`${homeAmountLabel} ${homeCurrency}`}
          hint="Filled in at the invoice’s rate. Change it to match your bank statement."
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
