import { getCountry } from '../countries';
import { GERMANY_PRESET } from './presets/germany';
import { NEUTRAL_RATES, type TaxPreset } from './presets/tax-preset';
import { UNITED_KINGDOM_PRESET } from './presets/united-kingdom';
import { UNITED_STATES_PRESET } from './presets/united-states';
import {
  taxRatesSchema,
  type LegalForm,
  type TaxRates,
  type TaxSettings,
} from '../records/tax-settings';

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
    openingProfitMinor: null,
    openingVatMinor: 0,
    isSettled: false,
  };
}

/** Compares every value but `year`. */
export function areRatesEqual(first: TaxRates, second: TaxRates): boolean {
  // Parsing puts the keys in one order.
  const serialiseRates = (rates: TaxRates): string =>
    JSON.stringify(taxRatesSchema.parse({ ...rates, year: 0 }));
  return serialiseRates(first) === serialiseRates(second);
}

/**
 * Carries edited rates into a later year. Filling in what the preset lacks (the local tax rate, or
 * a home-office rate) is no edit, so the later year still takes its preset.
 */
function carryRatesForward(rates: TaxRates, preset: TaxPreset, year: number): TaxRates {
  const { localTax, homeOfficeDailyRateMinor, homeOfficeCapMinor } = rates;
  const originalRates = getPresetRates(preset, rates.year);
  const addedRates =
    originalRates.homeOfficeDailyRateMinor === 0
      ? { localTax, homeOfficeDailyRateMinor, homeOfficeCapMinor }
      : { localTax };
  const followsPreset = areRatesEqual(rates, { ...originalRates, ...addedRates });
  return followsPreset ? { ...getPresetRates(preset, year), ...addedRates } : rates;
}

/** Returns the rates that `year` takes from `source`, or null when it takes the defaults. */
function inheritRates(
  source: TaxSettings,
  year: number,
  jurisdiction: Jurisdiction,
): TaxRates | null {
  const { currency } = jurisdiction;
  const hasThresholds = source.rates.incomeBrackets.length > 1;
  if (hasThresholds && source.rates.currency !== currency) return null;

  const rates = { ...source.rates, currency };
  const preset = findTaxPreset(jurisdiction);
  if (preset === null) return rates;
  if (!source.hasEditedRates || year < Number(source.id)) return null;
  return year === Number(source.id) ? rates : carryRatesForward(rates, preset, year);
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

  const inheritedRates = inheritRates(source, year, jurisdiction);
  return {
    ...(source.id === defaults.id ? source : defaults),
    rates: inheritedRates ?? defaults.rates,
    hasEditedRates: inheritedRates !== null && source.hasEditedRates,
  };
}

/** Returns `settings` with changed rates. Rates that equal the preset count as unedited. */
export function applyRateChanges(
  settings: TaxSettings,
  changes: Partial<TaxRates>,
  jurisdiction: Jurisdiction,
): TaxSettings {
  const year = Number(settings.id);
  const rates = { ...settings.rates, ...changes, year };
  const preset = findTaxPreset(jurisdiction);
  const hasEditedRates = preset === null || !areRatesEqual(rates, getPresetRates(preset, year));
  return { ...settings, rates, hasEditedRates };
}
