import { RuleError } from '@/domain/errors';
import { idSchema } from '@/domain/records/fields';
import { markSent } from '@/features/documents/repositories/annotations';
import { ensureDocumentPdf, type PdfRuntime } from '@/features/pdf/repositories/document-pdf';
import { defineLocalValue, type LocalValue } from '@/storage/local-values';

import type { EmailMessage, EmailReply } from '@/protocol/email';
import type { Runtime } from '@/services/runtime';
import type { Transaction } from '@/storage/transaction';

type EmailRuntime = PdfRuntime & Pick<Runtime, 'api' | 'sync'>;

/** Stored until the server confirms the e-mail, so that a retry matches even after a relaunch. */
function defineIdempotencyKey(documentId: string): LocalValue<string | null> {
  return defineLocalValue(`emailIdempotencyKey:${documentId}`, idSchema.nullable(), null);
}

async function ensureIdempotencyKey(tx: Transaction, documentId: string): Promise<string> {
  const storedKey = defineIdempotencyKey(documentId);
  const key = (await storedKey.read(tx.db)) ?? tx.createId();
  await storedKey.write(tx.db, key);
  return key;
}

/** Makes the next `sendDocumentEmail` a new e-mail instead of a retry. */
export function clearIdempotencyKey(tx: Transaction, documentId: string): Promise<void> {
  return defineIdempotencyKey(documentId).write(tx.db, null);
}

/** E-mails a finalised document and marks it as sent. Calling again after a failure is the retry. */
export async function sendDocumentEmail(
  runtime: EmailRuntime,
  documentId: string,
  message: EmailMessage & { replyTo: string },
): Promise<EmailReply> {
  const { store, files, sync, api } = runtime;
  if (message.replyTo === '') {
    throw new RuleError(
      'missing_reply_address',
      'Add your e-mail address to your business profile in Settings, so that your client can reply.',
    );
  }
  const { fileId, fileName } = await ensureDocumentPdf(runtime, documentId);
  // The server sends only documents and files that are in the account.
  await sync.syncNow();
  await files.uploadFile(fileId);

  const idempotencyKey = await store.write((tx) => ensureIdempotencyKey(tx, documentId));
  const reply = await api.sendEmail({ ...message, idempotencyKey, documentId, fileId, fileName });
  await store.write(async (tx) => {
    await markSent(tx, documentId, 'email');
    await clearIdempotencyKey(tx, documentId);
  });
  return reply;
}
