import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useRuntime } from './runtime-context';

import type { Database } from '@/storage/database';

/**
 * Runs `query` once per mount. A form reads its default values with this, because a live query
 * first returns its cached result, which may be stale.
 */
export function useInitialQuery<T>(query: (db: Database) => PromiseLike<T>): UseQueryResult<T> {
  const { store } = useRuntime();
  return useQuery({
    queryKey: ['initial', useId()],
    queryFn: () => store.read(query),
    staleTime: 'static',
    gcTime: 0,
  });
}
