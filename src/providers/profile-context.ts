import { createContext, use } from 'react';

import type { Profile } from '@/domain/records/profile';

/** Null until onboarding is complete. */
export const ProfileContext = createContext<Profile | null>(null);

/** Returns the business profile. Only protected routes may call it. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (profile === null) throw new Error('useProfile was called before a profile exists');
  return profile;
}
