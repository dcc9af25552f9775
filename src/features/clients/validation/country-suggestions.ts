import { getCountry } from '@/domain/countries';

import type { Language } from '@/domain/records/fields';
import type { Profile } from '@/domain/records/profile';

/** Returns English for a client abroad who may not read the profile's language, and else null. */
export function suggestLanguage(clientCountry: string, profile: Profile): Language | null {
  if (clientCountry === profile.address.country || profile.language === 'en') return null;
  return getCountry(clientCountry).language === profile.language ? null : 'en';
}

/** Only a hint, because the treatment also depends on what is sold and to whom. */
export function getTaxTreatmentHint(clientCountry: string, profile: Profile): string | undefined {
  const sellerCountry = profile.address.country;
  if (clientCountry === sellerCountry || !getCountry(sellerCountry).isEuMember) return undefined;
  return getCountry(clientCountry).isEuMember
    ? 'Services to a business in another EU country are usually reverse charge.'
    : 'Services to a business outside the EU are usually outside scope.';
}
