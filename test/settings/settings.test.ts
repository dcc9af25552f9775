import { describe, expect, test } from 'vitest';

import { getCountry } from '@/domain/countries';
import { changeHomeCurrency } from '@/features/settings/repositories/home-currency';
import { getLastSequences, saveNumberSeries } from '@/features/settings/repositories/number-series';
import { saveBusinessDetails } from '@/features/settings/repositories/profile';
import { businessFormSchema } from '@/features/settings/validation/business-form';
import { getProfile } from '@/storage/records';

import { openInvoicingStore } from '../support/invoicing';
import { buildDraft, buildExpense, buildFinalisedDocument, buildProfile } from '../support/records';

describe('the home currency', () => {
  test('changes while no money is recorded', async () => {
    const { runCommand, runQuery } = await openInvoicingStore();
    await runCommand(changeHomeCurrency, 'CHF');
    expect((await runQuery(getProfile)).currency).toBe('CHF');
  });

  test.each([
    ['document', buildFinalisedDocument()],
    ['expense', buildExpense()],
    [
      'cashEntry',
      {
        id: 'entry',
        date: '2027-01-07',
        direction: 'in',
        amountMinor: 100,
        description: '',
        createdAt: 0,
      },
    ],
    [
      'taxPayment',
      {
        id: 'payment',
        kind: 'income',
        taxYear: 2027,
        date: '2027-01-07',
        amountMinor: 100,
        createdAt: 0,
      },
    ],
  ])('is fixed by a saved %s', async (entity, record) => {
    const { store, runCommand } = await openInvoicingStore();
    await store.write((tx) => tx.saveRecord(entity, record));
    await expect(runCommand(changeHomeCurrency, 'CHF')).rejects.toMatchObject({
      code: 'home_currency_fixed',
    });
  });

  test('leaves no draft with a rate to the previous currency', async () => {
    const { store, runCommand, getDocument } = await openInvoicingStore();
    const draft = buildDraft({ currency: 'USD', exchangeRate: '0.9' });
    await store.write((tx) => tx.saveRecord('document', draft));
    await runCommand(changeHomeCurrency, 'JPY');
    expect((await getDocument(draft)).exchangeRate).toBeNull();
  });
});

describe('a change of country', () => {
  async function moveToAustria(exemptionNote) {
    const { runCommand, runQuery } = await openInvoicingStore({ profile: { exemptionNote } });
    const address = { street: '', postcode: '', city: 'Wien', country: 'AT' };
    await runCommand(saveBusinessDetails, businessFormSchema.parse(buildProfile({ address })));
    return runQuery(getProfile);
  }

  test('replaces the previous country’s default exemption note', async () => {
    const profile = await moveToAustria(getCountry('DE').exemptionNote);
    expect(profile.exemptionNote).toBe(getCountry('AT').exemptionNote);
  });

  test('keeps an edited exemption note', async () => {
    expect((await moveToAustria('My own note')).exemptionNote).toBe('My own note');
  });
});

describe('the last numbers used', () => {
  async function saveLastSequences({ runCommand, runQuery }, changes) {
    const lastSequences = { ...(await runQuery(getLastSequences, '2027-01-07')), ...changes };
    await runCommand(saveNumberSeries, { numberPattern: '{YYYY}-{seq:4}', lastSequences });
  }

  test('continue each type in its own series', async () => {
    const context = await openInvoicingStore();
    await saveLastSequences(context, { invoice: 41, estimate: 7 });
    expect((await context.issueDocument()).number).toBe('2027-0042');
    expect((await context.issueDocument({ type: 'estimate' })).number).toBe('EST-2027-0008');
  });

  test('repeat no issued number when lowered', async () => {
    const context = await openInvoicingStore();
    await context.issueDocument();
    await saveLastSequences(context, { invoice: 0 });
    expect((await context.issueDocument()).number).toBe('2027-0002');
  });
});
