import { getCountry } from '@/domain/countries';
import { getProfile } from '@/storage/records';

import type { Party } from '@/domain/records/fields';
import type { Profile } from '@/domain/records/profile';
import type { Transaction } from '@/storage/transaction';

/** The currency and the numbering have rules, and so their own commands. */
type ProfileChanges = Partial<Omit<Profile, 'id' | 'currency' | 'numberPattern' | 'numberStarts'>>;

export async function updateProfile(tx: Transaction, changes: ProfileChanges): Promise<void> {
  await tx.saveRecord('profile', { ...(await getProfile(tx.db)), ...changes });
}

/** An exemption note that is still the country's default follows a change of country. */
export async function saveBusinessDetails(
  tx: Transaction,
  details: Party & Pick<Profile, 'printsTaxId'>,
): Promise<void> {
  const { address, exemptionNote } = await getProfile(tx.db);
  const hasDefaultNote = exemptionNote === getCountry(address.country).exemptionNote;
  await updateProfile(tx, {
    ...details,
    exemptionNote: hasDefaultNote
      ? getCountry(details.address.country).exemptionNote
      : exemptionNote,
  });
}
