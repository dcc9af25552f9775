import { DISTANCE_SCALE } from '@/domain/decimal';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { getTaxKindLabel } from '@/features/taxes/labels';

import { defineTable, type CsvTable } from './csv-writer';
import { defineExpenseTable, defineInvoiceTable, definePaymentTable } from './ledger-tables';
import { toNumberCell, type TableContext } from './table-context';

import type { Attachment } from '../repositories/attachments';
import type { ExportRecords } from '../repositories/export-records';

export const MISSING_FILES_PATH = 'missing-files.csv';

function defineCashbookTable(
  { openingCash, cashbook }: ExportRecords,
  { currency, toMoneyCell }: TableContext,
): CsvTable {
  const openingRow = {
    date: openingCash.date,
    description: 'Balance brought forward',
    invoiceNumber: null,
    changeMinor: 0,
    balanceAfterMinor: openingCash.balanceMinor,
  };
  return defineTable(openingCash.balanceMinor === 0 ? cashbook : [openingRow, ...cashbook], {
    Date: (row) => row.date,
    Description: (row) => row.description,
    Invoice: (row) => row.invoiceNumber,
    'Cash in': (row) => (row.changeMinor > 0 ? toMoneyCell(row.changeMinor) : null),
    'Cash out': (row) => (row.changeMinor < 0 ? toMoneyCell(-row.changeMinor) : null),
    Balance: (row) => toMoneyCell(row.balanceAfterMinor),
    Currency: () => currency,
  });
}

/** Returns the tables of a ZIP export, by file name. */
export function defineArchiveTables(
  records: ExportRecords,
  context: TableContext,
): Record<string, CsvTable> {
  const { country, currency, toMoneyCell } = context;
  return {
    'invoices.csv': defineInvoiceTable(records.invoices, context),
    'payments.csv': definePaymentTable(records.payments, context),
    'expenses.csv': defineExpenseTable(records.costs, context),
    'cashbook.csv': defineCashbookTable(records, context),
    'trips.csv': defineTable(records.trips, {
      Date: (trip) => trip.date,
      Start: (trip) => trip.start,
      Destination: (trip) => trip.destination,
      Purpose: (trip) => trip.purpose,
      Vehicle: (trip) => trip.vehicle,
      'Odometer start': (trip) => toNumberCell(trip.odometerStart),
      'Odometer end': (trip) => toNumberCell(trip.odometerEnd),
      Distance: (trip) => toNumberCell(trip.distanceE3, DISTANCE_SCALE),
      Unit: (trip) => trip.distanceUnit,
      Deduction: (trip) => toMoneyCell(trip.deductionMinor),
      Currency: () => currency,
    }),
    'home-office.csv': defineTable(records.homeOfficeDays, {
      Date: (day) => day.date,
      Deduction: (day) => toMoneyCell(day.deductionMinor),
      Currency: () => currency,
    }),
    'tax-payments.csv': defineTable(records.taxPayments, {
      Date: (payment) => payment.date,
      Tax: (payment) => getTaxKindLabel(payment.kind, country),
      'Tax year': (payment) => formatTaxYear(payment.taxYear, records.profile.taxYearStart),
      Amount: (payment) => toMoneyCell(payment.amountMinor),
      Currency: () => currency,
    }),
  };
}

export function defineMissingFileTable(attachments: Attachment[]): CsvTable {
  return defineTable(attachments, {
    Date: (attachment) => attachment.date,
    Type: (attachment) => (attachment.kind === 'pdf' ? 'PDF' : 'Receipt'),
    Name: (attachment) => attachment.title,
  });
}
