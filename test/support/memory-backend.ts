import { randomUUID } from 'node:crypto';

import { emailRequestSchema } from '@/protocol/email';
import { SETTINGS_ENTITIES } from '@/protocol/sync';
import { ApiError } from '@/services/api/api-error';

import { createMemoryAccount } from './memory-account';
import { getFixedRate } from '../../dev/server/fixed-rates';
import { assertCurrentEpoch } from '../../server/account/accounts';
import { assertCanJoinAccount } from '../../server/auth/sign-in';
import { HttpError } from '../../server/http/errors';
import { getDeliveryId } from '../../server/mail/deliveries';
import { assertValidFile } from '../../server/media/files';

const ID_TOKEN_PREFIX = 'valid-token-for:';

/**
 * A backend whose ApiClients keep everything in memory. Set `conditions.delayMs` to slow every
 * call, and `conditions.errorCode` (`offline`, `unauthorised`, `server_error`) to fail it.
 */
export function createMemoryBackend() {
  const conditions = { delayMs: 0, errorCode: null };
  const accounts = new Map();
  const sessions = new Map();
  const emails = [];

  function signIn(request) {
    const { idToken, installationId } = request;
    if (!idToken.startsWith(ID_TOKEN_PREFIX)) throw new ApiError('invalid_id_token');
    const email = idToken.slice(ID_TOKEN_PREFIX.length);
    const account = accounts.get(email) ?? createMemoryAccount(`local:${email}`, 1);
    const settings = account
      .listRecords()
      .filter(({ entity }) => SETTINGS_ENTITIES.includes(entity));
    assertCanJoinAccount(request, account, settings);

    const { id, epoch, historyId } = account;
    const tokens = { sessionToken: randomUUID(), refreshToken: randomUUID() };
    accounts.set(email, account);
    sessions.set(tokens.sessionToken, { ...tokens, email, installationId, epoch });
    const seriesLetter = account.assignSeries(installationId, request.seriesLetter);
    return { tokens, account: { id, email, epoch, historyId }, seriesLetter, settings };
  }

  /** Each handler takes the caller's session and account, then the ApiClient method's arguments. */
  const handlers = {
    pushRecords: ({ account }, records) => account.pushRecords(records),
    pullRecords: ({ account, installationId }, query) => ({
      ...account.pullRecords(query),
      seriesLetter: account.assignSeries(installationId),
    }),
    uploadFile({ account }, fileId, file) {
      assertValidFile(fileId, { content: Buffer.from(file.bytes), mimeType: file.mimeType });
      account.files.set(fileId, file);
    },
    downloadFile({ account }, fileId) {
      if (!account.files.has(fileId)) throw new ApiError('not_found');
      return account.files.get(fileId);
    },
    listSeriesLetters: ({ account }) => [...account.seriesOwners.keys()],
    takeOverSeries({ account, installationId }, seriesLetter) {
      const previousOwner = account.seriesOwners.get(seriesLetter);
      if (previousOwner === undefined) throw new ApiError('not_found');
      if (previousOwner === installationId) return;
      for (const [token, session] of sessions) {
        if (session.installationId === previousOwner) sessions.delete(token);
      }
      account.seriesOwners.set(account.assignSeries(installationId), null);
      account.seriesOwners.set(seriesLetter, installationId);
    },
    deleteAccountData({ account, email }) {
      accounts.set(email, createMemoryAccount(account.id, account.epoch + 1));
    },
    recogniseReceipt: () => ({ date: null, total: null, vendor: null }),
    getExchangeRate: (_caller, pair) => getFixedRate(pair),
    isEmailAvailable: () => true,
    sendEmail({ account }, input) {
      const { data: request } = emailRequestSchema.safeParse(input);
      if (!request) throw new ApiError('invalid_request');
      const isFinalised = account
        .listRecords()
        .some(({ recordId, data }) => recordId === request.documentId && data?.snapshot);
      if (!isFinalised || !account.files.has(request.fileId)) throw new ApiError('not_found');

      const deliveryId = `${account.id} ${getDeliveryId(request)}`;
      const wasAlreadySent = emails.some((email) => email.deliveryId === deliveryId);
      if (!wasAlreadySent) emails.push({ ...request, deliveryId, recipients: [request.to] });
      return { wasAlreadySent };
    },
  };

  function createApiClient(tokenStore) {
    function getSession() {
      const tokens = tokenStore.getTokens();
      if (!tokens) throw new ApiError('signed_out');
      if (!sessions.has(tokens.sessionToken)) throw new ApiError('unauthorised');
      return sessions.get(tokens.sessionToken);
    }

    function getCaller() {
      const session = getSession();
      const account = accounts.get(session.email);
      assertCurrentEpoch(session.epoch, account);
      return { ...session, account };
    }

    async function simulateCall(handleCall) {
      const { delayMs, errorCode } = conditions;
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      try {
        if (errorCode) throw new ApiError(errorCode);
        return structuredClone(handleCall());
      } catch (error) {
        if (error.code === 'unauthorised') await tokenStore.setTokens(null);
        throw error instanceof HttpError ? new ApiError(error.code, error.message) : error;
      }
    }

    const client = {
      signIn: (request) => simulateCall(() => signIn(request)),
      signOut: () => simulateCall(() => void sessions.delete(getSession().sessionToken)),
    };
    for (const [name, handler] of Object.entries(handlers)) {
      client[name] = (...args) => simulateCall(() => handler(getCaller(), ...args));
    }
    return client;
  }

  const idTokenIssuer = { issueIdToken: async (email) => ID_TOKEN_PREFIX + email };
  return { conditions, emails, idTokenIssuer, createApiClient };
}
