import { html, renderUserText, type Html } from '../page/html';

import type { LabelledValue } from '../view/labelled-value';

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
