import { useWatch } from 'react-hook-form';

import { RadioField } from '@/components/form/choice-fields';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { useZodForm } from '@/components/form/use-zod-form';
import { FiledPeriodNotice } from '@/features/taxes/components/filed-period-notice';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';

import { InvoiceCaption, type InvoiceSheetProps } from './invoice-caption';
import { useSavePayment } from '../hooks/use-save-payment';
import { writeOffRemainder } from '../repositories/payments';
import { writeOffFormSchema } from '../validation/payment-form';

import type { ReactNode } from 'react';

const BANK_FEE_OPTION = {
  value: 'bank_fee',
  label: 'Bank fee',
  description:
    'A bank kept this part. The invoice counts as fully paid, and the fee as an expense.',
};
const BAD_DEBT_OPTION = {
  value: 'bad_debt',
  label: 'Bad debt',
  description: 'The client will not pay. The amount is no longer owed and is not revenue.',
};

export function WriteOffSheet({ invoice, onClose }: InvoiceSheetProps): ReactNode {
  const today = useToday();
  const { vatBasis } = useProfile();
  const { formatMoney } = useFormatter();
  const savePayment = useSavePayment(invoice.currency);
  const hasPayment = invoice.receivedMinor > 0;
  // The two reasons are taxed differently, so neither is preselected when both are possible.
  const form = useZodForm(writeOffFormSchema, { kind: hasPayment ? '' : 'bad_debt', date: today });
  const [kind, date] = useWatch({ control: form.control, name: ['kind', 'date'] });

  return (
    <FormSheet
      title="Write off"
      saveLabel={`Write off ${formatMoney(invoice.openMinor, invoice.currency)}`}
      form={form}
      onSave={(entry) => savePayment((tx) => writeOffRemainder(tx, invoice.id, entry))}
      onClose={onClose}
    >
      <InvoiceCaption invoice={invoice} />
      <RadioField
        control={form.control}
        name="kind"
        label="Reason"
        options={hasPayment ? [BANK_FEE_OPTION, BAD_DEBT_OPTION] : [BAD_DEBT_OPTION]}
      />
      <DateField control={form.control} name="date" label="Date" maxDate={today} />
      <FiledPeriodNotice
        date={date}
        affectsVat={vatBasis === (kind === 'bank_fee' ? 'paid' : 'invoiced')}
      />
    </FormSheet>
  );
}
