import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AddButton } from '@/components/add-button';
import { List } from '@/components/list';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/row';
import { RowAmount } from '@/components/row-amount';
import { Screen } from '@/components/screen';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { TaxPaymentSheet, type EditedTaxPayment } from '../components/tax-payment-sheet';
import { TaxYearStepper } from '../components/tax-year-stepper';
import { useCurrentTaxYear, useTaxYearParam } from '../hooks/use-tax-year';
import { getTaxKindLabel } from '../labels';
import { listTaxPayments } from '../repositories/tax-payments';

export function TaxPaymentsScreen(): ReactNode {
  const { country } = useProfile().address;
  const { formatDate, formatMoney } = useFormatter();
  const taxYear = useTaxYearParam();
  const currentYear = useCurrentTaxYear();
  const [editedPayment, setEditedPayment] = useState<EditedTaxPayment | null>(null);
  const query = useLiveQuery(['taxPayments', taxYear], (db) => listTaxPayments(db, [taxYear]));

  function openNewPayment(): void {
    setEditedPayment({ taxYear });
  }

  return (
    <Screen
      title="Tax payments"
      isScrollable={false}
      actions={<AddButton label="New" aria-label="New tax payment" onPress={openNewPayment} />}
      toolbar={
        <TaxYearStepper
          taxYear={taxYear}
          maxYear={currentYear + 1}
          onChange={(year) => router.setParams({ year })}
        />
      }
    >
      <QueryView query={query}>
        {(rows) => (
          <List
            list={{ rows }}
            getKey={(payment) => payment.id}
            renderRow={(payment) => (
              <Row
                title={getTaxKindLabel(payment.kind, country)}
                subtitle={formatDate(payment.date)}
                trailing={
                  <RowAmount
                    value={formatMoney(Math.abs(payment.amountMinor))}
                    caption={payment.amountMinor < 0 ? 'Refunded' : 'Paid'}
                    color={payment.amountMinor < 0 ? 'success' : 'text'}
                  />
                }
                onPress={() => setEditedPayment(payment)}
              />
            )}
            empty={{
              icon: 'business-outline',
              title: 'No tax payments for this year',
              message:
                'Record what you pay the tax office or get back, and your reserve follows. Don’t enter it as an expense.',
              action: {
                label: 'Record a tax payment',
                variant: 'secondary',
                onPress: openNewPayment,
              },
            }}
          />
        )}
      </QueryView>
      {editedPayment && (
        <TaxPaymentSheet taxPayment={editedPayment} onClose={() => setEditedPayment(null)} />
      )}
    </Screen>
  );
}
