import { useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/text';
import { getTaxLabel } from '@/domain/countries';
import { formatPercentField } from '@/domain/validation/number-fields';
import { useProfile } from '@/providers/profile-context';
import { useDecimalMark } from '@/providers/use-formatter';

import { SettingsForm } from '../components/settings-form';
import { ExemptionNoteField, TaxModeFields } from '../components/tax-mode-fields';
import { updateProfile } from '../repositories/profile';
import { createTaxModeFormSchema } from '../validation/tax-mode-form';

import type { ReactNode } from 'react';

export function TaxModeScreen(): ReactNode {
  const { address, taxMode, defaultVatRateE3, exemptionNote } = useProfile();
  const decimalMark = useDecimalMark();
  const form = useZodForm(createTaxModeFormSchema(decimalMark, defaultVatRateE3), {
    taxMode,
    defaultVatRateE3: formatPercentField(defaultVatRateE3, { decimalMark }),
    exemptionNote,
  });

  return (
    <SettingsForm
      title={`${getTaxLabel(address.country)} on invoices`}
      form={form}
      command={updateProfile}
    >
      <TaxModeFields country={address.country} />
      <ExemptionNoteField />
      <Text variant="small" color="muted">
        Finalised documents and saved expenses stay as they are. Catalog items keep their own rates.
      </Text>
    </SettingsForm>
  );
}
