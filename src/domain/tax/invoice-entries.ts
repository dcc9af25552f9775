import { getCountry } from '../countries';
import { convertToHomeCurrency } from '../currency';
import { allocateByGross, splitSettledAmount, subtractRateTotals } from './payment-split';
import { sumByVatRate, sumLineAmounts, type RateTotal } from '../documents/totals';

import type { LedgerAccount, LedgerEntry, SalesCategory } from './ledger';
import type { FinalisedDocument } from '../records/document';
import type { Payment } from '../records/payment';

type EntrySource = Pick<LedgerEntry, 'sourceKind' | 'sourceId' | 'date'>;

function getSalesCategory({ taxTreatment, snapshot }: FinalisedDocument): SalesCategory {
  if (taxTreatment !== 'reverse_charge') return taxTreatment;
  const homeCountry = snapshot.seller.address.country;
  const { address, vatId } = snapshot.client;
  if (address.country !== homeCountry) {
    return getCountry(address.country).isEuMember ? 'reverse_charge' : 'non_eu_reverse_charge';
  }
  // A client's country defaults to the seller's, so a foreign VAT id overrides it.
  const vatIdCountry = /^[A-Z]{2}/.exec(vatId.toUpperCase())?.[0] ?? homeCountry;
  return vatIdCountry === homeCountry ? 'domestic_reverse_charge' : 'reverse_charge';
}

function convertRateTotals(totals: readonly RateTotal[], document: FinalisedDocument): RateTotal[] {
  const { currency, exchangeRate, snapshot } = document;
  const conversion = { currency, exchangeRate, homeCurrency: snapshot.homeCurrency };
  return totals.map(({ vatRateE3, netMinor, vatMinor }) => ({
    vatRateE3,
    netMinor: convertToHomeCurrency(netMinor, conversion),
    vatMinor: convertToHomeCurrency(vatMinor, conversion),
  }));
}

/** Returns a document's net and VAT per rate in the home currency, highest rate first. */
export function getHomeRateTotals(document: FinalisedDocument): RateTotal[] {
  return convertRateTotals(sumByVatRate(document), document);
}

// Recording order rather than date order, so a backdated payment changes no earlier split.
function compareByRecordingOrder(first: Payment, second: Payment): number {
  if (first.createdAt !== second.createdAt) return first.createdAt - second.createdAt;
  return first.date + first.id < second.date + second.id ? -1 : 1;
}

/** Returns the change in net and VAT per rate as a running amount moves between two values. */
function splitMovement(
  invoice: FinalisedDocument,
  fromMinor: number,
  toMinor: number,
): RateTotal[] {
  const invoiceTotals = sumByVatRate(invoice);
  return subtractRateTotals(
    convertRateTotals(splitSettledAmount(invoiceTotals, toMinor), invoice),
    convertRateTotals(splitSettledAmount(invoiceTotals, fromMinor), invoice),
  );
}

function createSalesEntries(
  invoice: FinalisedDocument,
  account: LedgerAccount,
  source: EntrySource,
  totals: readonly RateTotal[],
): LedgerEntry[] {
  const category = getSalesCategory(invoice);
  return totals.map((total) => ({
    ...source,
    ...total,
    account,
    category,
    groupId: invoice.id,
    taxableMinor: total.netMinor,
  }));
}

function getPaymentSource(payment: Payment): EntrySource {
  return { sourceKind: payment.kind, sourceId: payment.id, date: payment.date };
}

/** Revenue is what was received less the VAT, so it absorbs any exchange gain or loss. */
function createPaidEntries(
  invoice: FinalisedDocument,
  receipts: readonly Payment[],
): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  let settledMinor = 0;
  for (const payment of receipts) {
    const shares = splitMovement(invoice, settledMinor, settledMinor + payment.amountMinor);
    const exchangeGainMinor = payment.homeAmountMinor - sumLineAmounts(shares).grossMinor;
    const paymentEntries = createSalesEntries(invoice, 'paid', getPaymentSource(payment), shares);
    entries.push(
      ...paymentEntries.map((entry, index) => ({
        ...entry,
        netMinor: entry.netMinor + allocateByGross(exchangeGainMinor, shares, index),
      })),
    );
    settledMinor += payment.amountMinor;
  }
  return entries;
}

function createBankFeeEntry(payment: Payment): LedgerEntry {
  return {
    ...getPaymentSource(payment),
    account: 'expense',
    category: 'bank_fee',
    groupId: payment.invoiceId,
    vatRateE3: 0,
    netMinor: payment.homeAmountMinor,
    taxableMinor: payment.homeAmountMinor,
    vatMinor: 0,
  };
}

/** Books the invoice, its write-offs, and a cancellation of whatever was not written off. */
function createInvoicedEntries(
  invoice: FinalisedDocument,
  writeOffs: readonly Payment[],
  cancellation: InvoiceHistory['cancellation'],
): LedgerEntry[] {
  const createEntries = (source: EntrySource, totals: RateTotal[]): LedgerEntry[] =>
    createSalesEntries(invoice, 'invoiced', source, totals);

  const invoiceTotals = getHomeRateTotals(invoice);
  const entries = createEntries(
    { sourceKind: 'invoice', sourceId: invoice.id, date: invoice.issueDate },
    invoiceTotals,
  );
  let claimMinor = invoice.grossMinor;
  for (const payment of writeOffs) {
    const shares = splitMovement(invoice, claimMinor, claimMinor - payment.amountMinor);
    entries.push(...createEntries(getPaymentSource(payment), shares));
    claimMinor -= payment.amountMinor;
  }
  if (cancellation === null) return entries;

  const writtenOffTotals = splitMovement(invoice, claimMinor, invoice.grossMinor);
  const cancellationEntries = createEntries(
    { sourceKind: 'cancellation', sourceId: cancellation.id, date: cancellation.issueDate },
    subtractRateTotals(writtenOffTotals, invoiceTotals),
  );
  return [...entries, ...cancellationEntries];
}

export interface InvoiceHistory {
  invoice: FinalisedDocument;
  /** In any order, voided ones included. */
  payments: readonly Payment[];
  cancellation: Pick<FinalisedDocument, 'id' | 'issueDate'> | null;
}

/** Returns every ledger entry that follows from one invoice. */
export function createInvoiceEntries(history: InvoiceHistory): LedgerEntry[] {
  const { invoice, payments, cancellation } = history;
  const activePayments = payments
    .filter(({ voidedAt }) => voidedAt === null)
    .sort(compareByRecordingOrder);
  const writeOffs = activePayments.filter(({ kind }) => kind === 'bad_debt');
  const receipts = activePayments.filter(({ kind }) => kind !== 'bad_debt');
  return [
    ...createInvoicedEntries(invoice, writeOffs, cancellation),
    ...createPaidEntries(invoice, receipts),
    ...receipts.filter(({ kind }) => kind === 'bank_fee').map(createBankFeeEntry),
  ];
}
