import { useState, type ReactNode } from 'react';

import { useRuntime } from '@/providers/runtime-context';

import { BusinessStep } from '../components/business-step';
import { RegionStep } from '../components/region-step';
import { StepScreen, type StepNumber } from '../components/step-screen';
import { TaxStep } from '../components/tax-step';
import { useOnboardingForms } from '../hooks/use-onboarding-forms';
import { completeOnboarding } from '../repositories/complete-onboarding';
import { businessStepSchema, type TaxStepAnswers } from '../validation/onboarding-forms';

export function OnboardingScreen(): ReactNode {
  const { store } = useRuntime();
  const [stepNumber, setStepNumber] = useState<StepNumber>(1);
  const { regionForm, businessForm, taxForm, region, applyCountry } = useOnboardingForms();

  /** The root stack opens the dashboard as soon as the profile exists. */
  function saveAnswers(tax: TaxStepAnswers): Promise<void> {
    const business = businessStepSchema.parse(businessForm.getValues());
    return store.write((tx) =>
      completeOnboarding(tx, { currency: region.currency, business, tax }),
    );
  }

  switch (stepNumber) {
    case 1:
      return (
        <StepScreen key={1} stepNumber={1} form={regionForm} onSubmit={() => setStepNumber(2)}>
          <RegionStep onCountryChange={applyCountry} />
        </StepScreen>
      );
    case 2:
      return (
        <StepScreen
          key={2}
          stepNumber={2}
          form={businessForm}
          onSubmit={() => setStepNumber(3)}
          onBack={() => setStepNumber(1)}
        >
          <BusinessStep />
        </StepScreen>
      );
    case 3:
      return (
        <StepScreen
          key={3}
          stepNumber={3}
          form={taxForm}
          onSubmit={saveAnswers}
          onBack={() => setStepNumber(2)}
        >
          <TaxStep region={region} />
        </StepScreen>
      );
  }
}
