import type { Transaction } from '@/storage/transaction';

/** One action of the owner. `run` receives a transaction whose clock shows that day. */
export interface SampleEvent {
  daysAgo: number;
  run(tx: Transaction): Promise<unknown>;
}

export const HISTORY_DAYS = 400;

/** Returns `newestDaysAgo` and every `intervalDays` before it within the history, oldest first. */
export function listRecurringDays(newestDaysAgo: number, intervalDays: number): number[] {
  const count = Math.floor((HISTORY_DAYS - newestDaysAgo) / intervalDays) + 1;
  return Array.from(
    { length: count },
    (_, index) => newestDaysAgo + index * intervalDays,
  ).reverse();
}

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}
