import { useEffect, useState } from 'react';

import { useRuntime } from '@/providers/runtime-context';

import { listAttentionItems } from '../repositories/attention-items';

/** Counts after each sync. A live query would scan the books for duplicates on every save. */
export function useAttentionCount(): number {
  const { store, sync } = useRuntime();
  const [itemCount, setItemCount] = useState(0);
  const hasItems = itemCount > 0;

  useEffect(() => {
    function countItems(): void {
      store.read(listAttentionItems).then(
        (items) => setItemCount(items.length),
        (error) => console.warn('listAttentionItems failed', error),
      );
    }

    const unsubscribeFromSync = sync.status.subscribe((status, previousStatus) => {
      if (previousStatus.isSyncing && !status.isSyncing) countItems();
    });
    // Keeping a duplicate changes no record, so no sync follows it.
    const unsubscribeFromStore = store.subscribe(({ changedEntities }) => {
      if (hasItems && changedEntities.size === 0 && !sync.status.getState().isSyncing) countItems();
    });
    return () => {
      unsubscribeFromSync();
      unsubscribeFromStore();
    };
  }, [store, sync, hasItems]);
  return itemCount;
}
