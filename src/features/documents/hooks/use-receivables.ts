import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';

import { getReceivables, type Receivables } from '../repositories/receivables';

import type { UseQueryResult } from '@tanstack/react-query';

export function useReceivables(): UseQueryResult<Receivables> {
  const today = useToday();
  return useLiveQuery(['receivables', today], (db) => getReceivables(db, today), {
    keepsPreviousData: true,
  });
}
