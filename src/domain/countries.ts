import { getAlpha2Codes, getName, registerLocale } from 'i18n-iso-countries';
import germanNames from 'i18n-iso-countries/langs/de.json';
import englishNames from 'i18n-iso-countries/langs/en.json';

import { COUNTRIES_BY_CURRENCY, VAT_PERCENTS_BY_COUNTRY } from './country-data';
import { PERCENT_SCALE } from './decimal';

import type { DecimalMark } from './number-input';
import type { DistanceUnit, Language } from './records/fields';
import type { PaperSize } from './records/profile';

registerLocale(englishNames);
registerLocale(germanNames);

/** The conventions of one country. They prefill settings, which the user can change. */
export interface Country {
  code: string;
  currency: string;
  /** Null when the country has no single known rate, so the user has to enter one. */
  standardVatRateE3: number | null;
  reducedVatRatesE3: number[];
  paperSize: PaperSize;
  /** The default language of documents. */
  language: Language;
  taxName: 'vat' | 'sales_tax';
  isPurchaseTaxReclaimable: boolean;
  distanceUnit: DistanceUnit;
  /** `MM-DD` */
  taxYearStart: string;
  isEuMember: boolean;
  printsTaxId: boolean;
  exemptionNote: string;
  decimalMark: DecimalMark;
  csvSeparator: ',' | ';';
}

function createCodeSet(codes: string): Set<string> {
  return new Set(codes.split(' '));
}

const EU_MEMBERS = createCodeSet(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK',
);
const LETTER_PAPER_COUNTRIES = createCodeSet('BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE');
const GERMAN_LANGUAGE_COUNTRIES = createCodeSet('AT CH DE LI');
const SALES_TAX_COUNTRIES = createCodeSet('MY PR US');
/** Countries whose first English alias, such as `China`, is the name in everyday use. */
const SHORT_NAME_COUNTRIES = createCodeSet('CN GM IR MK RU TW TZ US');
/** A sole trader's tax id there (UTR, PPSN, SSN) is confidential, and invoices do not need it. */
const CONFIDENTIAL_TAX_ID_COUNTRIES = createCodeSet('GB IE PR US');
const MILE_COUNTRIES = createCodeSet('GB US');
const DECIMAL_COMMA_COUNTRIES = createCodeSet(
  'AD AL AR AT BA BE BG BO BR BY CL CO CR CY CZ DE DK EC EE ES FI FR GR HR HU ID IS IT LT LU LV ' +
    'MC MD ME MK NL NO PL PT PY RO RS RU SE SI SK SM TR UA UY VE VN XK ZA',
);
const POINT_AND_SEMICOLON_COUNTRIES = createCodeSet('CH LI');

const TAX_YEAR_STARTS: Record<string, string> = {
  AU: '07-01',
  GB: '04-06',
  HK: '04-01',
  IN: '04-01',
  NZ: '04-01',
  PK: '07-01',
  ZA: '03-01',
};

const SWISS_EXEMPTION_NOTE = 'Nicht mehrwertsteuerpflichtig.';
const EXEMPTION_NOTES: Record<string, string> = {
  AT: 'Umsatzsteuerfrei aufgrund der Kleinunternehmerregelung.',
  CH: SWISS_EXEMPTION_NOTE,
  DE: 'Für diese Leistung gilt die Steuerbefreiung für Kleinunternehmer (§ 19 UStG).',
  GB: 'No VAT is charged, as this business is not registered for VAT.',
  LI: SWISS_EXEMPTION_NOTE,
};
const DEFAULT_EXEMPTION_NOTES = {
  vat: 'No VAT is charged under the small-business exemption.',
  sales_tax: 'No sales tax is charged.',
};

const CURRENCIES_BY_COUNTRY = new Map(
  Object.entries(COUNTRIES_BY_CURRENCY).flatMap(([currency, codes]) =>
    codes.split(' ').map((code) => [code, currency] as const),
  ),
);

/** ISO 3166-1 alpha-2 codes. */
export const COUNTRY_CODES = Object.keys(getAlpha2Codes());

export function getCountry(code: string): Country {
  const [standardVatRateE3 = null, ...reducedVatRatesE3] = (
    VAT_PERCENTS_BY_COUNTRY[code] ?? []
  ).map((percent) => Math.round(percent * 10 ** PERCENT_SCALE));
  const taxName = SALES_TAX_COUNTRIES.has(code) ? 'sales_tax' : 'vat';
  const hasDecimalComma = DECIMAL_COMMA_COUNTRIES.has(code);
  return {
    code,
    currency: CURRENCIES_BY_COUNTRY.get(code) ?? 'USD',
    standardVatRateE3,
    reducedVatRatesE3,
    paperSize: LETTER_PAPER_COUNTRIES.has(code) ? 'letter' : 'a4',
    language: GERMAN_LANGUAGE_COUNTRIES.has(code) ? 'de' : 'en',
    taxName,
    isPurchaseTaxReclaimable: taxName === 'vat',
    distanceUnit: MILE_COUNTRIES.has(code) ? 'mi' : 'km',
    taxYearStart: TAX_YEAR_STARTS[code] ?? '01-01',
    isEuMember: EU_MEMBERS.has(code),
    printsTaxId: !CONFIDENTIAL_TAX_ID_COUNTRIES.has(code),
    exemptionNote: EXEMPTION_NOTES[code] ?? DEFAULT_EXEMPTION_NOTES[taxName],
    decimalMark: hasDecimalComma ? ',' : '.',
    csvSeparator: hasDecimalComma || POINT_AND_SEMICOLON_COUNTRIES.has(code) ? ';' : ',',
  };
}

export function getCountryName(code: string, language: Language = 'en'): string {
  const select = language === 'en' && SHORT_NAME_COUNTRIES.has(code) ? 'alias' : 'official';
  return getName(code, language, { select }) ?? code;
}

/** Returns every English and German name of the country, for searching. */
export function listCountryAliases(code: string): string[] {
  return ['en', 'de'].flatMap((language) => getName(code, language, { select: 'all' }) ?? []);
}

/** Returns the English name of the tax on sales, for the start or the middle of a sentence. */
export function getTaxLabel(code: string, position: 'start' | 'middle' = 'start'): string {
  if (!SALES_TAX_COUNTRIES.has(code)) return 'VAT';
  return position === 'start' ? 'Sales tax' : 'sales tax';
}
