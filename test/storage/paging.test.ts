import { expect, test, vi } from 'vitest';

import { selectPage } from '@/storage/paging';
import { trips } from '@/storage/schema/books';
import { isInRange } from '@/storage/sql-helpers';

import { openTestStore } from '../support/store';

test.each(['asc', 'desc'])('a page of a date range seeks to its cursor (%s)', async (direction) => {
  const { store, driver } = await openTestStore();
  const executeQuery = vi.spyOn(driver, 'executeQuery');
  await store.read((db) =>
    selectPage(db.select().from(trips), {
      where: isInRange(trips.date, { startDate: '2026-01-01', endDate: '2026-12-31' }),
      sortColumns: [trips.date, trips.createdAt, trips.id],
      direction,
      getSortKey: ({ date, createdAt, id }) => [date, createdAt, id],
      cursor: ['2026-06-01', 0, ''],
    }),
  );

  const [sql, parameters] = executeQuery.mock.lastCall;
  const plan = await driver.executeQuery(`explain query plan ${sql}`, parameters);
  expect(plan.join()).toContain('(date,created_at,id)');
});
