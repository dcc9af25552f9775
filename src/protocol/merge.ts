import type { EntityName } from './entities';

/** When and by which installation a record was last written. */
export interface Stamp {
  updatedAt: number;
  installationId: string;
}

export interface Revision extends Stamp {
  isFinalised: boolean;
}

export type MergeOutcome = 'replace' | 'duplicate' | 'keep';

/** Returns an `updatedAt` that exceeds the record's last one, even if the clock is behind. */
export function getNextUpdatedAt(now: number, lastUpdatedAt: number | undefined): number {
  return lastUpdatedAt === undefined ? now : Math.max(now, lastUpdatedAt + 1);
}

/** `data` is null for a tombstone. */
export function isFinalisedRecord(entity: EntityName, data: object | null): boolean {
  return (
    entity === 'document' && data !== null && 'finalisedAt' in data && data.finalisedAt !== null
  );
}

/** Decides what an `incoming` revision does to the `stored` one. Phone and server both use it. */
export function resolveMerge(stored: Revision | undefined, incoming: Revision): MergeOutcome {
  if (stored === undefined) return 'replace';
  const hasEqualTime = incoming.updatedAt === stored.updatedAt;
  if (hasEqualTime && incoming.installationId === stored.installationId) return 'duplicate';
  if (stored.isFinalised) return 'keep';
  if (incoming.isFinalised) return 'replace';
  const isNewer = hasEqualTime
    ? incoming.installationId > stored.installationId
    : incoming.updatedAt > stored.updatedAt;
  return isNewer ? 'replace' : 'keep';
}
