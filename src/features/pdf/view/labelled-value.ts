export interface LabelledValue {
  label: string;
  value: string;
}

/** Converts `[label, value]` pairs, omitting those whose value is empty or absent. */
export function collectLabelledValues(
  pairs: [label: string, value: string | null | false][],
): LabelledValue[] {
  return pairs.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
