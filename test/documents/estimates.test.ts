import { expect, test } from 'vitest';

import { decideEstimate, markSent, undoSent } from '@/features/documents/repositories/annotations';
import {
  convertEstimate,
  createDeliveryNote,
} from '@/features/documents/repositories/derived-drafts';
import { deleteDraft } from '@/features/documents/repositories/drafts';
import { finaliseDraft } from '@/features/documents/repositories/finalisation';

import { openInvoicingStore } from '../support/invoicing';

async function openSentEstimate() {
  const app = await openInvoicingStore();
  const estimate = await app.issueDocument({ type: 'estimate' });
  await app.runCommand(markSent, estimate.id);
  return { app, estimate, getStatus: async () => (await app.getSummary(estimate)).status };
}

test('"sent" can be undone', async () => {
  const { app, estimate, getStatus } = await openSentEstimate();
  expect(await getStatus()).toBe('sent');
  await app.runCommand(undoSent, estimate.id);

  expect(await getStatus()).toBe('finalised');
});

test('a decision can be withdrawn', async () => {
  const { app, estimate, getStatus } = await openSentEstimate();
  await app.runCommand(decideEstimate, estimate.id, 'rejected');
  expect(await getStatus()).toBe('rejected');
  await app.runCommand(decideEstimate, estimate.id, null);

  expect(await getStatus()).toBe('sent');
});

test('converting copies the lines into a linked draft invoice', async () => {
  const { app, estimate, getStatus } = await openSentEstimate();

  expect(await app.runCommand(convertEstimate, estimate.id)).toMatchObject({
    type: 'invoice',
    number: null,
    sourceDocumentId: estimate.id,
    lines: [{ ...estimate.lines[0], id: expect.any(String) }],
  });
  expect(await getStatus()).toBe('converted');
});

test('an estimate converts only once', async () => {
  const { app, estimate } = await openSentEstimate();
  await app.runCommand(finaliseDraft, await app.runCommand(convertEstimate, estimate.id));

  await expect(app.runCommand(convertEstimate, estimate.id)).rejects.toThrow('convert_refused');
});

test('deleting the draft invoice restores the status of the estimate', async () => {
  const { app, estimate, getStatus } = await openSentEstimate();
  await app.runCommand(decideEstimate, estimate.id, 'accepted');
  await app.runCommand(deleteDraft, (await app.runCommand(convertEstimate, estimate.id)).id);

  expect(await getStatus()).toBe('accepted');
});

test('a rejected estimate does not convert', async () => {
  const { app, estimate } = await openSentEstimate();
  await app.runCommand(decideEstimate, estimate.id, 'rejected');

  await expect(app.runCommand(convertEstimate, estimate.id)).rejects.toThrow('convert_refused');
});

test('an estimate that is neither sent nor accepted does not convert', async () => {
  const { app, estimate } = await openSentEstimate();
  await app.runCommand(undoSent, estimate.id);

  await expect(app.runCommand(convertEstimate, estimate.id)).rejects.toThrow('convert_refused');
});

test('a delivery note does not count as a conversion', async () => {
  const { app, estimate, getStatus } = await openSentEstimate();
  await app.runCommand(createDeliveryNote, estimate.id);

  expect(await getStatus()).toBe('sent');
});

test('an estimate takes no payment', async () => {
  const { app, estimate } = await openSentEstimate();

  await expect(app.payInvoice(estimate, 100)).rejects.toThrow('record_payment_refused');
});
