import type { IconName } from '@/components/icon';
import type { ExpenseCategory } from '@/domain/records/expense';

export const EXPENSE_CATEGORIES: Record<ExpenseCategory, { label: string; icon: IconName }> = {
  material: { label: 'Material', icon: 'hammer-outline' },
  travel: { label: 'Travel', icon: 'train-outline' },
  office: { label: 'Office', icon: 'briefcase-outline' },
  software: { label: 'Software', icon: 'laptop-outline' },
  other: { label: 'Other', icon: 'pricetag-outline' },
};
