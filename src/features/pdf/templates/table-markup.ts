import { sumBy } from '@/domain/decimal';

import { isLongText } from './markup-helpers';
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

/** Prints the first line as the item's name, and any further lines as its details. */
function renderDescription(text: string): Html {
  const [name = '', ...detailLines] = text.split('\n');
  const details = detailLines.join('\n');
  return html`<td class="description">
    <p>${renderUserText(name)}</p>
    ${details && html`<p class="details">${renderUserText(details)}</p>`}
  </td>`;
}

function renderCell({ kind, text }: TableCell): Html {
  if (kind === 'description') return renderDescription(text);
  return html`<td class="${kind}"><p>${text}</p></td>`;
}

function isLongRow(cells: TableCell[]): boolean {
  return cells.some(({ text }) => isLongText(text));
}

function renderRow(cells: TableCell[], index: number): Html {
  return html`<tr class="line ${index % 2 === 1 && 'striped'} ${isLongRow(cells) && 'breakable'}">
    ${cells.map(renderCell)}
  </tr>`;
}

/**
 * Renders the table, ending with `summary`. That shares an unbreakable group with the last row,
 * because Chromium honours `break-before: avoid` after a table on the table's first page only.
 */
export function renderTable(table: TableView, summary: Html): Html {
  const { headings, rows } = table;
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
