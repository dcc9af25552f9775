import { sumBy } from '@/domain/decimal';

import { isLongText, renderTextLines } from './markup-helpers';
import { html, renderUserText, type Html } from '../page/html';

import type { TableCell, TableView } from '../view/table-view';

// Past this many characters across the other columns, too little width remains for descriptions.
const MAX_FIGURE_LENGTH = 48;

/** Returns the sum of the longest text of every column other than the description. */
function measureFigureLength({ headings, rows }: TableView): number {
  const columns = headings.map((heading, index) => [heading, ...rows.map((row) => row[index])]);
  return sumBy(
    columns.filter(([heading]) => heading?.kind !== 'description'),
    (cells) => Math.max(...cells.map((cell) => cell?.text.length ?? 0)),
  );
}

/** A row of the page. A line of the document takes several if its description is long. */
interface PrintedRow {
  /** The description cell holds the first line of the description, which names the item. */
  cells: TableCell[];
  details: string[];
  isStriped: boolean;
  isContinued: boolean;
  isContinuation: boolean;
}

/** Gives each paragraph of a long description its own row, so that pages break between rows. */
function splitRow(row: TableCell[], index: number): PrintedRow[] {
  const description = row.find(({ kind }) => kind === 'description')?.text ?? '';
  const [name = '', ...details] = description.split('\n');
  const cells = row.map((cell) => (cell.kind === 'description' ? { ...cell, text: name } : cell));
  const emptyCells = row.map((cell) => ({ ...cell, text: '' }));
  const contents = isLongText(description)
    ? [{ cells, details: [] }, ...details.map((text) => ({ cells: emptyCells, details: [text] }))]
    : [{ cells, details }];
  return contents.map((content, contentIndex) => ({
    ...content,
    isStriped: index % 2 === 1,
    isContinued: contentIndex < contents.length - 1,
    isContinuation: contentIndex > 0,
  }));
}

function isLongRow({ cells, details }: PrintedRow): boolean {
  return cells.some(({ text }) => isLongText(text)) || details.some(isLongText);
}

function renderCell({ kind, text }: TableCell, details: string[]): Html {
  if (kind !== 'description') return html`<td class="${kind}"><p>${text}</p></td>`;
  return html`<td class="description">
    <p>${renderUserText(text)}</p>
    <div class="details">${renderTextLines(details)}</div>
  </td>`;
}

function renderRow(row: PrintedRow): Html {
  const classNames = [
    'line',
    row.isStriped && 'striped',
    row.isContinued && 'continued',
    row.isContinuation && 'continuation',
    isLongRow(row) && 'breakable',
  ];
  return html`<tr class="${classNames.filter(Boolean).join(' ')}">
    ${row.cells.map((cell) => renderCell(cell, row.details))}
  </tr>`;
}

/**
 * Renders the table, ending with `summary`. That shares an unbreakable group with the last row,
 * because Chromium honours `break-before: avoid` after a table on the table's first page only.
 */
export function renderTable(table: TableView, summary: Html): Html {
  const { headings } = table;
  const rows = table.rows.flatMap(splitRow);
  const isDense = measureFigureLength(table) > MAX_FIGURE_LENGTH;
  const renderedRows = rows.map(renderRow);
  return html`<table class="lines ${isDense && 'dense'}">
    <thead>
      <tr class="line">
        ${headings.map(({ kind, text }) => html`<th class="${kind}">${text}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${renderedRows.slice(0, -1)}
    </tbody>
    <tbody class="closing ${rows.slice(-1).some(isLongRow) && 'breakable'}">
      ${renderedRows.slice(-1)}
      <tr class="summary-row">
        <td colspan="${headings.length}">${summary}</td>
      </tr>
    </tbody>
  </table>`;
}
