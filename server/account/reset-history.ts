import { sql } from 'drizzle-orm';

import { accounts } from './tables';
import { sessions } from '../auth/tables';

import type { Database } from '../database/connection';

/**
 * Prepares a restored database, and returns the number of accounts. All sessions end, since the
 * backup may hold revoked ones. A phone that signs in to a new `historyId` syncs everything again.
 */
export function resetSyncHistory(db: Database): Promise<number> {
  return db.transaction(async (tx) => {
    const { rowCount } = await tx.update(accounts).set({ historyId: sql`default` });
    await tx.delete(sessions);
    return rowCount ?? 0;
  });
}
