import type { Profile } from '@/domain/records/profile';
import type { PushedRecord, RemoteRecord } from '@/protocol/sync';

export function getHomeCurrency(profile: { data: object | null } | undefined): string | undefined {
  return (profile?.data as Profile | undefined)?.currency;
}

/**
 * Whether the `stored` profile wins even over a newer one: when the pushing phone was set up
 * without having seen it, or when the push would change the currency of recorded money.
 */
export function isProfileProtected(
  stored: RemoteRecord,
  pushed: PushedRecord,
  hasRecordedMoney: boolean,
): boolean {
  const isSeparateSetup =
    pushed.remoteVersion === 0 && pushed.installationId !== stored.installationId;
  const changesCurrency = getHomeCurrency(pushed) !== getHomeCurrency(stored);
  return isSeparateSetup || (changesCurrency && hasRecordedMoney);
}
