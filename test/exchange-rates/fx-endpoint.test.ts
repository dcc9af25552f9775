import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startLocalServer } from '../../dev/server/local-server';
import { saveReferenceRates } from '../../server/fx/rates';
import { signInClient } from '../support/server';

let server;
let api;

beforeAll(async () => {
  server = await startLocalServer();
  ({ api } = await signInClient(server));
  await promisify(execFile)(
    'npm',
    ['run', 'server:load-rates', '--', 'test/exchange-rates/rates.csv'],
    {
      env: { ...process.env, DATABASE_URL: server.config.DATABASE_URL },
    },
  );
});
afterAll(() => server.close());

test.each([
  ['a direct', 'EUR', 'USD', '1.2'],
  ['an inverse', 'USD', 'EUR', '0.8333333333'],
  ['a cross', 'USD', 'GBP', '0.6666666667'],
  ['a very small', 'IDR', 'GBP', '0.00004'],
])('answers with %s rate of the newest date', async (_name, base, quote, rate) => {
  expect(await api.getExchangeRate({ base, quote })).toEqual({ rate, asOf: '2025-06-03' });
});

test('takes both sides of a cross rate from the same date', async () => {
  expect(await api.getExchangeRate({ base: 'USD', quote: 'CHF' })).toEqual({
    rate: '0.76',
    asOf: '2025-06-02',
  });
});

test.each([
  ['an unknown', 'XYZ'],
  ['a discontinued', 'HRK'],
])('refuses %s currency', async (_name, base) => {
  await expect(api.getExchangeRate({ base, quote: 'EUR' })).rejects.toMatchObject({
    code: 'unknown_currency',
  });
});

test('refuses a malformed currency code', async () => {
  await expect(api.getExchangeRate({ base: 'euro', quote: 'USD' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('loading a date again replaces its rate', async () => {
  for (const unitsPerEuro of ['11', '11.5']) {
    await saveReferenceRates(server.db, [{ currency: 'SEK', date: '2025-06-03', unitsPerEuro }]);
  }
  expect(await api.getExchangeRate({ base: 'EUR', quote: 'SEK' })).toMatchObject({ rate: '11.5' });
});
