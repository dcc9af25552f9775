import { QUANTITY_SCALE } from '@/domain/decimal';

import { printsTax } from './totals-view';

import type { DocumentLocale } from './document-locale';
import type { FinalisedDocument, Line, Snapshot } from '@/domain/records/document';

/** Selects a column's alignment and width, and is its CSS class. */
export type ColumnKind = 'position' | 'description' | 'quantity' | 'unit' | 'date' | 'number';

export interface TableCell {
  kind: ColumnKind;
  text: string;
}

export interface TableView {
  headings: TableCell[];
  rows: TableCell[][];
}

type Column<Row> = [kind: ColumnKind, heading: string, format: (row: Row, index: number) => string];

function buildTable<Row>(rows: Row[], optionalColumns: (Column<Row> | false)[]): TableView {
  const columns = optionalColumns.filter((column) => column !== false);
  return {
    headings: columns.map(([kind, text]) => ({ kind, text })),
    rows: rows.map((row, index) =>
      columns.map(([kind, , format]) => ({ kind, text: format(row, index) })),
    ),
  };
}

function buildLineTable(document: FinalisedDocument, locale: DocumentLocale): TableView {
  const { wording, taxName, formatMoney, formatNumber, formatPercent, formatUnitPrice } = locale;
  const { lines } = document;
  const hasPrices = document.type !== 'delivery_note';
  const hasUnits = lines.some((line) => line.unit !== '');
  const hasDiscounts = hasPrices && lines.some((line) => line.discountE3 > 0);
  const hasRates = hasPrices && printsTax(document);
  const formatDiscount = ({ discountE3 }: Line): string =>
    discountE3 > 0 ? formatPercent(discountE3) : '';
  return buildTable(lines, [
    ['position', wording.position, (_line, index) => String(index + 1)],
    ['description', wording.description, (line) => line.description.trim()],
    ['quantity', wording.quantity, (line) => formatNumber(line.quantityE4, QUANTITY_SCALE)],
    hasUnits && ['unit', '', (line) => line.unit],
    hasPrices && ['number', wording.unitPrice, (line) => formatUnitPrice(line.unitPriceE4)],
    hasDiscounts && ['number', wording.discount, formatDiscount],
    hasRates && ['number', taxName, (line) => formatPercent(line.vatRateE3)],
    hasPrices && ['number', wording.amount, (line) => formatMoney(line.netMinor)],
  ]);
}

function buildReminderTable(invoice: Snapshot['source'], locale: DocumentLocale): TableView {
  const { wording, formatDate, formatMoney } = locale;
  return buildTable(invoice ? [invoice] : [], [
    ['description', wording.titles.invoice, ({ number }) => number],
    ['date', wording.invoiceDate, ({ issueDate }) => formatDate(issueDate)],
    ['date', wording.dueDate, ({ dueDate }) => (dueDate ? formatDate(dueDate) : '')],
    ['number', wording.invoiceTotal, ({ grossMinor }) => formatMoney(grossMinor)],
  ]);
}

/** Returns the document's lines, or the overdue invoice on a reminder, without unused columns. */
export function buildTableView(document: FinalisedDocument, locale: DocumentLocale): TableView {
  return document.type === 'reminder'
    ? buildReminderTable(document.snapshot.source, locale)
    : buildLineTable(document, locale);
}
