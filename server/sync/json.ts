/** Serialises the non-empty object `fields`, adding `key` with a value that is already JSON. */
export function stringifyWithJson(fields: object, key: string, valueJson: string): string {
  return `{${JSON.stringify(key)}:${valueJson},${JSON.stringify(fields).slice(1)}`;
}
