import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { PROFILE_ID } from '@/domain/records/profile';
import { findRecord } from '@/storage/records';

import { ProfileContext } from './profile-context';
import { createQueryClient } from './query-client';
import { RuntimeContext } from './runtime-context';
import { TodayProvider } from './today-provider';
import { useLiveQuery } from './use-live-query';

import type { Runtime } from '@/services/runtime';

function ProfileProvider({ children }: PropsWithChildren): ReactNode {
  const { data: profile, error } = useLiveQuery(['profile-context'], (db) =>
    findRecord(db, 'profile', PROFILE_ID),
  );
  if (profile !== undefined) return <ProfileContext value={profile}>{children}</ProfileContext>;
  if (error) throw error;
  return null;
}

/** Provides the runtime, its live queries, today's date and the business profile. */
export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactNode {
  const [queryClient] = useState(() => createQueryClient(runtime.store));
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <TodayProvider>
          <ProfileProvider>{children}</ProfileProvider>
        </TodayProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
