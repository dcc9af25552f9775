import { html, renderUserText, type Html } from '../page/html';

import type { TableCell, TableView } from '../view/table-view';

// A row past either limit may split across pages. Kept whole, it could leave most of one blank.
const MAX_UNBROKEN_LINE_COUNT = 8;
const MAX_UNBROKEN_LENGTH = 400;

function isLongText({ text }: TableCell): boolean {
  return text.length > MAX_UNBROKEN_LENGTH || text.split('\n').length > MAX_UNBROKEN_LINE_COUNT;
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
  return html`<tr class="${cells.some(isLongText) && 'breakable'}">
    ${cells.map(renderCell)}
  </tr>`;
}

export function renderTable({ headings, rows }: TableView): Html {
  return html`<table class="lines">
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
