import { describe, expect, test } from 'vitest';

import { listLedgerRows, sumLedgerRows } from '@/features/taxes/repositories/ledger-entries';

import { buildCancellation, buildNetLine, createRange, createYearRange, openBooks } from './books';
import { buildClient, buildDraft, buildProfile, buildSnapshot } from '../support/records';

const YEAR = createYearRange(2027);
const FIRST_QUARTER = createRange('2027-01-01', '2027-03-31');
const SECOND_QUARTER = createRange('2027-04-01', '2027-06-30');
const INVOICED_BASIS = { profile: { vatBasis: 'invoiced' } };

async function getRevenueAndVat(books, range) {
  const { revenueMinor } = await books.getProfitAndLoss(range);
  const { outputVatMinor } = await books.getVatReturn(range);
  return [revenueMinor, outputVatMinor];
}

describe('VAT due when paid', () => {
  test('a payment split over New Year counts half in each year', async () => {
    const books = await openBooks();
    const invoice = await books.addInvoice({ issueDate: '2026-12-01' });

    await books.addPayment(invoice, { date: '2026-12-31', amountMinor: 595_00 });
    await books.addPayment(invoice, { date: '2027-01-01', amountMinor: 595_00 });

    expect(await getRevenueAndVat(books, createYearRange(2026))).toEqual([500_00, 95_00]);
    expect(await getRevenueAndVat(books, YEAR)).toEqual([500_00, 95_00]);
  });

  test('a refund in a later quarter counts negatively there and leaves the earlier one', async () => {
    const books = await openBooks();
    const invoice = await books.addPaidInvoice();

    await books.addPayment(invoice, { kind: 'refund', date: '2027-04-01', amountMinor: -595_00 });

    expect(await getRevenueAndVat(books, FIRST_QUARTER)).toEqual([1_000_00, 190_00]);
    expect(await getRevenueAndVat(books, SECOND_QUARTER)).toEqual([-500_00, -95_00]);
  });

  test('a part payment is split over the rates in proportion', async () => {
    const books = await openBooks();
    const invoice = await books.addInvoice({
      lines: [buildNetLine(200_00, 7_000), buildNetLine(1_000_00)],
    });

    await books.addPayment(invoice, { amountMinor: invoice.grossMinor / 4 });

    expect((await books.getVatReturn(YEAR)).sales).toMatchObject([
      { vatRateE3: 19_000, netMinor: 250_00, vatMinor: 47_50 },
      { vatRateE3: 7_000, netMinor: 50_00, vatMinor: 3_50 },
    ]);
  });

  test('a backdated payment does not change the split of one recorded earlier', async () => {
    const books = await openBooks();
    const invoice = await books.addInvoice();
    await books.addPayment(invoice, { date: '2027-04-10', amountMinor: 100_00 });

    await books.addPayment(invoice, { date: '2027-03-10', amountMinor: 100_00 });

    expect(await getRevenueAndVat(books, SECOND_QUARTER)).toEqual([84_03, 15_97]);
    expect(await getRevenueAndVat(books, FIRST_QUARTER)).toEqual([84_04, 15_96]);
  });

  test('a voided payment leaves no line in the return', async () => {
    const books = await openBooks();
    const payment = await books.addPayment(await books.addInvoice());

    await books.saveRecord('payment', { ...payment, voidedAt: 1 });

    expect((await books.getVatReturn(YEAR)).sales).toEqual([]);
  });

  test('a bank fee counts as paid and as an expense', async () => {
    const books = await openBooks();
    const invoice = await books.addInvoice();
    await books.addPayment(invoice, { amountMinor: 1_175_00 });

    await books.addPayment(invoice, { kind: 'bank_fee', amountMinor: 15_00 });

    expect(await books.getProfitAndLoss(YEAR)).toMatchObject({
      revenueMinor: 1_000_00,
      expenses: [{ category: 'bank_fee', netMinor: 15_00 }],
      profitMinor: 985_00,
    });
  });

  test('a bad debt is neither revenue nor VAT', async () => {
    const books = await openBooks();

    await books.addPayment(await books.addInvoice(), { kind: 'bad_debt' });

    expect(await getRevenueAndVat(books, YEAR)).toEqual([0, 0]);
  });

  test('money moved to a replacement takes its rate on the day of the move', async () => {
    const books = await openBooks();
    const invoice = await books.addPaidInvoice();
    const replacement = await books.addInvoice({ netMinor: 1_190_00, vatRateE3: 0 });

    const transfer = { kind: 'transfer', date: '2027-04-02' };
    await books.addPayment(invoice, { ...transfer, amountMinor: -1_190_00 });
    await books.addPayment(replacement, transfer);

    expect(await getRevenueAndVat(books, FIRST_QUARTER)).toEqual([1_000_00, 190_00]);
    expect(await getRevenueAndVat(books, SECOND_QUARTER)).toEqual([190_00, -190_00]);
  });
});

