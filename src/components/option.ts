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
