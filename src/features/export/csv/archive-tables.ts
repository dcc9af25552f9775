import { DISTANCE_SCALE } from '@/domain/decimal';
import { getTaxKindLabel } from '@/features/taxes/labels';

import { defineTable, type CsvTable } from './csv-writer';
import { defineExpenseTable, defineInvoiceTable, definePaymentTable } from './ledger-tables';
import { toNumberCell, type TableContext } from './table-context';

import type { Attachment } from '../repositories/attachments';
import type { ExportRecords } from '../repositories/export-records';

export const MISSING_FILES_PATH = 'missing-files.csv';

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
    'cashbook.csv': defineTable(records.cashbook, {
      Date: (row) => row.date,
      Description: (row) => row.description,
      Invoice: (row) => row.invoiceNumber,
      'Cash in': (row) => (row.direction === 'in' ? toMoneyCell(row.changeMinor) : null),
      'Cash out': (row) => (row.direction === 'out' ? toMoneyCell(-row.changeMinor) : null),
      Balance: (row) => toMoneyCell(row.balanceAfterMinor),
      Currency: () => currency,
    }),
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
      'Tax year': (payment) => toNumberCell(payment.taxYear),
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
