import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { SegmentedField } from '@/components/form/choice-fields';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { MoneyField, TextField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { Row, RowGroup } from '@/components/row';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { formatMoneyField } from '@/domain/validation/number-fields';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { saveCashEntry, type CashEntryInput } from '../repositories/cash-entries';
import { getCashBalance } from '../repositories/cashbook-queries';
import { createCashEntryFormSchema } from '../validation/cash-entry-form';

import type { CashEntry } from '@/domain/records/cash-entry';
import type { ReactNode } from 'react';

const DIRECTION_OPTIONS = [
  { value: 'in', label: 'Cash in' },
  { value: 'out', label: 'Cash out' },
];

const PROFIT_NOTE =
  'A cash entry is neither revenue nor a cost, so it doesn’t change your profit or tax.';

/** For a new entry only. A stored entry would remain, and its cash would count twice. */
function SaleAndPurchaseLinks(): ReactNode {
  return (
    <RowGroup title="Sale or purchase?" footnote={PROFIT_NOTE}>
      <Row
        icon="document-text-outline"
        title="Invoice a sale"
        subtitle="Then record its payment as cash"
        onPress={() => router.replace('/edit-document?type=invoice')}
      />
      <Row
        icon="receipt-outline"
        title="Record a purchase"
        subtitle="As an expense paid in cash"
        onPress={() => router.replace('/edit-expense?method=cash')}
      />
    </RowGroup>
  );
}

/** `entry` is a stored entry, or the initial values of a new one, which has no id. */
export function CashEntryForm({ entry }: { entry: Partial<CashEntry> }): ReactNode {
  const { id: entryId } = entry;
  const { store } = useRuntime();
  const { formatMoney } = useFormatter();
  const format = useFieldFormat();
  const today = useToday();
  const form = useZodForm(createCashEntryFormSchema(format), {
    direction: entry.direction ?? 'in',
    amount: formatMoneyField(entry.amountMinor ?? null, format),
    date: entry.date ?? today,
    description: entry.description ?? '',
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  const { data: balanceMinor } = useLiveQuery(
    ['cashBalance', date],
    (db) => getCashBalance(db, date),
    { keepsPreviousData: true },
  );

  async function saveEntry(fields: Omit<CashEntryInput, 'id'>): Promise<void> {
    await store.write((tx) => saveCashEntry(tx, { ...fields, id: entryId ?? tx.createId() }));
    showToast('Cash entry saved');
  }

  /** A refusal is shown at the amount, but another date or direction also makes it obsolete. */
  function revalidateAmount(): void {
    if (form.getFieldState('amount').invalid) void form.trigger('amount');
  }

  return (
    <FormScreen
      title={entryId ? 'Edit cash entry' : 'New cash entry'}
      form={form}
      onSave={saveEntry}
      deletion={
        entryId === undefined
          ? undefined
          : {
              label: 'Delete entry',
              title: 'Delete this cash entry?',
              onDelete: () => store.write((tx) => tx.deleteRecord('cashEntry', entryId)),
            }
      }
    >
      <SegmentedField
        control={control}
        name="direction"
        label="Type"
        options={DIRECTION_OPTIONS}
        onChange={revalidateAmount}
      />
      <MoneyField control={control} name="amount" label="Amount" />
      <DateField
        control={control}
        name="date"
        label="Date"
        onChange={revalidateAmount}
        hint={
          balanceMinor === undefined ? undefined : `Cash on that day: ${formatMoney(balanceMinor)}`
        }
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="Opening balance, paid into bank…"
      />
      {entryId === undefined ? (
        <SaleAndPurchaseLinks />
      ) : (
        <Text variant="small" color="muted">
          {PROFIT_NOTE}
        </Text>
      )}
    </FormScreen>
  );
}
