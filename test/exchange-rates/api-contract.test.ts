import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { FIXED_RATES } from '../../dev/server/fixed-rates';
import { startLocalServer } from '../../dev/server/local-server';
import { saveReferenceRates } from '../../server/fx/rates';
import { createMemoryBackend } from '../support/memory-backend';
import { signInClient } from '../support/server';

async function startServerWithFixedRates() {
  const server = await startLocalServer();
  await saveReferenceRates(server.db, FIXED_RATES);
  return server;
}

describe.each([
  ['HTTP', startServerWithFixedRates],
  ['in-memory', createMemoryBackend],
])('the %s ApiClient', (_name, startBackend) => {
  let backend, api;
  beforeAll(async () => {
    backend = await startBackend();
    ({ api } = await signInClient(backend));
  });
  afterAll(() => backend.close?.());

  test('returns an exchange rate with its date', async () => {
    expect(await api.getExchangeRate({ base: 'USD', quote: 'GBP' })).toEqual({
      rate: '0.64',
      asOf: '2026-01-02',
    });
  });

  test('refuses an unknown currency', async () => {
    await expect(api.getExchangeRate({ base: 'XYZ', quote: 'EUR' })).rejects.toMatchObject({
      code: 'unknown_currency',
    });
  });
});
