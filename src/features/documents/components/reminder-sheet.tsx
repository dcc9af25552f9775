import { StyleSheet } from 'react-native';

import { AmountRow } from '@/components/amount-row';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DateField } from '@/components/form/date-field';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { useSubmit, useZodForm } from '@/components/form/use-zod-form';
import { ErrorState } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';

import { InvoiceCaption, type InvoiceSheetProps } from './invoice-caption';
import { useSendDocument } from '../hooks/use-send-document';
import { listDerivedDocuments } from '../repositories/document-lookup';
import { finaliseDraft } from '../repositories/finalisation';
import { buildReminderDraft, type ReminderDraft } from '../repositories/reminders';
import { openDocument } from '../routes';
import { reminderFormSchema } from '../validation/reminder-form';
import { getReminderLabel } from '../view/labels';

import type { ReactNode } from 'react';
import type { z } from 'zod';

/** Warns while the deadline of an earlier reminder has not passed. */
function PendingReminderNotice({ invoiceId }: { invoiceId: string }): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { data: documents } = useSnapshotQuery(['derived-documents', invoiceId], (db) =>
    listDerivedDocuments(db, invoiceId),
  );
  const reminder = documents?.filter(({ type }) => type === 'reminder').at(-1);
  if (!reminder?.dueDate || reminder.dueDate < today) return null;
  return (
    <Banner
      tone="warning"
      message={`Your reminder of ${formatDate(reminder.issueDate)} gave the client until ${formatDate(reminder.dueDate)} to pay.`}
    />
  );
}

function ReminderForm({
  invoice,
  draft,
  onClose,
}: InvoiceSheetProps & { draft: ReminderDraft }): ReactNode {
  const { store } = useRuntime();
  const { formatMoney } = useFormatter();
  const sendDocument = useSendDocument();
  const form = useZodForm(reminderFormSchema, { dueDate: draft.dueDate ?? '', notes: draft.notes });

  async function issueReminder(values: z.output<typeof reminderFormSchema>): Promise<string> {
    const reminder = await store.write((tx) => finaliseDraft(tx, { ...draft, ...values }));
    return reminder.id;
  }

  const submitAndSend = useSubmit(form, async (values) => {
    await sendDocument(await issueReminder(values));
    onClose();
  });

  return (
    <FormSheet
      title={getReminderLabel(draft.reminder.level)}
      saveLabel="Finalise only"
      saveVariant="neutral"
      form={form}
      onSave={async (values) => openDocument(await issueReminder(values))}
      onClose={onClose}
      footer={<Button icon="share-outline" label="Finalise and send" onPress={submitAndSend} />}
    >
      <InvoiceCaption invoice={invoice} />
      <PendingReminderNotice invoiceId={invoice.id} />
      <AmountRow
        variant="total"
        label="Open amount"
        value={formatMoney(draft.reminder.openMinor, draft.currency)}
      />
      <DateField control={form.control} name="dueDate" label="Pay by" minDate={draft.issueDate} />
      <TextField
        multiline
        control={form.control}
        name="notes"
        label="Wording"
        style={styles.wording}
      />
    </FormSheet>
  );
}

export function ReminderSheet({ invoice, onClose }: InvoiceSheetProps): ReactNode {
  const { clock, cryptography } = useRuntime();
  const {
    data: draft,
    error,
    refetch,
  } = useSnapshotQuery(['reminder-draft', invoice.id], (db) =>
    buildReminderDraft(db, invoice.id, { id: cryptography.createId(), now: clock.getNow() }),
  );
  if (error) {
    return (
      <Sheet title="Reminder" onClose={onClose}>
        <ErrorState error={error} onRetry={refetch} />
      </Sheet>
    );
  }
  return draft && <ReminderForm invoice={invoice} draft={draft} onClose={onClose} />;
}

const styles = StyleSheet.create({
  wording: { minHeight: 190 },
});
