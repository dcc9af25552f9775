import { randomUUID } from 'node:crypto';

import { getCountry } from '@/domain/countries';
import { getTaxYear } from '@/domain/dates';
import { createTaxSettings } from '@/domain/tax/tax-settings';
import { getProfitAndLoss, getVatReturn } from '@/features/taxes/repositories/reports';
import { getReserveSummary } from '@/features/taxes/repositories/reserve';
import { saveTaxPayment } from '@/features/taxes/repositories/tax-payments';
import { updateTaxRates } from '@/features/taxes/repositories/tax-settings';

import {
  buildExpense,
  buildFinalisedDocument,
  buildLine,
  buildPayment,
  buildProfile,
  buildSnapshot,
} from '../support/records';
import { openTestStore } from '../support/store';

export const CORPORATION_AT_15 = { legalForm: 'corporation', rates: { corporateRateE3: 15_000 } };

export function createRange(startDate, endDate) {
  return { startDate, endDate };
}

export function createYearRange(year) {
  return createRange(`${year}-01-01`, `${year}-12-31`);
}

/** A line of one unit whose net is `netMinor`, in a currency with two decimals. */
export function buildNetLine(netMinor, vatRateE3 = 19_000) {
  return buildLine({ unitPriceE4: netMinor * 100, vatRateE3 });
}

export function buildCancellation(invoice, issueDate) {
  return buildFinalisedDocument({
    ...invoice,
    id: randomUUID(),
    type: 'cancellation',
    sourceDocumentId: invoice.id,
    issueDate,
    lines: invoice.lines.map((line) => ({ ...line, quantityE4: -line.quantityE4 })),
  });
}

/** Opens an onboarded business on real SQLite, with shortcuts to write records and read reports. */
export async function openBooks({
  today = '2027-01-07',
  country = 'DE',
  legalForm = 'sole',
  rates,
  profile,
} = {}) {
  const { currency, taxYearStart } = getCountry(country);
  const address = { ...buildProfile().address, country };
  const { store, sqlite } = await openTestStore({
    today,
    profile: { address, currency, taxYearStart, ...profile },
  });
  const year = getTaxYear(today, profile?.taxYearStart ?? taxYearStart);

  async function saveRecord(entity, record) {
    await store.write((tx) => tx.saveRecord(entity, record));
    return record;
  }
  await saveRecord('taxSettings', createTaxSettings({ country, currency, year, legalForm }));
  if (rates) await store.write((tx) => updateTaxRates(tx, year, rates));

  const books = {
    store,
    sqlite,
    saveRecord,
    addInvoice: ({ netMinor = 1_000_00, vatRateE3, ...overrides } = {}) =>
      saveRecord(
        'document',
        buildFinalisedDocument({
          issueDate: today,
          currency,
          snapshot: buildSnapshot({ homeCurrency: currency }),
          lines: [buildNetLine(netMinor, vatRateE3)],
          ...overrides,
        }),
      ),
    addPayment: (invoice, overrides) =>
      store.write(async (tx) => {
        const payment = buildPayment({
          invoiceId: invoice.id,
          amountMinor: invoice.grossMinor,
          date: invoice.issueDate,
          createdAt: tx.now,
          ...overrides,
        });
        await tx.saveRecord('payment', payment);
        return payment;
      }),
    async addPaidInvoice(overrides) {
      const invoice = await books.addInvoice(overrides);
      await books.addPayment(invoice);
      return invoice;
    },
    addExpense: (overrides) => saveRecord('expense', buildExpense({ date: today, ...overrides })),
    addTrip: (overrides) =>
      saveRecord('trip', {
        id: randomUUID(),
        date: today,
        start: 'Berlin',
        destination: 'Potsdam',
        purpose: 'Site visit',
        vehicle: 'Van',
        odometerStart: null,
        odometerEnd: null,
        distanceUnit: 'km',
        createdAt: 0,
        ...overrides,
      }),
    addHomeOfficeDays: (dates) =>
      store.write((tx) =>
        tx.saveRecords(
          'homeOfficeDay',
          dates.map((id) => ({ id })),
        ),
      ),
    addTaxPayment: (input) =>
      store.write((tx) => saveTaxPayment(tx, { taxYear: year, date: today, ...input })),
    getProfitAndLoss: (range) => store.read((db) => getProfitAndLoss(db, range)),
    getVatReturn: (range) => store.read((db) => getVatReturn(db, range)),
    getSummary: (date = today) => store.read((db) => getReserveSummary(db, date)),
    getReserve: async (date) => (await books.getSummary(date)).currentYear,
  };
  return books;
}
