import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useRuntime } from './runtime-context';

import type { Database } from '@/storage/database';

/**
 * Runs `query` once per mount and `queryKey`, for the default values of a form. `useLiveQuery`
 * would first return a cached result, which the form would keep even when it is out of date.
 */
export function useSnapshotQuery<T>(
  queryKey: QueryKey,
  query: (db: Database) => PromiseLike<T>,
): UseQueryResult<T> {
  const { store } = useRuntime();
  const mountId = useId();
  return useQuery({
    queryKey: [...queryKey, mountId],
    queryFn: () => store.read(query),
    staleTime: 'static',
    gcTime: 0,
  });
}
