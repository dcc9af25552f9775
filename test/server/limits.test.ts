import { once } from 'node:events';
import { request } from 'node:http';

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { MAX_FILE_BYTES } from '@/domain/limits';

import { startLocalServer } from '../../dev/server/local-server';
import { deleteUnreferencedFiles } from '../../server/media/garbage-collection';
import { buildClient, buildExpense } from '../support/records';
import { buildFile, buildPushedRecord, signInClient } from '../support/server';

const RATE_LIMIT = 100;
const STORAGE_BYTES = 1024 * 1024;
const DAY_MS = 24 * 60 * 60 * 1000;
const MEDIA_PATH = `/media/${'0'.repeat(64)}`;
const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="f"; filename="f"\r\n\r\nabc';

let server, api, headers;
beforeAll(async () => {
  const environment = { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT), ACCOUNT_STORAGE_MB: '1' };
  server = await startLocalServer({ environment });
});
afterAll(() => server?.close());
beforeEach(async () => void ({ api, headers } = await signInClient(server)));

function buildPushBody(recordIds) {
  return JSON.stringify({ records: recordIds.map((recordId) => ({ entity: 'client', recordId })) });
}

async function uploadText(text) {
  const { fileId, file } = buildFile(text);
  await api.uploadFile(fileId, file);
  return fileId;
}

async function collectGarbageOnDays(...dayOffsets) {
  for (const dayOffset of dayOffsets) {
    await deleteUnreferencedFiles(server.db, new Date(Date.now() + dayOffset * DAY_MS));
  }
}

test.each([
  ['broken JSON', 400, 'POST /sync/push', JSON_TYPE, '{"records": ['],
  ['an empty body', 400, 'POST /sync/push', JSON_TYPE, ''],
  ['a null body', 400, 'POST /sync/push', JSON_TYPE, 'null'],
  ['a null record', 400, 'POST /sync/push', JSON_TYPE, '{"records": [null]}'],
  ['deep nesting', 400, 'POST /sync/push', JSON_TYPE, '['.repeat(50_000) + ']'.repeat(50_000)],
  ['a repeated record', 400, 'POST /sync/push', JSON_TYPE, buildPushBody(['a', 'a'])],
  [
    '501 records',
    400,
    'POST /sync/push',
    JSON_TYPE,
    buildPushBody([...Array(501).keys()].map(String)),
  ],
  ['XML', 415, 'POST /sync/push', 'application/xml', '<records/>'],
  ['a missing cursor', 400, 'GET /sync/pull'],
  ['a negative cursor', 400, 'GET /sync/pull?since=-1'],
  ['an unsafe cursor', 400, 'GET /sync/pull?since=1e30'],
  ['a page size above the limit', 400, 'GET /sync/pull?since=0&limit=501'],
  ['a file id that is no hash', 400, 'GET /media/..%2F%00'],
  ['an upload that is not multipart', 415, `PUT ${MEDIA_PATH}`, JSON_TYPE, '{}'],
  ['an upload without a boundary', 400, `PUT ${MEDIA_PATH}`, 'multipart/form-data', 'abc'],
  ['an upload without a file', 400, `PUT ${MEDIA_PATH}`, MULTIPART_TYPE, '--b--\r\n'],
  ['a truncated upload', 400, `PUT ${MEDIA_PATH}`, MULTIPART_TYPE, FILE_PART],
  [
    'NUL in an installation id',
    400,
    'POST /auth/google',
    JSON_TYPE,
    '{"idToken":"a","installationId":"\\u0000"}',
  ],
  [
    'a refresh token that is no string',
    400,
    'POST /auth/refresh',
    JSON_TYPE,
    '{"refreshToken":{}}',
  ],
  ['an unknown route', 404, 'GET /unknown'],
])('answers %s with %i', async (_name, expectedStatus, route, contentType = JSON_TYPE, body) => {
  const [method, path] = route.split(' ');
  const init = { method, headers: { ...headers, 'content-type': contentType }, body };
  expect((await fetch(server.url + path, init)).status).toBe(expectedStatus);
});

test.each([
  ['POST', '/sync/push', JSON_TYPE],
  ['POST', '/auth/google', JSON_TYPE],
  ['PUT', MEDIA_PATH, MULTIPART_TYPE],
])('refuses an oversized %s %s before its body is sent', async (method, path, contentType) => {
  const sizeHeaders = { 'content-type': contentType, 'content-length': 2 * MAX_FILE_BYTES };
  const pendingRequest = request(server.url + path, {
    method,
    headers: { ...headers, ...sizeHeaders },
  });
  pendingRequest.flushHeaders();
  const [response] = await once(pendingRequest, 'response');
  pendingRequest.destroy();
  expect(response.statusCode).toBe(413);
});

test('answers a malformed URL with one of the listed error codes', async () => {
  const response = await fetch(`${server.url}/media/%E0%A4%A`, { headers });
  expect((await response.json()).code).toBe('invalid_request');
});

test('refuses a file one byte above the limit', async () => {
  await expect(uploadText('x'.repeat(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
    code: 'too_large',
  });
});

test('limits the request rate of one account only', async () => {
  for (let index = 0; index < RATE_LIMIT; index++) await api.listSeriesLetters();
  await expect(api.listSeriesLetters()).rejects.toMatchObject({ code: 'rate_limited' });
  expect(await (await signInClient(server)).api.listSeriesLetters()).toEqual(['']);
});

test('counts files and records against one storage limit', async () => {
  await uploadText('x'.repeat(STORAGE_BYTES));
  const push = api.pushRecords([buildPushedRecord('client', buildClient())]);
  await expect(push).rejects.toMatchObject({ code: 'storage_limit' });
  await expect(uploadText('y')).rejects.toMatchObject({ code: 'storage_limit' });
});

test('keeps an unreferenced file for 30 days', async () => {
  const fileId = await uploadText('receipt');
  await collectGarbageOnDays(0, 29);
  expect((await api.downloadFile(fileId)).bytes).toHaveLength(7);
});

test('frees the storage of a file that was unreferenced for over 30 days', async () => {
  const fileId = await uploadText('x'.repeat(STORAGE_BYTES));
  await collectGarbageOnDays(0, 31);
  await uploadText('y'.repeat(STORAGE_BYTES));
  await expect(api.downloadFile(fileId)).rejects.toMatchObject({ code: 'not_found' });
});

test('keeps a file that a record refers to again', async () => {
  const receiptFileId = await uploadText('receipt');
  await collectGarbageOnDays(0);
  await api.pushRecords([buildPushedRecord('expense', buildExpense({ receiptFileId }))]);
  await collectGarbageOnDays(31, 62);
  expect((await api.downloadFile(receiptFileId)).bytes).toHaveLength(7);
});
