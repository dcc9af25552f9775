import { negateAmount } from '@/domain/decimal';
import { useProfile } from '@/providers/profile-context';

import { getVatLabels } from '../labels';
import { getRecordsHref } from '../routes';
import { FigureRow } from './figure-row';

import type { DateRange } from '@/domain/dates';
import type { VatReturn } from '@/domain/tax/vat-return';
import type { ReactNode } from 'react';

interface VatRowsProps {
  range: DateRange;
  vatReturn: VatReturn;
}

export function VatRows({ range, vatReturn }: VatRowsProps): ReactNode {
  const { address, vatBasis } = useProfile();
  const { outputVatMinor, inputVatMinor, payableMinor } = vatReturn;
  const labels = getVatLabels(vatReturn, address.country);
  return (
    <>
      <FigureRow
        label={labels.output}
        hint={vatBasis === 'paid' ? 'Collected from clients' : 'Charged on your invoices'}
        amountMinor={outputVatMinor}
        href={getRecordsHref(range, {
          title: labels.output,
          account: vatBasis,
          amount: 'vatMinor',
        })}
      />
      {labels.input !== null && (
        <FigureRow
          label={labels.input}
          hint="Paid on purchases"
          amountMinor={negateAmount(inputVatMinor)}
          href={getRecordsHref(range, {
            title: labels.input,
            account: 'expense',
            amount: 'vatMinor',
          })}
        />
      )}
      <FigureRow
        variant="total"
        label={labels.payable}
        amountMinor={payableMinor}
        color={payableMinor < 0 ? 'success' : 'text'}
      />
    </>
  );
}
