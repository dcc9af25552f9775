import { RuleError } from '../errors';
import { countOverdueDays, type DocumentStatus, type DueAmount } from './status';

import type { IsoDate } from '../dates';
import type { DocumentType } from '../records/fields';

export interface DocumentState extends DueAmount {
  type: DocumentType;
  status: DocumentStatus;
  isSent: boolean;
  receivedMinor: number;
}

interface ActionRule {
  types: readonly DocumentType[];
  allowsDraft?: boolean;
  /** Returns the reason that is shown to the user, or null when the action is allowed. */
  findRefusal?(state: DocumentState, today: IsoDate): string | null;
}

function findNothingOpenRefusal({ status, openMinor }: DocumentState): string | null {
  if (status === 'cancelled') return 'This invoice is cancelled.';
  return openMinor > 0 ? null : 'Nothing is open on this invoice.';
}

function findConvertedRefusal({ status }: DocumentState): string | null {
  return status === 'converted' ? 'This estimate has already become an invoice.' : null;
}

const ACTION_RULES = {
  send: { types: ['invoice', 'estimate', 'delivery_note', 'reminder', 'cancellation'] },
  record_payment: {
    types: ['invoice'],
    findRefusal: (state) =>
      state.status === 'written_off'
        ? 'To record a late payment, first tap the write-off under Payments and void it.'
        : findNothingOpenRefusal(state),
  },
  write_off: { types: ['invoice'], findRefusal: findNothingOpenRefusal },
  refund: {
    types: ['invoice'],
    findRefusal: ({ receivedMinor }) =>
      receivedMinor > 0 ? null : 'There is no money on this invoice to refund.',
  },
  remind: {
    types: ['invoice'],
    findRefusal: (state, today) =>
      findNothingOpenRefusal(state) ??
      (countOverdueDays(state, today) > 0 ? null : 'This invoice is not overdue yet.'),
  },
  cancel: {
    types: ['invoice'],
    findRefusal: ({ status }) =>
      status === 'cancelled' ? 'This invoice is already cancelled.' : null,
  },
  decide: { types: ['estimate'], findRefusal: findConvertedRefusal },
  convert: {
    types: ['estimate'],
    findRefusal(state) {
      if (state.status === 'finalised') return 'Send this estimate or mark it as accepted first.';
      if (state.status === 'rejected') return 'It was rejected. Mark it as accepted first.';
      return findConvertedRefusal(state);
    },
  },
  create_delivery_note: {
    types: ['invoice', 'estimate'],
    findRefusal({ status }) {
      if (status === 'cancelled') return 'This invoice is cancelled.';
      return status === 'rejected' ? 'This estimate was rejected.' : null;
    },
  },
  duplicate: { types: ['invoice', 'estimate', 'delivery_note'], allowsDraft: true },
} satisfies Record<string, ActionRule>;

export type DocumentAction = keyof typeof ACTION_RULES;

/** Whether `action` exists at all for documents of `type`. */
export function isActionApplicable(action: DocumentAction, type: DocumentType): boolean {
  const rule: ActionRule = ACTION_RULES[action];
  return rule.types.includes(type);
}

/** Returns the reason that is shown to the user, or null when `action` is allowed. */
export function findActionRefusal(
  action: DocumentAction,
  state: DocumentState,
  today: IsoDate,
): string | null {
  const rule: ActionRule = ACTION_RULES[action];
  if (!isActionApplicable(action, state.type)) return 'This kind of document does not allow that.';
  if (state.status === 'draft' && !rule.allowsDraft) return 'Finalise this draft first.';
  return rule.findRefusal?.(state, today) ?? null;
}

/** Throws a RuleError with the code `<action>_refused` unless `action` is allowed. */
export function assertActionAllowed(
  action: DocumentAction,
  state: DocumentState,
  today: IsoDate,
): void {
  const refusal = findActionRefusal(action, state, today);
  if (refusal !== null) throw new RuleError(`${action}_refused`, refusal);
}

export type NextAction = Extract<DocumentAction, 'send' | 'record_payment' | 'remind' | 'convert'>;

/**
 * Returns the step that a finalised document most likely needs next, or null when it is finished.
 * `state.reminderDueDate` is the deadline of the invoice's latest reminder.
 */
export function getNextAction(
  state: DocumentState & { reminderDueDate: IsoDate | null },
  today: IsoDate,
): NextAction | null {
  if (state.status === 'finalised') return 'send';
  if (findActionRefusal('convert', state, today) === null) return 'convert';
  if (state.openMinor === 0) return null;
  if (countOverdueDays(state, today) > 0) {
    const isReminderPending = state.reminderDueDate !== null && state.reminderDueDate >= today;
    return isReminderPending ? 'record_payment' : 'remind';
  }
  return state.isSent || state.receivedMinor > 0 ? 'record_payment' : 'send';
}
