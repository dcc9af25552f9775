import { router } from 'expo-router';

import { Row, RowGroup } from '@/components/row';

import { DocumentStatusPill } from './document-status-pill';
import { openDocument } from '../routes';
import { getDocumentLabel } from '../view/labels';

import type { DocumentDetail } from '../repositories/document-detail';
import type { DocumentSummary } from '@/storage/schema/document-summaries';
import type { ReactNode } from 'react';

export function RelatedSection({ detail }: { detail: DocumentDetail }): ReactNode {
  const { summary, source, replacedCancellation, derivedDocuments } = detail;
  const relatedDocuments = [source, replacedCancellation, ...derivedDocuments].filter(
    (related) => related !== null,
  );

  function getRelationLabel(related: DocumentSummary): string {
    if (related.type !== summary.type) return getDocumentLabel(related);
    return related === source ? 'Replaces' : 'Replaced by';
  }

  if (summary.clientName === null && relatedDocuments.length === 0) return null;
  return (
    <RowGroup title="Related">
      {summary.clientName !== null && (
        <Row
          title="Client"
          subtitle={summary.clientName}
          onPress={() => router.navigate(`/clients/${summary.clientId}`)}
        />
      )}
      {relatedDocuments.map((related) => (
        <Row
          key={related.id}
          hasChevron
          title={getRelationLabel(related)}
          subtitle={related.number ?? undefined}
          trailing={related.type !== 'cancellation' && <DocumentStatusPill summary={related} />}
          onPress={() => openDocument(related.id)}
        />
      ))}
    </RowGroup>
  );
}
