import type { Formatter } from './formatter';

/** Text for the user. A function receives the formatter for amounts and dates in their locale. */
export type UserMessage = string | ((formatter: Formatter) => string);

/** An expected refusal, with a reason that is shown to the user. */
export class RuleError extends Error {
  override readonly name = 'RuleError';

  /**
   * @param code Stable snake_case identifier of the rule.
   * @param field Name of the form field that the refusal concerns, if there is one.
   */
  constructor(
    readonly code: string,
    readonly userMessage: UserMessage,
    readonly field?: string,
  ) {
    super(`Rule violated: ${code}`);
  }
}

const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space|quota/i;

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // A wrapper's message can quote query parameters, so only the root cause is matched.
  return error.cause ? isStorageFullError(error.cause) : STORAGE_FULL_PATTERN.test(String(error));
}

/** Returns the text to show to the user for any thrown value. */
export function describeError(error: unknown, formatter: Formatter): string {
  if (error instanceof RuleError) {
    return typeof error.userMessage === 'string' ? error.userMessage : error.userMessage(formatter);
  }
  if (isStorageFullError(error)) {
    return 'Your phone’s storage is full. Free some space, then try again.';
  }
  return 'Something went wrong. Please try again.';
}
