import { applyRateChanges, resolveTaxSettings, type Jurisdiction } from '@/domain/tax/tax-settings';
import { getProfile } from '@/storage/records';
import { taxSettings } from '@/storage/schema/taxes';

import type { Profile } from '@/domain/records/profile';
import type { TaxRates, TaxSettings } from '@/domain/records/tax-settings';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

/** The profile and every year's settings, loaded once for a report. */
export interface TaxContext {
  profile: Profile;
  getSettings(taxYear: number): TaxSettings;
}

export function getJurisdiction(profile: Profile): Jurisdiction {
  return { country: profile.address.country, currency: profile.currency };
}

export async function loadTaxContext(db: Database): Promise<TaxContext> {
  const [profile, storedSettings] = await Promise.all([
    getProfile(db),
    db.select().from(taxSettings).orderBy(taxSettings.id),
  ]);
  return {
    profile,
    getSettings: (taxYear) => resolveTaxSettings(taxYear, storedSettings, getJurisdiction(profile)),
  };
}

/** Returns the settings in force in `taxYear`, whether or not that year has a record. */
export async function getTaxSettings(db: Database, taxYear: number): Promise<TaxSettings> {
  return (await loadTaxContext(db)).getSettings(taxYear);
}

export async function updateTaxSettings(
  tx: Transaction,
  taxYear: number,
  changes: Partial<Omit<TaxSettings, 'id'>>,
): Promise<void> {
  await tx.saveRecord('taxSettings', { ...(await getTaxSettings(tx.db, taxYear)), ...changes });
}

export async function updateTaxRates(
  tx: Transaction,
  taxYear: number,
  changes: Partial<TaxRates>,
): Promise<void> {
  const { profile, getSettings } = await loadTaxContext(tx.db);
  const settings = applyRateChanges(getSettings(taxYear), changes, getJurisdiction(profile));
  await tx.saveRecord('taxSettings', settings);
}
