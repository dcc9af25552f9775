import { isSEPACountry, isValidBIC, validateIBAN, ValidationErrorsIBAN } from 'ibantools';
import { z } from 'zod';

import { createTextField } from '@/domain/validation/text-fields';

const SEPARATORS = /[\s.:\-\u200b-\u2015\u202a-\u202e]/g;

/** The UK has IBANs, but its domestic payments use a sort code and account number. */
export function usesIbanDomestically(country: string): boolean {
  return isSEPACountry(country) && country !== 'GB';
}

function normaliseCode(text: string): string {
  return text.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
}

function describeIbanError(iban: string): string {
  const { errorCodes } = validateIBAN(iban);
  if (errorCodes.includes(ValidationErrorsIBAN.NoIBANCountry)) {
    return 'An IBAN starts with its country’s two letters, such as DE or GB.';
  }
  if (errorCodes.includes(ValidationErrorsIBAN.WrongBBANLength)) {
    return 'This IBAN is too short or too long. Compare it with your bank statement.';
  }
  return 'This IBAN has a wrong character. Compare it with your bank statement.';
}

export const bankFormSchema = z.object({
  accountHolder: createTextField(),
  iban: z
    .string()
    .overwrite((text) => normaliseCode(text).replace(/^IBAN/, ''))
    .refine((iban) => iban === '' || validateIBAN(iban).valid, {
      error: (issue) => describeIbanError(String(issue.input)),
    }),
  bic: z
    .string()
    .overwrite((text) => normaliseCode(text.replace(/^\s*(BIC|SWIFT)[:\s]/i, '')))
    .refine(
      (bic) => bic === '' || isValidBIC(bic),
      'A BIC has 8 or 11 letters and digits, such as COBADEFFXXX.',
    ),
  paymentDetails: createTextField(),
});
export type BankFormValues = z.input<typeof bankFormSchema>;
