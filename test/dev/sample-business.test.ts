import { expect, test } from 'vitest';

import { getReceivables } from '@/features/documents/repositories/receivables';

import { saveSampleBusiness } from '../../dev/sample/sample-business';
import { openTestStore } from '../support/store';

test.each(['2027-01-01', '2028-07-19'])(
  'the sample business has unpaid and overdue invoices on %s',
  async (today) => {
    const { store } = await openTestStore({ today, profile: null });
    await saveSampleBusiness(store);
    const receivables = await store.read((db) => getReceivables(db, today));
    expect(receivables).toMatchObject({ unpaidCount: 5, overdueCount: 2 });
  },
);
