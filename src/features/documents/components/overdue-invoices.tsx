import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { RowGroup } from '@/components/row';
import { spacing } from '@/theme/metrics';

import { DocumentRow } from './document-row';
import { PaymentSheet } from './payment-sheets';
import { ReminderSheet } from './reminder-sheet';

import type { DocumentSummary } from '@/storage/schema/document-summaries';

/** The most overdue invoices with their two actions. It renders nothing when there are none. */
export function OverdueInvoices({ invoices }: { invoices: DocumentSummary[] }): ReactNode {
  const [invoiceToPay, setInvoiceToPay] = useState<DocumentSummary | null>(null);
  const [invoiceToRemind, setInvoiceToRemind] = useState<DocumentSummary | null>(null);

  return (
    <>
      {invoices.length > 0 && (
        <RowGroup title="Most overdue">
          {invoices.map((invoice) => (
            <View key={invoice.id}>
              <DocumentRow summary={invoice} />
              <View style={styles.buttons}>
                <Columns>
                  <Button
                    isCompact
                    variant="neutral"
                    label="Remind"
                    aria-label={`Remind about ${invoice.number}`}
                    onPress={() => setInvoiceToRemind(invoice)}
                  />
                  <Button
                    isCompact
                    variant="secondary"
                    label="Record payment"
                    aria-label={`Record payment for ${invoice.number}`}
                    onPress={() => setInvoiceToPay(invoice)}
                  />
                </Columns>
              </View>
            </View>
          ))}
        </RowGroup>
      )}
      {invoiceToPay && (
        <PaymentSheet invoice={invoiceToPay} onClose={() => setInvoiceToPay(null)} />
      )}
      {invoiceToRemind && (
        <ReminderSheet invoice={invoiceToRemind} onClose={() => setInvoiceToRemind(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
