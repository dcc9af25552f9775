import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Banner } from '@/components/banner';
import { Columns } from '@/components/columns';
import { SegmentedField } from '@/components/form/choice-fields';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { PAYMENT_METHOD_OPTIONS } from '@/components/form/payment-method-options';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { showToast } from '@/components/toast';
import { describeError } from '@/domain/errors';
import { canReclaimVat } from '@/domain/expenses';
import { expenseCategorySchema, type Expense } from '@/domain/records/expense';
import { FiledPeriodNotice } from '@/features/taxes/components/filed-period-notice';
import { CATEGORY_LABELS } from '@/features/taxes/labels';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';

import { ExpenseAmountFields } from './expense-amount-fields';
import { ReceiptField, type ReceiptValue } from './receipt-field';
import { ReceiptProposal } from './receipt-proposal';
import { useSaveExpense } from '../hooks/use-save-expense';
import { saveReceipt } from '../repositories/expense-commands';
import {
  createExpenseFormSchema,
  formatExpenseValues,
  getNewExpenseValues,
  type ExpenseFormOutput,
} from '../validation/expense-form';

import type { PaymentMethod } from '@/domain/records/fields';
import type { FileContent } from '@/services/services';

const CATEGORY_OPTIONS = expenseCategorySchema.options.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

interface ExpenseFormProps {
  /** Null for a new expense. */
  expense: Expense | null;
  initialMethod?: PaymentMethod;
  scannedImage?: FileContent;
}

export function ExpenseForm({
  expense,
  initialMethod = 'card',
  scannedImage,
}: ExpenseFormProps): ReactNode {
  const runtime = useRuntime();
  const profile = useProfile();
  const formatter = useFormatter();
  const format = useFieldFormat();
  const today = useToday();
  const saveExpense = useSaveExpense();
  // Fixed at mount, so that saving again after a failed receipt updates the same expense.
  const [expenseId] = useState(() => expense?.id ?? runtime.cryptography.createId());
  const [receipt, setReceipt] = useState<ReceiptValue>(
    scannedImage
      ? { isChanged: true, image: scannedImage }
      : { isChanged: false, fileId: expense?.receiptFileId ?? null },
  );
  const [receiptError, setReceiptError] = useState<string | null>(null);
  const [isDatePicked, setIsDatePicked] = useState(false);
  const form = useZodForm(
    createExpenseFormSchema(format),
    expense
      ? formatExpenseValues(expense, profile, format)
      : getNewExpenseValues(profile, { date: today, method: initialMethod }),
  );
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const date = useWatch({ control, name: 'date' });
  const isVatReclaimable = canReclaimVat(profile, expense);

  async function submitExpense(fields: ExpenseFormOutput): Promise<boolean> {
    setReceiptError(null);
    const isSaved = await saveExpense({ ...fields, id: expenseId });
    if (!isSaved) return false;
    try {
      if (receipt.isChanged) await saveReceipt(runtime, expenseId, receipt.image);
    } catch (error) {
      // A user who missed a toast would take the expense for unsaved, and enter it again.
      setReceiptError(describeError(error, formatter));
      return false;
    }
    showToast('Expense saved');
    return true;
  }

  return (
    <FormScreen
      title={expense ? 'Edit expense' : 'New expense'}
      form={form}
      hasUnsavedInput={receipt.isChanged}
      onSave={submitExpense}
      footer={receiptError !== null && <Banner tone="danger" message={receiptError} />}
      deletion={
        expense === null
          ? undefined
          : {
              label: 'Delete expense',
              title: 'Delete this expense?',
              message: expense.receiptFileId ? 'Its receipt is deleted too.' : undefined,
              onDelete: () => runtime.store.write((tx) => tx.deleteRecord('expense', expenseId)),
            }
      }
    >
      <ReceiptField value={receipt} onChange={(image) => setReceipt({ isChanged: true, image })} />
      {expense === null && (
        <ReceiptProposal
          image={receipt.isChanged ? receipt.image : null}
          form={form}
          isDatePicked={isDatePicked}
        />
      )}
      <TextField control={control} name="vendor" label="Vendor" kind="name" />
      <Columns minWidth={150}>
        <DateField
          control={control}
          name="date"
          label="Date"
          onChange={() => setIsDatePicked(true)}
        />
        <SelectField
          control={control}
          name="category"
          label="Category"
          options={CATEGORY_OPTIONS}
        />
      </Columns>
      {isDirty && <FiledPeriodNotice date={date} affectsVat={isVatReclaimable} />}
      <ExpenseAmountFields form={form} isVatReclaimable={isVatReclaimable} />
      <SegmentedField
        control={control}
        name="method"
        label="Paid by"
        options={PAYMENT_METHOD_OPTIONS}
      />
    </FormScreen>
  );
}
