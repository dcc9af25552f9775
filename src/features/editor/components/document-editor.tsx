import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm-dialog';
import { TextField } from '@/components/form/text-field';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { Screen } from '@/components/screen';
import { describeError } from '@/domain/errors';
import { FinaliseSheet } from '@/features/documents/components/finalise-sheet';
import { usePrefetchDocumentDetail } from '@/features/documents/hooks/use-document-detail';
import { DOCUMENT_TYPE_LABELS } from '@/features/documents/view/labels';
import { ExchangeRateField } from '@/features/exchange-rates/components/exchange-rate-field';
import { useOpenFromModal } from '@/navigation/use-open-from-modal';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveRecord } from '@/providers/use-live-query';

import { ClientSection } from './client-section';
import { DateFields } from './date-fields';
import { EditorFooter } from './editor-footer';
import { LinesSection } from './lines-section';
import { MoreOptions } from './more-options';
import { TypeSwitch } from './type-switch';
import { useAutosave } from '../hooks/use-autosave';
import { useDraftForm } from '../hooks/use-draft-form';
import { useFinalisationCheck } from '../hooks/use-finalisation-check';

import type { EditorData } from '../repositories/editor-data';

const UNSAVED_CONFIRMATION = {
  title: 'Your latest changes could not be saved',
  message: 'If you close the editor now, they are lost.',
  confirmLabel: 'Close anyway',
  isDestructive: true,
};

export function DocumentEditor({ data }: { data: EditorData }): ReactNode {
  const { draft, sourceNumber } = data;
  const confirm = useConfirm();
  const formatter = useFormatter();
  const openFromModal = useOpenFromModal();
  const prefetchDetail = usePrefetchDocumentDetail();
  const draftForm = useDraftForm(draft);
  const { form, header, lines, input } = draftForm;
  const { data: client = null } = useLiveRecord('client', header.clientId, {
    keepsPreviousData: true,
  });
  const autosave = useAutosave(input);
  const { linesRefusal, checkDraft } = useFinalisationCheck(draftForm);
  const [isConfirming, setIsConfirming] = useState(false);
  const { allowRemoval } = useDiscardGuard(
    true,
    async () => (await autosave.saveChanges()) || confirm(UNSAVED_CONFIRMATION),
  );

  // The detail screen resolves a finalised draft's id to the document issued from it.
  async function openDocument(): Promise<void> {
    autosave.stopSaving();
    await prefetchDetail(draft.id);
    allowRemoval();
    openFromModal('documents/[documentId]', { documentId: draft.id });
  }

  async function saveAndOpenDraft(): Promise<void> {
    await autosave.saveNow();
    await openDocument();
  }

  async function openPreview(): Promise<void> {
    await autosave.saveNow();
    router.navigate(`/preview/${draft.id}`);
  }

  const typeName = DOCUMENT_TYPE_LABELS[header.type].toLowerCase();
  const { hasPrices, currency, homeCurrency } = lines.settings;
  const saveStatus = autosave.error === null ? 'Saved as you type' : undefined;

  return (
    <Screen
      title={`${data.isStored ? 'Draft' : 'New'} ${typeName}`}
      subtitle={sourceNumber === null ? saveStatus : `From ${sourceNumber}`}
      actions={<Button label="Preview" isCompact variant="text" onPress={openPreview} />}
      toolbar={
        autosave.error !== null && (
          <Banner
            tone="danger"
            title="Not saved yet"
            message={describeError(autosave.error, formatter)}
            action={{ label: 'Retry', onPress: autosave.saveChanges }}
          />
        )
      }
      footer={
        <EditorFooter
          lines={lines}
          onSave={saveAndOpenDraft}
          onFinalise={async () => setIsConfirming(await checkDraft())}
        />
      }
    >
      {draft.sourceDocumentId === null && (
        <TypeSwitch form={form} header={header} client={client} />
      )}
      <ClientSection form={form} selectedClient={client} recentClients={data.recentClients} />
      {hasPrices && currency !== homeCurrency && (
        <ExchangeRateField
          key={currency}
          control={form.control}
          name="exchangeRate"
          currency={currency}
        />
      )}
      <LinesSection lines={lines} mostUsedItems={data.mostUsedItems} refusal={linesRefusal} />
      <DateFields form={form} header={header} />
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Printed under the items"
        multiline
      />
      <MoreOptions form={form} header={header} client={client} />
      {isConfirming && (
        <FinaliseSheet
          draft={input}
          onDismiss={() => setIsConfirming(false)}
          onFinalised={openDocument}
        />
      )}
    </Screen>
  );
}
