import { countDaysBetween, type IsoDate } from '@/domain/dates';
import { isApiError } from '@/services/api/api-error';

import type { RateSuggestion, SuggestedRate } from '../repositories/rate-suggestion';
import type { Formatter } from '@/domain/formatter';

/** Reference rates pause for weekends and holidays, for up to this long. */
const MAX_CURRENT_AGE_DAYS = 5;

export function describeRateSource({ source, asOf }: SuggestedRate, formatter: Formatter): string {
  const date = formatter.formatDate(asOf);
  return source === 'reference' ? `ECB reference rate of ${date}` : `Rate you used on ${date}`;
}

function describeLookupError(error: unknown): string {
  if (isApiError(error, 'signed_out', 'unauthorised')) return 'Sign in to have rates looked up.';
  if (isApiError(error, 'unknown_currency')) return 'There is no current rate for this currency.';
  return 'The latest rate couldn’t be looked up.';
}

/** Explains a filled-in suggestion, or why there is none. */
export function describeSuggestion(
  { suggestedRate, lookupError }: RateSuggestion,
  today: IsoDate,
  formatter: Formatter,
): string {
  if (!suggestedRate) return `Type the rate. ${describeLookupError(lookupError)}`;
  const sentences = [`${describeRateSource(suggestedRate, formatter)}.`];
  if (countDaysBetween(suggestedRate.asOf, today) > MAX_CURRENT_AGE_DAYS) {
    sentences.push('Check that it still applies.');
  }
  if (lookupError) sentences.push(describeLookupError(lookupError));
  return sentences.join(' ');
}
