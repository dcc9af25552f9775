import { Banner } from '@/components/banner';
import { useFormatter } from '@/providers/use-formatter';

import { openDocument } from '../routes';

import type { DocumentDetail } from '../repositories/document-detail';
import type { ReactNode } from 'react';

interface DetailNoticesProps {
  detail: DocumentDetail;
  onRefund(): unknown;
}

/** Banners for whatever is unfinished or inconsistent about an invoice. */
export function DetailNotices({ detail, onRefund }: DetailNoticesProps): ReactNode {
  const { summary, derivedDocuments, replacedCancellation } = detail;
  const { formatMoney } = useFormatter();
  if (summary.type !== 'invoice') return null;

  const replacementDraft = derivedDocuments.find(
    ({ type, status }) => type === 'invoice' && status === 'draft',
  );
  const unsentCancellation = [
    summary.isSent ? derivedDocuments.find(({ type }) => type === 'cancellation') : null,
    detail.source?.isSent ? replacedCancellation : null,
  ].find((cancellation) => cancellation && !cancellation.isSent);

  return (
    <>
      {summary.overpaidMinor > 0 && (
        <Banner
          tone="warning"
          title={`Overpaid by ${formatMoney(summary.overpaidMinor, summary.currency)}`}
          message="This invoice was changed on two phones. Void the entry that is wrong, or refund the difference."
          action={summary.receivedMinor > 0 ? { label: 'Refund', onPress: onRefund } : undefined}
        />
      )}
      {summary.receivedMinor < 0 && (
        <Banner
          tone="warning"
          title={`${formatMoney(-summary.receivedMinor, summary.currency)} too much was taken off`}
          message="Two phones refunded or moved the same money. Void one of the two entries."
        />
      )}
      {replacementDraft && (
        <Banner
          message={
            summary.status === 'cancelled'
              ? 'The replacement is still a draft.'
              : 'A replacement is in draft. This invoice stays valid until you finalise it.'
          }
          action={{ label: 'Open replacement', onPress: () => openDocument(replacementDraft.id) }}
        />
      )}
      {unsentCancellation && (
        <Banner
          message="Your client has the cancelled invoice, but not its cancellation yet."
          action={{
            label: 'Open cancellation',
            onPress: () => openDocument(unsentCancellation.id),
          }}
        />
      )}
    </>
  );
}
