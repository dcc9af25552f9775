import { useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/providers/runtime-context';
import { useIsSignedIn } from '@/providers/use-session';

/** While the server cannot be asked, e-mail stays on offer, and sending reports the cause. */
export function useIsEmailOffered(): boolean {
  const { api } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const { data: isAvailable, isError } = useQuery({
    queryKey: ['email-availability'],
    queryFn: () => api.isEmailAvailable(),
    enabled: isSignedIn,
    // The answer does not depend on the store, so a commit must not repeat the request.
    staleTime: 'static',
  });
  return isSignedIn && (isAvailable ?? isError);
}
