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

function renderRow(cells: TableCell[]): Html {
  const isBreakable = cells.some(({ text }) => isLongText(text));
  return html`<tr class="${isBreakable && 'breakable'}">
    ${cells.map(renderCell)}
  </tr>`;
}

export function renderTable(table: TableView): Html {
  const { headings, rows } = table;
  const isDense = measureFigureLength(table) > MAX_FIGURE_LENGTH;
  return html`<table class="lines ${isDense && 'dense'}">
    <thead>
      <tr>
        ${headings.map(({ kind, text }) => html`<th class="${kind}">${text}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
