import type { Database } from '../database';
import type { EntityName, EntityRecord } from '@/protocol/entities';

export interface RecordChange<E extends EntityName> {
  id: string;
  /** Null when the record is new. */
  previous: EntityRecord<E> | null;
  /** Null when the record is deleted. */
  current: EntityRecord<E> | null;
}

/** `local` for an action on this phone; `remote` for a sync, which no rule may refuse. */
export type ChangeOrigin = 'local' | 'remote';

/** Changes to records of one entity. Checking `entity` narrows the type of `changes`. */
export type ChangeBatch = {
  [E in EntityName]: { entity: E; changes: RecordChange<E>[]; origin: ChangeOrigin };
}[EntityName];

/**
 * Keeps a derived table up to date. It runs after the batch's rows are written, in the same
 * transaction, and its result must not depend on the order in which records arrive.
 */
export type Projection = (db: Database, batch: ChangeBatch) => Promise<void>;
