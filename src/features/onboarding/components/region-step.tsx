import { useFormContext } from 'react-hook-form';

import { AppMark } from '@/components/app-mark';
import { HStack } from '@/components/flex';
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS } from '@/components/form/region-options';
import { SelectField } from '@/components/form/select-field';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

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
        message="Send invoices, keep your books and always know how much to set aside for tax."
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
      <HStack gap="sm" style={{ marginTop: 'auto' }}>
        <Icon name="lock-closed-outline" color="muted" />
        <Text variant="small" color="muted" style={{ flex: 1 }}>
          Your books are encrypted on this phone and work offline. No account is needed.
        </Text>
      </HStack>
    </>
  );
}
