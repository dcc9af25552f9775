import { eq, sql } from 'drizzle-orm';

import { lockAccount } from './accounts';
import { accounts, numberSeries } from './tables';
import { mediaFiles } from '../media/tables';
import { records } from '../sync/tables';

import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';

const ACCOUNT_DATA_TABLES = [records, mediaFiles, numberSeries];

/** Sessions remain, so that the account's other phones get `stale_epoch` on their next call. */
export function deleteAccountData(db: Database, session: Session): Promise<void> {
  return db.transaction(async (tx) => {
    const account = await lockAccount(tx, session);
    for (const table of ACCOUNT_DATA_TABLES) {
      await tx.delete(table).where(eq(table.accountId, account.id));
    }
    // A plain increment could repeat an epoch after a backup is restored.
    const epoch = Math.max(account.epoch + 1, Date.now());
    await tx
      .update(accounts)
      .set({ epoch, storedBytes: 0, protocolVersion: sql`default` })
      .where(eq(accounts.id, account.id));
  });
}
