import { DISTANCE_SCALE, PERCENT_SCALE } from '@/domain/decimal';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { CATEGORY_LABELS, getTaxKindLabel } from '@/features/taxes/labels';

import { defineTable, type CsvTable } from './csv-writer';
import { getMethodLabel, SOURCE_LABELS } from './labels';
import { toNumberCell, type TableContext } from './table-context';

import type { ExportRecords } from '../repositories/export-records';
import type { CostRow, SalesRow } from '../repositories/ledger-rows';
import type { IsoDate } from '@/domain/dates';
import type { DistanceUnit, PaymentMethod } from '@/domain/records/fields';

interface JournalRow {
  date: IsoDate;
  type: string;
  number?: string | null;
  description?: string | null;
  category?: string;
  method?: PaymentMethod | null;
  vatRateE3?: number;
  netMinor?: number;
  vatMinor?: number;
  grossMinor?: number;
  /** The signed effect on the period's profit. */
  profitMinor?: number;
  distanceE3?: number;
  distanceUnit?: DistanceUnit;
}

function toJournalRow(row: SalesRow | CostRow): JournalRow {
  const { date, method, netMinor, vatMinor } = row;
  return {
    date,
    type: SOURCE_LABELS[row.account === 'expense' ? 'expense' : row.sourceKind],
    category: CATEGORY_LABELS[row.category],
    method,
    netMinor,
    vatMinor,
    grossMinor: netMinor + vatMinor,
  };
}

function toSalesJournalRow(row: SalesRow): JournalRow {
  return {
    ...toJournalRow(row),
    number: row.documentNumber,
    description: row.invoice.clientName,
    vatRateE3: row.vatRateE3,
    profitMinor: row.account === 'paid' ? row.netMinor : undefined,
  };
}

function listJournalRows(records: ExportRecords, country: string): JournalRow[] {
  // Cash payments and cash expenses already have a row of their own.
  const cashEntries = records.cashbook.filter((row) => row.sourceEntity === 'cashEntry');
  return [
    ...records.invoices.map(toSalesJournalRow),
    ...records.payments.map(toSalesJournalRow),
    ...records.costs.map((row) => ({
      ...toJournalRow(row),
      number: row.invoiceNumber,
      description: row.vendor,
      profitMinor: -row.netMinor,
    })),
    ...records.trips.map((trip) => ({
      date: trip.date,
      type: 'Trip',
      description: [`${trip.start} – ${trip.destination}`, trip.purpose].filter(Boolean).join(': '),
      profitMinor: -trip.deductionMinor,
      distanceE3: trip.distanceE3,
      distanceUnit: trip.distanceUnit,
    })),
    ...records.homeOfficeDays.map(({ date, deductionMinor }) => ({
      date,
      type: 'Home office',
      profitMinor: -deductionMinor,
    })),
    ...cashEntries.map(({ date, direction, description, changeMinor }) => ({
      date,
      type: `Cash ${direction}`,
      description,
      method: 'cash' as const,
      grossMinor: Math.abs(changeMinor),
    })),
    ...records.taxPayments.map(({ date, kind, taxYear, amountMinor }) => ({
      date,
      type: 'Tax payment',
      description: `${getTaxKindLabel(kind, country)} ${formatTaxYear(taxYear, records.profile.taxYearStart)}`,
      grossMinor: amountMinor,
    })),
  ];
}

function compareByDate(first: JournalRow, second: JournalRow): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/** Returns every record of the period in one table, by date. */
export function defineJournalTable(records: ExportRecords, context: TableContext): CsvTable {
  const { country, currency, taxLabel, toMoneyCell } = context;
  return defineTable(listJournalRows(records, country).sort(compareByDate), {
    Date: (row) => row.date,
    Type: (row) => row.type,
    Number: (row) => row.number ?? null,
    Description: (row) => row.description ?? null,
    Category: (row) => row.category ?? null,
    Method: (row) => getMethodLabel(row.method ?? null),
    [`${taxLabel} rate`]: (row) => toNumberCell(row.vatRateE3 ?? null, PERCENT_SCALE),
    Net: (row) => toMoneyCell(row.netMinor ?? null),
    [taxLabel]: (row) => toMoneyCell(row.vatMinor ?? null),
    Gross: (row) => toMoneyCell(row.grossMinor ?? null),
    Profit: (row) => toMoneyCell(row.profitMinor ?? null),
    Currency: () => currency,
    Distance: (row) => toNumberCell(row.distanceE3 ?? null, DISTANCE_SCALE),
    Unit: (row) => row.distanceUnit ?? null,
  });
}
