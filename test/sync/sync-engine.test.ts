import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { listAttentionItems } from '@/features/account/repositories/attention-items';
import { keepDuplicates } from '@/features/account/repositories/duplicate-documents';
import {
  countUnsyncedChanges,
  findOverdueChangeDate,
  getSyncOverview,
} from '@/features/account/repositories/sync-overview';
import { markSent } from '@/features/documents/repositories/annotations';
import { cancelInvoice } from '@/features/documents/repositories/cancellation';
import { convertEstimate } from '@/features/documents/repositories/derived-drafts';
import { finaliseDraft } from '@/features/documents/repositories/finalisation';
import { recordPayment, voidPayment } from '@/features/documents/repositories/payments';
import { updateTaxSettings } from '@/features/taxes/repositories/tax-settings';
import { countRecordsAwaitingPush, retryRejectedUploads } from '@/services/sync/sync-queries';
import { payments } from '@/storage/schema/documents';

import { disconnectPhone, interceptNextRequest, issueInvoice, loseNextReply } from './helpers';
import { startLocalServer } from '../../dev/server/local-server';
import { openPhone, openPhonePair, syncPhones } from '../support/phone';
import { buildClient, buildDraft, buildExpense, buildLine, buildProfile } from '../support/records';
import { buildFile, buildPushedRecord } from '../support/server';

const client = buildClient({ paymentTermDays: 30 });
let server, first, second;

beforeAll(async () => void (server = await startLocalServer()));
afterAll(() => server?.close());
beforeEach(async () => void ([first, second] = await openPhonePair(server)));

const syncBothWays = () => syncPhones(first, second, first, second);

async function shareRecord(entity, record) {
  await first.saveRecord(entity, record);
  await syncPhones(first, second);
}

describe('conflicts above the byte cap', () => {
  const lines = Array.from({ length: 60 }, () => buildLine({ description: 'x'.repeat(10_000) }));
  const drafts = [buildDraft({ lines }), buildDraft({ lines })];
  const winningRecords = drafts.map((draft) =>
    buildPushedRecord('document', draft, { updatedAt: Date.UTC(2100, 0) }),
  );

  test('are left out of a push reply', async () => {
    await second.api.pushRecords(winningRecords);
    const losingRecords = drafts.map(({ id }) => buildPushedRecord('document', buildDraft({ id })));
    expect((await first.api.pushRecords(losingRecords)).conflicts).toHaveLength(1);
  });

  test('all reach the phone in one sync', async () => {
    for (const { id } of drafts) await first.saveRecord('document', buildDraft({ id }));
    interceptNextRequest(first, '/sync/push', async (sendRequest) => {
      await second.api.pushRecords(winningRecords);
      return sendRequest();
    });
    await syncPhones(first);
    for (const draft of drafts) expect(await first.findRecord('document', draft.id)).toEqual(draft);
  });
});

describe('records', () => {
  test.each([
    ['2027-01-09', null],
    ['2027-01-10', '2027-01-07'],
  ])('that are still unsynced on %s are overdue since %s', async (today, expectedDate) => {
    await first.saveRecord('client', client);
    expect(await first.runQuery(findOverdueChangeDate, today)).toBe(expectedDate);
  });

  test('stay dirty when the reply to their push is lost', async () => {
    await first.saveRecord('client', client);
    loseNextReply(first, '/sync/push');
    await expect(first.sync.syncNow()).rejects.toMatchObject({ code: 'offline' });
    expect(await first.runQuery(countRecordsAwaitingPush)).toBe(1);
  });

  test('keep an edit that is made during their push', async () => {
    await first.saveRecord('client', client);
    interceptNextRequest(first, '/sync/push', async (sendRequest) => {
      await first.saveRecord('client', { ...client, name: 'Edited' });
      return sendRequest();
    });
    await syncPhones(first, second);
    expect((await second.findRecord('client', client.id)).name).toBe('Edited');
  });

  test('take an edit from a phone whose clock is years behind', async () => {
    await shareRecord('client', client);
    second.clock.setToday('2020-01-01');
    await second.saveRecord('client', { ...client, name: 'Edited' });
    await syncPhones(second, first);
    expect((await first.findRecord('client', client.id)).name).toBe('Edited');
  });

  test('are pulled again after a page that did not validate', async () => {
    await first.saveRecord('client', client);
    await syncPhones(first);
    interceptNextRequest(second, '/sync/pull', async (sendRequest) => {
      const text = await (await sendRequest()).text();
      return new Response(text.replace(client.name, ''));
    });
    await expect(second.sync.syncNow()).rejects.toMatchObject({ code: 'invalid_reply' });
    await syncPhones(second);
    expect(await second.findRecord('client', client.id)).toEqual(client);
  });

  test('report the progress of a download of several pages', async () => {
    const clients = Array.from({ length: 999 }, () => buildClient());
    await first.store.write((tx) => tx.saveRecords('client', clients));
    const progressValues = new Set();
    second.sync.status.subscribe((status) => progressValues.add(status.downloadProgress));
    await syncPhones(first, second);
    expect([...progressValues]).toEqual([null, 0.501]);
  });
});

