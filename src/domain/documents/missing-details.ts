import { getCountry } from '../countries';

import type { FinalisedDocument } from '../records/document';
import type { Party } from '../records/fields';

export type InvoiceDetail =
  'seller_address' | 'seller_tax_number' | 'client_address' | 'payment_details' | 'bic';

function hasAddress({ address }: Party): boolean {
  return address.street !== '' && address.city !== '';
}

/**
 * Lists what `document` lacks of an invoice's usual details. They do not prevent finalising,
 * because the legal requirements depend on the country and on the amount.
 */
export function listMissingDetails({ type, snapshot }: FinalisedDocument): InvoiceDetail[] {
  if (type !== 'invoice') return [];
  const { seller, client, isSellerExempt } = snapshot;
  const { taxName, isEuMember } = getCountry(seller.address.country);
  const needsTaxNumber = taxName === 'vat' && (isEuMember || !isSellerExempt);
  const printsTaxNumber = seller.vatId !== '' || (seller.printsTaxId && seller.taxId !== '');
  const clientCountry = client.address.country;
  const isIbanSufficient =
    clientCountry === seller.address.country ||
    (isEuMember && getCountry(clientCountry).isEuMember);

  const details: InvoiceDetail[] = [];
  if (!hasAddress(seller)) details.push('seller_address');
  if (needsTaxNumber && !printsTaxNumber) details.push('seller_tax_number');
  if (taxName === 'vat' && !hasAddress(client)) details.push('client_address');
  if (seller.paymentDetails === '') {
    if (seller.iban === '') details.push('payment_details');
    else if (seller.bic === '' && !isIbanSufficient) details.push('bic');
  }
  return details;
}
