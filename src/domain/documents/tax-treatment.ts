import { getCountry, getTaxLabel } from '../countries';

import type { Language, TaxTreatment } from '../records/fields';
import type { Profile } from '../records/profile';

export const TAX_TREATMENT_LABELS: Record<TaxTreatment, string> = {
  standard: 'Standard',
  exempt: 'Small-business exempt',
  reverse_charge: 'Reverse charge',
  outside_scope: 'Outside scope',
};

/** German law prescribes this wording on a reverse-charge invoice. */
const GERMAN_REVERSE_CHARGE_TERM = 'Steuerschuldnerschaft des Leistungsempfängers';

/** Exempt mode overrides whichever treatment was requested. */
export function resolveTaxTreatment(
  taxMode: Profile['taxMode'],
  requestedTreatment: TaxTreatment | null,
): TaxTreatment {
  return taxMode === 'exempt' ? 'exempt' : (requestedTreatment ?? 'standard');
}

/** Returns the note that a document prints for `treatment`; empty for the standard one. */
export function getTaxNote(
  treatment: TaxTreatment,
  language: Language,
  profile: Pick<Profile, 'address' | 'exemptionNote'>,
): string {
  const { country } = profile.address;
  switch (treatment) {
    case 'standard':
      return '';
    case 'exempt':
      return profile.exemptionNote.trim() || getCountry(country).exemptionNote;
    case 'reverse_charge': {
      if (language === 'de') return `${GERMAN_REVERSE_CHARGE_TERM} (Reverse Charge).`;
      const germanTerm = country === 'DE' ? ` (${GERMAN_REVERSE_CHARGE_TERM})` : '';
      return `Reverse charge: the recipient is liable for the VAT${germanTerm}.`;
    }
    case 'outside_scope':
      return language === 'de'
        ? 'Diese Leistung ist im Inland nicht steuerbar.'
        : `This supply is outside the scope of ${getTaxLabel(country, 'middle')}.`;
  }
}
