import { countBatchRecords } from '@/protocol/batch';
import { resolveMerge, type Revision } from '@/protocol/merge';
import { formatRecordKey, type PushReply, type RecordKey } from '@/protocol/sync';

import type { ValidRecord } from './validate-records';

export interface StoredRevision extends RecordKey, Revision {
  version: number;
  byteLength: number;
}

export type VersionedRecord = ValidRecord & { version: number };

export interface PushPlan {
  writes: VersionedRecord[];
  accepted: PushReply['accepted'];
  /** The first conflicts, as many as fit in MAX_BATCH_BYTES. */
  conflictKeys: RecordKey[];
  /** The files that accepted records refer to. */
  fileIds: Set<string>;
  addedBytes: number;
  lastVersion: number;
}

export interface StoredState {
  revisions: StoredRevision[];
  lastVersion: number;
  keepsProfile: boolean;
}

/** Merges a batch against the stored revisions, and assigns versions to the records that win. */
export function planPush(pushedRecords: ValidRecord[], state: StoredState): PushPlan {
  const revisions = new Map(state.revisions.map((stored) => [formatRecordKey(stored), stored]));
  const conflicts: StoredRevision[] = [];
  const plan: Omit<PushPlan, 'conflictKeys'> = {
    writes: [],
    accepted: [],
    fileIds: new Set(),
    addedBytes: 0,
    lastVersion: state.lastVersion,
  };

  for (const record of pushedRecords) {
    const { entity, recordId } = record;
    const stored = revisions.get(formatRecordKey(record));
    const outcome =
      entity === 'profile' && state.keepsProfile ? 'keep' : resolveMerge(stored, record);
    if (stored && outcome === 'keep') {
      conflicts.push(stored);
      continue;
    }

    const version = stored && outcome === 'duplicate' ? stored.version : ++plan.lastVersion;
    plan.accepted.push({ entity, recordId, version });
    if (record.fileId !== null) plan.fileIds.add(record.fileId);
    if (outcome === 'replace') {
      plan.writes.push({ ...record, version });
      plan.addedBytes += record.byteLength - (stored?.byteLength ?? 0);
    }
  }
  return { ...plan, conflictKeys: conflicts.slice(0, countBatchRecords(conflicts)) };
}
