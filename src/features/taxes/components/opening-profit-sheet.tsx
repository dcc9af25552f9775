import { FormSheet } from '@/components/form/form-sheet';
import { MoneyField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/text';
import { getTaxLabel } from '@/domain/countries';
import { formatMoneyField } from '@/domain/validation/number-fields';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { updateTaxSettings } from '../repositories/tax-settings';
import { createOpeningProfitSchema } from '../validation/opening-profit-form';

import type { YearReserve } from '../repositories/reserve';
import type { ReactNode } from 'react';

interface OpeningProfitSheetProps {
  year: YearReserve;
  onClose(): void;
}

export function OpeningProfitSheet({ year, onClose }: OpeningProfitSheetProps): ReactNode {
  const { openingProfitMinor, openingVatMinor } = year.input.settings;
  const { store } = useRuntime();
  const { address, taxMode } = useProfile();
  const { formatDate } = useFormatter();
  const format = useFieldFormat();
  const form = useZodForm(createOpeningProfitSchema(format), {
    openingProfitMinor: formatMoneyField(openingProfitMinor, format),
    openingVatMinor: formatMoneyField(openingVatMinor, format),
  });
  return (
    <FormSheet
      title="Opening profit"
      form={form}
      onSave={(changes) => store.write((tx) => updateTaxSettings(tx, year.taxYear, changes))}
      onClose={onClose}
    >
      <Text color="muted">
        What you earned after costs between {formatDate(year.range.startDate)} and your first record
        in Billwren. It counts towards your tax reserve, but not your profit and loss.
      </Text>
      <MoneyField
        control={form.control}
        name="openingProfitMinor"
        label="Profit before Billwren"
        hint="A rough figure will do. Enter 0 if there was none, or a minus for a loss."
        kind="signed"
      />
      {(taxMode === 'regular' || openingVatMinor !== 0) && (
        <MoneyField
          selectTextOnFocus
          control={form.control}
          name="openingVatMinor"
          label={`${getTaxLabel(address.country)} owed when you switched`}
          hint="What you had collected but not yet paid over. Later, record each tax payment in full."
          kind="signed"
        />
      )}
    </FormSheet>
  );
}