describe('a client deleted on one phone and invoiced on another', () => {
  beforeEach(async () => {
    await shareRecord('client', client);
    await first.deleteRecord('client', client.id);
    await issueInvoice(second, { clientId: client.id });
  });

  test('comes back archived and complete when the deletion syncs first', async () => {
    await syncBothWays();
    const expectedClient = { ...client, archivedAt: expect.any(Number) };
    expect(await first.findRecord('client', client.id)).toEqual(expectedClient);
  });

  test('comes back archived, as the invoice names it, when the invoice syncs first', async () => {
    await syncPhones(second, first, second);
    const expectedClient = { name: client.name, archivedAt: expect.any(Number) };
    expect(await second.findRecord('client', client.id)).toMatchObject(expectedClient);
  });
});

describe('a change of the home currency', () => {
  const OPENING_FIELDS = ['openingProfitMinor', 'openingVatMinor'];

  beforeEach(() => first.saveRecord('profile', buildProfile({ currency: 'USD' })));

  test('reaches a phone without recorded money', async () => {
    await syncPhones(first, second);
    expect((await second.findRecord('profile', 'profile')).currency).toBe('USD');
  });

  test('is undone when another phone has already synced money', async () => {
    await second.saveRecord('expense', buildExpense());
    await syncPhones(second, first);
    expect((await first.findRecord('profile', 'profile')).currency).toBe('EUR');
  });

  test('stops a phone that has unsynced money in the old currency', async () => {
    await second.saveRecord('expense', buildExpense());
    await expect(syncPhones(first, second)).rejects.toMatchObject({ code: 'currency_mismatch' });
  });

  test.each(OPENING_FIELDS)('is undone when another phone has synced %s', async (field) => {
    await second.runCommand(updateTaxSettings, 2027, { [field]: 2_000_000 });
    await syncPhones(second, first);
    expect((await first.findRecord('profile', 'profile')).currency).toBe('EUR');
  });

  test.each(OPENING_FIELDS)('stops a phone that has not synced its %s', async (field) => {
    await second.runCommand(updateTaxSettings, 2027, { [field]: 2_000_000 });
    await expect(syncPhones(first, second)).rejects.toMatchObject({ code: 'currency_mismatch' });
  });

  test('is not prevented by an opening profit of zero', async () => {
    await second.runCommand(updateTaxSettings, 2027, { openingProfitMinor: 0 });
    await syncPhones(second, first, second);
    expect((await second.findRecord('profile', 'profile')).currency).toBe('USD');
  });
});

