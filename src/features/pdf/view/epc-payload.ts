import { electronicFormatIBAN, isSEPACountry } from 'ibantools';

import { toDecimal } from '@/domain/decimal';

// Limits of the European Payments Council's QR code for credit transfers (EPC069-12).
const MAX_PAYLOAD_BYTES = 331;
const MAX_NAME_LENGTH = 70;
const MAX_REFERENCE_LENGTH = 140;
const MAX_AMOUNT_MINOR = 99_999_999_999;

export interface CreditTransfer {
  name: string;
  iban: string;
  bic: string;
  currency: string;
  amountMinor: number;
  reference: string;
}

/** Collapses white space, since a line break would shift the fields that follow. */
function toField(text: string, maxLength: number): string {
  return [...text.replace(/\s+/g, ' ').trim()].slice(0, maxLength).join('');
}

/** Returns the text of the payment QR code, or null when the format cannot hold `transfer`. */
export function buildEpcPayload(transfer: CreditTransfer): string | null {
  const { name, bic, currency, amountMinor, reference } = transfer;
  const iban = electronicFormatIBAN(transfer.iban);
  if (currency !== 'EUR' || !iban || !isSEPACountry(iban.slice(0, 2))) return null;
  if (amountMinor <= 0 || amountMinor > MAX_AMOUNT_MINOR) return null;

  const payload = [
    'BCD',
    '002', // Version
    '1', // UTF-8
    'SCT',
    bic,
    toField(name, MAX_NAME_LENGTH),
    iban,
    `EUR${toDecimal(amountMinor, 2).toFixed(2)}`,
    '', // Purpose code
    '', // Structured reference
    toField(reference, MAX_REFERENCE_LENGTH),
  ].join('\n');
  return new TextEncoder().encode(payload).byteLength <= MAX_PAYLOAD_BYTES ? payload : null;
}
