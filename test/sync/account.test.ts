import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { getTaxSettings, updateTaxSettings } from '@/features/taxes/repositories/tax-settings';
import { TOKENS_SECRET_KEY } from '@/services/account/session';
import { openRuntime } from '@/services/runtime';

import { disconnectPhone, issueInvoice, loseNextReply } from './helpers';
import { startLocalServer } from '../../dev/server/local-server';
import { openPhone, openSyncedPhone, syncPhones } from '../support/phone';
import { buildExpense, buildProfile } from '../support/records';
import { buildFile, createEmail } from '../support/server';
import { backUpAccount } from '../support/server-backup';
import { createTestClock } from '../support/store';

let server, phone, email;

beforeAll(async () => void (server = await startLocalServer()));
afterAll(() => server?.close());
beforeEach(async () => {
  phone = await openSyncedPhone(server);
  email = phone.email;
});

const getStatus = ({ session }) => session.state.getState().status;
const openNewPhone = () => openSyncedPhone(server, { email, profile: null });

describe('a phone that was set up before signing in', () => {
  function openLatePhone(profile = {}) {
    return openPhone(server, { email, profile, clock: createTestClock('2027-06-01') });
  }

  test('takes the account’s profile over its newer one', async () => {
    const latePhone = await openLatePhone({ name: 'Set up later' });
    await latePhone.account.signIn();
    await syncPhones(latePhone, phone);
    expect(await latePhone.findRecord('profile', 'profile')).toEqual(buildProfile());
    expect(await phone.findRecord('profile', 'profile')).toEqual(buildProfile());
  });

  test.each([2027, 2026])('overrides none of the tax settings saved for %i', async (year) => {
    await phone.runCommand(updateTaxSettings, year, { legalForm: 'corporation' });
    await syncPhones(phone);
    const latePhone = await openLatePhone();
    await latePhone.runCommand(updateTaxSettings, 2027, { legalForm: 'sole' });
    await latePhone.account.signIn();
    await syncPhones(latePhone, phone);
    expect((await phone.runQuery(getTaxSettings, 2027)).legalForm).toBe('corporation');
    expect((await latePhone.runQuery(getTaxSettings, 2027)).legalForm).toBe('corporation');
  });

  test('adds its invoices to the account', async () => {
    const latePhone = await openLatePhone();
    const invoice = await issueInvoice(latePhone);
    await latePhone.account.signIn();
    await syncPhones(latePhone, phone);
    expect(await phone.findRecord('document', invoice.id)).toEqual(invoice);
  });

  test('stays unbound when its home currency differs', async () => {
    const latePhone = await openLatePhone({ currency: 'USD' });
    await expect(latePhone.account.signIn()).rejects.toMatchObject({ code: 'currency_mismatch' });
    expect(latePhone.session.state.getState()).toEqual({ status: 'signed_out', email: null });
  });
});

describe('two phones that signed in to an empty account before either synced', () => {
  async function openRacingPhones(secondProfile) {
    const first = await openPhone(server);
    const second = await openPhone(server, { email: first.email, profile: secondProfile });
    await first.account.signIn();
    await second.account.signIn();
    return [first, second];
  }

  test('keep the profile that synced first', async () => {
    const [first, second] = await openRacingPhones({ name: 'Second' });
    await syncPhones(first, second);
    expect(await second.findRecord('profile', 'profile')).toEqual(buildProfile());
  });

  test('never mix amounts in two currencies', async () => {
    const [first, second] = await openRacingPhones({ currency: 'USD' });
    await second.saveRecord('expense', buildExpense({ id: 'in-dollars' }));
    await expect(syncPhones(first, second)).rejects.toMatchObject({ code: 'currency_mismatch' });
    await syncPhones(first);
    expect(await first.findRecord('expense', 'in-dollars')).toBeNull();
  });
});

describe('the session', () => {
  test('survives a restart', async () => {
    await phone.restart();
    expect(getStatus(phone)).toBe('signed_in');
  });

  test('is not resumed from a keychain that outlived a reinstall', async () => {
    const reinstalled = await openPhone(server);
    for (const [key, value] of phone.secrets) reinstalled.secrets.set(key, value);
    await reinstalled.restart();
    expect(reinstalled.session.getTokens()).toBeNull();
  });

  test('ends offline, and leaves no token', async () => {
    disconnectPhone(phone);
    await phone.account.signOut();
    expect([getStatus(phone), phone.secrets.has(TOKENS_SECRET_KEY)]).toEqual(['signed_out', false]);
  });

  test('uploads waiting changes before it ends for a replaced phone', async () => {
    const expense = buildExpense();
    await phone.saveRecord('expense', expense);
    await phone.account.syncAndSignOut();
    const newPhone = await openSyncedPhone(server, { email: phone.email, profile: null });
    expect(getStatus(phone)).toBe('signed_out');
    expect(await newPhone.findRecord('expense', expense.id)).toEqual(expense);
  });

  test('stays open when a replaced phone cannot upload', async () => {
    disconnectPhone(phone);
    await expect(phone.account.syncAndSignOut()).rejects.toMatchObject({ code: 'offline' });
    expect(getStatus(phone)).toBe('signed_in');
  });

  test('cannot move to another account after sign-out', async () => {
    await phone.account.signOut();
    phone.email = createEmail();
    await expect(phone.account.signIn()).rejects.toMatchObject({ code: 'account_mismatch' });
  });

  test('keeps a profile edit that was made while signed out', async () => {
    await phone.account.signOut();
    await phone.saveRecord('profile', buildProfile({ name: 'Edited' }));
    await phone.account.signIn();
    await syncPhones(phone);
    expect((await (await openNewPhone()).findRecord('profile', 'profile')).name).toBe('Edited');
  });

  test('is unavailable in a build without a backend', async () => {
    const { account } = await openRuntime({ ...phone, backend: undefined });
    await expect(account.signIn()).rejects.toMatchObject({ code: 'sign_in_unavailable' });
  });
});

