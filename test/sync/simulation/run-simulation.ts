import { hash } from 'node:crypto';
import { setImmediate as waitForIdle } from 'node:timers/promises';

import fc from 'fast-check';

import { RuleError } from '@/domain/errors';
import { isApiError } from '@/services/api/api-error';

import { createSimulatedNetwork } from './network';
import { CONTENDED_ACTION_NAMES, USER_ACTIONS } from './user-actions';
import { actionArbitrary, CLIENTS } from '../../documents/random-actions';
import { openPhone, openSyncedPhone, syncPhones } from '../../support/phone';
import { backUpAccount } from '../../support/server-backup';

const STEP_COUNT = 150;
const DAY_MS = 24 * 60 * 60 * 1000;
const START_TIME = new Date('2027-01-20T12:00:00').getTime();
const STORAGE_FAILURE = new Error('Simulated storage failure');

const STEP_WEIGHTS = {
  runUserAction: 26,
  startSync: 14,
  completeSync: 6,
  editDuringPush: 4,
  deliverMessage: 32,
  dropMessage: 3,
  repeatRequest: 3,
  timeOut: 2,
  restartPhone: 1,
  failNextCommit: 1,
  skewClock: 3,
  expireSessionToken: 1,
  backUpOrRestore: 1,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  phoneIndex: fc.nat(2),
  messageIndex: fc.nat(1000),
  clockOffsetMs: fc.constantFrom(0, 1, -3 * DAY_MS, 40 * DAY_MS, -40 * DAY_MS),
  action: actionArbitrary,
  contendedActionName: fc.option(fc.constantFrom(...CONTENDED_ACTION_NAMES), { freq: 2 }),
});

const isSignedIn = (phone) => phone.session.state.getState().status === 'signed_in';
const hasJoined = (phone) => phone.session.state.getState().email !== null;

/** Its clock only moves when it is skewed, so that stamps often tie. */
async function openSimulatedPhone(server, email, phoneIndex) {
  let idCount = 0;
  const createId = () => hash('sha256', `${email}/${phoneIndex}/${idCount++}`).slice(0, 12);
  const clock = { offsetMs: 0, getNow: () => START_TIME + clock.offsetMs };
  const phone = await openPhone(server, { email, createId, clock });
  await phone.store.write((tx) => tx.saveRecords('client', CLIENTS));

  const { executeScript } = phone.driver;
  phone.driver.executeScript = async (sql) => {
    if (sql !== 'COMMIT' || !phone.failsNextCommit) return executeScript(sql);
    phone.failsNextCommit = false;
    throw STORAGE_FAILURE;
  };
  return phone;
}

/** Runs one action, and returns the records that it wrote, each with its stamp before and after. */
async function runUserAction(phone, { action, contendedActionName }) {
  const name = contendedActionName ?? action.name;
  const receipt = { bytes: Uint8Array.of(action.index), mimeType: 'image/jpeg' };
  const receiptFileId = name === 'saveExpense' ? await phone.files.saveFile(receipt) : null;
  const readStamp = (entity, recordId) =>
    phone.sqlite.exec(
      'select updated_at, installation_id from sync_states where entity = ? and record_id = ?',
      [entity, recordId],
    )[0]?.values[0];

  const writes = [];
  async function logWrites(entity, changes, write) {
    const previousStamps = changes.map(({ recordId }) => readStamp(entity, recordId));
    await write();
    for (const [index, change] of changes.entries()) {
      const stamp = readStamp(entity, change.recordId);
      const previousStamp = previousStamps[index];
      writes.push({ entity, ...change, stamp, previousStamp, isAfterSignIn: hasJoined(phone) });
    }
  }

  await phone.store.write((tx) => {
    const saveRecords = (entity, records) =>
      logWrites(
        entity,
        records.map((data) => ({ recordId: data.id, data })),
        () => tx.saveRecords(entity, records),
      );
    const loggingTx = {
      ...tx,
      saveRecords,
      saveRecord: (entity, record) => saveRecords(entity, [record]),
      deleteRecord: (entity, recordId) =>
        logWrites(entity, [{ recordId, data: null }], () => tx.deleteRecord(entity, recordId)),
    };
    return USER_ACTIONS[name](loggingTx, { ...action, receiptFileId });
  });
  return writes;
}

