import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startLocalServer } from '../../dev/server/local-server';
import { createMemoryBackend } from '../support/memory-backend';
import {
  buildClient,
  buildDraft,
  buildExpense,
  buildFinalisedDocument,
  buildLine,
  buildPayment,
  buildProfile,
} from '../support/records';
import {
  buildFile,
  buildPushedRecord,
  createEmail,
  pullAllRecords,
  signInClient,
} from '../support/server';

const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe.each([
  ['HTTP', startLocalServer],
  ['in-memory', createMemoryBackend],
])('%s ApiClient', (_name, startBackend) => {
  let backend, api, email, installationId;
  beforeAll(async () => void (backend = await startBackend()));
  afterAll(() => backend?.close?.());
  beforeEach(async () => void ({ api, email, installationId } = await signInClient(backend)));

  async function pushRecord(entity, data, overrides) {
    return api.pushRecords([buildPushedRecord(entity, data, overrides)]);
  }

  describe('sign-in', () => {
    test('refuses an invalid ID token', () =>
      expectErrorCode(api.signIn({ idToken: 'invalid', installationId }), 'invalid_id_token'));

    test('returns the settings and no other records', async () => {
      await pushRecord('profile', buildProfile());
      await pushRecord('client', buildClient());
      const { settings } = await signInClient(backend, { email });
      expect(settings.map(({ data }) => data)).toEqual([buildProfile()]);
    });

    test('refuses a phone that is bound to another account', () =>
      expectErrorCode(signInClient(backend, { email, accountId: 'other' }), 'account_mismatch'));

    test('refuses books in another home currency', async () => {
      await pushRecord('profile', buildProfile());
      await expectErrorCode(
        signInClient(backend, { email, homeCurrency: 'USD' }),
        'currency_mismatch',
      );
    });

    test('uses up no series when it is refused', async () => {
      const newEmail = createEmail();
      await signInClient(backend, { email: newEmail, accountId: 'other' }).catch(() => {});
      expect((await signInClient(backend, { email: newEmail })).seriesLetter).toBe('');
    });

    test('ends with sign-out', async () => {
      await api.signOut();
      await expectErrorCode(pullAllRecords(api), 'unauthorised');
    });
  });

  describe('push', () => {
    const client = buildClient();

    test('accepts a repeated push with its existing version', async () => {
      const firstReply = await pushRecord('client', client);
      expect(await pushRecord('client', client)).toEqual(firstReply);
    });

    test('replaces a record with a newer one', async () => {
      await pushRecord('client', client);
      await pushRecord('client', { ...client, name: 'Newer' }, { updatedAt: 2 });
      expect(await pullAllRecords(api)).toMatchObject([{ version: 2, data: { name: 'Newer' } }]);
    });

    test('returns the winner of a conflict', async () => {
      await pushRecord('client', client, { updatedAt: 2 });
      const reply = await pushRecord('client', { ...client, name: 'Older' });
      expect(reply).toMatchObject({ accepted: [], conflicts: [{ updatedAt: 2, data: client }] });
    });

    test('breaks a tie by installation id', async () => {
      for (const id of ['b', 'c', 'a']) await pushRecord('client', client, { installationId: id });
      expect(await pullAllRecords(api)).toMatchObject([{ installationId: 'c' }]);
    });

    test('does not clamp a stamp in the future', async () => {
      const updatedAt = Date.parse('2099-01-01');
      await pushRecord('client', client, { updatedAt });
      expect(await pullAllRecords(api)).toMatchObject([{ updatedAt }]);
    });

    test('stores a deletion as a tombstone', async () => {
      await pushRecord('client', client);
      await pushRecord('client', client, { updatedAt: 2, data: null });
      expect(await pullAllRecords(api)).toMatchObject([{ recordId: client.id, data: null }]);
    });

    const invoice = buildFinalisedDocument();
    test.each([
      ['change', { ...invoice, notes: 'Changed' }],
      ['reopen', buildDraft({ id: invoice.id })],
      ['delete', null],
    ])('does not %s a finalised document', async (_action, data) => {
      await pushRecord('document', invoice);
      const { conflicts } = await pushRecord('document', invoice, { updatedAt: 9, data });
      expect(conflicts).toMatchObject([{ data: invoice }]);
    });

    test.each([
      ['a NUL character', buildPushedRecord('client', buildClient({ name: 'a\0b' }))],
      ['a lone surrogate', buildPushedRecord('client', buildClient({ name: '\ud83d' }))],
      ['NUL in a key', buildPushedRecord('document', buildDraft({ unparsedInput: { '\0': '' } }))],
      ['NUL in its id', buildPushedRecord('client', { id: 'a\0' }, { data: null })],
      ['an unknown entity', buildPushedRecord('unknown', buildClient())],
      ['two different ids', buildPushedRecord('client', buildClient(), { recordId: 'other' })],
      ['an unsafe stamp', buildPushedRecord('client', buildClient(), { updatedAt: 1e30 })],
      ['no data', buildPushedRecord('client', buildClient(), { data: undefined })],
      ['a deleted profile', buildPushedRecord('profile', buildProfile(), { data: null })],
      ['a deleted payment', buildPushedRecord('payment', buildPayment({}), { data: null })],
    ])('rejects a record with %s and accepts the rest', async (_fault, invalidRecord) => {
      const reply = await api.pushRecords([invalidRecord, buildPushedRecord('client', client)]);
      expect(reply).toMatchObject({
        rejected: [{ recordId: invalidRecord.recordId }],
        accepted: [{ recordId: client.id }],
      });
    });

    test('stores SQL and JSON syntax as text', async () => {
      const name = `'); drop table records; -- \\u0000 "$1" {a,b} 🧾`;
      await pushRecord('client', buildClient({ name }));
      expect(await pullAllRecords(api)).toMatchObject([{ data: { name } }]);
    });

    test('keeps the profile over a newer one that was set up separately', async () => {
      await pushRecord('profile', buildProfile());
      const stamp = { updatedAt: 9, installationId: 'phone-b' };
      const { conflicts } = await pushRecord('profile', buildProfile({ name: 'Other' }), stamp);
      expect(conflicts).toMatchObject([{ data: buildProfile() }]);
    });

    test('keeps the home currency once money is recorded', async () => {
      await pushRecord('profile', buildProfile());
      await pushRecord('expense', buildExpense());
      const reply = await pushRecord('profile', buildProfile({ currency: 'USD' }), {
        updatedAt: 9,
      });
      expect(reply.conflicts).toMatchObject([{ data: { currency: 'EUR' } }]);
    });
  });

  describe('pull', () => {
    test('pages by version', async () => {
      for (let index = 0; index < 4; index++) await pushRecord('client', buildClient());
      expect(await api.pullRecords({ since: 1, limit: 2 })).toMatchObject({
        records: [{ version: 2 }, { version: 3 }],
        hasMore: true,
        lastVersion: 4,
      });
    });

    test('reports no more after a full last page', async () => {
      await pushRecord('client', buildClient());
      expect((await api.pullRecords({ since: 0, limit: 1 })).hasMore).toBe(false);
    });

    test('returns a record above the byte cap on a page of its own', async () => {
      const lines = Array.from({ length: 110 }, () =>
        buildLine({ description: 'x'.repeat(10_000) }),
      );
      await pushRecord('document', buildDraft({ lines }));
      await pushRecord('client', buildClient());
      const { records, hasMore } = await api.pullRecords({ since: 0, limit: 500 });
      expect([records.length, hasMore]).toEqual([1, true]);
    });
  });

  describe('files', () => {
    const { fileId, file } = buildFile('\r\n--boundary--\r\n\0');

    test('downloads what was uploaded, even twice', async () => {
      await api.uploadFile(fileId, file);
      await api.uploadFile(fileId, file);
      expect(await api.downloadFile(fileId)).toEqual(file);
    });

    test('refuses content that does not match its id', () =>
      expectErrorCode(api.uploadFile(buildFile().fileId, file), 'hash_mismatch'));

    test('refuses a type that the app does not store', () =>
      expectErrorCode(
        api.uploadFile(fileId, { ...file, mimeType: 'text/html' }),
        'unsupported_media_type',
      ));

    test('names the files that pushed records lack', async () => {
      const missingId = buildFile().fileId;
      await api.uploadFile(fileId, file);
      const expenses = [fileId, missingId].map((receiptFileId) => buildExpense({ receiptFileId }));
      const reply = await api.pushRecords(
        expenses.map((data) => buildPushedRecord('expense', data)),
      );
      expect(reply.missingFileIds).toEqual([missingId]);
    });
  });

  describe('number series', () => {
    test('gives each later phone the next letter', async () => {
      await signInClient(backend, { email });
      await signInClient(backend, { email });
      expect(await api.listSeriesLetters()).toEqual(['', 'B', 'C']);
    });

    test('keeps the letter of a phone that signs in again', async () => {
      expect((await signInClient(backend, { email, installationId })).seriesLetter).toBe('');
    });

    test('moves a series on takeover, even when the call is repeated', async () => {
      const newPhone = await signInClient(backend, { email });
      await newPhone.api.takeOverSeries('');
      await newPhone.api.takeOverSeries('');
      expect((await newPhone.api.pullRecords({ since: 0, limit: 1 })).seriesLetter).toBe('');
    });

    test('signs out the phone whose series was taken over', async () => {
      await (await signInClient(backend, { email })).api.takeOverSeries('');
      await expectErrorCode(pullAllRecords(api), 'unauthorised');
    });

    test('gives a retired phone an unused letter when it returns', async () => {
      await (await signInClient(backend, { email })).api.takeOverSeries('');
      const oldPhone = await signInClient(backend, { email, installationId, seriesLetter: '' });
      expect(oldPhone.seriesLetter).toBe('C');
    });
  });

  describe('another account', () => {
    test('pulls none of the records', async () => {
      await pushRecord('client', buildClient());
      expect(await pullAllRecords((await signInClient(backend)).api)).toEqual([]);
    });

    test('changes no record by pushing its id', async () => {
      const client = buildClient();
      await pushRecord('client', client);
      const tombstone = buildPushedRecord('client', client, { updatedAt: 9, data: null });
      await (await signInClient(backend)).api.pushRecords([tombstone]);
      expect(await pullAllRecords(api)).toMatchObject([{ data: client }]);
    });

    test('reads no record through a conflict', async () => {
      const client = buildClient();
      await pushRecord('client', client, { updatedAt: 9 });
      const other = await signInClient(backend);
      const { conflicts } = await other.api.pushRecords([buildPushedRecord('client', client)]);
      expect(conflicts).toEqual([]);
    });

    test('downloads none of the files', async () => {
      const { fileId, file } = buildFile();
      await api.uploadFile(fileId, file);
      await expectErrorCode((await signInClient(backend)).api.downloadFile(fileId), 'not_found');
    });

    test('takes over none of the series', async () => {
      await signInClient(backend, { email });
      await expectErrorCode((await signInClient(backend)).api.takeOverSeries('B'), 'not_found');
    });

    test('deletes only its own data', async () => {
      await pushRecord('client', buildClient());
      await (await signInClient(backend)).api.deleteAccountData();
      expect(await pullAllRecords(api)).toHaveLength(1);
    });
  });

  describe('after the data is deleted', () => {
    test('a new sign-in finds an empty account', async () => {
      await pushRecord('profile', buildProfile());
      await api.deleteAccountData();
      const newPhone = await signInClient(backend, { email });
      expect([newPhone.seriesLetter, await pullAllRecords(newPhone.api)]).toEqual(['', []]);
    });

    test('another phone cannot push', async () => {
      await (await signInClient(backend, { email })).api.deleteAccountData();
      await expectErrorCode(pushRecord('client', buildClient()), 'stale_epoch');
    });

    test('another phone cannot sign in with its old records', async () => {
      await api.deleteAccountData();
      await expectErrorCode(signInClient(backend, { email, epoch: 1 }), 'stale_epoch');
    });
  });
});
