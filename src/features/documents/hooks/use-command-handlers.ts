import { useConfirm } from '@/components/confirm-dialog';
import { closeScreen } from '@/components/screen-header';
import { showToast } from '@/components/toast';
import { buildEmailDraft } from '@/features/email/repositories/email-draft';
import { useRuntime } from '@/providers/runtime-context';
import { getRecord } from '@/storage/records';

import { useSendDocument } from './use-send-document';
import { decideEstimate, markSent, undoSent } from '../repositories/annotations';
import {
  convertEstimate,
  createDeliveryNote,
  duplicateDocument,
} from '../repositories/derived-drafts';
import { deleteDraft } from '../repositories/drafts';
import { openDocument, openDraftEditor } from '../routes';

import type { DocumentDetail } from '../repositories/document-detail';
import type { CommandName } from '../view/commands';
import type { Document } from '@/domain/records/document';
import type { EstimateDecision } from '@/domain/records/document-annotations';
import type { EmailMessage } from '@/protocol/email';

export type SheetRequest =
  | { name: 'payment' | 'refund' | 'write_off' | 'reminder' | 'cancel' }
  | { name: 'finalise'; draft: Document }
  | { name: 'email'; draft: EmailMessage };

export type CommandHandlers = Record<CommandName, () => unknown>;

export function useCommandHandlers(
  { summary: { id }, decision }: DocumentDetail,
  openSheet: (request: SheetRequest) => void,
): CommandHandlers {
  const { store } = useRuntime();
  const confirm = useConfirm();
  const sendDocument = useSendDocument();

  async function saveDecision(outcome: EstimateDecision['outcome']): Promise<void> {
    const restoreDecision = (): Promise<void> =>
      store.write((tx) => decideEstimate(tx, id, decision?.outcome ?? null));
    await store.write((tx) => decideEstimate(tx, id, outcome));
    showToast(`Marked as ${outcome}`, { action: { label: 'Undo', onPress: restoreDecision } });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'This cannot be undone. It leaves no gap in your numbers.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.write((tx) => deleteDraft(tx, id));
    closeScreen();
    showToast('Draft deleted');
  }

  return {
    async finalise() {
      const draft = await store.read((db) => getRecord(db, 'document', id));
      openSheet({ name: 'finalise', draft });
    },
    edit: () => openDraftEditor(id),
    delete: confirmDeletion,
    send: () => sendDocument(id),
    async send_email() {
      openSheet({ name: 'email', draft: await store.read((db) => buildEmailDraft(db, id)) });
    },
    mark_sent: () => store.write((tx) => markSent(tx, id)),
    undo_sent: () => store.write((tx) => undoSent(tx, id)),
    accept: () => saveDecision('accepted'),
    reject: () => saveDecision('rejected'),
    async convert() {
      const draft = await store.write((tx) => convertEstimate(tx, id));
      openDocument(draft.id);
    },
    async create_delivery_note() {
      const draft = await store.write((tx) => createDeliveryNote(tx, id));
      openDocument(draft.id);
    },
    async duplicate() {
      const draft = await store.write((tx) => duplicateDocument(tx, id));
      openDraftEditor(draft.id);
    },
    record_payment: () => openSheet({ name: 'payment' }),
    refund: () => openSheet({ name: 'refund' }),
    write_off: () => openSheet({ name: 'write_off' }),
    remind: () => openSheet({ name: 'reminder' }),
    cancel: () => openSheet({ name: 'cancel' }),
  };
}