describe('VAT due when invoiced', () => {
  test('VAT follows the issue date and revenue the payment date', async () => {
    const books = await openBooks(INVOICED_BASIS);

    await books.addPayment(await books.addInvoice(), { date: '2027-04-01' });

    expect(await getRevenueAndVat(books, FIRST_QUARTER)).toEqual([0, 190_00]);
    expect(await getRevenueAndVat(books, SECOND_QUARTER)).toEqual([1_000_00, 0]);
  });

  test('drafts and estimates owe no VAT', async () => {
    const books = await openBooks(INVOICED_BASIS);

    await books.saveRecord('document', buildDraft());
    await books.addInvoice({ type: 'estimate' });

    expect((await books.getVatReturn(YEAR)).sales).toEqual([]);
  });

  test('a bad debt reverses its VAT on its date', async () => {
    const books = await openBooks(INVOICED_BASIS);
    const invoice = await books.addInvoice();
    await books.addPayment(invoice, { amountMinor: 595_00 });

    await books.addPayment(invoice, { kind: 'bad_debt', date: '2027-06-30', amountMinor: 595_00 });

    expect(await getRevenueAndVat(books, FIRST_QUARTER)).toEqual([500_00, 190_00]);
    expect(await getRevenueAndVat(books, SECOND_QUARTER)).toEqual([0, -95_00]);
  });

  test('a cancellation reverses the VAT on its own date', async () => {
    const books = await openBooks(INVOICED_BASIS);

    await books.saveRecord('document', buildCancellation(await books.addInvoice(), '2027-04-01'));

    expect((await books.getVatReturn(FIRST_QUARTER)).payableMinor).toBe(190_00);
    expect((await books.getVatReturn(SECOND_QUARTER)).payableMinor).toBe(-190_00);
  });

  test('an invoice written off and cancelled on several phones is reversed once', async () => {
    const books = await openBooks(INVOICED_BASIS);
    const invoice = await books.addInvoice();

    await books.addPayment(invoice, { kind: 'bad_debt' });
    await books.saveRecord('document', buildCancellation(invoice, '2027-04-01'));
    await books.saveRecord('document', buildCancellation(invoice, '2027-04-02'));

    expect((await books.getVatReturn(YEAR)).payableMinor).toBe(0);
  });
});

describe('a foreign-currency payment', () => {
  async function openBooksWithDollarPayment() {
    const books = await openBooks();
    const invoice = await books.addInvoice({ currency: 'USD', exchangeRate: '0.9' });
    await books.addPayment(invoice, { homeAmountMinor: 1_050_00 });
    return books;
  }

  test('has VAT at the invoice’s rate, and the rest of what arrived as revenue', async () => {
    expect(await getRevenueAndVat(await openBooksWithDollarPayment(), YEAR)).toEqual([
      879_00, 171_00,
    ]);
  });

  test('is reported in the return at the invoice’s rate, so that net × rate gives the VAT', async () => {
    const books = await openBooksWithDollarPayment();

    expect((await books.getVatReturn(YEAR)).sales).toMatchObject([
      { netMinor: 900_00, vatMinor: 171_00 },
    ]);
  });

  test('converts from a currency without decimals', async () => {
    const books = await openBooks();
    const invoice = await books.addInvoice({
      currency: 'JPY',
      exchangeRate: '0.006',
      netMinor: 100_000_00,
    });

    await books.addPayment(invoice, { amountMinor: 119_000, homeAmountMinor: 720_00 });

    expect(await getRevenueAndVat(books, YEAR)).toEqual([606_00, 114_00]);
  });
});

test('a change from exempt to regular in mid-year leaves earlier records without VAT', async () => {
  const books = await openBooks({ profile: { taxMode: 'exempt' } });
  await books.addPaidInvoice({ taxTreatment: 'exempt' });
  await books.addExpense({ isVatReclaimable: false, netMinor: 238_00, vatMinor: 0 });

  await books.saveRecord('profile', buildProfile({ taxMode: 'regular' }));
  await books.addPaidInvoice({ issueDate: '2027-07-01' });
  await books.addExpense({ date: '2027-07-01' });

  expect((await books.getProfitAndLoss(YEAR)).profitMinor).toBe(2_000_00 - 238_00 - 200_00);
  expect(await books.getVatReturn(YEAR)).toMatchObject({
    sales: [
      { category: 'standard', vatMinor: 190_00 },
      { category: 'exempt', netMinor: 1_000_00, vatMinor: 0 },
    ],
    purchasesMinor: 200_00,
    payableMinor: 152_00,
  });
});

