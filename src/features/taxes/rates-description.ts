import { findTaxPreset } from '@/domain/tax/tax-settings';
import { formatTaxYear } from '@/domain/tax/tax-years';

import { getJurisdiction } from './repositories/tax-settings';

import type { Profile } from '@/domain/records/profile';
import type { TaxSettings } from '@/domain/records/tax-settings';

export function usesRatesOfOtherYear({ id, rates }: TaxSettings): boolean {
  return rates.year !== Number(id);
}

/** Returns where a year's rates come from, in a few words. */
export function getRatesSource(settings: TaxSettings, profile: Profile): string {
  const { year } = settings.rates;
  const yearLabel = formatTaxYear(year, profile.taxYearStart);
  if (year < Number(settings.id)) return `Rates carried forward from ${yearLabel}`;
  if (year > Number(settings.id)) return `Rates taken from ${yearLabel}`;

  const preset = findTaxPreset(getJurisdiction(profile));
  if (preset === null || settings.hasEditedRates) return `Your own rates for ${yearLabel}`;
  const source = `${preset.name} preset for ${yearLabel}`;
  return preset.provisionalYears.includes(year) ? `${source}, provisional` : source;
}

export function getRatesCaveat(profile: Profile): string {
  const preset = findTaxPreset(getJurisdiction(profile));
  return preset === null
    ? 'There is no preset for your country and currency, so check these rates with your accountant.'
    : `The preset leaves out ${preset.omissions}.`;
}
