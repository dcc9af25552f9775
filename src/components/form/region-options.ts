import { COUNTRY_CODES, getCountryName, listCountryAliases } from '@/domain/countries';
import { CURRENCY_NAMES } from '@/domain/currency-names';
import { normaliseSearchText } from '@/domain/search';

import type { Option } from '../option';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF'];

export const COUNTRY_OPTIONS: Option[] = COUNTRY_CODES.map((code) => ({
  value: code,
  label: getCountryName(code),
  keywords: [code, ...listCountryAliases(code)].join(' '),
  sortKey: normaliseSearchText(getCountryName(code)),
})).sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

export const CURRENCY_OPTIONS: Option[] = [
  ...new Set([...COMMON_CURRENCIES, ...Object.keys(CURRENCY_NAMES)]),
].map((code) => ({ value: code, label: `${code} · ${CURRENCY_NAMES[code]}` }));

export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'German' },
] as const;
