import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { selectPage, type Cursor, type Page, type PageOptions } from '@/storage/paging';
import { expenses } from '@/storage/schema/books';
import { documentSummaries, type DocumentSummary } from '@/storage/schema/document-summaries';
import { documents, payments } from '@/storage/schema/documents';
import { ledgerEntries } from '@/storage/schema/ledger';
import { isInRange } from '@/storage/sql-helpers';

import type { DateRange } from '@/domain/dates';
import type { Document } from '@/domain/records/document';
import type { PaymentMethod } from '@/domain/records/fields';
import type { LedgerAccount, LedgerEntry } from '@/domain/tax/ledger';
import type { Database } from '@/storage/database';

export const EXPORT_PAGE_SIZE = 500;

const { number, clientName, currency, totalMinor, dueDate, status, openMinor, openHomeMinor } =
  documentSummaries;
const INVOICE_COLUMNS = {
  number,
  clientName,
  currency,
  totalMinor,
  dueDate,
  status,
  openMinor,
  openHomeMinor,
};

/** What an invoice, cancellation or payment books at one VAT rate. */
export interface SalesRow
  extends LedgerEntry, Pick<Document, 'supplyDate' | 'supplyEndDate' | 'exchangeRate'> {
  invoice: Pick<DocumentSummary, keyof typeof INVOICE_COLUMNS>;
  /** The cancellation on a cancellation's row, and otherwise the invoice. */
  documentId: string;
  documentNumber: string;
  clientCountry: string;
  clientVatId: string;
  /** The whole payment, in the invoice's currency. Null on a document's row. */
  paymentMinor: number | null;
  method: PaymentMethod | null;
  /** Amounts of the whole record are exported on this row only, so that columns can be summed. */
  isFirstOfRecord: boolean;
}

/** An expense, or the bank fee of the invoice `invoiceNumber`. */
export interface CostRow extends LedgerEntry {
  vendor: string | null;
  method: PaymentMethod | null;
  receiptFileId: string | null;
  invoiceNumber: string | null;
}

export function isBookedIn(account: LedgerAccount, range: DateRange): SQL | undefined {
  return and(eq(ledgerEntries.account, account), isInRange(ledgerEntries.date, range));
}

function getPageOptions(
  account: LedgerAccount,
  range: DateRange,
  cursor: Cursor,
): PageOptions<LedgerEntry> {
  return {
    where: isBookedIn(account, range),
    sortColumns: [ledgerEntries.date, ledgerEntries.sourceId, ledgerEntries.vatRateE3],
    direction: 'asc',
    getSortKey: (row) => [row.date, row.sourceId, row.vatRateE3],
    cursor,
    pageSize: EXPORT_PAGE_SIZE,
  };
}

export async function listSalesRows(
  db: Database,
  account: 'invoiced' | 'paid',
  range: DateRange,
  cursor: Cursor,
): Promise<Page<SalesRow>> {
  const sourceDocuments = alias(documentSummaries, 'source_documents');
  const query = db
    .select({
      ...getTableColumns(ledgerEntries),
      invoice: INVOICE_COLUMNS,
      documentId: sql<string>`coalesce(${sourceDocuments.id}, ${documents.id})`,
      documentNumber: sql<string>`coalesce(${sourceDocuments.number}, ${documents.number})`,
      supplyDate: documents.supplyDate,
      supplyEndDate: documents.supplyEndDate,
      exchangeRate: documents.exchangeRate,
      clientCountry: sql<string>`${documents.snapshot} ->> '$.client.address.country'`,
      clientVatId: sql<string>`${documents.snapshot} ->> '$.client.vatId'`,
      paymentMinor: payments.amountMinor,
      method: payments.method,
    })
    .from(ledgerEntries)
    .innerJoin(documents, eq(documents.id, ledgerEntries.groupId))
    .innerJoin(documentSummaries, eq(documentSummaries.id, ledgerEntries.groupId))
    .leftJoin(sourceDocuments, eq(sourceDocuments.id, ledgerEntries.sourceId))
    .leftJoin(payments, eq(payments.id, ledgerEntries.sourceId));
  const { rows, nextCursor } = await selectPage(query, getPageOptions(account, range, cursor));
  const [, cursorSourceId] = cursor ?? [];
  return {
    nextCursor,
    rows: rows.map((row, index) => ({
      ...row,
      isFirstOfRecord: row.sourceId !== (rows[index - 1]?.sourceId ?? cursorSourceId),
    })),
  };
}

export function listCostRows(
  db: Database,
  range: DateRange,
  cursor: Cursor,
): Promise<Page<CostRow>> {
  const query = db
    .select({
      ...getTableColumns(ledgerEntries),
      vendor: expenses.vendor,
      method: expenses.method,
      receiptFileId: expenses.receiptFileId,
      invoiceNumber: documentSummaries.number,
    })
    .from(ledgerEntries)
    .leftJoin(expenses, eq(expenses.id, ledgerEntries.groupId))
    .leftJoin(documentSummaries, eq(documentSummaries.id, ledgerEntries.groupId));
  return selectPage(query, getPageOptions('expense', range, cursor));
}
