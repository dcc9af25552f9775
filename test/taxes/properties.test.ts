import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addDaysToDate, getTaxYearRange } from '@/domain/dates';
import { sumBy } from '@/domain/decimal';
import { sumByVatRate } from '@/domain/documents/totals';
import { calculateIncomeTax } from '@/domain/tax/income-tax';
import { createInvoiceEntries, getHomeRateTotals } from '@/domain/tax/invoice-entries';
import { calculateReserve } from '@/domain/tax/reserve';
import { TAX_PRESETS } from '@/domain/tax/tax-settings';

import { buildCancellation, buildNetLine, createRange, createYearRange, openBooks } from './books';
import { buildExpense, buildFinalisedDocument, buildPayment } from '../support/records';

const dayIndexArbitrary = fc.integer({ min: 0, max: 364 });

const linesArbitrary = fc.array(
  fc.tuple(fc.integer({ min: -50_00, max: 5_000_00 }), fc.constantFrom(19_000, 8_875, 7_000, 0)),
  { minLength: 1, maxLength: 4 },
);

/** An invoice with a positive total, and instalments that settle it in full. */
function createPaidInvoiceArbitrary({
  startDate = '2026-01-01',
  currencies = ['EUR', 'USD'],
} = {}) {
  return fc
    .record({
      lines: linesArbitrary,
      currency: fc.constantFrom(...currencies),
      issueDayIndex: dayIndexArbitrary,
      instalments: fc.array(
        fc.record({ percent: fc.integer({ min: 1, max: 99 }), dayIndex: dayIndexArbitrary }),
        { minLength: 1, maxLength: 4 },
      ),
    })
    .map(({ lines, currency, issueDayIndex, instalments }) => {
      const invoice = buildFinalisedDocument({
        currency,
        exchangeRate: currency === 'EUR' ? null : '0.9137',
        issueDate: addDaysToDate(startDate, issueDayIndex),
        lines: lines.map(([netMinor, vatRateE3]) => buildNetLine(netMinor, vatRateE3)),
      });
      let openMinor = invoice.grossMinor;
      const payments = instalments.map(({ percent, dayIndex }, index) => {
        const isLast = index === instalments.length - 1;
        const amountMinor = isLast ? openMinor : Math.floor((openMinor * percent) / 100);
        openMinor -= amountMinor;
        return buildPayment({
          invoiceId: invoice.id,
          amountMinor,
          homeAmountMinor: currency === 'EUR' ? amountMinor : Math.round(amountMinor * 0.89),
          date: addDaysToDate(startDate, dayIndex),
          createdAt: index,
        });
      });
      return { invoice, payments, cancellation: null };
    })
    .filter(({ invoice }) => invoice.grossMinor > 0);
}

function listPaidEntries(history) {
  return createInvoiceEntries(history).filter(({ account }) => account === 'paid');
}

function sumEntriesByRate(entries) {
  return sumByVatRate({ lines: entries, taxTreatment: 'standard' });
}

describe('the payments of a fully paid invoice', () => {
  test('sum to its net and VAT per rate', () => {
    fc.assert(
      fc.property(createPaidInvoiceArbitrary({ currencies: ['EUR'] }), (history) => {
        expect(sumEntriesByRate(listPaidEntries(history))).toEqual(sumByVatRate(history.invoice));
      }),
    );
  });

  test('report the same net and VAT as the invoice does, in a foreign currency too', () => {
    fc.assert(
      fc.property(createPaidInvoiceArbitrary({ currencies: ['USD'] }), (history) => {
        const entries = listPaidEntries(history).map((entry) => ({
          ...entry,
          netMinor: entry.taxableMinor,
        }));
        expect(sumEntriesByRate(entries)).toEqual(getHomeRateTotals(history.invoice));
      }),
    );
  });

  test('each split into revenue and VAT that sum to the amount received', () => {
    fc.assert(
      fc.property(createPaidInvoiceArbitrary(), (history) => {
        const entries = listPaidEntries(history);
        for (const payment of history.payments) {
          const paymentEntries = entries.filter(({ sourceId }) => sourceId === payment.id);
          expect(sumBy(paymentEntries, (entry) => entry.netMinor + entry.vatMinor)).toBe(
            payment.homeAmountMinor,
          );
        }
      }),
    );
  });
});

describe('tax on profit', () => {
  const ratesArbitrary = fc.constantFrom(...TAX_PRESETS.flatMap((preset) => preset.ratesByYear));

  test('more profit never means less tax', () => {
    const profitArbitrary = fc.noBias(fc.integer({ min: 0, max: 700_000_00 }));
    const increaseArbitrary = fc.oneof(fc.integer({ min: 1, max: 5 }), fc.nat(100_000_00));
    fc.assert(
      fc.property(
        ratesArbitrary,
        profitArbitrary,
        increaseArbitrary,
        (rates, profitMinor, increaseMinor) => {
          expect(
            calculateIncomeTax(profitMinor + increaseMinor, rates).totalMinor,
          ).toBeGreaterThanOrEqual(calculateIncomeTax(profitMinor, rates).totalMinor);
        },
      ),
      { numRuns: 1000 },
    );
  });

  test('a loss means no tax', () => {
    const legalFormArbitrary = fc.constantFrom('sole', 'corporation');
    fc.assert(
      fc.property(
        ratesArbitrary,
        legalFormArbitrary,
        fc.integer({ max: 0 }),
        dayIndexArbitrary,
        (rates, legalForm, profitMinor, dayIndex) => {
          const reserve = calculateReserve({
            settings: { rates, legalForm, openingProfitMinor: null, openingVatMinor: 0 },
            yearRange: createYearRange(2026),
            today: addDaysToDate('2026-01-01', dayIndex),
            recordedProfitMinor: profitMinor,
            vatPayableMinor: 0,
            taxPayments: [],
          });
          expect(reserve).toMatchObject({ totalMinor: 0, outstandingMinor: 0 });
        },
      ),
    );
  });
});

