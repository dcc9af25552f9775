import { getCountry } from '@/domain/countries';
import { getTaxYear } from '@/domain/dates';
import { PROFILE_ID, type Profile, type Seller } from '@/domain/records/profile';
import { createTaxSettings } from '@/domain/tax/tax-settings';
import { saveNumbering } from '@/features/documents/repositories/numbering';
import { findRecord } from '@/storage/records';
import { lightColors } from '@/theme/colors';

import type { TaxStepAnswers } from '../validation/onboarding-forms';
import type { Transaction } from '@/storage/transaction';

const DEFAULT_PAYMENT_TERM_DAYS = 14;

export interface OnboardingAnswers {
  currency: string;
  business: Seller;
  tax: TaxStepAnswers;
}

function buildProfile({ currency, business, tax }: OnboardingAnswers): Profile {
  const { language, taxYearStart, paperSize } = getCountry(business.address.country);
  return {
    ...business,
    id: PROFILE_ID,
    currency,
    language,
    taxMode: tax.taxMode,
    defaultVatRateE3: tax.defaultVatRateE3,
    exemptionNote: tax.exemptionNote,
    vatBasis: tax.vatBasis,
    vatPeriod: 'quarter',
    taxYearStart,
    paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
    numberPattern: tax.numberPattern,
    numberStarts: [],
    documentStyle: {
      template: 'letterhead',
      accentColor: lightColors.accent,
      paperSize,
      logoFileId: null,
    },
  };
}

/** Saves the profile and this tax year's settings, unless a sync has already restored a profile. */
export async function completeOnboarding(
  tx: Transaction,
  answers: OnboardingAnswers,
): Promise<void> {
  if (await findRecord(tx.db, 'profile', PROFILE_ID)) return;
  const { legalForm, flatRateE3, lastSequence } = answers.tax;
  const profile = buildProfile(answers);
  const taxSettings = createTaxSettings({
    country: profile.address.country,
    currency: profile.currency,
    year: getTaxYear(tx.today, profile.taxYearStart),
    legalForm,
    flatRateE3,
  });
  await tx.saveRecord('profile', profile);
  await tx.saveRecord('taxSettings', taxSettings);
  await saveNumbering(tx, { lastSequence });
}
