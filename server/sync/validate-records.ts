import { z } from 'zod';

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

export interface ValidRecord extends PushedRecord {
  isFinalised: boolean;
  fileId: string | null;
  dataJson: string;
  byteLength: number;
}

type Validation = { record: ValidRecord } | { reason: string };

// Validation is most of a push's CPU time, and compiled schemas take a fraction of it.
const compiledEnvelopeSchema = z.compile(pushedRecordSchema);
const compiledEntitySchemas = Object.fromEntries(
  Object.entries(entitySchemas).map(([entity, schema]) => [entity, z.compile(schema)]),
) as typeof entitySchemas;

function describeIssue({ issues: [issue] }: z.ZodError): string {
  return `${issue?.path.join('.').slice(0, 200) || 'data'}: ${issue?.message}`;
}

function validateRecord(input: RecordKey): Validation {
  const envelope = compiledEnvelopeSchema.safeParse(input);
  if (!envelope.success) return { reason: describeIssue(envelope.error) };
  const { entity, recordId } = envelope.data;

  let data: EntityRecord | null = null;
  if (envelope.data.data !== null) {
    const result = compiledEntitySchemas[entity].safeParse(envelope.data.data);
    if (!result.success) return { reason: describeIssue(result.error) };
    if (result.data.id !== recordId) return { reason: 'id: differs from recordId' };
    data = result.data;
  } else if (entity === 'profile' || entity === 'payment') {
    return { reason: `data: a ${entity} cannot be deleted` };
  }

  const dataJson = JSON.stringify(data);
  const byteLength = Buffer.byteLength(dataJson);
  if (byteLength > MAX_RECORD_BYTES) return { reason: `data: exceeds ${MAX_RECORD_BYTES} bytes` };
  const isFinalised = isFinalisedRecord(entity, data);
  const fileId = getReferencedFileId(entity, data);
  return { record: { ...envelope.data, data, isFinalised, fileId, dataJson, byteLength } };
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
