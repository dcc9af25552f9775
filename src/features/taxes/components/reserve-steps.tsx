import { useState, type ReactNode } from 'react';

import { getTaxLabel } from '@/domain/countries';
import { negateAmount } from '@/domain/decimal';
import { formatCount } from '@/domain/plural';
import { taxKindSchema, type TaxKind } from '@/domain/records/tax-payment';
import { EARLY_ESTIMATE_DAYS } from '@/domain/tax/reserve';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';

import { getProfitLabel, getTaxKindLabel } from '../labels';
import { getRatesCaveat, getRatesSource } from '../rates-description';
import { getTaxPaymentsHref } from '../routes';
import { FigureGroup, FigureRow } from './figure-row';
import { IncomeTaxRows } from './income-tax-rows';
import { OpeningProfitSheet } from './opening-profit-sheet';
import { ProfitRows } from './profit-rows';
import { VatRows } from './vat-rows';

import type { YearReserve } from '../repositories/reserve';

interface StepProps {
  year: YearReserve;
}

interface OpeningStepProps extends StepProps {
  onEditOpening(): void;
}

function ProfitStep({ year, onEditOpening }: OpeningStepProps): ReactNode {
  return (
    <FigureGroup title="Step 1 · What you earned">
      <ProfitRows range={year.range} profitAndLoss={year.profitAndLoss} />
      <FigureRow
        label="Opening profit"
        hint="From before you used Billwren"
        amountMinor={year.input.settings.openingProfitMinor ?? 0}
        onPress={onEditOpening}
      />
      <FigureRow
        variant="total"
        label={getProfitLabel(year.profitMinor)}
        amountMinor={year.profitMinor}
      />
    </FigureGroup>
  );
}

function ProjectionStep({ year }: StepProps): ReactNode {
  const { formatMoney } = useFormatter();
  const { profitMinor, elapsedDays, yearDays } = year;
  return (
    <FigureGroup
      title="Step 2 · The whole year"
      footnote={
        year.isEarlyEstimate
          ? `An early estimate: in the first ${EARLY_ESTIMATE_DAYS} days, one payment can move it a lot.`
          : undefined
      }
    >
      <FigureRow
        label={year.hasEnded ? 'Profit for the year' : 'Projected profit'}
        hint={
          year.hasEnded
            ? 'The year is over, so nothing is projected'
            : `${formatMoney(profitMinor)} ÷ ${formatCount(elapsedDays, 'day')} × ${yearDays} days`
        }
        amountMinor={year.projectedProfitMinor}
      />
    </FigureGroup>
  );
}

function ProfitTaxStep({ year }: StepProps): ReactNode {
  const profile = useProfile();
  const { formatMoney, formatPercent } = useFormatter();
  const { settings } = year.input;
  return (
    <FigureGroup
      title="Step 3 · Tax on that profit"
      footnote={`${getRatesSource(settings, profile)}. ${year.incomeTax ? getRatesCaveat(profile) : ''}`}
    >
      {year.incomeTax ? (
        <IncomeTaxRows incomeTax={year.incomeTax} rates={settings.rates} />
      ) : (
        <FigureRow
          label="Corporate tax"
          hint={`${formatPercent(settings.rates.corporateRateE3)} of ${formatMoney(Math.max(year.projectedProfitMinor, 0))}`}
          amountMinor={year.liabilities.corporate.yearMinor}
        />
      )}
    </FigureGroup>
  );
}

function VatStep({ year, onEditOpening }: OpeningStepProps): ReactNode {
  const { address, taxMode } = useProfile();
  const { openingVatMinor } = year.input.settings;
  return (
    <FigureGroup title={`Step 4 · ${getTaxLabel(address.country)}`}>
      <VatRows range={year.range} vatReturn={year.vatReturn} />
      {(taxMode === 'regular' || openingVatMinor !== 0) && (
        <FigureRow
          label={`Opening ${getTaxLabel(address.country, 'middle')}`}
          hint="Owed from before you used Billwren"
          amountMinor={openingVatMinor}
          onPress={onEditOpening}
        />
      )}
    </FigureGroup>
  );
}

function TotalStep({ year }: StepProps): ReactNode {
  const { country } = useProfile().address;
  return (
    <FigureGroup title="Step 5 · The year’s tax">
      {taxKindSchema.options.map((kind) => (
        <FigureRow
          key={kind}
          label={getTaxKindLabel(kind, country)}
          amountMinor={year.liabilities[kind].yearMinor}
        />
      ))}
      <FigureRow variant="total" label="Reserve total" amountMinor={year.totalMinor} />
    </FigureGroup>
  );
}

function LiabilityRows({ year, kind }: StepProps & { kind: TaxKind }): ReactNode {
  const { country } = useProfile().address;
  const { formatMoney } = useFormatter();
  const { yearMinor, accruedMinor, paidMinor, refundedMinor, outstandingMinor } =
    year.liabilities[kind];
  const applies = kind === 'sales' || kind === (year.incomeTax ? 'income' : 'corporate');
  if (!applies && paidMinor === 0 && refundedMinor === 0) return null;

  const creditMinor = paidMinor - refundedMinor - accruedMinor;
  const isProrated = kind !== 'sales' && !year.hasEnded;
  const paymentsHref = getTaxPaymentsHref(year.taxYear);
  return (
    <>
      <FigureRow
        label={`${getTaxKindLabel(kind, country)} to keep`}
        hint={creditMinor > 0 ? `You are ${formatMoney(creditMinor)} ahead` : undefined}
        amountMinor={outstandingMinor}
      />
      <FigureRow
        variant="detail"
        label={year.hasEnded ? 'Due for the year' : 'Built up so far'}
        hint={
          isProrated
            ? `${formatMoney(yearMinor)} × ${year.elapsedDays} of ${year.yearDays} days`
            : undefined
        }
        amountMinor={accruedMinor}
      />
      <FigureRow
        variant="detail"
        label="Already paid"
        amountMinor={negateAmount(paidMinor)}
        href={paymentsHref}
      />
      {refundedMinor > 0 && (
        <FigureRow
          variant="detail"
          label="Refunded to you"
          amountMinor={refundedMinor}
          href={paymentsHref}
        />
      )}
    </>
  );
}

/** The working of one year's reserve, from its records to the amount to set aside. */
export function ReserveSteps({ year }: StepProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      <ProfitStep year={year} onEditOpening={openSheet} />
      <ProjectionStep year={year} />
      <ProfitTaxStep year={year} />
      <VatStep year={year} onEditOpening={openSheet} />
      <TotalStep year={year} />
      <FigureGroup
        title="Step 6 · What to keep now"
        footnote="Paying one tax in advance does not lower what you owe of another."
      >
        {taxKindSchema.options.map((kind) => (
          <LiabilityRows key={kind} year={year} kind={kind} />
        ))}
        <FigureRow
          variant="total"
          label={year.hasEnded ? 'Still unpaid' : 'Set aside for this year'}
          amountMinor={year.outstandingMinor}
        />
      </FigureGroup>
      {isSheetOpen && <OpeningProfitSheet year={year} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
