import { Fragment, type ReactNode } from 'react';

import { negateAmount, sumBy } from '@/domain/decimal';
import { useFormatter } from '@/providers/use-formatter';

import { LEVY_LABELS } from '../labels';
import { FigureRow } from './figure-row';

import type { TaxRates } from '@/domain/records/tax-settings';
import type { Charge, IncomeDeduction, IncomeTax } from '@/domain/tax/income-tax';

const DEDUCTION_LABELS: Record<IncomeDeduction['kind'], string> = {
  halfSelfEmployment: 'Half of self-employment tax',
  standard: 'Standard deduction',
  businessIncome: 'Business-income deduction',
};

const CHARGE_LABELS: Record<NonNullable<Charge['name']>, string> = {
  socialSecurity: 'Social Security',
  medicare: 'Medicare',
  additionalMedicare: 'Additional Medicare',
};

function ChargeRows({ charges }: { charges: Charge[] }): ReactNode {
  const { formatMoney, formatPercent } = useFormatter();
  return charges.map(({ fromMinor, baseMinor, rateE3, topRateE3, taxMinor, name }, index) => {
    const prefix = name === undefined ? '' : `${CHARGE_LABELS[name]}, `;
    const rise = topRateE3 === rateE3 ? '' : ` rising to ${formatPercent(topRateE3)}`;
    const threshold = fromMinor === 0 ? '' : ` above ${formatMoney(fromMinor)}`;
    return (
      <FigureRow
        key={index}
        variant="detail"
        label={`${prefix}${formatPercent(rateE3)}${rise}`}
        hint={`On ${formatMoney(baseMinor)}${threshold}`}
        amountMinor={taxMinor}
      />
    );
  });
}

interface IncomeTaxRowsProps {
  incomeTax: IncomeTax;
  rates: TaxRates;
}

/** The working from a year's profit through each bracket and levy. */
export function IncomeTaxRows({ incomeTax, rates }: IncomeTaxRowsProps): ReactNode {
  const { formatPercent } = useFormatter();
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
          <FigureRow
            label={LEVY_LABELS[levy.kind]}
            hint={
              levy.kind === 'selfEmployment' && rates.selfEmployment
                ? `Charged on ${formatPercent(rates.selfEmployment.earningsShareE3)} of the profit`
                : undefined
            }
            amountMinor={levy.taxMinor}
          />
          <ChargeRows charges={levy.charges} />
        </Fragment>
      ))}
      <FigureRow variant="total" label="Income tax" amountMinor={totalMinor} />
    </>
  );
}
