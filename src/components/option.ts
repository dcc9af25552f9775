import { normaliseSearchText, splitSearchTerms } from '@/domain/search';

export type OptionValue = string | number | null;

/** One choice of a chip group, segmented control or picker. */
export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** Shown under the label in a picker. */
  description?: string;
  /** Further text that a picker's search matches. */
  keywords?: string;
}

export interface ChoiceProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/**
 * Returns the options that match every term of `query`. Whole-word matches come first, so that
 * `UK` lists the United Kingdom before Ukraine. Without a query, `selectedValue` comes first.
 */
export function searchOptions<Value extends OptionValue>(
  options: readonly Option<Value>[],
  query: string,
  selectedValue: Value,
): Option<Value>[] {
  const terms = splitSearchTerms(query);
  const bestMatches: Option<Value>[] = [];
  const otherMatches: Option<Value>[] = [];
  for (const option of options) {
    const text = ` ${normaliseSearchText([option.label, option.description, option.keywords].join(' '))} `;
    if (!terms.every((term) => text.includes(term))) continue;
    const isBestMatch =
      terms.length === 0
        ? option.value === selectedValue
        : terms.every((term) => text.includes(` ${term} `));
    (isBestMatch ? bestMatches : otherMatches).push(option);
  }
  return [...bestMatches, ...otherMatches];
}
