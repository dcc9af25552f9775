import { Text } from '@/components/text';

import type { DocumentSummary } from '@/storage/schema/document-summaries';
import type { ReactNode } from 'react';

export interface InvoiceSheetProps {
  invoice: DocumentSummary;
  onClose(): void;
}

/** Names the invoice that a sheet acts on. */
export function InvoiceCaption({ invoice }: { invoice: DocumentSummary }): ReactNode {
  return (
    <Text variant="small" color="muted" numberOfLines={2}>
      Invoice {invoice.number} · {invoice.clientName}
    </Text>
  );
}
