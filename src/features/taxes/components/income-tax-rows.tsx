import { Fragment, type ReactNode } from 'react';

import { negateAmount, sumBy } from '@/domain/decimal';
import { useFormatter } from '@/providers/use-formatter';

import { LEVY_LABELS } from '../labels';
import { FigureRow } from './figure-row';

import type { Charge, IncomeDeduction, IncomeTax } from '@/domain/tax/income-tax';

const DEDUCTION_LABELS: Record<IncomeDeduction['kind'], string> = {
  halfSelfEmployment: 'Half of self-employment tax',
  standard: 'Standard deduction',
  businessIncome: 'Business-income deduction',
};

function ChargeRows({ charges }: { charges: Charge[] }): ReactNode {
  const { formatMoney, formatPercent } = useFormatter();
  return charges.map(({ fromMinor, baseMinor, rateE3, topRateE3, taxMinor }, index) => {
    const rise = topRateE3 === rateE3 ? '' : ` rising to ${formatPercent(topRateE3)}`;
    const threshold = fromMinor === 0 ? '' : ` above ${formatMoney(fromMinor)}`;
    return (
      <FigureRow
        key={index}
        variant="detail"
        label={`${formatPercent(rateE3)}${rise}`}
        hint={`On ${formatMoney(baseMinor)}${threshold}`}
        amountMinor={taxMinor}
      />
    );
  });
}

/** The working from a year's profit through each bracket and levy. */
export function IncomeTaxRows({ incomeTax }: { incomeTax: IncomeTax }): ReactNode {
  const { deductions, taxableMinor, charges, bracketTaxMinor, levies, totalMinor } = incomeTax;
  const roundingMinor = bracketTaxMinor - sumBy(charges, (charge) => charge.taxMinor);
  return (
    <>
      {deductions.length > 0 && (
        <FigureRow
          label="Taxable income"
          hint="The year’s profit, less the following"
          amountMinor={taxableMinor}
        />
      )}
      {deductions.map(({ kind, amountMinor }) => (
        <FigureRow
          key={kind}
          variant="detail"
          label={DEDUCTION_LABELS[kind]}
          amountMinor={negateAmount(amountMinor)}
        />
      ))}
      <FigureRow label="Tax by bracket" amountMinor={bracketTaxMinor} />
      <ChargeRows charges={charges} />
      {roundingMinor !== 0 && (
        <FigureRow variant="detail" label="Rounded down" amountMinor={roundingMinor} />
      )}
      {levies.map((levy) => (
        <Fragment key={levy.kind}>
          <FigureRow label={LEVY_LABELS[levy.kind]} amountMinor={levy.taxMinor} />
          <ChargeRows charges={levy.charges} />
        </Fragment>
      ))}
      <FigureRow variant="total" label="Income tax" amountMinor={totalMinor} />
    </>
  );
}
