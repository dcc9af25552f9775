import { useFormContext } from 'react-hook-form';

import { AppMark } from '@/components/app-mark';
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS } from '@/components/form/region-options';
import { SelectField } from '@/components/form/select-field';
import { OnboardingSignIn } from '@/features/account/components/onboarding-sign-in';

import { StepHeading } from './step-screen';

import type { Jurisdiction } from '@/domain/tax/tax-settings';
import type { ReactNode } from 'react';

export function RegionStep({
  onCountryChange,
}: {
  onCountryChange(country: string): void;
}): ReactNode {
  const { control } = useFormContext<Jurisdiction>();
  return (
    <>
      <AppMark />
      <StepHeading
        title="Welcome to Billwren"
        message="Send invoices, keep your books and know what to set aside for tax. It works offline, with no account."
      />
      <SelectField
        control={control}
        name="country"
        label="Country"
        hint="Where your business pays tax."
        options={COUNTRY_OPTIONS}
        onChange={onCountryChange}
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        hint="For your books. You can still invoice in any other."
        options={CURRENCY_OPTIONS}
      />
      <OnboardingSignIn />
    </>
  );
}
