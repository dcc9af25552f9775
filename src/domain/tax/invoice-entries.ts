import { getCountry } from '../countries';
import { convertToHomeCurrency } from '../currency';
import { negateAmount, sumBy } from '../decimal';
import { allocateByGross, splitSettledAmount, subtractRateTotals } from './payment-split';
import { sumByVatRate, type RateTotal } from '../documents/totals';

import type { LedgerAccount, LedgerEntry, SalesCategory } from './ledger';
import type { FinalisedDocument } from '../records/document';
import type { Payment } from '../records/payment';

type EntrySource = Pick<LedgerEntry, 'sourceKind' | 'sourceId' | 'date'>;

/** A payment's net and VAT per rate, converted to the home currency at the invoice's rate. */
interface Settlement {
  payment: Payment;
  shares: RateTotal[];
}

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

/** Gives each payment the increase that it causes in the split of the running settled amount. */
function splitPayments(invoice: FinalisedDocument, payments: readonly Payment[]): Settlement[] {
  const invoiceTotals = sumByVatRate(invoice);
  const activePayments = payments.filter(({ voidedAt }) => voidedAt === null);
  const settlements: Settlement[] = [];
  let settledMinor = 0;
  let previousSplit: RateTotal[] = [];
  for (const payment of activePayments.sort(compareByRecordingOrder)) {
    settledMinor += payment.amountMinor;
    const split = convertRateTotals(splitSettledAmount(invoiceTotals, settledMinor), invoice);
    settlements.push({ payment, shares: subtractRateTotals(split, previousSplit) });
    previousSplit = split;
  }
  return settlements;
}

function negateRateTotals(totals: readonly RateTotal[]): RateTotal[] {
  return totals.map(({ vatRateE3, netMinor, vatMinor }) => ({
    vatRateE3,
    netMinor: negateAmount(netMinor),
    vatMinor: negateAmount(vatMinor),
  }));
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
function createPaidEntries(invoice: FinalisedDocument, settlement: Settlement): LedgerEntry[] {
  const { payment, shares } = settlement;
  const exchangeGainMinor =
    payment.homeAmountMinor - sumBy(shares, (share) => share.netMinor + share.vatMinor);
  const entries = createSalesEntries(invoice, 'paid', getPaymentSource(payment), shares);
  return entries.map((entry, index) => ({
    ...entry,
    netMinor: entry.netMinor + allocateByGross(exchangeGainMinor, shares, index),
  }));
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
  writeOffs: readonly Settlement[],
  cancellation: InvoiceHistory['cancellation'],
): LedgerEntry[] {
  const createEntries = (source: EntrySource, totals: RateTotal[]): LedgerEntry[] =>
    createSalesEntries(invoice, 'invoiced', source, totals);

  let remainingTotals = getHomeRateTotals(invoice);
  const entries = createEntries(
    { sourceKind: 'invoice', sourceId: invoice.id, date: invoice.issueDate },
    remainingTotals,
  );
  for (const { payment, shares } of writeOffs) {
    entries.push(...createEntries(getPaymentSource(payment), negateRateTotals(shares)));
    remainingTotals = subtractRateTotals(remainingTotals, shares);
  }
  if (cancellation === null) return entries;

  const cancellationEntries = createEntries(
    { sourceKind: 'cancellation', sourceId: cancellation.id, date: cancellation.issueDate },
    negateRateTotals(remainingTotals),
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
  const settlements = splitPayments(invoice, payments);
  const writeOffs = settlements.filter(({ payment }) => payment.kind === 'bad_debt');
  const receipts = settlements.filter(({ payment }) => payment.kind !== 'bad_debt');
  const bankFees = settlements.filter(({ payment }) => payment.kind === 'bank_fee');
  return [
    ...createInvoicedEntries(invoice, writeOffs, cancellation),
    ...receipts.flatMap((settlement) => createPaidEntries(invoice, settlement)),
    ...bankFees.map(({ payment }) => createBankFeeEntry(payment)),
  ];
}
