import { hash, randomUUID } from 'node:crypto';

import { buildFinalisedDocument } from '../support/records';
import { buildPushedRecord, signInClient } from '../support/server';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n\xe2\xe3\xcf\xd3\n%%EOF', 'latin1');

/** Signs in to a new account that holds `document` and its PDF. `request` is valid for them. */
export async function openEmailAccount(
  backend,
  { document = buildFinalisedDocument(), bytes = PDF_BYTES } = {},
) {
  const client = await signInClient(backend);
  const fileId = hash('sha256', bytes);
  await client.api.pushRecords([buildPushedRecord('document', document)]);
  await client.api.uploadFile(fileId, { bytes, mimeType: 'application/pdf' });
  const request = {
    idempotencyKey: randomUUID(),
    documentId: document.id,
    fileId,
    fileName: 'Invoice-1.pdf',
    to: 'client@example.com',
    replyTo: 'owner@example.com',
    subject: 'Invoice 1',
    text: 'Please find the invoice attached.',
  };
  const sendEmail = (overrides = {}) => client.api.sendEmail({ ...request, ...overrides });
  return { ...client, request, sendEmail };
}
