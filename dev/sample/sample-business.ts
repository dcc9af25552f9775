import { subDays } from 'date-fns/subDays';

import { getCalendarYear } from '@/domain/dates';
import { createTaxSettings } from '@/domain/tax/tax-settings';
import { createTransaction, type Transaction } from '@/storage/transaction';

import { listBookkeepingEvents } from './books';
import { CATALOG, CLIENTS, PROFILE } from './business';
import { listDocumentEvents } from './documents';
import { HISTORY_DAYS } from './timeline';

import type { Store } from '@/storage/store';

async function setUpBusiness(tx: Transaction): Promise<void> {
  const { address, currency } = PROFILE;
  const year = getCalendarYear(tx.today);
  await tx.saveRecord('profile', PROFILE);
  await tx.saveRecord(
    'taxSettings',
    createTaxSettings({ country: address.country, currency, year, legalForm: 'sole' }),
  );
  await tx.saveRecords('client', Object.values(CLIENTS));
  await tx.saveRecords('catalogItem', Object.values(CATALOG));
}

/** Replays the history of a fictional joinery, up to today, through the app's own commands. */
export async function saveSampleBusiness(store: Store): Promise<void> {
  const events = [
    { daysAgo: HISTORY_DAYS, run: setUpBusiness },
    ...listDocumentEvents(),
    ...listBookkeepingEvents(),
  ].sort((first, second) => second.daysAgo - first.daysAgo);

  await store.write(async ({ db, now, createId }) => {
    for (const { daysAgo, run } of events) {
      const backdatedTransaction = createTransaction({
        db,
        createId,
        now: subDays(now, daysAgo).getTime(),
        installationId: store.installationId,
        onChange: () => undefined,
      });
      await run(backdatedTransaction);
    }
  });
}
