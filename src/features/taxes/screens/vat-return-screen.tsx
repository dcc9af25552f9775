import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { getTaxLabel } from '@/domain/countries';
import { sumBy } from '@/domain/decimal';
import { getPeriod } from '@/domain/periods';
import { dateSchema } from '@/domain/records/fields';
import { CALENDAR_YEAR_START } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { FigureGroup, FigureRow } from '../components/figure-row';
import { PeriodPicker } from '../components/period-picker';
import { SwitchNotice } from '../components/switch-notice';
import { VatRows } from '../components/vat-rows';
import { getSalesLabel } from '../labels';
import { getVatReturn } from '../repositories/reports';
import { getRecordsHref } from '../routes';

import type { DateRange } from '@/domain/dates';
import type { ReturnBox } from '@/domain/tax/return-boxes';
import type { VatReturn } from '@/domain/tax/vat-return';

function SalesByRate({ range, vatReturn }: { range: DateRange; vatReturn: VatReturn }): ReactNode {
  const { address, vatBasis } = useProfile();
  const formatter = useFormatter();
  if (vatReturn.sales.length === 0) return null;
  const taxLabel = getTaxLabel(address.country, 'middle');
  return (
    <FigureGroup title="Net sales">
      {vatReturn.sales.map((line) => {
        const { category, vatRateE3 } = line;
        const title = getSalesLabel(line, formatter);
        return (
          <FigureRow
            key={title}
            label={title}
            hint={
              vatRateE3 === 0
                ? undefined
                : `Plus ${formatter.formatMoney(line.vatMinor)} ${taxLabel}`
            }
            amountMinor={line.netMinor}
            href={getRecordsHref(range, {
              title,
              account: vatBasis,
              amount: 'taxableMinor',
              categories: [category],
              vatRateE3,
            })}
          />
        );
      })}
      {vatReturn.sales.length > 1 && (
        <FigureRow
          variant="total"
          label="All sales"
          amountMinor={sumBy(vatReturn.sales, (line) => line.netMinor)}
        />
      )}
    </FigureGroup>
  );
}

function ReturnBoxes({ range, boxes }: { range: DateRange; boxes: ReturnBox[] }): ReactNode {
  if (boxes.length === 0) return null;
  return (
    <FigureGroup
      title="For the official form"
      footnote="Copy these into your return. VAT that you owe on purchases from abroad is not included."
    >
      {boxes.map(({ number, label, amountMinor, selection }) => (
        <FigureRow
          key={number}
          label={`Box ${number}`}
          hint={label}
          amountMinor={amountMinor}
          href={selection ? getRecordsHref(range, { ...selection, title: label }) : undefined}
        />
      ))}
    </FigureGroup>
  );
}

export function VatReturnScreen(): ReactNode {
  const { address, taxMode, vatBasis, vatPeriod } = useProfile();
  const today = useToday();
  const { date } = useLocalSearchParams();
  const initialDate = dateSchema.safeParse(date).data ?? today;
  const [period, setPeriod] = useState(() =>
    getPeriod(vatPeriod, initialDate, CALENDAR_YEAR_START),
  );
  const query = useLiveQuery(['vatReturn', period], (db) => getVatReturn(db, period), {
    keepsPreviousData: true,
  });
  return (
    <Screen title={`${getTaxLabel(address.country)} return`}>
      <PeriodPicker period={period} onChange={setPeriod} yearStart={CALENDAR_YEAR_START} />
      {taxMode === 'exempt' && (
        <Banner
          message={`You are exempt and charge no ${getTaxLabel(address.country, 'middle')}, so you usually have no return to file.`}
        />
      )}
      <SwitchNotice range={period} />
      <QueryView query={query}>
        {(vatReturn) => (
          <>
            <FigureGroup footnote={`Sales count on the day they are ${vatBasis}.`}>
              <VatRows range={period} vatReturn={vatReturn} />
            </FigureGroup>
            <SalesByRate range={period} vatReturn={vatReturn} />
            <ReturnBoxes range={period} boxes={vatReturn.boxes} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
