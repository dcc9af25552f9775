import { paymentMethodSchema, type PaymentMethod } from '@/domain/records/fields';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  bank: 'Bank',
  cash: 'Cash',
  card: 'Card',
};

export const PAYMENT_METHOD_OPTIONS = paymentMethodSchema.options.map((value) => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));
