import { SegmentedField } from '@/components/form/choice-fields';
import { LANGUAGE_OPTIONS } from '@/components/form/region-options';
import { TextField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/text';
import { formatIntegerField } from '@/domain/validation/number-fields';
import { useProfile } from '@/providers/profile-context';

import { SettingsForm } from '../components/settings-form';
import { updateProfile } from '../repositories/profile';
import { createDefaultsFormSchema } from '../validation/defaults-form';

import type { ReactNode } from 'react';

export function DefaultsScreen(): ReactNode {
  const { paymentTermDays, language } = useProfile();
  const form = useZodForm(createDefaultsFormSchema(useFieldFormat()), {
    paymentTermDays: formatIntegerField(paymentTermDays),
    language,
  });

  return (
    <SettingsForm title="Terms and language" form={form} command={updateProfile}>
      <TextField
        control={form.control}
        name="paymentTermDays"
        label="Payment term"
        kind="integer"
        suffix="days"
        hint="Counted from the issue date. 0 means due at once."
      />
      <SegmentedField
        control={form.control}
        name="language"
        label="Document language"
        options={LANGUAGE_OPTIONS}
      />
      <Text variant="small" color="muted">
        New documents start with these, unless the client has their own.
      </Text>
    </SettingsForm>
  );
}
