import { taxSettings } from '@/storage/schema/taxes';

import { pullCursorValue } from './sync-queries';

import type { Transaction } from '@/storage/transaction';

/**
 * Removes this phone's tax years when its profile gives way to the account's. Even a year that the
 * account lacks must go, as it would override the settings that the account carries forward.
 */
export async function discardTaxYears(tx: Transaction, installationId: string): Promise<void> {
  const rows = await tx.db.select({ recordId: taxSettings.id }).from(taxSettings);
  // A tombstone stamped 0 loses to every revision, so pulling again brings the account's years.
  const tombstone = { data: null, updatedAt: 0, installationId, remoteVersion: 0 };
  await tx.applyRemoteChanges(
    'taxSettings',
    rows.map(({ recordId }) => ({ recordId, ...tombstone })),
  );
  await pullCursorValue.write(tx.db, 0);
}
