import { useLocales } from 'expo-localization';
import { useWatch } from 'react-hook-form';

import { useZodForm, type ZodForm } from '@/components/form/use-zod-form';
import { getCountry } from '@/domain/countries';
import { DEFAULT_NUMBER_PATTERN } from '@/domain/documents/numbering';
import { SUGGESTED_FLAT_RATE_E3, type Jurisdiction } from '@/domain/tax/tax-settings';
import { formatPercentField } from '@/domain/validation/number-fields';
import { useDecimalMark } from '@/providers/use-formatter';

import {
  businessStepSchema,
  createTaxStepSchema,
  regionStepSchema,
  suggestRegion,
  suggestTaxMode,
  type BusinessStepValues,
  type TaxStepAnswers,
  type TaxStepValues,
} from '../validation/onboarding-forms';

import type { Seller } from '@/domain/records/profile';

interface OnboardingForms {
  regionForm: ZodForm<Jurisdiction, Jurisdiction>;
  businessForm: ZodForm<BusinessStepValues, Seller>;
  taxForm: ZodForm<TaxStepValues, TaxStepAnswers>;
  region: Jurisdiction;
  /** Replaces the values that depend on the country, and keeps all others. */
  applyCountry(country: string): void;
}

/** Holds one form per step, so that going back keeps what was typed. */
export function useOnboardingForms(): OnboardingForms {
  const [{ regionCode }] = useLocales();
  const decimalMark = useDecimalMark();
  const regionForm = useZodForm(regionStepSchema, suggestRegion(regionCode));
  const [country, currency] = useWatch({
    control: regionForm.control,
    name: ['country', 'currency'],
  });
  const region = { country, currency };

  const businessForm = useZodForm(businessStepSchema, {
    name: '',
    address: { street: '', postcode: '', city: '', country },
    email: '',
    phone: '',
    taxId: '',
    vatId: '',
    printsTaxId: getCountry(country).printsTaxId,
    accountHolder: '',
    iban: '',
    bic: '',
    paymentDetails: '',
  });
  const taxForm = useZodForm(createTaxStepSchema(region, decimalMark), {
    ...suggestTaxMode(country, decimalMark),
    vatBasis: 'paid',
    legalForm: 'sole',
    flatRateE3: formatPercentField(SUGGESTED_FLAT_RATE_E3, { decimalMark }),
    numberPattern: DEFAULT_NUMBER_PATTERN,
    lastSequence: '',
  });

  function applyCountry(code: string): void {
    const { defaultVatRateE3, exemptionNote } = suggestTaxMode(code, decimalMark);
    regionForm.setValue('currency', getCountry(code).currency, { shouldValidate: true });
    businessForm.setValue('address.country', code);
    businessForm.setValue('printsTaxId', getCountry(code).printsTaxId);
    taxForm.setValue('defaultVatRateE3', defaultVatRateE3);
    taxForm.setValue('exemptionNote', exemptionNote);
    taxForm.clearErrors();
  }

  return { regionForm, businessForm, taxForm, region, applyCountry };
}
