import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { MAX_FILE_BYTES } from '@/domain/limits';

import { startLocalServer } from '../../dev/server/local-server';
import { createOcrPool, MAX_IMAGES_PER_WORKER } from '../../server/ocr/ocr-pool';
import { drawReceipt, GERMAN_RECEIPT, GERMAN_RECEIPT_FIELDS } from '../support/receipt-image';
import { signInClient } from '../support/server';

let server;
let api;
let receipt;

beforeAll(async () => {
  server = await startLocalServer({ environment: { OCR_TIMEOUT_MS: '110000' } });
  ({ api } = await signInClient(server));
  receipt = await drawReceipt(GERMAN_RECEIPT);
});
afterAll(() => server.close());

function recogniseImage(bytes, dateOrder = 'day_first') {
  return api.recogniseReceipt({ bytes, mimeType: 'image/png' }, dateOrder);
}

function drawBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

function openPool(timeoutMs) {
  const pool = createOcrPool({ workerCount: 1, timeoutMs });
  onTestFinished(pool.close);
  return pool;
}

test.each([90, 172])(
  'reads a German receipt turned by %i degrees on a dark table',
  async (degrees) => {
    const photo = await sharp(receipt)
      .rotate(degrees, { background: '#403020' })
      .linear(0.5, 20)
      .jpeg()
      .toBuffer();
    expect(await recogniseImage(photo)).toEqual(GERMAN_RECEIPT_FIELDS);
  },
);

test('reads a receipt on a grained table', async () => {
  const grain = Uint8Array.from({ length: 300 * 20 }, (_, index) => 60 + ((index ** 2 * 37) % 101));
  const photo = await sharp(grain, { raw: { width: 300, height: 20, channels: 1 } })
    .resize(1000, 1300, { fit: 'fill' })
    .composite([{ input: receipt }])
    .jpeg()
    .toBuffer();
  expect(await recogniseImage(photo)).toEqual(GERMAN_RECEIPT_FIELDS);
});

test('reads the shadowed half of a noisy photo', async () => {
  const { data, info } = await sharp(receipt)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = data.map(
    (level, index) => level * (0.7 - (0.35 * index) / data.length) + ((index ** 2 % 10_007) % 36),
  );
  const photo = await sharp(pixels, { raw: info }).jpeg().toBuffer();
  expect(await recogniseImage(photo)).toEqual(GERMAN_RECEIPT_FIELDS);
});

test('reads an English receipt in the date order of the user', async () => {
  const image = await drawReceipt(
    'Harbor Tool Supply\n410 Mill Street\n03/04/2025 2:15 PM\nSubtotal   $40.00\nSales tax   $3.30\nTotal   $43.30\nVisa   $43.30',
  );
  expect(await recogniseImage(image, 'month_first')).toEqual({
    date: '2025-03-04',
    total: '43.30',
    vendor: 'Harbor Tool Supply',
  });
});

test('includes a tip from a card slip under the bill', async () => {
  const bill =
    'Harbor Grill\n410 Mill Street\n03/14/2025 2:15 PM\nSubtotal   $40.00\nSales tax   $3.30\nTotal   $43.30\nVisa   $43.30';
  const slip =
    'Thank you\nCustomer copy\nAmount   $43.30\nTip   $8.00\nTotal   $51.30\nVisa   $51.30';

  expect((await recogniseImage(await drawReceipt(`${bill}\n${slip}`))).total).toBe('51.30');
});

test.each([
  [600, 800],
  [1, 1],
  [20_000, 2],
])('leaves every field empty for a blank image of %i×%i', async (width, height) => {
  const fields = await recogniseImage(await drawBlankImage(width, height));
  expect(fields).toEqual({ date: null, total: null, vendor: null });
});

test.each([
  ['an empty file', () => new Uint8Array()],
  ['text', () => Buffer.from('not an image')],
  ['a truncated image', () => receipt.subarray(0, receipt.length / 2)],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])('refuses %s as an invalid image', async (_name, getBytes) => {
  await expect(recogniseImage(getBytes())).rejects.toMatchObject({ code: 'invalid_image' });
});

test('refuses an image above 50 megapixels', async () => {
  const image = await drawBlankImage(7100, 7100);
  await expect(recogniseImage(image)).rejects.toMatchObject({ code: 'image_too_large' });
});

test('refuses a file above 10 MB', async () => {
  const bytes = new Uint8Array(MAX_FILE_BYTES + 1);
  await expect(recogniseImage(bytes)).rejects.toMatchObject({ code: 'too_large' });
});

test('requires a session', async () => {
  const response = await fetch(`${server.url}/ocr`, { method: 'POST' });
  expect(response.status).toBe(401);
});

test('ends recognition at the timeout', async () => {
  const recognition = openPool(1).recogniseReceipt(receipt, 'day_first');
  await expect(recognition).rejects.toMatchObject({ code: 'ocr_timeout' });
});

test('refuses only the image that exceeds the queue', async () => {
  const pool = openPool(110_000);
  const image = await drawBlankImage(10, 10);
  const results = await Promise.allSettled(
    Array.from({ length: MAX_IMAGES_PER_WORKER + 1 }, () =>
      pool.recogniseReceipt(image, 'day_first'),
    ),
  );
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['ocr_busy']);
});
