import { friendlyFormatIBAN } from 'ibantools';

import { buildEpcPayload } from './epc-payload';
import { collectLabelledValues, type LabelledValue } from './labelled-value';
import { getAmountDue } from './totals-view';

import type { DocumentLocale } from './document-locale';
import type { FinalisedDocument } from '@/domain/records/document';

export interface PaymentView {
  request: string;
  bankDetails: LabelledValue[];
  otherDetails: string;
  qrPayload: string | null;
}

/** Returns null unless the document requests money. A draft has no reference and no QR code. */
export function buildPaymentView(
  document: FinalisedDocument,
  locale: DocumentLocale,
  isDraft: boolean,
): PaymentView | null {
  const { wording, formatDate, formatMoney } = locale;
  const { type, currency, dueDate, reminder, snapshot } = document;
  const amountMinor = getAmountDue(document);
  if ((type !== 'invoice' && type !== 'reminder') || amountMinor <= 0) return null;

  const { accountHolder, iban, bic, paymentDetails } = snapshot.seller;
  const name = accountHolder || snapshot.seller.name;
  const reference = reminder && snapshot.source ? snapshot.source.number : document.number;
  return {
    request: wording.requestPayment(formatMoney(amountMinor), dueDate && formatDate(dueDate)),
    bankDetails: collectLabelledValues([
      [wording.accountHolder, (iban || accountHolder) && name],
      ['IBAN', friendlyFormatIBAN(iban)],
      ['BIC', bic],
      [wording.paymentReference, !isDraft && reference],
    ]),
    otherDetails: paymentDetails.trim(),
    qrPayload: isDraft
      ? null
      : buildEpcPayload({ name, iban, bic, currency, amountMinor, reference }),
  };
}
