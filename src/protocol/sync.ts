import { z } from 'zod';

import {
  fileIdSchema,
  idSchema,
  seriesLetterSchema,
  timestampSchema,
} from '@/domain/records/fields';

import { ENTITY_NAMES, type EntityName } from './entities';
import { MAX_BATCH_RECORDS } from './limits';

/** At a phone's first sign-in, the account's records of these entities replace the phone's. */
export const SETTINGS_ENTITIES: EntityName[] = ['profile', 'taxSettings'];

/** Entities with amounts whose meaning depends on the home currency. */
export const MONEY_ENTITIES: EntityName[] = ['payment', 'expense', 'cashEntry', 'taxPayment'];

const versionSchema = z.int().nonnegative();

const recordKeySchema = z.object({ entity: z.string().max(80), recordId: z.string().max(80) });
export type RecordKey = z.infer<typeof recordKeySchema>;

export function formatRecordKey({ entity, recordId }: RecordKey): string {
  return `${entity}/${recordId}`;
}

const revisionSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  recordId: idSchema,
  updatedAt: timestampSchema,
  installationId: idSchema,
  /** Null for a tombstone. The receiver validates it against the schema of `entity`. */
  data: z.custom<object | null>((data) => typeof data === 'object', 'Expected an object or null'),
});

/** `remoteVersion` is the last version of the record that the phone had, or 0. */
export const pushedRecordSchema = revisionSchema.extend({ remoteVersion: versionSchema });
export type PushedRecord = z.infer<typeof pushedRecordSchema>;

export const remoteRecordSchema = revisionSchema.extend({ version: versionSchema });
export type RemoteRecord = z.infer<typeof remoteRecordSchema>;

/** Checks the keys alone, so that an invalid record does not fail its batch. */
export const pushRequestSchema = z.object({
  records: z
    .array(z.unknown())
    .max(MAX_BATCH_RECORDS)
    .pipe(z.array(recordKeySchema.loose()))
    .refine((records) => new Set(records.map(formatRecordKey)).size === records.length, {
      error: 'Each entity and recordId may occur once',
      when: ({ issues }) => issues.length === 0,
    }),
});

export const pushReplySchema = z.object({
  accepted: z.array(recordKeySchema.extend({ version: versionSchema })),
  /**
   * The stored revisions that won over pushed ones, up to MAX_BATCH_BYTES. A conflicting record
   * beyond that size gets no result, and the phone pushes it again.
   */
  conflicts: z.array(remoteRecordSchema),
  rejected: z.array(recordKeySchema.extend({ reason: z.string() })),
  /** Files that the accepted records refer to and the server does not have. */
  missingFileIds: z.array(fileIdSchema),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const pullQuerySchema = z.object({
  since: z.coerce.number().pipe(versionSchema),
  limit: z.coerce.number().pipe(z.int().min(1).max(MAX_BATCH_RECORDS)).default(MAX_BATCH_RECORDS),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullReplySchema = z.object({
  /** In ascending order of version. */
  records: z.array(remoteRecordSchema),
  hasMore: z.boolean(),
  /** The account's highest version. It measures progress and is never a cursor. */
  lastVersion: versionSchema,
  /** The number series of the calling installation. */
  seriesLetter: seriesLetterSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;
