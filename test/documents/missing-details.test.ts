import { expect, test } from 'vitest';

import { listMissingDetails } from '@/domain/documents/missing-details';

import { buildPartyIn, buildPrintedDocument } from '../pdf/documents';

const NO_ADDRESS = { address: { street: '', postcode: '', city: '', country: 'DE' } };
const NO_TAX_NUMBER = { taxId: '', vatId: '' };

test.each([
  ['a complete invoice', {}, []],
  ['no seller address', { seller: NO_ADDRESS }, ['seller_address']],
  ['no client address', { client: NO_ADDRESS }, ['client_address']],
  ['no IBAN', { seller: { iban: '' } }, ['payment_details']],
  ['no BIC for a US client', { seller: { bic: '' }, client: buildPartyIn('US') }, ['bic']],
  ['no BIC for an EU client', { seller: { bic: '' }, client: buildPartyIn('FR') }, []],
  ['free payment details', { seller: { iban: '', paymentDetails: 'Cash' } }, []],
  [
    'a tax ID that is not printed',
    { seller: { vatId: '', printsTaxId: false } },
    ['seller_tax_number'],
  ],
  [
    'an exempt German seller without a tax number',
    { seller: NO_TAX_NUMBER, snapshot: { isSellerExempt: true } },
    ['seller_tax_number'],
  ],
  [
    'an exempt British seller without a tax number',
    {
      seller: { ...buildPartyIn('GB'), ...NO_TAX_NUMBER },
      client: buildPartyIn('GB'),
      snapshot: { isSellerExempt: true },
    },
    [],
  ],
  [
    'a US seller without a tax number',
    { seller: { ...buildPartyIn('US'), ...NO_TAX_NUMBER }, client: buildPartyIn('US') },
    [],
  ],
  ['an estimate', { type: 'estimate', seller: NO_ADDRESS }, []],
])('missing details: %s', (_name, fields, expected) => {
  expect(listMissingDetails(buildPrintedDocument(fields))).toEqual(expected);
});