describe('files', () => {
  const { fileId, file } = buildFile('receipt');
  const expense = buildExpense({ receiptFileId: fileId });
  beforeEach(async () => void (await first.files.saveFile(file)));

  /** Gives the second phone the expense, but not yet its receipt. */
  async function shareExpenseOnly() {
    await first.saveRecord('expense', expense);
    await syncPhones(first);
    await second.sync.syncNow();
  }

  test('stay on another phone once it has opened them', async () => {
    await shareExpenseOnly();
    await second.files.loadFile(fileId);
    disconnectPhone(second);
    expect(await second.files.loadFile(fileId)).toEqual(file);
  });

  test('are unavailable offline before their download', async () => {
    await shareExpenseOnly();
    disconnectPhone(second);
    expect(await second.files.loadFile(fileId)).toBeNull();
  });

  test('include unopened receipts in a copy that outlives the account', async () => {
    await shareRecord('expense', expense);
    await first.account.deleteRemoteData();
    expect(await second.files.loadFile(fileId)).toEqual(file);
  });

  test('include a receipt that is uploaded later than its expense', async () => {
    await first.saveRecord('expense', expense);
    await first.sync.syncNow();
    await syncPhones(second, first);
    second.clock.setToday('2027-01-08');
    await syncPhones(second);
    expect([...second.storedFiles.keys()]).toEqual([fileId]);
  });

  test('report a receipt download that fails', async () => {
    await shareExpenseOnly();
    disconnectPhone(second);
    await expect(second.sync.syncFiles()).rejects.toMatchObject({ code: 'offline' });
    expect((await second.runQuery(getSyncOverview)).missingReceiptCount).toBe(1);
  });

  test('are not stored when syncing stops during their download', async () => {
    await shareExpenseOnly();
    interceptNextRequest(second, '/media', async (sendRequest) => {
      await second.sync.stop();
      return sendRequest();
    });
    await second.sync.syncFiles();
    expect(second.storedFiles.size).toBe(0);
  });

  test('include the logo without being asked', async () => {
    const documentStyle = { ...buildProfile().documentStyle, logoFileId: fileId };
    await shareRecord('profile', buildProfile({ documentStyle }));
    expect([...second.storedFiles.keys()]).toEqual([fileId]);
  });

  test('are discarded when a download does not match its hash', async () => {
    await shareExpenseOnly();
    interceptNextRequest(second, '/media', () => new Response('damaged'));
    expect(await second.files.loadFile(fileId)).toBeNull();
  });

  test('stay queued across a failed upload and a restart', async () => {
    await first.saveRecord('expense', expense);
    loseNextReply(first, '/media');
    await expect(syncPhones(first)).rejects.toMatchObject({ code: 'offline' });
    await first.restart();
    expect((await first.runQuery(getSyncOverview)).waitingFileCount).toBe(1);
  });

  test('are not held up by a damaged one', async () => {
    first.storedFiles.set(fileId, Uint8Array.of(0));
    await first.saveRecord('expense', expense);
    const receiptFileId = await first.files.saveFile(buildFile().file);
    await shareRecord('expense', buildExpense({ receiptFileId }));
    expect(await second.files.loadFile(receiptFileId)).not.toBeNull();
    expect(await first.runQuery(listAttentionItems)).toMatchObject([{ fileCount: 1 }]);
  });

  test('count as unsynced when the server refuses them', async () => {
    first.storedFiles.set(fileId, Uint8Array.of(0));
    await shareRecord('expense', expense);
    expect(await first.runQuery(countUnsyncedChanges)).toBe(1);
  });

  test('are not uploaded while no record refers to them', async () => {
    await syncPhones(first);
    expect(await second.files.loadFile(fileId)).toBeNull();
  });

  test.each([
    ['are deleted a day after their last use', null, '2027-01-09', 0],
    ['are kept while a record refers to them', fileId, '2027-01-09', 1],
    ['are kept on the day they were saved', null, '2027-01-07', 1],
  ])('%s', async (_name, receiptFileId, today, expectedCount) => {
    await first.saveRecord('expense', expense);
    await first.saveRecord('expense', { ...expense, receiptFileId });
    first.clock.setToday(today);
    await first.files.deleteUnreferencedFiles();
    expect(first.storedFiles.size).toBe(expectedCount);
  });
});

