import { expect, test } from 'vitest';

import { previewNextNumber } from '@/features/documents/repositories/numbering';
import { completeOnboarding } from '@/features/onboarding/repositories/complete-onboarding';
import {
  businessStepSchema,
  createTaxStepSchema,
  suggestRegion,
  suggestTaxMode,
} from '@/features/onboarding/validation/onboarding-forms';
import { findRecord, getProfile } from '@/storage/records';

import { buildProfile } from '../support/records';
import { openTestStore } from '../support/store';

function buildAnswers(country, taxValues = {}) {
  const region = suggestRegion(country);
  const address = { street: '', postcode: '', city: '', country };
  return {
    currency: region.currency,
    business: businessStepSchema.parse(buildProfile({ name: 'New business', address })),
    tax: createTaxStepSchema(region, '.').parse({
      ...suggestTaxMode(country, '.'),
      vatBasis: 'paid',
      legalForm: 'sole',
      flatRateE3: '25',
      numberPattern: '{YYYY}-{seq:4}',
      lastSequence: '',
      ...taxValues,
    }),
  };
}

async function openOnboardedStore(answers) {
  const { store } = await openTestStore({ today: '2027-01-07', profile: null });
  await store.write((tx) => completeOnboarding(tx, answers));
  return store;
}

test('the country fills the profile’s defaults', async () => {
  const store = await openOnboardedStore(buildAnswers('DE'));
  expect(await store.read(getProfile)).toMatchObject({
    currency: 'EUR',
    language: 'de',
    defaultVatRateE3: 19_000,
    paymentTermDays: 14,
    documentStyle: { paperSize: 'a4' },
  });
});

test('a UK business that starts in January gets the settings of tax year 2026/27', async () => {
  const store = await openOnboardedStore(buildAnswers('GB', { legalForm: 'corporation' }));
  expect(await store.read((db) => findRecord(db, 'taxSettings', '2026'))).toMatchObject({
    legalForm: 'corporation',
    rates: { currency: 'GBP', distanceUnit: 'mi' },
  });
});

test('a country without a preset uses the typed flat rate', async () => {
  const store = await openOnboardedStore(buildAnswers('FR', { flatRateE3: '31,5' }));
  const { rates } = await store.read((db) => findRecord(db, 'taxSettings', '2027'));
  expect(rates.incomeBrackets).toMatchObject([{ upToMinor: null, rateE3: 31_500 }]);
});

test('the last number used applies to this year only', async () => {
  const store = await openOnboardedStore(buildAnswers('DE', { lastSequence: '0041' }));
  expect((await store.read((db) => previewNextNumber(db, '2027-01-07'))).number).toBe('2027-0042');
  expect((await store.read((db) => previewNextNumber(db, '2028-01-01'))).number).toBe('2028-0001');
});

test('regular mode needs a rate where the country suggests none', () => {
  expect(() => buildAnswers('US')).toThrow('Enter the rate');
});

test('exempt mode needs no rate', () => {
  expect(buildAnswers('US', { taxMode: 'exempt' }).tax.defaultVatRateE3).toBe(0);
});

test('a restored profile is not overwritten', async () => {
  const { store } = await openTestStore({ profile: { name: 'Restored business' } });
  await store.write((tx) => completeOnboarding(tx, buildAnswers('DE')));
  expect((await store.read(getProfile)).name).toBe('Restored business');
});

test('no profile is saved when saving the tax settings fails', async () => {
  const { store, sqlite } = await openTestStore({ profile: null });
  sqlite.run(
    "create trigger fail_insert before insert on tax_settings begin select raise(abort, 'injected failure'); end",
  );
  await expect(store.write((tx) => completeOnboarding(tx, buildAnswers('DE')))).rejects.toThrow();
  expect(await store.read((db) => findRecord(db, 'profile', 'profile'))).toBeNull();
});
