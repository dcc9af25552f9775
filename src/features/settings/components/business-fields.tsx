import { useFormContext, useWatch } from 'react-hook-form';

import { Columns } from '@/components/columns';
import { TextField } from '@/components/form/text-field';
import { getCountry } from '@/domain/countries';

import type { BankFormValues } from '../validation/bank-form';
import type { BusinessFormValues } from '../validation/business-form';
import type { ReactNode } from 'react';

// Fields that onboarding and Settings share. They read the form from a FormProvider.

export function BusinessNameField(): ReactNode {
  const { control } = useFormContext<BusinessFormValues>();
  return (
    <TextField
      control={control}
      name="name"
      label="Business name"
      kind="name"
      autoComplete="organization"
    />
  );
}

export function TaxIdFields(): ReactNode {
  const { control } = useFormContext<BusinessFormValues>();
  const [country, vatId, printsTaxId] = useWatch({
    control,
    name: ['address.country', 'vatId', 'printsTaxId'],
  });
  const hasVatId = getCountry(country).taxName === 'vat' || vatId !== '';
  return (
    <Columns minWidth={160}>
      <TextField
        control={control}
        name="taxId"
        label="Tax ID"
        kind="code"
        hint={printsTaxId ? undefined : 'Not printed on documents.'}
      />
      {hasVatId && <TextField control={control} name="vatId" label="VAT ID" kind="code" />}
    </Columns>
  );
}

export function IbanField(): ReactNode {
  const { control } = useFormContext<BankFormValues>();
  return (
    <TextField
      control={control}
      name="iban"
      label="IBAN"
      kind="code"
      hint="Invoices in euros also get a QR code that banking apps can scan."
    />
  );
}

export function PaymentDetailsField(): ReactNode {
  const { control } = useFormContext<BankFormValues>();
  return (
    <TextField
      multiline
      control={control}
      name="paymentDetails"
      label="Payment details"
      hint="An account number with its sort code or routing number, or any other way to pay you."
    />
  );
}
