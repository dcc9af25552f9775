import { expect, test } from 'vitest';

import { getNextAction } from '@/domain/documents/actions';

const TODAY = '2027-01-21';
const INVOICE = {
  type: 'invoice',
  status: 'open',
  isSent: true,
  dueDate: TODAY,
  openMinor: 100,
  receivedMinor: 0,
  reminderDueDate: null,
};
const OVERDUE_INVOICE = { ...INVOICE, dueDate: '2027-01-01' };
const ESTIMATE = { ...INVOICE, type: 'estimate', openMinor: 0 };

test.each([
  ['an unsent invoice', 'send', { ...INVOICE, isSent: false }],
  ['a sent invoice', 'record_payment', INVOICE],
  ['an overdue invoice', 'remind', OVERDUE_INVOICE],
  ['a reminded invoice', 'record_payment', { ...OVERDUE_INVOICE, reminderDueDate: TODAY }],
  ['an ignored reminder', 'remind', { ...OVERDUE_INVOICE, reminderDueDate: '2027-01-20' }],
  ['a paid invoice', null, { ...OVERDUE_INVOICE, status: 'paid', openMinor: 0 }],
  ['an unsent estimate', 'send', { ...ESTIMATE, status: 'finalised' }],
  ['a sent estimate', 'convert', { ...ESTIMATE, status: 'sent' }],
  ['a rejected estimate', null, { ...ESTIMATE, status: 'rejected' }],
])('the next action for %s is %s', (_description, expectedAction, state) => {
  expect(getNextAction(state, TODAY)).toBe(expectedAction);
});
