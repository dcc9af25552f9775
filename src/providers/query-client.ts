import { notifyManager, QueryClient, type Query } from '@tanstack/react-query';

import type { EntityName } from '@/protocol/entities';
import type { Commit, Store } from '@/storage/store';

// The default is a timer, which can delay each result by a frame.
notifyManager.setScheduler(queueMicrotask);

function isAffected(query: Query, { changedEntities }: Commit): boolean {
  const entity = query.meta?.entity as EntityName | undefined;
  return entity === undefined || changedEntities.has(entity);
}

/** Creates a client whose queries become stale whenever `store` commits. */
export function createQueryClient(store: Store): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The default network mode would pause local work while the phone is offline.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  store.subscribe((commit) => {
    void queryClient.invalidateQueries({ predicate: (query) => isAffected(query, commit) });
  });
  return queryClient;
}
