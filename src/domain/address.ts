import { getCountryName } from './countries';

import type { Address, Language } from './records/fields';

// Every other country writes the postcode before the city.
const POSTCODE_BELOW_CITY = new Set('GB GG IE IM JE MT RU UA ZA'.split(' '));
const POSTCODE_AFTER_CITY = new Set('AU CA ID IN JP KR NG NZ PK PR SG TH TW US VN'.split(' '));

export interface AddressOptions {
  language: Language;
  /** The country line is omitted when it equals this code. Null always includes it. */
  homeCountry: string | null;
}

export function isPostcodeAfterCity(country: string): boolean {
  return POSTCODE_BELOW_CITY.has(country) || POSTCODE_AFTER_CITY.has(country);
}

function formatCityLines({ postcode, city, country }: Address): string[] {
  if (POSTCODE_BELOW_CITY.has(country)) return [city, postcode];
  return [POSTCODE_AFTER_CITY.has(country) ? `${city} ${postcode}` : `${postcode} ${city}`];
}

/** Returns the non-empty lines of `address`, in the order that its country's post expects. */
export function formatAddressLines(address: Address, options: AddressOptions): string[] {
  const countryName =
    address.country === options.homeCountry
      ? ''
      : getCountryName(address.country, options.language);
  return [...address.street.split('\n'), ...formatCityLines(address), countryName]
    .map((line) => line.trim())
    .filter(Boolean);
}