describe('expenses', () => {
  test('an edit moves the cost to its new date and category', async () => {
    const books = await openBooks();
    const expense = await books.addExpense();

    await books.saveRecord('expense', { ...expense, date: '2027-05-01', category: 'office' });

    expect((await books.getProfitAndLoss(FIRST_QUARTER)).expenses).toEqual([]);
    expect((await books.getProfitAndLoss(SECOND_QUARTER)).expenses).toEqual([
      { category: 'office', netMinor: 200_00 },
    ]);
  });

  test('a deletion removes the input VAT', async () => {
    const books = await openBooks();
    const expense = await books.addExpense();

    await books.store.write((tx) => tx.deleteRecord('expense', expense.id));

    expect((await books.getVatReturn(YEAR)).inputVatMinor).toBe(0);
  });
});

describe('return boxes', () => {
  async function getBoxes(books) {
    const { boxes } = await books.getVatReturn(YEAR);
    return Object.fromEntries(boxes.map(({ number, amountMinor }) => [number, amountMinor]));
  }

  function buildReverseCharge(netMinor, country, vatId) {
    const client = buildClient({ vatId, address: { ...buildClient().address, country } });
    return { netMinor, taxTreatment: 'reverse_charge', snapshot: buildSnapshot({ client }) };
  }

  test('Germany', async () => {
    const books = await openBooks();
    await books.addPaidInvoice();
    await books.addPaidInvoice({ netMinor: 100_00, vatRateE3: 7_000 });
    await books.addPaidInvoice(buildReverseCharge(300_00, 'AT', 'ATU12345678'));
    await books.addPaidInvoice(buildReverseCharge(500_00, 'DE', 'DE987654321'));
    await books.addPaidInvoice(buildReverseCharge(20_00, 'GB', 'GB123456789'));
    await books.addPaidInvoice({ netMinor: 400_00, taxTreatment: 'outside_scope' });
    await books.addExpense();

    expect(await getBoxes(books)).toEqual({
      81: 1_000_00,
      86: 100_00,
      21: 300_00,
      60: 500_00,
      45: 420_00,
      66: 38_00,
      83: 159_00,
    });
  });

  test('Germany’s box 21 has an unpaid invoice, even when VAT is due on payment', async () => {
    const books = await openBooks({ profile: { vatBasis: 'paid' } });
    await books.addInvoice(buildReverseCharge(300_00, 'AT', 'ATU12345678'));

    expect(await getBoxes(books)).toMatchObject({ 21: 300_00 });
  });

  test('United Kingdom', async () => {
    const books = await openBooks({ country: 'GB' });
    await books.addPaidInvoice({ vatRateE3: 20_000 });
    await books.addPaidInvoice({ netMinor: 400_00, taxTreatment: 'outside_scope' });
    await books.addExpense({ vatMinor: 40_00 });

    expect(await getBoxes(books)).toEqual({
      1: 200_00,
      3: 200_00,
      4: 40_00,
      5: 160_00,
      6: 1_400_00,
      7: 200_00,
    });
  });

  test('none where the books are not in the form’s currency', async () => {
    const books = await openBooks({ country: 'GB', profile: { currency: 'EUR' } });

    expect(await getBoxes(books)).toEqual({});
  });
});

describe('the records behind a figure', () => {
  test('sum to the figure across pages', async () => {
    const books = await openBooks();
    const invoice = await books.addInvoice({
      lines: [buildNetLine(333_33), buildNetLine(77_77, 7_000)],
    });
    for (let count = 0; count < 20; count += 1)
      await books.addPayment(invoice, { amountMinor: 11_11 });
    const filter = { ...YEAR, account: 'paid', amount: 'netMinor' };

    const firstPage = await books.store.read((db) => listLedgerRows(db, filter, null));
    const secondPage = await books.store.read((db) =>
      listLedgerRows(db, filter, firstPage.nextCursor),
    );

    const rows = [...firstPage.rows, ...secondPage.rows];
    expect(rows).toHaveLength(40);
    expect(rows.reduce((total, row) => total + row.netMinor, 0)).toBe(
      (await books.getProfitAndLoss(YEAR)).revenueMinor,
    );
  });

  test('are limited to the figure’s category', async () => {
    const books = await openBooks();
    await books.addExpense({ vendor: 'Timber yard' });
    await books.addExpense({ vendor: 'Railway', category: 'travel', netMinor: 50_00 });
    const filter = { ...YEAR, account: 'expense', amount: 'netMinor', categories: ['travel'] };

    const { rows } = await books.store.read((db) => listLedgerRows(db, filter, null));

    expect(rows).toMatchObject([{ counterparty: 'Railway' }]);
    expect(await books.store.read((db) => sumLedgerRows(db, filter))).toBe(50_00);
  });
});
