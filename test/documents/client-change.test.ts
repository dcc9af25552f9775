import { expect, test } from 'vitest';

import { getFieldsForClient } from '@/domain/documents/drafts';

import { buildClient, buildDraft, buildProfile } from '../support/records';

const FOREIGN_CHOICES = { language: 'de', currency: 'CHF', taxTreatment: 'outside_scope' };

function changeClient(draftFields, previousClient, client = buildClient()) {
  const draft = buildDraft({ ...draftFields, clientId: previousClient?.id ?? null });
  return getFieldsForClient(draft, buildProfile(), { client, previousClient });
}

test('choices made before the first client are kept', () => {
  expect(changeClient(FOREIGN_CHOICES, null)).toMatchObject(FOREIGN_CHOICES);
});

test('the defaults of the first client apply', () => {
  expect(changeClient({}, null, buildClient(FOREIGN_CHOICES))).toMatchObject(FOREIGN_CHOICES);
});

test('choices made for one client are not passed on to another', () => {
  expect(changeClient(FOREIGN_CHOICES, buildClient())).toMatchObject({
    language: 'en',
    currency: 'EUR',
    taxTreatment: 'standard',
  });
});

test('a chosen due date is kept when both clients have the same term', () => {
  expect(changeClient({ dueDate: '2027-03-01' }, buildClient()).dueDate).toBe('2027-03-01');
});

test('another payment term moves the due date', () => {
  const client = buildClient({ paymentTermDays: 30 });
  expect(changeClient({}, buildClient(), client).dueDate).toBe('2027-02-06');
});

test('the small-business exemption survives a change of client', () => {
  expect(changeClient({ taxTreatment: 'exempt' }, buildClient()).taxTreatment).toBe('exempt');
});
