import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AddButton } from '@/components/add-button';
import { ChipGroup } from '@/components/chip';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { useLiveQuery } from '@/providers/use-live-query';

import { ClientList } from '../components/client-list';
import { countArchivedClients } from '../repositories/client-queries';

const STATE_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

function openNewClient(): void {
  router.navigate('/edit-client');
}

export function ClientListScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [clientState, setClientState] = useState('active');
  const { data: archivedCount = 0 } = useLiveQuery(['archived-client-count'], countArchivedClients);
  return (
    <Screen
      title="Clients"
      isScrollable={false}
      actions={<AddButton label="New client" onPress={openNewClient} />}
      toolbar={
        <>
          <SearchField label="Search clients" onChangeText={setSearch} />
          {archivedCount > 0 && (
            <ChipGroup<string>
              label="Clients to show"
              options={STATE_OPTIONS}
              value={clientState}
              onChange={setClientState}
            />
          )}
        </>
      }
    >
      <ClientList
        search={search}
        isArchived={archivedCount > 0 && clientState === 'archived'}
        emptyAction={{ label: 'Add your first client', onPress: openNewClient }}
        onSelect={(client) => router.navigate(`/clients/${client.id}`)}
      />
    </Screen>
  );
}
