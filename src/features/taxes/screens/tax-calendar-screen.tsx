import { Columns } from '@/components/columns';
import { useConfirm } from '@/components/confirm-dialog';
import { RadioField, SegmentedField } from '@/components/form/choice-fields';
import { FormScreen } from '@/components/form/form-screen';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { Section } from '@/components/section';
import { showToast } from '@/components/toast';
import { getTaxLabel } from '@/domain/countries';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { findFirstLedgerDate } from '../repositories/ledger-totals';
import { saveTaxCalendar, type TaxCalendar } from '../repositories/tax-calendar';
import { createTaxCalendarSchema } from '../validation/tax-calendar-form';

import type { ReactNode } from 'react';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

const VAT_BASIS_OPTIONS = [
  { value: 'paid', label: 'When the client pays', description: 'Cash accounting' },
  {
    value: 'invoiced',
    label: 'When I invoice',
    description: 'Even if the invoice is still unpaid',
  },
];

const VAT_PERIOD_OPTIONS = [
  { value: 'month', label: 'Monthly' },
  { value: 'quarter', label: 'Quarterly' },
  { value: 'year', label: 'Yearly' },
];

export function TaxCalendarScreen(): ReactNode {
  const { store } = useRuntime();
  const { address, taxYearStart, vatBasis, vatPeriod } = useProfile();
  const { formatDate } = useFormatter();
  const confirm = useConfirm();
  const form = useZodForm(createTaxCalendarSchema(useFieldFormat()), {
    startMonth: taxYearStart.slice(0, 2),
    startDay: String(Number(taxYearStart.slice(3))),
    vatBasis,
    vatPeriod,
  });
  const { control } = form;
  const taxLabel = getTaxLabel(address.country);
  const monthOptions = MONTHS.map((month) => ({
    value: month,
    label: formatDate(`2000-${month}-01`, { month: 'long' }),
  }));

  async function confirmRestatement(calendar: TaxCalendar): Promise<boolean> {
    const changesReports = calendar.vatBasis !== vatBasis || calendar.taxYearStart !== taxYearStart;
    if (!changesReports || (await store.read(findFirstLedgerDate)) === null) return true;
    return confirm({
      title: 'Recalculate earlier periods?',
      message:
        'This change applies to all your records, so reports may no longer match returns that you have filed. You can change it back.',
      confirmLabel: 'Recalculate',
    });
  }

  async function saveCalendar(calendar: TaxCalendar): Promise<boolean> {
    if (!(await confirmRestatement(calendar))) return false;
    await store.write((tx) => saveTaxCalendar(tx, calendar));
    showToast('Tax settings saved');
    return true;
  }

  return (
    <FormScreen title="Tax year and returns" form={form} onSave={saveCalendar}>
      <Section
        title="Your tax year starts on"
        footnote="The dashboard, yearly caps, reports and exports count from this day."
      >
        <Columns>
          <TextField control={control} name="startDay" label="Day" kind="integer" />
          <SelectField control={control} name="startMonth" label="Month" options={monthOptions} />
        </Columns>
      </Section>
      <RadioField
        control={control}
        name="vatBasis"
        label={`${taxLabel} is due`}
        options={VAT_BASIS_OPTIONS}
      />
      <SegmentedField
        control={control}
        name="vatPeriod"
        label="I file returns"
        hint="Return periods always follow calendar months."
        options={VAT_PERIOD_OPTIONS}
      />
    </FormScreen>
  );
}
