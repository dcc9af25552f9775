import { z } from 'zod';

import { fileIdSchema, idSchema } from '@/domain/records/fields';
import { createEmailField, createRequiredTextField } from '@/domain/validation/text-fields';

const MAX_SUBJECT_LENGTH = 200;

/** The part of an e-mail that the user edits. The form and the server both validate with it. */
export const emailMessageSchema = z.object({
  to: createEmailField('Enter your client’s e-mail address.'),
  subject: createRequiredTextField('Enter a subject.', MAX_SUBJECT_LENGTH),
  text: createRequiredTextField('Enter a message.'),
});
export type EmailMessage = z.infer<typeof emailMessageSchema>;

export const emailRequestSchema = emailMessageSchema.extend({
  /** The server sends at most one e-mail per key and recipient. */
  idempotencyKey: idSchema,
  replyTo: createEmailField('Enter your own e-mail address.'),
  /** A finalised document in the account. */
  documentId: idSchema,
  /** A PDF in the account. */
  fileId: fileIdSchema,
  fileName: z.string().max(255).endsWith('.pdf'),
});
export type EmailRequest = z.infer<typeof emailRequestSchema>;

export const emailReplySchema = z.object({
  /** True when an earlier request with the same key and recipient had sent the e-mail. */
  wasAlreadySent: z.boolean(),
});
export type EmailReply = z.infer<typeof emailReplySchema>;

export const emailAvailabilitySchema = z.object({ isAvailable: z.boolean() });
