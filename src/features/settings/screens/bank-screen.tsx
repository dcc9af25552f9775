import { friendlyFormatIBAN } from 'ibantools';

import { TextField } from '@/components/form/text-field';
import { useZodForm } from '@/components/form/use-zod-form';
import { SectionHeading } from '@/components/section';
import { Text } from '@/components/text';
import { useProfile } from '@/providers/profile-context';

import { IbanField, PaymentDetailsField } from '../components/business-fields';
import { SettingsForm } from '../components/settings-form';
import { updateProfile } from '../repositories/profile';
import { bankFormSchema, usesIbanDomestically } from '../validation/bank-form';

import type { ReactNode } from 'react';

export function BankScreen(): ReactNode {
  const { name, address, accountHolder, iban, bic, paymentDetails } = useProfile();
  const form = useZodForm(bankFormSchema, {
    accountHolder,
    iban: friendlyFormatIBAN(iban) ?? '',
    bic,
    paymentDetails,
  });
  const usesIban = usesIbanDomestically(address.country);
  const ibanFields = (
    <>
      <IbanField />
      <TextField
        control={form.control}
        name="bic"
        label="BIC"
        kind="code"
        hint="Clients abroad may need it."
      />
    </>
  );

  return (
    <SettingsForm title="Bank details" form={form} command={updateProfile}>
      <Text color="muted">New invoices and reminders tell your clients to pay here.</Text>
      {usesIban ? ibanFields : <PaymentDetailsField />}
      <TextField
        control={form.control}
        name="accountHolder"
        label="Account holder"
        kind="name"
        placeholder={name}
        hint="As your bank has it. A client’s bank warns them if the name does not match."
      />
      <SectionHeading title={usesIban ? 'Other ways to pay' : 'For clients abroad'} />
      {usesIban ? <PaymentDetailsField /> : ibanFields}
    </SettingsForm>
  );
}
