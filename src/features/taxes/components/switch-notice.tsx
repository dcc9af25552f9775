import { Banner } from '@/components/banner';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { describeSwitchDate } from '../labels';
import { findSwitchDate } from '../repositories/period-notices';

import type { DateRange } from '@/domain/dates';
import type { ReactNode } from 'react';

/** Warns that a report is incomplete, because `range` begins before the switch to Billwren. */
export function SwitchNotice({ range }: { range: DateRange }): ReactNode {
  const formatter = useFormatter();
  const { data: switchDate } = useLiveQuery(
    ['switchDate', range],
    (db) => findSwitchDate(db, range),
    {
      keepsPreviousData: true,
    },
  );
  return (
    switchDate && <Banner tone="warning" message={describeSwitchDate(switchDate, formatter)} />
  );
}
