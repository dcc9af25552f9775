import { eq } from 'drizzle-orm';

import { resetSyncHistory } from '../../server/account/reset-history';
import { accounts, numberSeries } from '../../server/account/tables';
import { mediaFiles } from '../../server/media/tables';
import { records } from '../../server/sync/tables';

/** Copies one account's rows. Returns a function that restores them as an operator would. */
export async function backUpAccount({ db }, email) {
  const backups = [];
  for (const table of [accounts, numberSeries, records, mediaFiles]) {
    const isInAccount = eq(table.accountId ?? table.id, `local:${email}`);
    backups.push({ table, isInAccount, rows: await db.select().from(table).where(isInAccount) });
  }

  return async function restoreBackup() {
    for (const { table, isInAccount, rows } of backups) {
      await db.delete(table).where(isInAccount);
      if (rows.length > 0) await db.insert(table).values(rows);
    }
    await resetSyncHistory(db);
  };
}
