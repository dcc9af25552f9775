/** Markup that `html` inserts unescaped. Construct it directly from trusted text only. */
export class Html {
  constructor(readonly markup: string) {}
}

/** Null and false render nothing, and an array renders its items in order. */
export type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (value instanceof Html) return value.markup;
  if (typeof value === 'object') return value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A tagged template that escapes every interpolated value that is not itself `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join(''),
  );
}

/** Renders user input with its line breaks, spacing and writing direction preserved. */
export function renderUserText(text: string): Html {
  return html`<span class="user-text" dir="auto">${text}</span>`;
}
