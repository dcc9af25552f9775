import { getCountry } from '../countries';
import { GERMANY_PRESET } from './presets/germany';
import { NEUTRAL_RATES, type TaxPreset } from './presets/tax-preset';
import { UNITED_KINGDOM_PRESET } from './presets/united-kingdom';
import { UNITED_STATES_PRESET } from './presets/united-states';

import type { LegalForm, TaxRates, TaxSettings } from '../records/tax-settings';

export const SUGGESTED_FLAT_RATE_E3 = 25_000;

export const TAX_PRESETS = [GERMANY_PRESET, UNITED_KINGDOM_PRESET, UNITED_STATES_PRESET];

/** The business's country and home currency. */
export interface Jurisdiction {
  country: string;
  currency: string;
}

/** Returns null where the country has no preset, or its thresholds are in another currency. */
export function findTaxPreset({ country, currency }: Jurisdiction): TaxPreset | null {
  return (
    TAX_PRESETS.find((preset) => preset.country === country && preset.currency === currency) ?? null
  );
}

/** Returns the rates of `year`, else of the latest earlier year, else of the preset's first. */
export function getPresetRates(preset: TaxPreset, year: number): TaxRates {
  return preset.ratesByYear.findLast((rates) => rates.year <= year) ?? preset.ratesByYear[0];
}

export interface NewTaxSettings extends Jurisdiction {
  year: number;
  legalForm: LegalForm;
  /** The income and corporate rate where no preset applies. */
  flatRateE3?: number;
}

function createFlatRates(options: NewTaxSettings): TaxRates {
  const { year, country, currency, flatRateE3 = SUGGESTED_FLAT_RATE_E3 } = options;
  return {
    ...NEUTRAL_RATES,
    year,
    currency,
    incomeBrackets: [{ upToMinor: null, rateE3: flatRateE3, rateToE3: null }],
    corporateRateE3: flatRateE3,
    distanceUnit: getCountry(country).distanceUnit,
  };
}

/** Returns a year's settings from the preset, or with a flat rate where none applies. */
export function createTaxSettings(options: NewTaxSettings): TaxSettings {
  const preset = findTaxPreset(options);
  return {
    id: String(options.year),
    legalForm: options.legalForm,
    rates: preset ? getPresetRates(preset, options.year) : createFlatRates(options),
    hasEditedRates: false,
    openingProfitMinor: 0,
    isSettled: false,
  };
}

/** Returns whether `year` uses the rates of `source` rather than the jurisdiction's defaults. */
function keepsStoredRates(source: TaxSettings, year: number, jurisdiction: Jurisdiction): boolean {
  const hasThresholds = source.rates.incomeBrackets.length > 1;
  if (hasThresholds && source.rates.currency !== jurisdiction.currency) return false;
  if (findTaxPreset(jurisdiction) === null) return true;
  return source.hasEditedRates && Number(source.id) <= year;
}

/**
 * Returns the settings in force in `year`. A year without a record inherits from the latest
 * earlier one, else from the first. Unedited rates always follow the preset.
 *
 * @param storedSettings Every stored record, in ascending order of year.
 */
export function resolveTaxSettings(
  year: number,
  storedSettings: readonly TaxSettings[],
  jurisdiction: Jurisdiction,
): TaxSettings {
  const source = storedSettings.findLast(({ id }) => Number(id) <= year) ?? storedSettings[0];
  const legalForm = source?.legalForm ?? 'sole';
  const defaults = createTaxSettings({ ...jurisdiction, year, legalForm });
  if (source === undefined) return defaults;

  const { rates, hasEditedRates } = keepsStoredRates(source, year, jurisdiction)
    ? source
    : defaults;
  return {
    ...(source.id === defaults.id ? source : defaults),
    rates: { ...rates, currency: jurisdiction.currency },
    hasEditedRates,
  };
}
