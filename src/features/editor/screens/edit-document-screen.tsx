import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useRuntime } from '@/providers/runtime-context';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';

import { DocumentEditor } from '../components/document-editor';
import { EDITABLE_TYPE_OPTIONS } from '../components/type-switch';
import { loadEditorData } from '../repositories/editor-data';

import type { ReactNode } from 'react';

export function EditDocumentScreen(): ReactNode {
  const { clock, cryptography } = useRuntime();
  const {
    documentId,
    clientId,
    type: typeParameter,
  } = useLocalSearchParams<{ documentId?: string; clientId?: string; type?: string }>();
  const type =
    EDITABLE_TYPE_OPTIONS.find(({ value }) => value === typeParameter)?.value ?? 'invoice';
  const query = useSnapshotQuery(['editor', documentId, type, clientId], (db) =>
    loadEditorData(db, {
      documentId,
      newDraft: { id: cryptography.createId(), now: clock.getNow(), type, clientId },
    }),
  );

  return (
    <QueryView query={query} screenTitle="Draft">
      {(data) =>
        data.draft.number === null ? (
          <DocumentEditor key={data.draft.id} data={data} />
        ) : (
          <Screen title={data.draft.number}>
            <EmptyState
              icon="lock-closed-outline"
              title="This document is finalised"
              message="It can no longer be changed. To correct an invoice, cancel and reissue it."
            />
          </Screen>
        )
      }
    </QueryView>
  );
}
