import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/providers/runtime-context';

import type { BiometricsAvailability } from '@/services/lock/biometrics';

/** Checks again on return to the foreground, since the user enrols in the phone's settings. */
export function useBiometricsAvailability(): UseQueryResult<BiometricsAvailability> {
  const { biometrics } = useRuntime();
  const query = useQuery({
    queryKey: ['biometrics-availability'],
    queryFn: () => biometrics.getAvailability(),
    staleTime: 0,
  });
  const { refetch } = query;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  return query;
}
