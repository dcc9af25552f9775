import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { VStack } from '@/components/flex';
import { PickerField } from '@/components/form/picker-field';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { getFieldsForClient } from '@/domain/documents/drafts';
import { ClientList } from '@/features/clients/components/client-list';
import { NewClientSheet } from '@/features/clients/components/new-client-sheet';
import { useProfile } from '@/providers/profile-context';

import type { HeaderForm } from '../hooks/use-draft-form';
import type { Client } from '@/domain/records/client';

const CLIENT_DEFAULT_FIELDS = ['language', 'currency', 'taxTreatment', 'dueDate'] as const;

interface ClientPickerSheetProps {
  onSelect(client: Client): void;
  onCreate(name: string): void;
  onClose(): void;
}

function ClientPickerSheet({ onSelect, onCreate, onClose }: ClientPickerSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <Sheet
      title="Choose a client"
      isScrollable={false}
      onClose={onClose}
      toolbar={<SearchField label="Search clients" onChangeText={setSearch} />}
      footer={
        <Button
          label="New client"
          icon="add"
          variant="secondary"
          onPress={() => onCreate(search)}
        />
      }
    >
      <ClientList search={search} onSelect={onSelect} />
    </Sheet>
  );
}

interface ClientSectionProps {
  form: HeaderForm;
  selectedClient: Client | null;
  recentClients: Client[];
}

export function ClientSection({
  form,
  selectedClient,
  recentClients,
}: ClientSectionProps): ReactNode {
  const profile = useProfile();
  const [sheet, setSheet] = useState<'picker' | { newClientName: string } | null>(null);
  const {
    field: { ref: registerField, value: clientId, onChange: setClientId },
    fieldState: { error },
  } = useController({ control: form.control, name: 'clientId' });

  function selectClient(client: Client): void {
    setSheet(null);
    if (client.id === clientId) return;
    const fields = getFieldsForClient(form.getValues(), profile, {
      client,
      previousClient: selectedClient,
    });
    if (fields.currency !== form.getValues('currency')) form.setValue('exchangeRate', '');
    for (const field of CLIENT_DEFAULT_FIELDS) form.setValue(field, fields[field]);
    setClientId(client.id);
  }

  return (
    <VStack gap="xs">
      <PickerField
        ref={registerField}
        label="Client"
        placeholder="Choose a client"
        valueText={selectedClient?.name}
        error={error?.message}
        onPress={() => setSheet('picker')}
      />
      <ChipRow>
        {recentClients.map((client) => (
          <Chip
            key={client.id}
            label={client.name}
            isSelected={client.id === clientId}
            onPress={() => selectClient(client)}
          />
        ))}
        <Chip
          label="New client"
          icon="person-add-outline"
          onPress={() => setSheet({ newClientName: '' })}
        />
      </ChipRow>
      {sheet === 'picker' && (
        <ClientPickerSheet
          onSelect={selectClient}
          onCreate={(newClientName) => setSheet({ newClientName })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet !== null && sheet !== 'picker' && (
        <NewClientSheet
          defaultName={sheet.newClientName}
          onCreated={selectClient}
          onClose={() => setSheet(null)}
        />
      )}
    </VStack>
  );
}
