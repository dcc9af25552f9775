import { signInReplySchema } from '@/protocol/auth';
import { emailAvailabilitySchema, emailReplySchema } from '@/protocol/email';
import { datedRateSchema } from '@/protocol/fx';
import { FILE_TIMEOUT_MS } from '@/protocol/limits';
import { mediaIdSchema } from '@/protocol/media';
import { receiptFieldsSchema } from '@/protocol/ocr';
import { seriesListSchema } from '@/protocol/series';
import { pullReplySchema, pushReplySchema } from '@/protocol/sync';

import { parseReply, type HttpEndpoint } from './http-request';
import { createHttpTransport } from './http-transport';

import type { ApiClient, TokenStore } from './api-client';

export function createHttpApiClient(
  endpoint: HttpEndpoint | undefined,
  tokenStore: TokenStore,
): ApiClient {
  const { sendPublicRequest, sendRequest, requestJson } = createHttpTransport(endpoint, tokenStore);

  return {
    async signIn(json) {
      const reply = await sendPublicRequest({ method: 'POST', path: '/auth/google', json });
      return parseReply(signInReplySchema, reply);
    },

    async signOut() {
      await sendRequest({ method: 'POST', path: '/auth/sign-out', json: {} });
    },

    pushRecords: (records) =>
      requestJson(pushReplySchema, { method: 'POST', path: '/sync/push', json: { records } }),

    pullRecords: (query) =>
      requestJson(pullReplySchema, { method: 'GET', path: '/sync/pull', query }),

    async uploadFile(fileId, file) {
      const path = `/media/${fileId}`;
      await requestJson(mediaIdSchema, { method: 'PUT', path, file, timeoutMs: FILE_TIMEOUT_MS });
    },

    downloadFile: (fileId) =>
      sendRequest({ method: 'GET', path: `/media/${fileId}`, timeoutMs: FILE_TIMEOUT_MS }),

    async listSeriesLetters() {
      const reply = await requestJson(seriesListSchema, { method: 'GET', path: '/account/series' });
      return reply.seriesLetters;
    },

    async takeOverSeries(seriesLetter) {
      await sendRequest({
        method: 'POST',
        path: '/account/series/takeover',
        json: { seriesLetter },
      });
    },

    async deleteAccountData() {
      await sendRequest({ method: 'DELETE', path: '/account/data', timeoutMs: FILE_TIMEOUT_MS });
    },

    recogniseReceipt: (file, dateOrder) =>
      requestJson(receiptFieldsSchema, {
        method: 'POST',
        path: '/ocr',
        query: { dateOrder },
        file,
        timeoutMs: FILE_TIMEOUT_MS,
      }),

    getExchangeRate: (query) => requestJson(datedRateSchema, { method: 'GET', path: '/fx', query }),

    async isEmailAvailable() {
      const reply = await requestJson(emailAvailabilitySchema, { method: 'GET', path: '/email' });
      return reply.isAvailable;
    },

    sendEmail: (json) =>
      requestJson(emailReplySchema, {
        method: 'POST',
        path: '/email',
        json,
        timeoutMs: FILE_TIMEOUT_MS,
      }),
  };
}