/** Returns every non-zero figure of both reports by name, summed over `ranges`. */
async function sumReportFigures(books, ranges) {
  const sums = {};
  for (const range of ranges) {
    const { expenses, ...profitFigures } = await books.getProfitAndLoss(range);
    const { sales, boxes, ...vatFigures } = await books.getVatReturn(range);
    const figures = [
      ...Object.entries({ ...profitFigures, ...vatFigures }),
      ...boxes.map(({ number, amountMinor }) => [`box ${number}`, amountMinor]),
      ...expenses.map(({ category, netMinor }) => [category, netMinor]),
      ...sales.map(({ vatRateE3, netMinor }) => [`net at ${vatRateE3}`, netMinor]),
      ...sales.map(({ vatRateE3, vatMinor }) => [`VAT at ${vatRateE3}`, vatMinor]),
    ];
    for (const [name, amountMinor] of figures) sums[name] = (sums[name] ?? 0) + amountMinor;
  }
  return Object.fromEntries(Object.entries(sums).filter(([, amountMinor]) => amountMinor !== 0));
}

test.each([
  ['paid', '01-01'],
  ['invoiced', '01-01'],
  ['paid', '04-06'],
  ['invoiced', '04-06'],
])(
  'any partition of a tax year sums to the year (VAT when %s, from %s)',
  async (vatBasis, taxYearStart) => {
    const yearRange = getTaxYearRange(2026, taxYearStart);
    const getDate = (dayIndex) => addDaysToDate(yearRange.startDate, dayIndex);
    const datedAmountsArbitrary = fc.array(
      fc.tuple(dayIndexArbitrary, fc.integer({ min: 1, max: 999_999 })),
      { minLength: 2, maxLength: 5 },
    );
    const yearArbitrary = fc.record({
      histories: fc.array(createPaidInvoiceArbitrary(yearRange), { minLength: 2, maxLength: 6 }),
      expenses: datedAmountsArbitrary,
      trips: datedAmountsArbitrary,
      homeOfficeDayIndexes: fc.uniqueArray(dayIndexArbitrary, { minLength: 20, maxLength: 40 }),
      splitDayIndexes: fc.uniqueArray(fc.integer({ min: 1, max: 364 }), {
        minLength: 1,
        maxLength: 6,
      }),
    });
    const rates = {
      homeOfficeCapMinor: 100_00,
      secondDistanceTier: { aboveDistanceE3: 500_000, rateE4: 1234 },
    };

    await fc.assert(
      fc.asyncProperty(fc.noBias(yearArbitrary), async (year) => {
        const books = await openBooks({
          today: yearRange.endDate,
          profile: { vatBasis, taxYearStart },
          rates,
        });
        await books.store.write(async (tx) => {
          await tx.saveRecords(
            'document',
            year.histories.map(({ invoice }) => invoice),
          );
          await tx.saveRecords(
            'payment',
            year.histories.flatMap(({ payments }) => payments),
          );
          await tx.saveRecords(
            'expense',
            year.expenses.map(([dayIndex, netMinor]) =>
              buildExpense({ date: getDate(dayIndex), netMinor }),
            ),
          );
        });
        for (const [dayIndex, distanceE3] of year.trips) {
          await books.addTrip({
            date: getDate(dayIndex),
            distanceE3,
            distanceUnit: dayIndex % 2 === 0 ? 'km' : 'mi',
          });
        }
        await books.addHomeOfficeDays(year.homeOfficeDayIndexes.map(getDate));
        const startIndexes = [0, ...year.splitDayIndexes].sort((first, second) => first - second);
        const parts = startIndexes.map((startIndex, index) =>
          createRange(getDate(startIndex), getDate((startIndexes[index + 1] ?? 365) - 1)),
        );

        const yearFigures = await sumReportFigures(books, [yearRange]);

        expect(yearFigures.homeOfficeMinor).toBe(rates.homeOfficeCapMinor);
        expect(await sumReportFigures(books, parts)).toEqual(yearFigures);
      }),
      { numRuns: 8 },
    );
  },
);

test('the ledger does not depend on the order in which records arrive', async () => {
  async function getLedgerRows(records) {
    const books = await openBooks();
    for (const [entity, record] of records) await books.saveRecord(entity, record);
    return books.sqlite.exec(
      'select * from ledger_totals where entry_count > 0 order by 1, 2, 3, 4, 5',
    );
  }
  const arrivalsArbitrary = createPaidInvoiceArbitrary().chain(({ invoice, payments }) => {
    const records = [
      ['document', invoice],
      ...payments.map((payment, index) => [
        'payment',
        { ...payment, kind: ['payment', 'bad_debt', 'bank_fee'][index % 3] },
      ]),
      ['document', buildCancellation(invoice, '2027-01-05')],
      ['document', buildCancellation(invoice, '2027-01-06')],
    ];
    return fc.tuple(
      fc.constant(records),
      fc.shuffledSubarray(records, { minLength: records.length }),
    );
  });

  await fc.assert(
    fc.asyncProperty(arrivalsArbitrary, async ([records, shuffledRecords]) => {
      expect(await getLedgerRows(shuffledRecords)).toEqual(await getLedgerRows(records));
    }),
    { numRuns: 8 },
  );
});
