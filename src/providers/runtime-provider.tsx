import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';

import { PROFILE_ID } from '@/domain/records/profile';

import { ProfileContext } from './profile-context';
import { createQueryClient } from './query-client';
import { RuntimeContext } from './runtime-context';
import { TodayProvider } from './today-provider';
import { useBackgroundSync } from './use-background-sync';
import { useLiveRecord } from './use-live-query';

import type { Runtime } from '@/services/runtime';

export interface ErrorScreenProps {
  error: unknown;
  onRetry(): unknown;
}

interface ProfileProviderProps extends PropsWithChildren {
  /** Shown when the profile cannot be read. */
  ErrorScreen: ComponentType<ErrorScreenProps>;
}

function ProfileProvider({ ErrorScreen, children }: ProfileProviderProps): ReactNode {
  const { data: profile, error, refetch } = useLiveRecord('profile', PROFILE_ID);
  if (profile !== undefined) return <ProfileContext value={profile}>{children}</ProfileContext>;
  return error && <ErrorScreen error={error} onRetry={() => refetch()} />;
}

/** Provides the runtime, its live queries, today's date and the business profile. */
export function RuntimeProvider({
  runtime,
  ErrorScreen,
  children,
}: ProfileProviderProps & { runtime: Runtime }): ReactNode {
  const [queryClient] = useState(() => createQueryClient(runtime.store));
  useBackgroundSync(runtime);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <TodayProvider>
          <ProfileProvider ErrorScreen={ErrorScreen}>{children}</ProfileProvider>
        </TodayProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
