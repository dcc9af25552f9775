import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use } from 'react';

import { findRecord } from '@/storage/records';

import { useRuntime } from './runtime-context';

import type { EntityName, EntityRecord } from '@/protocol/entities';
import type { Database } from '@/storage/database';
import type { Store } from '@/storage/store';

/** False inside a screen that is not focused. Its queries then wait, and re-run on focus. */
export const QueriesActiveContext = createContext(true);

/** Skips a query that a later commit, keystroke or screen replaced while it was queued. */
export function readUnlessAborted<T>(
  store: Store,
  signal: AbortSignal,
  query: (db: Database) => PromiseLike<T>,
): Promise<T> {
  return store.read((db) => {
    if (signal.aborted) throw new Error('The query was aborted');
    return query(db);
  });
}

export interface LiveQueryOptions {
  enabled?: boolean;
  /** Shows the previous key's result while the next loads, as a search or filter should. */
  keepsPreviousData?: boolean;
  /** The only entity that the query reads. Commits that change none of its records are ignored. */
  entity?: EntityName;
}

/**
 * Runs `query` now and after every commit. `queryKey` must hold every value that `query` depends
 * on, and `query` must not resolve to undefined.
 */
export function useLiveQuery<T>(
  queryKey: QueryKey,
  query: (db: Database) => PromiseLike<T>,
  options: LiveQueryOptions = {},
): UseQueryResult<T> {
  const { store } = useRuntime();
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => readUnlessAborted(store, signal, query),
    enabled: options.enabled,
    meta: { entity: options.entity },
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: use(QueriesActiveContext),
  });
}

/** The result is null when `id` is null or no record has it. */
export function useLiveRecord<E extends EntityName>(
  entity: E,
  id: string | null,
  options?: Pick<LiveQueryOptions, 'keepsPreviousData'>,
): UseQueryResult<EntityRecord<E> | null> {
  return useLiveQuery(
    ['record', entity, id],
    async (db) => (id === null ? null : findRecord(db, entity, id)),
    { ...options, entity },
  );
}
