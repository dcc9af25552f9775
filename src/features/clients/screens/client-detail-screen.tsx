import { router, useLocalSearchParams } from 'expo-router';

import { useConfirm } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { List } from '@/components/list';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { closeScreen } from '@/components/screen-header';
import { showToast } from '@/components/toast';
import { DocumentRow } from '@/features/documents/components/document-row';
import { useDocumentList } from '@/features/documents/hooks/use-document-list';
import { hasFinalisedDocuments } from '@/features/documents/repositories/document-list';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';

import { ClientOverview } from '../components/client-overview';
import { removeClient } from '../repositories/client-commands';
import { findClientWithBalance, type ClientWithBalance } from '../repositories/client-queries';

import type { ReactNode } from 'react';

const ARCHIVE_CONFIRMATION = {
  title: 'Archive this client?',
  message:
    'A client with finalised documents is archived instead of deleted. Their documents and anything they owe stay in your books, and you can restore them.',
  confirmLabel: 'Archive',
};

const DELETE_CONFIRMATION = {
  title: 'Delete this client?',
  message: 'Any drafts for them are kept, without a client.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

function ClientDetail({ client }: { client: ClientWithBalance }): ReactNode {
  const { store } = useRuntime();
  const confirm = useConfirm();
  const documentList = useDocumentList({ clientId: client.id });

  async function confirmRemoval(): Promise<void> {
    const willArchive = await store.read((db) => hasFinalisedDocuments(db, client.id));
    if (!(await confirm(willArchive ? ARCHIVE_CONFIRMATION : DELETE_CONFIRMATION))) return;
    const outcome = await store.write((tx) => removeClient(tx, client.id));
    closeScreen();
    showToast(`Client ${outcome}`);
  }

  return (
    <Screen
      title={client.name}
      isScrollable={false}
      actions={
        <>
          {client.archivedAt === null && (
            <IconButton
              icon="trash-outline"
              label="Delete client"
              color="muted"
              onPress={confirmRemoval}
            />
          )}
          <IconButton
            icon="create-outline"
            label="Edit client"
            color="accent"
            onPress={() =>
              router.navigate({ pathname: '/edit-client', params: { clientId: client.id } })
            }
          />
        </>
      }
    >
      <List
        list={documentList}
        header={<ClientOverview client={client} />}
        getKey={(summary) => summary.id}
        renderRow={(summary) => <DocumentRow summary={summary} showsClient={false} />}
        empty={{
          icon: 'document-text-outline',
          title: 'No documents yet',
          message: 'Invoices and estimates for this client appear here.',
        }}
      />
    </Screen>
  );
}

export function ClientDetailScreen(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  const today = useToday();
  const query = useLiveQuery(['client-with-balance', clientId, today], (db) =>
    findClientWithBalance(db, clientId, today),
  );
  return (
    <QueryView query={query} screenTitle="Client">
      {(client) =>
        client ? (
          <ClientDetail client={client} />
        ) : (
          <Screen title="Client">
            <EmptyState icon="person-outline" title="This client no longer exists" />
          </Screen>
        )
      }
    </QueryView>
  );
}
