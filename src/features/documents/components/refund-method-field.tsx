import { Field } from '@/components/form/field';
import { PAYMENT_METHOD_OPTIONS } from '@/components/form/payment-method-options';
import { SegmentedControl } from '@/components/segmented-control';

import type { PaymentMethod } from '@/domain/records/fields';
import type { ReactNode } from 'react';

interface RefundMethodFieldProps {
  amountText: string;
  value: PaymentMethod;
  onChange(method: PaymentMethod): void;
}

export function RefundMethodField({
  amountText,
  ...choiceProps
}: RefundMethodFieldProps): ReactNode {
  const label = `Refund ${amountText} by`;
  return (
    <Field label={label} hint="This records the refund today. You pay the money back yourself.">
      <SegmentedControl label={label} options={PAYMENT_METHOD_OPTIONS} {...choiceProps} />
    </Field>
  );
}
