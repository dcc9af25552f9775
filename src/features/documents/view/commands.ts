import {
  findActionRefusal,
  getNextAction,
  isActionApplicable,
  type DocumentAction,
} from '@/domain/documents/actions';

import type { DocumentDetail } from '../repositories/document-detail';
import type { IconName } from '@/components/icon';
import type { IsoDate } from '@/domain/dates';
import type { DocumentSummary } from '@/storage/schema/document-summaries';

interface CommandDefinition {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** The rule that governs the command. The commands that exist only for drafts have none. */
  action?: DocumentAction;
  isHidden?(summary: DocumentSummary): boolean;
}

const COMMAND_DEFINITIONS = {
  finalise: { label: 'Finalise', icon: 'checkmark-circle-outline' },
  edit: { label: 'Edit', icon: 'create-outline' },
  send: { label: 'Send', icon: 'share-outline', action: 'send' },
  send_email: { label: 'Send by e-mail', icon: 'mail-outline', action: 'send' },
  mark_sent: {
    label: 'Mark as sent',
    icon: 'checkmark-done-outline',
    action: 'send',
    isHidden: ({ isSent }) => isSent,
  },
  undo_sent: {
    label: 'Mark as not sent',
    icon: 'arrow-undo-outline',
    action: 'send',
    isHidden: ({ isSent }) => !isSent,
  },
  record_payment: { label: 'Record payment', icon: 'cash-outline', action: 'record_payment' },
  remind: { label: 'Create reminder', icon: 'notifications-outline', action: 'remind' },
  convert: { label: 'Convert to invoice', icon: 'swap-horizontal-outline', action: 'convert' },
  accept: {
    label: 'Mark as accepted',
    icon: 'thumbs-up-outline',
    action: 'decide',
    isHidden: ({ status }) => status === 'accepted' || status === 'converted',
  },
  reject: {
    label: 'Mark as rejected',
    icon: 'thumbs-down-outline',
    action: 'decide',
    isHidden: ({ status }) => status === 'rejected' || status === 'converted',
  },
  create_delivery_note: {
    label: 'Create delivery note',
    icon: 'cube-outline',
    action: 'create_delivery_note',
  },
  duplicate: { label: 'Duplicate', icon: 'copy-outline', action: 'duplicate' },
  refund: {
    label: 'Record refund',
    icon: 'return-up-back-outline',
    action: 'refund',
    isHidden: ({ receivedMinor }) => receivedMinor <= 0,
  },
  write_off: {
    label: 'Write off a fee or bad debt',
    icon: 'remove-circle-outline',
    action: 'write_off',
    isHidden: ({ openMinor }) => openMinor === 0,
  },
  cancel: {
    label: 'Cancel invoice',
    icon: 'close-circle-outline',
    action: 'cancel',
    isDestructive: true,
  },
  delete: { label: 'Delete draft', icon: 'trash-outline', isDestructive: true },
} satisfies Record<string, CommandDefinition>;

export type CommandName = keyof typeof COMMAND_DEFINITIONS;

/** A button or row of the detail screen. */
export interface Command extends Pick<CommandDefinition, 'label' | 'icon' | 'isDestructive'> {
  name: CommandName;
  disabledReason: string | null;
}

export interface DetailCommands {
  /** The next step, followed by at most one alternative. */
  prominent: Command[];
  remaining: Command[];
}

function listCommandNames(summary: DocumentSummary): CommandName[] {
  if (summary.status === 'draft') return ['finalise', 'edit', 'duplicate', 'delete'];
  return (Object.keys(COMMAND_DEFINITIONS) as CommandName[]).filter((name) => {
    const { action, isHidden }: CommandDefinition = COMMAND_DEFINITIONS[name];
    return action !== undefined && isActionApplicable(action, summary.type) && !isHidden?.(summary);
  });
}

function listProminentNames(
  { summary, derivedDocuments }: DocumentDetail,
  today: IsoDate,
): CommandName[] {
  if (summary.status === 'draft') return ['finalise', 'edit'];
  const latestReminder = derivedDocuments.filter(({ type }) => type === 'reminder').at(-1);
  const reminderDueDate = latestReminder?.dueDate ?? null;
  const nextAction = getNextAction({ ...summary, reminderDueDate }, today);
  if (nextAction === null) return [];
  const offersPayment = summary.openMinor > 0 && nextAction !== 'record_payment';
  return offersPayment ? [nextAction, 'record_payment'] : [nextAction];
}

export function getDetailCommands(detail: DocumentDetail, today: IsoDate): DetailCommands {
  function buildCommand(name: CommandName): Command {
    const { label, icon, isDestructive, action }: CommandDefinition = COMMAND_DEFINITIONS[name];
    const disabledReason = action ? findActionRefusal(action, detail.summary, today) : null;
    return { name, label, icon, isDestructive, disabledReason };
  }

  const prominentNames = listProminentNames(detail, today);
  return {
    prominent: prominentNames.map(buildCommand),
    remaining: listCommandNames(detail.summary)
      .filter((name) => !prominentNames.includes(name))
      .map(buildCommand),
  };
}
