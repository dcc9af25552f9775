import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { AddressFields } from '@/components/form/address-fields';
import { TextField } from '@/components/form/text-field';
import {
  BusinessNameField,
  IbanField,
  PaymentDetailsField,
  TaxIdFields,
} from '@/features/settings/components/business-fields';
import { usesIbanDomestically } from '@/features/settings/validation/bank-form';

import { StepHeading } from './step-screen';

import type { BusinessStepValues } from '../validation/onboarding-forms';

export function BusinessStep(): ReactNode {
  const { control, getValues } = useFormContext<BusinessStepValues>();
  // Text typed before a change of country stays visible, as it will be saved.
  const [{ address, iban, paymentDetails }] = useState(() => getValues());
  const usesIban = usesIbanDomestically(address.country);

  return (
    <>
      <StepHeading
        title="Your business"
        message="This goes on your invoices. Only the name is needed now; the rest can wait for Settings."
      />
      <BusinessNameField />
      <AddressFields control={control} hasCountry={false} />
      <TaxIdFields />
      <TextField control={control} name="email" label="E-mail" kind="email" autoComplete="email" />
      {(usesIban || iban !== '') && <IbanField />}
      {(!usesIban || paymentDetails !== '') && <PaymentDetailsField />}
    </>
  );
}
