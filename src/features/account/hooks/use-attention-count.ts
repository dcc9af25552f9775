import { useEffect, useState } from 'react';

import { useRuntime } from '@/providers/runtime-context';

import { listAttentionItems } from '../repositories/attention-items';

/** Counts after each sync. A live query would scan the books for duplicates on every save. */
export function useAttentionCount(): number {
  const { store, sync } = useRuntime();
  const [itemCount, setItemCount] = useState(0);

  useEffect(
    () =>
      sync.status.subscribe((status, previousStatus) => {
        if (status.isSyncing || !previousStatus.isSyncing) return;
        store.read(listAttentionItems).then(
          (items) => setItemCount(items.length),
          (error) => console.warn('listAttentionItems failed', error),
        );
      }),
    [store, sync],
  );
  return itemCount;
}
