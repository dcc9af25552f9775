import { AmountRow } from '@/components/amount-row';
import { Card } from '@/components/card';
import { useFieldFormat } from '@/components/form/use-zod-form';
import { getTaxLabel } from '@/domain/countries';
import { convertToHomeCurrency } from '@/domain/currency';
import { hasPrices } from '@/domain/documents/finalisation';
import { TAX_TREATMENT_LABELS } from '@/domain/documents/tax-treatment';
import { formatDateRange } from '@/domain/periods';
import { formatExchangeRateField } from '@/domain/validation/number-fields';
import { useFormatter } from '@/providers/use-formatter';

import type { FinalisedDocument } from '@/domain/records/document';
import type { ReactNode } from 'react';

/** The facts to check before a document is locked. */
export function FinalisationSummary({ document }: { document: FinalisedDocument }): ReactNode {
  const {
    type,
    currency,
    exchangeRate,
    dueDate,
    supplyDate,
    supplyEndDate,
    taxTreatment,
    snapshot,
  } = document;
  const { homeCurrency } = snapshot;
  const taxName = getTaxLabel(snapshot.seller.address.country, 'middle');
  const fieldFormat = useFieldFormat();
  const formatter = useFormatter();
  const { formatDate, formatMoney } = formatter;
  const taxHint =
    taxTreatment === 'standard'
      ? `Includes ${formatMoney(document.vatMinor, currency)} ${taxName}`
      : `${TAX_TREATMENT_LABELS[taxTreatment]}, no ${taxName}`;

  return (
    <Card>
      <AmountRow label="Number" value={document.number} />
      <AmountRow label="Client" value={snapshot.client.name} />
      <AmountRow label="Issue date" value={formatDate(document.issueDate)} />
      {type === 'invoice' && supplyDate !== null && (
        <AmountRow
          label="Supply date"
          value={formatDateRange(
            { startDate: supplyDate, endDate: supplyEndDate ?? supplyDate },
            formatter,
          )}
        />
      )}
      {dueDate !== null && (
        <AmountRow
          label={type === 'estimate' ? 'Valid until' : 'Due date'}
          value={formatDate(dueDate)}
        />
      )}
      {hasPrices(type) && (
        <AmountRow
          variant="total"
          label="Total"
          hint={taxHint}
          value={formatMoney(document.grossMinor, currency)}
        />
      )}
      {exchangeRate !== null && (
        <AmountRow
          variant="detail"
          label={`At ${formatExchangeRateField(exchangeRate, fieldFormat)} ${homeCurrency} per ${currency}`}
          value={formatMoney(
            convertToHomeCurrency(document.grossMinor, { currency, homeCurrency, exchangeRate }),
            homeCurrency,
          )}
        />
      )}
    </Card>
  );
}
