import Big from 'big.js';

import { getCountry } from '@/domain/countries';
import { convertToHomeCurrency } from '@/domain/currency';
import { EXCHANGE_RATE_SCALE, roundToScale } from '@/domain/decimal';
import { sumByVatRate } from '@/domain/documents/totals';

import { collectLabelledValues, type LabelledValue } from './labelled-value';

import type { DocumentLocale } from './document-locale';
import type { FinalisedDocument } from '@/domain/records/document';

export interface TotalsView {
  subtotals: LabelledValue[];
  total: LabelledValue;
  /** The tax in the home currency and the exchange rate. Empty without foreign-currency tax. */
  conversions: LabelledValue[];
  taxNote: string;
}

/** A VAT rate of 0% is stated, whereas an invoice without sales tax does not mention the tax. */
export function printsTax({ taxTreatment, lines, snapshot }: FinalisedDocument): boolean {
  const isVat = getCountry(snapshot.seller.address.country).taxName === 'vat';
  return taxTreatment === 'standard' && (isVat || lines.some((line) => line.vatRateE3 > 0));
}

function buildSubtotals(document: FinalisedDocument, locale: DocumentLocale): LabelledValue[] {
  if (!printsTax(document)) return [];
  const { wording, taxName, formatMoney, formatPercent } = locale;
  const rateTotals = sumByVatRate(document);
  return [
    { label: wording.subtotal, value: formatMoney(document.netMinor) },
    ...rateTotals.map(({ vatRateE3, netMinor, vatMinor }) => {
      const tax = `${taxName} ${formatPercent(vatRateE3)}`;
      return {
        label: rateTotals.length > 1 ? wording.describeTaxBase(tax, formatMoney(netMinor)) : tax,
        value: formatMoney(vatMinor),
      };
    }),
  ];
}

function buildConversions(document: FinalisedDocument, locale: DocumentLocale): LabelledValue[] {
  const { wording, taxName, formatMoney, formatNumber, formatPercent } = locale;
  const { currency, exchangeRate } = document;
  const { homeCurrency } = document.snapshot;
  if (currency === homeCurrency || exchangeRate === null || document.vatMinor === 0) return [];

  const conversion = { currency, homeCurrency, exchangeRate };
  const scaledRate = roundToScale(new Big(exchangeRate), EXCHANGE_RATE_SCALE);
  return [
    ...sumByVatRate(document)
      .filter(({ vatMinor }) => vatMinor !== 0)
      .map(({ vatRateE3, vatMinor }) => ({
        label: `${taxName} ${formatPercent(vatRateE3)} in ${homeCurrency}`,
        value: formatMoney(convertToHomeCurrency(vatMinor, conversion), homeCurrency),
      })),
    {
      label: wording.exchangeRate,
      value: `1 ${currency} = ${formatNumber(scaledRate, EXCHANGE_RATE_SCALE)} ${homeCurrency}`,
    },
  ];
}

/** Names the currency for a client abroad, to whom a symbol such as $ is ambiguous. */
function buildTotal(label: string, value: string, document: FinalisedDocument): LabelledValue {
  const { currency, snapshot } = document;
  const isDomestic = snapshot.seller.address.country === snapshot.client.address.country;
  return {
    label: isDomestic || value.includes(currency) ? label : `${label} (${currency})`,
    value,
  };
}

/** Returns the amount that the document asked for when it was finalised. */
export function getAmountDue({ type, grossMinor, reminder, snapshot }: FinalisedDocument): number {
  if (reminder) return reminder.openMinor;
  return type === 'invoice' ? grossMinor - (snapshot.prepaidMinor ?? 0) : grossMinor;
}

/** Returns null for a delivery note, which has no amounts. */
export function buildTotalsView(
  document: FinalisedDocument,
  locale: DocumentLocale,
): TotalsView | null {
  const { wording, formatMoney } = locale;
  const { type, grossMinor, snapshot } = document;
  if (type === 'delivery_note') return null;

  const dueMinor = getAmountDue(document);
  if (type === 'reminder') {
    const settledMinor = snapshot.source ? snapshot.source.grossMinor - dueMinor : 0;
    return {
      subtotals: collectLabelledValues([
        [wording.settledAmount, settledMinor > 0 && formatMoney(-settledMinor)],
      ]),
      total: buildTotal(wording.openAmount, formatMoney(dueMinor), document),
      conversions: [],
      taxNote: '',
    };
  }

  const isPrepaid = dueMinor !== grossMinor;
  const prepayment = collectLabelledValues([
    [wording.total, isPrepaid && formatMoney(grossMinor)],
    [wording.settledAmount, isPrepaid && formatMoney(dueMinor - grossMinor)],
  ]);
  const totalLabel = isPrepaid ? wording.openAmount : wording.total;
  return {
    subtotals: [...buildSubtotals(document, locale), ...prepayment],
    total: buildTotal(totalLabel, formatMoney(dueMinor), document),
    conversions: buildConversions(document, locale),
    taxNote: snapshot.taxNote,
  };
}