describe('the installation id', () => {
  test('survives a restart', async () => {
    const { installationId } = phone.store;
    await phone.restart();
    expect(phone.store.installationId).toBe(installationId);
  });

  test('survives a keychain failure', async () => {
    const { installationId } = phone.store;
    phone.secretStore.getSecret = () => Promise.reject(new Error('The keychain is unavailable'));
    await phone.restart();
    expect(phone.store.installationId).toBe(installationId);
  });
});

describe('a phone restored from another phone’s backup', () => {
  beforeEach(async () => {
    await issueInvoice(phone);
    // A backup carries the database, and none of the device-only secrets.
    phone.secrets.clear();
    await phone.restart();
    await phone.account.signIn();
  });

  test('gets its own series at sign-in', async () => {
    expect((await issueInvoice(phone)).number).toBe('2027-B-0001');
  });

  test('can continue the series of the phone that it replaces', async () => {
    await phone.account.takeOverSeries('');
    expect((await issueInvoice(phone)).number).toBe('2027-0002');
  });
});

describe('taking over a number series', () => {
  let newPhone;
  beforeEach(async () => {
    newPhone = await openNewPhone();
    await issueInvoice(phone);
    await syncPhones(phone);
  });

  test('continues after the last number of the old phone', async () => {
    await newPhone.account.takeOverSeries('');
    expect((await issueInvoice(newPhone)).number).toBe('2027-0002');
  });

  test('asks the old phone to sign in again', async () => {
    await newPhone.account.takeOverSeries('');
    await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'unauthorised' });
    expect(getStatus(phone)).toBe('expired');
  });

  test('takes effect at the next sync when its reply is lost', async () => {
    loseNextReply(newPhone, '/takeover');
    await expect(newPhone.account.takeOverSeries('')).rejects.toMatchObject({ code: 'offline' });
    expect((await issueInvoice(newPhone)).number).toBe('2027-B-0001');
    await syncPhones(newPhone);
    expect((await issueInvoice(newPhone)).number).toBe('2027-0002');
  });
});

describe('deleting the remote data', () => {
  test('keeps the session when the server cannot be reached', async () => {
    disconnectPhone(phone);
    await expect(phone.account.deleteRemoteData()).rejects.toMatchObject({ code: 'offline' });
    expect(getStatus(phone)).toBe('signed_in');
  });

  test('succeeds when it is repeated after a lost reply', async () => {
    loseNextReply(phone, '/account/data');
    await expect(phone.account.deleteRemoteData()).rejects.toMatchObject({ code: 'offline' });
    await phone.account.deleteRemoteData();
    expect(getStatus(phone)).toBe('signed_out');
  });

  test('stops another phone from uploading, even after it signs in again', async () => {
    await (await openNewPhone()).account.deleteRemoteData();
    const invoice = await issueInvoice(phone);
    await expect(phone.sync.syncNow()).rejects.toMatchObject({ code: 'stale_epoch' });
    await expect(phone.account.signIn()).rejects.toMatchObject({ code: 'stale_epoch' });
    expect(await (await openNewPhone()).findRecord('document', invoice.id)).toBeNull();
  });

  test('lets another phone upload its whole copy once the user agrees', async () => {
    const invoice = await issueInvoice(phone);
    await syncPhones(phone);
    await (await openNewPhone()).account.deleteRemoteData();
    await phone.account.signIn({ acceptsNewEpoch: true });
    await syncPhones(phone);
    expect(await (await openNewPhone()).findRecord('document', invoice.id)).toEqual(invoice);
  });
});

test('a restored server regains the records and files that its backup lacked', async () => {
  const restoreBackup = await backUpAccount(server, email);
  const { file } = buildFile();
  const expense = buildExpense({ receiptFileId: await phone.files.saveFile(file) });
  await phone.saveRecord('expense', expense);
  await syncPhones(phone);

  await restoreBackup();
  await phone.account.signIn();
  await syncPhones(phone);

  const newPhone = await openNewPhone();
  expect(await newPhone.findRecord('expense', expense.id)).toEqual(expense);
  expect(await newPhone.files.loadFile(expense.receiptFileId)).toEqual(file);
});
