import { PERCENT_SCALE } from '@/domain/decimal';
import { getDisplayStatus } from '@/domain/documents/status';
import { STATUS_PILLS } from '@/features/documents/view/labels';
import { CATEGORY_LABELS } from '@/features/taxes/labels';

import { defineTable, type CsvCell, type CsvTable } from './csv-writer';
import { getMethodLabel, SOURCE_LABELS } from './labels';
import { toNumberCell, type TableContext } from './table-context';

import type { CostRow, SalesRow } from '../repositories/ledger-rows';
import type { LedgerAmounts } from '@/domain/tax/ledger';

type Columns<Row> = Record<string, (row: Row) => CsvCell>;

function toRateCell(exchangeRate: string | null): CsvCell {
  if (exchangeRate === null) return null;
  const [integer, fraction = ''] = exchangeRate.split('.');
  return toNumberCell(Number(integer + fraction), fraction.length);
}

function defineAmountColumns(context: TableContext): Columns<LedgerAmounts> {
  const { currency, taxLabel, toMoneyCell } = context;
  return {
    Net: (row) => toMoneyCell(row.netMinor),
    [taxLabel]: (row) => toMoneyCell(row.vatMinor),
    Gross: (row) => toMoneyCell(row.netMinor + row.vatMinor),
    Currency: () => currency,
  };
}

/** Returns the signed amount of the whole record in its invoice's currency. */
function getOriginalAmount({ sourceKind, invoice, paymentMinor }: SalesRow): number {
  const amountMinor = paymentMinor ?? invoice.totalMinor;
  return sourceKind === 'cancellation' || sourceKind === 'bad_debt' ? -amountMinor : amountMinor;
}

function defineSalesColumns(context: TableContext): Columns<SalesRow> {
  const { currency, taxLabel, toMoneyCell } = context;
  const isForeign = (row: SalesRow): boolean => row.invoice.currency !== currency;
  return {
    Client: (row) => row.invoice.clientName,
    'Client country': (row) => row.clientCountry,
    'Client VAT ID': (row) => row.clientVatId,
    Category: (row) => CATEGORY_LABELS[row.category],
    [`${taxLabel} rate`]: (row) => toNumberCell(row.vatRateE3, PERCENT_SCALE),
    ...defineAmountColumns(context),
    'Original amount': (row) =>
      isForeign(row) && row.isFirstOfRecord
        ? toMoneyCell(getOriginalAmount(row), row.invoice.currency)
        : null,
    'Original currency': (row) => (isForeign(row) ? row.invoice.currency : null),
    'Exchange rate': (row) => toRateCell(row.exchangeRate),
  };
}

export function defineInvoiceTable(rows: SalesRow[], context: TableContext): CsvTable {
  const { today, toMoneyCell, getFilePath } = context;
  const isInvoice = (row: SalesRow): boolean => row.sourceKind === 'invoice';
  return defineTable(rows, {
    Date: (row) => row.date,
    Type: (row) => SOURCE_LABELS[row.sourceKind],
    Number: (row) => row.documentNumber,
    ...defineSalesColumns(context),
    'Supply date': (row) => row.supplyDate,
    'Supply end date': (row) => row.supplyEndDate,
    'Due date': (row) => (isInvoice(row) ? row.invoice.dueDate : null),
    Status: (row) =>
      isInvoice(row) ? STATUS_PILLS[getDisplayStatus(row.invoice, today)].label : null,
    'Open amount': (row) =>
      isInvoice(row) && row.isFirstOfRecord ? toMoneyCell(row.invoice.openHomeMinor) : null,
    'Cancelled invoice': (row) => (row.sourceKind === 'cancellation' ? row.invoice.number : null),
    File: (row) => getFilePath(row.documentId),
  });
}

export function definePaymentTable(rows: SalesRow[], context: TableContext): CsvTable {
  const { toMoneyCell, getFilePath } = context;
  return defineTable(rows, {
    Date: (row) => row.date,
    Type: (row) => SOURCE_LABELS[row.sourceKind],
    Invoice: (row) => row.documentNumber,
    ...defineSalesColumns(context),
    'Exchange gain': (row) =>
      row.exchangeRate === null ? null : toMoneyCell(row.netMinor - row.taxableMinor),
    Method: (row) => getMethodLabel(row.method),
    File: (row) => getFilePath(row.documentId),
  });
}

export function defineExpenseTable(rows: CostRow[], context: TableContext): CsvTable {
  return defineTable(rows, {
    Date: (row) => row.date,
    Vendor: (row) => row.vendor,
    Category: (row) => CATEGORY_LABELS[row.category],
    ...defineAmountColumns(context),
    Method: (row) => getMethodLabel(row.method),
    Invoice: (row) => row.invoiceNumber,
    File: (row) => context.getFilePath(row.receiptFileId),
  });
}
