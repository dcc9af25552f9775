import { beforeEach, expect, test } from 'vitest';

import { createFormatter } from '@/domain/formatter';
import { suggestExchangeRate } from '@/features/exchange-rates/repositories/rate-suggestion';
import { describeSuggestion } from '@/features/exchange-rates/view/rate-hint';
import { ApiError } from '@/services/api/api-error';

import { openInvoicingStore } from '../support/invoicing';

const REFERENCE_RATE = { rate: '0.8', asOf: '2027-01-05' };

let books;
beforeEach(async () => {
  books = await openInvoicingStore();
});

/** Without `serverRate`, the server is unreachable. */
async function getSuggestedRate({ serverRate = null, base = 'USD' } = {}) {
  const api = {
    getExchangeRate: async () => serverRate ?? Promise.reject(new ApiError('offline')),
  };
  const suggestion = await suggestExchangeRate({ api, store: books.store }, { base, quote: 'EUR' });
  return suggestion.suggestedRate;
}

function issueDollarInvoice(exchangeRate, issueDate) {
  return books.issueDocument({ currency: 'USD', exchangeRate, issueDate });
}

test('prefers the rate of the server to that of an earlier document', async () => {
  await issueDollarInvoice('0.9', '2027-01-07');
  expect(await getSuggestedRate({ serverRate: REFERENCE_RATE })).toEqual({
    ...REFERENCE_RATE,
    source: 'reference',
  });
});

test('falls back to the last rate that was looked up, with its date', async () => {
  await getSuggestedRate({ serverRate: REFERENCE_RATE });
  expect(await getSuggestedRate()).toEqual({ ...REFERENCE_RATE, source: 'reference' });
});

test('falls back to a typed rate that is newer than the last lookup', async () => {
  await getSuggestedRate({ serverRate: REFERENCE_RATE });
  await issueDollarInvoice('0.9', '2027-01-07');
  expect(await getSuggestedRate()).toEqual({ rate: '0.9', asOf: '2027-01-07', source: 'document' });
});

test('ignores a typed rate that is older than the last lookup', async () => {
  await issueDollarInvoice('0.9', '2027-01-02');
  await getSuggestedRate({ serverRate: REFERENCE_RATE });
  expect(await getSuggestedRate()).toMatchObject(REFERENCE_RATE);
});

test('keeps the date of a reference rate that a later document reused', async () => {
  await getSuggestedRate({ serverRate: REFERENCE_RATE });
  await issueDollarInvoice(REFERENCE_RATE.rate, '2027-01-07');
  expect(await getSuggestedRate()).toMatchObject(REFERENCE_RATE);
});

test('suggests nothing when only another currency has a stored rate', async () => {
  await getSuggestedRate({ serverRate: REFERENCE_RATE });
  expect(await getSuggestedRate({ base: 'GBP' })).toBeNull();
});

test.each([
  ['2027-01-08', 'ECB reference rate of 5 Jan 2027.'],
  ['2027-02-01', 'ECB reference rate of 5 Jan 2027. Check that it still applies.'],
])('on %s the hint reads "%s"', (today, expected) => {
  const suggestion = {
    suggestedRate: { ...REFERENCE_RATE, source: 'reference' },
    lookupError: null,
  };
  expect(describeSuggestion(suggestion, today, createFormatter('en-GB', 'EUR'))).toBe(expected);
});
