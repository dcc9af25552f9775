import { STATUS_PILLS } from './labels';

import type { StatusFilter } from '../repositories/document-list';
import type { IconName } from '@/components/icon';
import type { DocumentListType } from '@/storage/schema/document-summaries';

export interface ListTab {
  value: DocumentListType;
  label: string;
  icon: IconName;
  statusFilters: StatusFilter[];
  emptyMessage: string;
}

export const INVOICES_TAB: ListTab = {
  value: 'invoice',
  label: 'Invoices',
  icon: 'document-text-outline',
  statusFilters: [
    'unpaid',
    'overdue',
    'draft',
    'paid',
    'partially_paid',
    'written_off',
    'cancelled',
  ],
  emptyMessage: 'Write one, send it as a PDF and see here when it is due.',
};

export const LIST_TABS: ListTab[] = [
  INVOICES_TAB,
  {
    value: 'estimate',
    label: 'Estimates',
    icon: 'calculator-outline',
    statusFilters: ['draft', 'finalised', 'sent', 'accepted', 'rejected', 'converted'],
    emptyMessage: 'Quote a job first, then turn the estimate into an invoice with one tap.',
  },
  {
    value: 'delivery_note',
    label: 'Delivery notes',
    icon: 'cube-outline',
    statusFilters: ['draft', 'finalised', 'sent'],
    emptyMessage: 'A delivery note lists quantities without prices, with a line to sign.',
  },
  {
    value: 'reminder',
    label: 'Reminders',
    icon: 'notifications-outline',
    statusFilters: ['finalised', 'sent'],
    emptyMessage: 'When an invoice is overdue, open it and choose Create reminder.',
  },
];

export function getStatusFilterLabel(filter: StatusFilter): string {
  return filter === 'unpaid' ? 'Unpaid' : STATUS_PILLS[filter].label;
}
