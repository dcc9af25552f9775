import { z } from 'zod';

import { currencySchema, idSchema, seriesLetterSchema } from '@/domain/records/fields';

import { remoteRecordSchema } from './sync';

const tokenSchema = z.string().min(1).max(4096);

export const tokensSchema = z.object({ sessionToken: tokenSchema, refreshToken: tokenSchema });
export type Tokens = z.infer<typeof tokensSchema>;

export const accountSchema = z.object({
  /** The `sub` claim of the Google ID token. */
  id: z.string().min(1).max(255),
  email: z.string(),
  /** Rises whenever the account's data is deleted. */
  epoch: z.int().positive(),
  /** Changes when the server is restored from a backup. */
  historyId: z.string(),
});

export const signInRequestSchema = z.object({
  idToken: tokenSchema,
  installationId: idSchema,
  /** The account that the phone's database is bound to. Any other is refused. */
  accountId: accountSchema.shape.id.optional(),
  /** The epoch of the phone's records. Any other is refused. */
  epoch: accountSchema.shape.epoch.optional(),
  /** The series that the phone had in this epoch. It keeps it unless another phone has it. */
  seriesLetter: seriesLetterSchema.optional(),
  /** The home currency of books that join the account. Any other is refused. */
  homeCurrency: currencySchema.optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInReplySchema = z.object({
  tokens: tokensSchema,
  account: accountSchema,
  seriesLetter: seriesLetterSchema,
  /** The account's profile and tax years. */
  settings: z.array(remoteRecordSchema),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

export const refreshRequestSchema = tokensSchema.pick({ refreshToken: true });
