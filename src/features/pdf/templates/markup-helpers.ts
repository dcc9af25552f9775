import { html, renderUserText, type Html } from '../page/html';

import type { LabelledValue } from '../view/labelled-value';

const MAX_UNBROKEN_LINE_COUNT = 8;
const MAX_UNBROKEN_LENGTH = 400;

/** Whether `text` must be free to split across pages. Kept whole, it could leave one half blank. */
export function isLongText(text: string): boolean {
  return text.length > MAX_UNBROKEN_LENGTH || text.split('\n').length > MAX_UNBROKEN_LINE_COUNT;
}

export function renderTextLines(lines: string[]): Html[] {
  return lines.map((line) => html`<p>${renderUserText(line)}</p>`);
}

export function renderDefinitionList(className: string, entries: LabelledValue[]): Html | null {
  if (entries.length === 0) return null;
  const items = entries.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="${className}">${items}</dl>`;
}
