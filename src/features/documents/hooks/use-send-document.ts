import { showToast } from '@/components/toast';
import { describeError } from '@/domain/errors';
import { shareDocumentPdf } from '@/features/pdf/repositories/document-pdf';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';

import { markSent, undoSent } from '../repositories/annotations';

import type { Formatter } from '@/domain/formatter';
import type { Runtime } from '@/services/runtime';

async function shareAndMarkSent(runtime: Runtime, documentId: string): Promise<void> {
  await shareDocumentPdf(runtime, documentId);
  const isFirstDispatch = await runtime.store.write((tx) => markSent(tx, documentId));
  if (!isFirstDispatch) return;
  // The share sheet does not report a cancellation, so the user must be able to undo.
  showToast('Marked as sent', {
    action: {
      label: 'Undo',
      onPress: () => runtime.store.write((tx) => undoSent(tx, documentId)),
    },
  });
}

function sendDocument(runtime: Runtime, formatter: Formatter, documentId: string): Promise<void> {
  return shareAndMarkSent(runtime, documentId).catch((error: unknown) =>
    showToast(`Saved, but not sent. ${describeError(error, formatter)}`, {
      tone: 'danger',
      action: { label: 'Send again', onPress: () => sendDocument(runtime, formatter, documentId) },
    }),
  );
}

/**
 * Returns a function that shares a finalised document's PDF and marks it as sent. The function
 * reports its outcome in a toast and never rejects, so it can outlive the calling component.
 */
export function useSendDocument(): (documentId: string) => Promise<void> {
  const runtime = useRuntime();
  const formatter = useFormatter();
  return (documentId) => sendDocument(runtime, formatter, documentId);
}
