import { toFileStem } from '@/domain/file-name';
import { documentSchema } from '@/domain/records/document';

import { claimDelivery, completeDelivery, getDeliveryId } from './deliveries';
import { HttpError } from '../http/errors';
import { getFile } from '../media/files';
import { findRemoteRecords } from '../sync/record-queries';

import type { Mailer, OutgoingEmail } from './smtp';
import type { Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { EmailReply, EmailRequest } from '@/protocol/email';

const PDF_SIGNATURE = '%PDF-';

async function buildEmail(
  db: Database,
  accountId: string,
  request: EmailRequest,
): Promise<OutgoingEmail> {
  const { documentId, fileId, fileName } = request;
  const [record] = await findRemoteRecords(db, accountId, [
    { entity: 'document', recordId: documentId },
  ]);
  const snapshot = documentSchema.safeParse(record?.data).data?.snapshot;
  if (!snapshot)
    throw new HttpError('not_found', `The account has no finalised document ${documentId}`);

  const { content } = await getFile(db, accountId, fileId);
  if (content.toString('latin1', 0, PDF_SIGNATURE.length) !== PDF_SIGNATURE) {
    throw new HttpError('unsupported_media_type', `The file ${fileId} is not a PDF`);
  }
  return {
    ...request,
    senderName: snapshot.seller.name,
    fileName: `${toFileStem(fileName.replace(/\.pdf$/, ''))}.pdf`,
    pdf: content,
  };
}

/** Sends a finalised document's PDF, at most once per idempotency key and recipient. */
export async function sendDocument(
  context: ServerContext,
  mailer: Mailer,
  session: Session,
  request: EmailRequest,
): Promise<EmailReply> {
  const email = await buildEmail(context.db, session.accountId, request);
  const deliveryId = getDeliveryId(request);
  if (!(await claimDelivery(context, session, deliveryId))) return { wasAlreadySent: true };

  const failure = await mailer.sendEmail(email);
  await completeDelivery(context.db, session, deliveryId, failure);
  if (failure) throw new HttpError(failure.code, `SMTP delivery failed: ${failure.detail}`);
  return { wasAlreadySent: false };
}
