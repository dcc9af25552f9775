import { createFormatter, type Formatter } from '@/domain/formatter';

import { WORDINGS, type Wording } from './wording';

import type { FinalisedDocument } from '@/domain/records/document';
import type { Language } from '@/domain/records/fields';

/** The regions with their own formats for each language. */
const REGIONS: Record<Language, string[]> = {
  en: ['AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'PH', 'PR', 'SG', 'US', 'ZA'],
  de: ['AT', 'CH', 'DE', 'LI'],
};
const DEFAULT_REGIONS: Record<Language, string> = { en: 'GB', de: 'DE' };

// English names the month, because 01/07 is a different day on either side of the Atlantic.
const DATE_FORMATS: Record<Language, Intl.DateTimeFormatOptions> = {
  en: { day: 'numeric', month: 'short', year: 'numeric' },
  de: { day: '2-digit', month: '2-digit', year: 'numeric' },
};

/** The words and formats of one document. They never depend on the device's locale. */
export interface DocumentLocale extends Formatter {
  wording: Wording;
  taxName: string;
}

/** Uses the client's region if it has formats for the document's language, else the seller's. */
export function createDocumentLocale(document: FinalisedDocument): DocumentLocale {
  const { language, currency, snapshot } = document;
  const sellerCountry = snapshot.seller.address.country;
  const region =
    [snapshot.client.address.country, sellerCountry].find((country) =>
      REGIONS[language].includes(country),
    ) ?? DEFAULT_REGIONS[language];
  const formatter = createFormatter(`${language}-${region}`, currency);
  const wording = WORDINGS[language];
  return {
    ...formatter,
    formatDate: (date) => formatter.formatDate(date, DATE_FORMATS[language]),
    wording,
    taxName: wording.getTaxName(sellerCountry),
  };
}
