import { entitySchemas, type EntityRecord } from '@/protocol/entities';
import { MAX_RECORD_BYTES } from '@/protocol/limits';
import { getReferencedFileId } from '@/protocol/media';
import { isFinalisedRecord } from '@/protocol/merge';
import {
  pushedRecordSchema,
  type PushedRecord,
  type PushReply,
  type RecordKey,
} from '@/protocol/sync';

import type { z } from 'zod';

export interface ValidRecord extends PushedRecord {
  isFinalised: boolean;
  fileId: string | null;
  byteLength: number;
}

type Validation = { record: ValidRecord } | { reason: string };

function describeIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.').slice(0, 200) || 'data'}: ${issue?.message}`;
}

function validateRecord(input: RecordKey): Validation {
  const envelope = pushedRecordSchema.safeParse(input);
  if (!envelope.success) return { reason: describeIssue(envelope.error) };
  const { entity, recordId } = envelope.data;

  let data: EntityRecord | null = null;
  if (envelope.data.data !== null) {
    const result = entitySchemas[entity].safeParse(envelope.data.data);
    if (!result.success) return { reason: describeIssue(result.error) };
    if (result.data.id !== recordId) return { reason: 'id: differs from recordId' };
    data = result.data;
  } else if (entity === 'profile' || entity === 'payment') {
    return { reason: `data: a ${entity} cannot be deleted` };
  }

  const byteLength = Buffer.byteLength(JSON.stringify(data));
  if (byteLength > MAX_RECORD_BYTES) return { reason: `data: exceeds ${MAX_RECORD_BYTES} bytes` };
  const isFinalised = isFinalisedRecord(entity, data);
  const fileId = getReferencedFileId(entity, data);
  return { record: { ...envelope.data, data, isFinalised, fileId, byteLength } };
}

/** Splits a pushed batch into its valid records and the reasons for rejecting the others. */
export function validateRecords(inputs: RecordKey[]): {
  validRecords: ValidRecord[];
  rejected: PushReply['rejected'];
} {
  const validRecords: ValidRecord[] = [];
  const rejected: PushReply['rejected'] = [];
  for (const input of inputs) {
    const result = validateRecord(input);
    if ('record' in result) validRecords.push(result.record);
    else rejected.push({ entity: input.entity, recordId: input.recordId, reason: result.reason });
  }
  return { validRecords, rejected };
}
