import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useState } from 'react';

import { useRuntime } from './runtime-context';

import type { Database } from '@/storage/database';
import type { Cursor, Page } from '@/storage/paging';
import type { Store } from '@/storage/store';

/** False inside a screen that is not focused. Its queries then wait, and re-run on focus. */
export const QueriesActiveContext = createContext(true);

/** Skips a query that a later commit, keystroke or screen replaced while it was queued. */
function readUnlessAborted<T>(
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
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: use(QueriesActiveContext),
  });
}

export interface LiveList<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  error: Error | null;
  loadNextPage(): void;
  refetch(): void;
}

/** The keyset-paged form of `useLiveQuery`. A preloaded screen gets its first page before focus. */
export function useLiveList<Row>(
  queryKey: QueryKey,
  queryPage: (db: Database, cursor: Cursor) => Promise<Page<Row>>,
): LiveList<Row> {
  const { store } = useRuntime();
  const isActive = use(QueriesActiveContext);
  const [hasLoaded, setHasLoaded] = useState(false);
  const { data, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      readUnlessAborted(store, signal, (db) => queryPage(db, pageParam)),
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: isActive || !hasLoaded,
  });
  if (!hasLoaded && data !== undefined) setHasLoaded(true);
  return {
    rows: data?.pages.flatMap((page) => page.rows),
    error,
    loadNextPage() {
      if (isActive && hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    refetch: () => void refetch(),
  };
}
