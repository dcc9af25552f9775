import { router } from 'expo-router';

import { Banner } from '@/components/banner';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { findOverdueChangeDate } from '../repositories/sync-overview';

import type { ReactNode } from 'react';

/** Warns once a change has waited days for its upload. It renders nothing before that. */
export function OverdueUploadBanner(): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { data: changeDate } = useLiveQuery(['overdue-change-date', today], (db) =>
    findOverdueChangeDate(db, today),
  );
  if (!changeDate) return null;
  return (
    <Banner
      tone="warning"
      title="Your latest work isn’t backed up"
      message={`Changes since ${formatDate(changeDate)} are on this phone only.`}
      action={{ label: 'See why', onPress: () => router.navigate('/settings/account') }}
    />
  );
}
