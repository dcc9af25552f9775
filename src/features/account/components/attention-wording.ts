import { formatCount } from '@/domain/plural';

import type { AttentionItem } from '../repositories/attention-items';
import type { DuplicateGroup } from '../repositories/duplicate-documents';
import type { Formatter } from '@/domain/formatter';
import type { EntityName } from '@/protocol/entities';

export interface AttentionWording {
  title: string;
  message: string;
  /** The screen on which the item is corrected. */
  link?: { label: string; path: string };
}

const ENTITY_SCREENS: Record<EntityName, { subject: string; getPath(id: string): string }> = {
  profile: { subject: 'Your business profile', getPath: () => '/settings' },
  taxSettings: { subject: 'A tax year', getPath: (id) => `/edit-tax-rates?year=${id}` },
  client: { subject: 'A client', getPath: (id) => `/clients/${id}` },
  catalogItem: { subject: 'A catalog item', getPath: (id) => `/edit-catalog-item?itemId=${id}` },
  document: { subject: 'A document', getPath: (id) => `/documents/${id}` },
  dispatch: { subject: 'A “sent” mark', getPath: (id) => `/documents/${id}` },
  estimateDecision: { subject: 'An estimate’s answer', getPath: (id) => `/documents/${id}` },
  documentPdf: { subject: 'A document’s PDF', getPath: (id) => `/documents/${id}` },
  payment: { subject: 'A payment', getPath: () => '/documents' },
  expense: { subject: 'An expense', getPath: (id) => `/edit-expense?expenseId=${id}` },
  cashEntry: { subject: 'A cash entry', getPath: (id) => `/edit-cash-entry?entryId=${id}` },
  trip: { subject: 'A trip', getPath: (id) => `/edit-trip?tripId=${id}` },
  homeOfficeDay: { subject: 'A home-office day', getPath: () => '/home-office' },
  taxPayment: { subject: 'A tax payment', getPath: () => '/taxes' },
};

function describeDuplicates({ kind, summaries }: DuplicateGroup): AttentionWording {
  const areInvoices = summaries.every(({ type }) => type === 'invoice');
  const otherAdvice = 'Your totals are not affected. Tell the client which one applies.';
  if (kind === 'same_number') {
    return {
      title: `${summaries[0]?.number} was used more than once`,
      message: areInvoices
        ? 'Open one of the invoices and choose Cancel and reissue to give it a new number.'
        : otherAdvice,
    };
  }
  return {
    title: kind === 'same_draft' ? 'One draft was finalised twice' : 'One job was invoiced twice',
    message: areInvoices
      ? 'It happened on different phones. Open the invoice that you don’t need and cancel it.'
      : otherAdvice,
  };
}

export function describeAttentionItem(item: AttentionItem, formatter: Formatter): AttentionWording {
  switch (item.kind) {
    case 'overpaid': {
      const { id, number, overpaidMinor, currency } = item.invoice;
      return {
        title: `${number} is overpaid by ${formatter.formatMoney(overpaidMinor, currency)}`,
        message:
          'If a payment was recorded twice, void one. If the client paid too much, refund it.',
        link: { label: 'Open the invoice', path: `/documents/${id}` },
      };
    }
    case 'same_payment': {
      const { id, number, currency } = item.invoice;
      const { amountMinor, date } = item.payment;
      return {
        title: `A payment for ${number} may be counted twice`,
        message: `Two phones each recorded ${formatter.formatMoney(amountMinor, currency)} on ${formatter.formatDate(date)}. If the client paid it once, void one.`,
        link: { label: 'Open the invoice', path: `/documents/${id}` },
      };
    }
    case 'over_refunded': {
      const { id, number, receivedMinor, currency } = item.invoice;
      return {
        title: `Too much was taken off ${number}`,
        message: `${formatter.formatMoney(-receivedMinor, currency)} more was refunded or moved than was paid. Void the entry that was recorded twice.`,
        link: { label: 'Open the invoice', path: `/documents/${id}` },
      };
    }
    case 'cash_shortfall': {
      const { date, shortfallMinor } = item.shortfall;
      return {
        title: `Cash is ${formatter.formatMoney(shortfallMinor)} short on ${formatter.formatDate(date)}`,
        message:
          'Two phones spent the same cash. Delete a double entry, or record money you put in.',
        link: {
          label: 'Record cash in',
          path: `/edit-cash-entry?date=${date}&amountMinor=${shortfallMinor}`,
        },
      };
    }
    case 'rejected_record': {
      const { entity, recordId, deleted, rejection } = item.state;
      const { subject, getPath } = ENTITY_SCREENS[entity];
      return {
        title: `${subject} wasn’t synced`,
        message: `The server refused it, so it is on this phone only. Correct it or update Billwren, then try again.\nTechnical details: ${rejection}`,
        link: deleted ? undefined : { label: 'Open it', path: getPath(recordId) },
      };
    }
    case 'rejected_files':
      return {
        title: `${formatCount(item.fileCount, 'file')} couldn’t be uploaded`,
        message:
          'A receipt, PDF or logo is damaged or was refused. Your other phones can’t open it.',
      };
    default:
      return describeDuplicates(item);
  }
}
