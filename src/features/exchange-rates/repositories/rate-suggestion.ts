import { findLastExchangeRate } from '@/features/documents/repositories/exchange-rates';
import { datedRateSchema, type CurrencyPair, type DatedRate } from '@/protocol/fx';
import { ApiError } from '@/services/api/api-error';
import { defineLocalValue, type LocalValue } from '@/storage/local-values';

import type { Runtime } from '@/services/runtime';
import type { Database } from '@/storage/database';

export interface SuggestedRate extends DatedRate {
  /** The server's reference rates, or the user's last finalised document in the currency. */
  source: 'reference' | 'document';
}

export interface RateSuggestion {
  /** Null when the user must type a rate. */
  suggestedRate: SuggestedRate | null;
  /** Why the server gave no rate. `suggestedRate` is then one that this phone had stored. */
  lookupError: ApiError | null;
}

function defineLastLookup({ base, quote }: CurrencyPair): LocalValue<DatedRate | null> {
  return defineLocalValue(`exchangeRate:${base}:${quote}`, datedRateSchema.nullable(), null);
}

async function findStoredRate(db: Database, pair: CurrencyPair): Promise<SuggestedRate | null> {
  const referenceRate = await defineLastLookup(pair).read(db);
  const documentRate = await findLastExchangeRate(db, pair.base, pair.quote);
  // A document that reused the reference rate does not make that rate any newer.
  const isDocumentRateNewer =
    documentRate !== null &&
    documentRate.rate !== referenceRate?.rate &&
    documentRate.asOf >= (referenceRate?.asOf ?? '');
  if (isDocumentRateNewer) return { ...documentRate, source: 'document' };
  return referenceRate && { ...referenceRate, source: 'reference' };
}

/** Looks the rate up and stores it, or else falls back to the newest stored rate. */
export async function suggestExchangeRate(
  { api, store }: Pick<Runtime, 'api' | 'store'>,
  pair: CurrencyPair,
): Promise<RateSuggestion> {
  try {
    const referenceRate = await api.getExchangeRate(pair);
    await store.write(({ db }) => defineLastLookup(pair).write(db, referenceRate));
    return { suggestedRate: { ...referenceRate, source: 'reference' }, lookupError: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return {
      suggestedRate: await store.read((db) => findStoredRate(db, pair)),
      lookupError: error,
    };
  }
}
