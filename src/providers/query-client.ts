import { notifyManager, QueryClient } from '@tanstack/react-query';

import type { Store } from '@/storage/store';

// The default is a timer, which can delay each result by a frame.
notifyManager.setScheduler(queueMicrotask);

/** Creates a client whose queries all become stale whenever `store` commits. */
export function createQueryClient(store: Store): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The default network mode would pause local work while the phone is offline.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  store.subscribe(() => void queryClient.invalidateQueries());
  return queryClient;
}
