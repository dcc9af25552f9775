import { FormSheet } from '@/components/form/form-sheet';
import { MoneyField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { Text } from '@/components/text';
import { formatMoneyField } from '@/domain/validation/number-fields';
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
  const { store } = useRuntime();
  const { formatDate } = useFormatter();
  const format = useFieldFormat();
  const form = useZodForm(createOpeningProfitSchema(format), {
    openingProfitMinor: formatMoneyField(year.input.settings.openingProfitMinor, format),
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
    </FormSheet>
  );
}