/** Syncs on a reliable network until nothing is left to exchange. */
async function settlePhones(phones, network) {
  for (const phone of phones) {
    network.disconnectPhone(phone);
    await phone.sync.stop();
    await phone.restart();
    Object.assign(phone, { fetch, failsNextCommit: false });
  }
  while (network.countMessages() > 0) await network.deliverMessage(0);
  for (const phone of phones) await phone.account.signIn();
  // One round to push, one to pull and restore clients, and one to pull those.
  await syncPhones(...phones, ...phones, ...phones);
}

/** Runs the steps of `seed`. Returns the three phones, a fourth that joined last, and all writes. */
export async function runSimulation(realServer, seed) {
  const email = `simulation-${seed}@example.com`;
  // Signing a token takes real time, which would make the order of messages depend on timing.
  const idToken = await realServer.idTokenIssuer.issueIdToken(email);
  const server = { ...realServer, idTokenIssuer: { issueIdToken: async () => idToken } };
  const network = createSimulatedNetwork();
  const phones = [];
  for (let index = 0; index < 3; index++)
    phones.push(await openSimulatedPhone(server, email, index));
  for (const phone of phones) phone.fetch = network.createFetch(phone);

  const writes = [];
  const unexpectedErrors = [];
  let restoreBackup = null;

  function handleSyncError(error) {
    const isSimulated = isApiError(error, 'offline', 'timeout', 'unauthorised', 'signed_out');
    if (!isSimulated && error !== STORAGE_FAILURE) unexpectedErrors.push(error);
  }

  function startOnce(phone, taskName, task) {
    phone[taskName] ??= task()
      .catch(handleSyncError)
      .finally(() => (phone[taskName] = null));
  }

  const stepHandlers = {
    async runUserAction(phone, step) {
      try {
        writes.push(...(await runUserAction(phone, step)));
      } catch (error) {
        if (!(error instanceof RuleError) && error !== STORAGE_FAILURE) throw error;
      }
    },
    startSync(phone) {
      startOnce(phone, 'recordTask', async () => {
        if (!isSignedIn(phone)) await phone.account.signIn();
        await phone.sync.syncNow();
        startOnce(phone, 'fileTask', phone.sync.syncFiles);
      });
    },
    async completeSync(phone) {
      stepHandlers.startSync(phone);
      await network.deliverPhoneMessages(phone);
    },
    async editDuringPush(phone, step) {
      await stepHandlers.runUserAction(phone, step);
      stepHandlers.startSync(phone);
      await network.deliverPhoneMessages(phone, '/sync/push');
      // An index that is 6 higher selects the same record with other values.
      const action = { ...step.action, index: step.action.index + 6 };
      await stepHandlers.runUserAction(phone, { ...step, action });
    },
    deliverMessage: (_phone, step) => network.deliverMessage(step.messageIndex),
    dropMessage: (_phone, step) => network.dropMessage(step.messageIndex),
    repeatRequest: (_phone, step) => network.repeatRequest(step.messageIndex),
    timeOut: (phone) => network.disconnectPhone(phone),
    async restartPhone(phone) {
      network.disconnectPhone(phone);
      await phone.restart();
    },
    failNextCommit: (phone) => (phone.failsNextCommit = true),
    skewClock: (phone, step) => (phone.clock.offsetMs = step.clockOffsetMs),
    async expireSessionToken(phone) {
      const tokens = phone.session.getTokens();
      if (tokens) await phone.session.setTokens({ ...tokens, sessionToken: 'expired' });
    },
    async backUpOrRestore() {
      // A backup from before a phone joined could give its series letter to another phone.
      if (!phones.every(hasJoined)) return;
      restoreBackup = await (restoreBackup ? restoreBackup() : backUpAccount(server, email));
    },
  };

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await stepHandlers[step.name](phones[step.phoneIndex], step);
    await waitForIdle();
  }
  await settlePhones(phones, network);
  const newPhone = await openSyncedPhone(server, { email, profile: null });
  return { phones, newPhone, writes, unexpectedErrors };
}
