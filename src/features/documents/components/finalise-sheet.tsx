import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { redateDraft, type DraftInput } from '@/domain/documents/drafts';
import { describeError } from '@/domain/errors';
import { usePlannedPreview } from '@/features/pdf/hooks/use-planned-preview';
import { FiledPeriodNotice } from '@/features/taxes/components/filed-period-notice';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';

import { FinalisationSummary } from './finalisation-summary';
import { MissingDetails } from './missing-details';
import { RefundMethodField } from './refund-method-field';
import { useSendDocument } from '../hooks/use-send-document';
import {
  finaliseDraft,
  planFinalisation,
  type FinalisationPlan,
} from '../repositories/finalisation';
import { DOCUMENT_TYPE_LABELS } from '../view/labels';

import type { FinalisedDocument } from '@/domain/records/document';

interface FinaliseSheetProps {
  draft: DraftInput;
  onDismiss(): void;
  /** Called before the share sheet opens. It must unmount this sheet. */
  onFinalised(document: FinalisedDocument): Promise<void> | void;
  /** Called to correct a draft that cannot be finalised. The default is `onDismiss`. */
  onEdit?(): void;
}

interface FinaliseConfirmationProps extends FinaliseSheetProps {
  title: string;
  plan: FinalisationPlan;
  onDateToday(): Promise<void>;
}

function FinaliseConfirmation({
  title,
  plan: { document, replacement },
  draft,
  onDismiss,
  onFinalised,
  onDateToday,
}: FinaliseConfirmationProps): ReactNode {
  const { store } = useRuntime();
  const today = useToday();
  const { vatBasis } = useProfile();
  const { formatDate, formatMoney } = useFormatter();
  const sendDocument = useSendDocument();
  const reusePlannedPreview = usePlannedPreview(document);
  const [refundMethod, setRefundMethod] = useState(replacement?.defaultRefundMethod ?? 'bank');
  const isInvoice = document.type === 'invoice';
  const isAlreadyDue = isInvoice && document.dueDate !== null && document.dueDate < today;

  const finalisation = useAction(async ({ sendsDocument }: { sendsDocument: boolean }) => {
    const issuedDocument = await store.write((tx) => finaliseDraft(tx, draft, { refundMethod }));
    reusePlannedPreview(issuedDocument);
    await onFinalised(issuedDocument);
    if (sendsDocument) await sendDocument(issuedDocument.id);
  });

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <>
          <Button
            icon="share-outline"
            label="Finalise and send"
            onPress={() => finalisation.run({ sendsDocument: true })}
          />
          <Button
            variant="neutral"
            label="Finalise only"
            onPress={() => finalisation.run({ sendsDocument: false })}
          />
        </>
      }
    >
      <Text variant="small" color="muted">
        {isInvoice
          ? 'It gets its number and is locked. To correct it later, you cancel and reissue it.'
          : 'It gets its number and can no longer be edited.'}
      </Text>
      {document.issueDate < today && (
        <Banner
          tone="warning"
          message={`It is dated ${formatDate(document.issueDate)}${isAlreadyDue ? ', and will be overdue at once' : ''}.`}
          action={{ label: 'Date it today', onPress: onDateToday }}
        />
      )}
      {isInvoice && vatBasis === 'invoiced' && (
        <FiledPeriodNotice affectsVat date={document.issueDate} />
      )}
      <MissingDetails document={document} onLeave={onDismiss} />
      <FinalisationSummary document={document} />
      {replacement && (
        <Banner
          message={`This cancels invoice ${replacement.replacedInvoice.number} and moves ${formatMoney(replacement.transferredMinor, document.currency)} from it to the new one.`}
        />
      )}
      {replacement && replacement.refundedMinor > 0 && (
        <RefundMethodField
          amountText={formatMoney(replacement.refundedMinor, document.currency)}
          value={refundMethod}
          onChange={setRefundMethod}
        />
      )}
    </Sheet>
  );
}

/** Asks for confirmation, finalises `draft`, and sends the result if the user chose that. */
export function FinaliseSheet(props: FinaliseSheetProps): ReactNode {
  const { draft, onDismiss, onEdit } = props;
  const { store } = useRuntime();
  const today = useToday();
  const formatter = useFormatter();
  const [redated, setRedated] = useState<{ draft: DraftInput; plan: FinalisationPlan }>();
  const title = `Finalise ${DOCUMENT_TYPE_LABELS[draft.type].toLowerCase()}`;
  const { data: plan, error } = useSnapshotQuery(['finalisation-plan', draft.id], (db) =>
    planFinalisation(db, draft, today),
  );

  async function dateToday(): Promise<void> {
    const redatedDraft = redateDraft(draft, today);
    setRedated({
      draft: redatedDraft,
      plan: await store.read((db) => planFinalisation(db, redatedDraft, today)),
    });
  }

  if (error) {
    return (
      <Sheet
        title={title}
        onClose={onDismiss}
        footer={<Button label="Edit draft" onPress={onEdit ?? onDismiss} />}
      >
        <Banner tone="warning" title="Not ready yet" message={describeError(error, formatter)} />
      </Sheet>
    );
  }
  return (
    plan && (
      <FinaliseConfirmation
        {...props}
        title={title}
        draft={redated?.draft ?? draft}
        plan={redated?.plan ?? plan}
        onDateToday={dateToday}
      />
    )
  );
}
