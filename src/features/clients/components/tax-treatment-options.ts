import { TAX_TREATMENT_LABELS } from '@/domain/documents/tax-treatment';
import { taxTreatmentSchema, type TaxTreatment } from '@/domain/records/fields';

import type { Option } from '@/components/option';

const DESCRIPTIONS: Record<TaxTreatment, string> = {
  standard: 'Charges each line’s rate.',
  exempt: 'Charges no tax and prints your exemption note.',
  reverse_charge: 'The client accounts for the tax. Needs both VAT IDs.',
  outside_scope: 'The sale is not taxed in your country.',
};

export const TAX_TREATMENT_OPTIONS: Option<TaxTreatment>[] = taxTreatmentSchema.options.map(
  (value) => ({
    value,
    label: TAX_TREATMENT_LABELS[value],
    description: DESCRIPTIONS[value],
  }),
);
