import { expect, test } from 'vitest';

import {
  getTaxTreatmentHint,
  suggestLanguage,
} from '@/features/clients/validation/country-suggestions';

import { buildProfile } from '../support/records';

test.each([
  ['de', 'US', 'en'],
  ['de', 'AT', null],
  ['de', 'DE', null],
  ['en', 'AT', null],
])(
  'with the default language %s, a client in %s is suggested %s',
  (language, country, expected) => {
    expect(suggestLanguage(country, buildProfile({ language }))).toBe(expected);
  },
);

test.each([
  ['FR', 'reverse charge'],
  ['US', 'outside scope'],
])('the hint for a client in %s names %s', (country, expected) => {
  expect(getTaxTreatmentHint(country, buildProfile())).toContain(expected);
});

test('a domestic client has no tax treatment hint', () => {
  expect(getTaxTreatmentHint('DE', buildProfile())).toBeUndefined();
});