describe('needs attention', () => {
  const payment = { date: '2027-01-07', amountMinor: 11_900, method: 'bank' };
  const listKinds = async () => (await first.runQuery(listAttentionItems)).map(({ kind }) => kind);

  async function issueDuplicateNumber() {
    const latePhone = await openPhone(server, { email: first.email });
    await issueInvoice(first);
    const duplicate = await issueInvoice(latePhone);
    await latePhone.account.signIn();
    await syncPhones(latePhone, first);
    return duplicate;
  }

  test('lists a number from before sign-in until one invoice is cancelled', async () => {
    const duplicate = await issueDuplicateNumber();
    expect(await listKinds()).toEqual(['same_number']);
    await first.runCommand(cancelInvoice, duplicate.id);
    expect(await listKinds()).toEqual([]);
  });

  test('omits duplicates that the user keeps', async () => {
    await issueDuplicateNumber();
    const [{ key }] = await first.runQuery(listAttentionItems);
    await first.runCommand(keepDuplicates, key);
    expect(await listKinds()).toEqual([]);
  });

  test('lists both documents of a draft that two phones finalised', async () => {
    const draft = buildDraft({ clientId: client.id });
    await first.saveRecord('client', client);
    await shareRecord('document', draft);
    for (const phone of [first, second]) await phone.runCommand(finaliseDraft, draft);
    await syncBothWays();
    const [{ kind, summaries }] = await first.runQuery(listAttentionItems);
    expect(kind).toBe('same_draft');
    expect(summaries.map(({ number }) => number).sort()).toEqual(['2027-0001', '2027-B-0001']);
  });

  test('lists an estimate that two phones converted', async () => {
    const estimate = await issueInvoice(first, { type: 'estimate' });
    await first.runCommand(markSent, estimate.id);
    await syncPhones(first, second);
    for (const phone of [first, second]) {
      await phone.runCommand(finaliseDraft, await phone.runCommand(convertEstimate, estimate.id));
    }
    await syncBothWays();
    expect(await listKinds()).toEqual(['same_source']);
  });

  test('lists a payment recorded on two phones until one is voided', async () => {
    const invoice = await issueInvoice(first);
    await syncPhones(first, second);
    await first.runCommand(recordPayment, invoice.id, payment);
    const duplicate = await second.runCommand(recordPayment, invoice.id, payment);
    await syncBothWays();
    expect(await listKinds()).toEqual(['overpaid']);
    await first.runCommand(voidPayment, duplicate.id);
    expect(await listKinds()).toEqual([]);
  });

  /** Records half of one invoice's total on each of `phones`, and returns the last payment. */
  async function recordDeposits(phones) {
    const invoice = await issueInvoice(first);
    await syncPhones(first, second);
    const deposits = [];
    for (const phone of phones) {
      deposits.push(
        await phone.runCommand(recordPayment, invoice.id, { ...payment, amountMinor: 5950 }),
      );
    }
    await syncBothWays();
    return deposits.at(-1);
  }

  test('lists a part payment recorded on two phones until one is voided', async () => {
    const duplicate = await recordDeposits([first, second]);
    expect(await listKinds()).toEqual(['same_payment']);
    await first.runCommand(voidPayment, duplicate.id);
    expect(await listKinds()).toEqual([]);
  });

  test('omits equal part payments from one phone', async () => {
    await recordDeposits([second, second]);
    expect(await listKinds()).toEqual([]);
  });

  test('omits equal part payments that the user keeps', async () => {
    await recordDeposits([first, second]);
    const [{ key }] = await first.runQuery(listAttentionItems);
    await first.runCommand(keepDuplicates, key);
    expect(await listKinds()).toEqual([]);
  });

  test('lists a refund made on two phones until one is voided', async () => {
    const invoice = await issueInvoice(first);
    await first.runCommand(recordPayment, invoice.id, payment);
    await syncPhones(first, second);
    for (const phone of [first, second]) await phone.runCommand(cancelInvoice, invoice.id);
    await syncBothWays();
    expect(await listKinds()).toEqual(['over_refunded']);
    const rows = await first.runQuery((db) => db.select().from(payments));
    await first.runCommand(voidPayment, rows.find(({ kind }) => kind === 'refund').id);
    expect(await listKinds()).toEqual([]);
  });

  test('lists cash that two phones spent', async () => {
    const entry = { date: '2027-01-07', amountMinor: 5000, description: 'Till', createdAt: 0 };
    await shareRecord('cashEntry', { ...entry, id: 'deposit', direction: 'in' });
    await first.saveRecord('cashEntry', { ...entry, id: 'first', direction: 'out' });
    await second.saveRecord('cashEntry', { ...entry, id: 'second', direction: 'out' });
    await syncBothWays();
    const items = await first.runQuery(listAttentionItems);
    expect(items).toMatchObject([{ shortfall: { date: '2027-01-07', shortfallMinor: 5000 } }]);
  });

  test('lists a record that the server rejected until a retry succeeds', async () => {
    await first.saveRecord('client', client);
    interceptNextRequest(first, '/sync/push', (sendRequest, { body }) =>
      sendRequest({ body: body.replace(client.name, '') }),
    );
    await syncPhones(first);
    expect(await listKinds()).toEqual(['rejected_record']);
    await first.store.write(({ db }) => retryRejectedUploads(db));
    await syncPhones(first, second);
    expect(await second.findRecord('client', client.id)).toEqual(client);
  });

  test('lists an oversized record, and syncs the ones after it', async () => {
    const lines = Array.from({ length: 220 }, () => buildLine({ description: '€'.repeat(10_000) }));
    await first.saveRecord('document', buildDraft({ lines }));
    await shareRecord('client', client);
    expect(await listKinds()).toEqual(['rejected_record']);
    expect(await second.findRecord('client', client.id)).toEqual(client);
  });
});
