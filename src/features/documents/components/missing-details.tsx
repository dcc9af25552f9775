import { router, type Href } from 'expo-router';

import { Row, RowGroup } from '@/components/row';
import { listMissingDetails, type InvoiceDetail } from '@/domain/documents/missing-details';

import type { FinalisedDocument } from '@/domain/records/document';
import type { ReactNode } from 'react';

interface MissingDetailsProps {
  document: FinalisedDocument;
  /** Called before a form opens, whose changes would make `document` out of date. */
  onLeave(): void;
}

/** A row for each usual detail that the invoice lacks. Each opens the form that adds it. */
export function MissingDetails({ document, onLeave }: MissingDetailsProps): ReactNode {
  const details = listMissingDetails(document);
  if (details.length === 0) return null;

  const links: Record<InvoiceDetail, { title: string; href: Href }> = {
    seller_address: { title: 'Your address', href: '/settings/business' },
    seller_tax_number: { title: 'Your tax ID or VAT ID', href: '/settings/business' },
    client_address: {
      title: 'The client’s address',
      href: `/edit-client?clientId=${document.clientId}`,
    },
    payment_details: { title: 'How to pay you', href: '/settings/bank' },
    bic: { title: 'Your BIC, for a transfer from abroad', href: '/settings/bank' },
  };

  function openForm(href: Href): void {
    onLeave();
    router.navigate(href);
  }

  return (
    <RowGroup title="Missing from this invoice">
      {details.map((detail) => (
        <Row
          key={detail}
          icon="warning-outline"
          tone="warning"
          title={links[detail].title}
          onPress={() => openForm(links[detail].href)}
        />
      ))}
    </RowGroup>
  );
}
