import { useLocalSearchParams } from 'expo-router';

import { FormScreen } from '@/components/form/form-screen';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { QueryView } from '@/components/query-view';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';
import { getRecord } from '@/storage/records';

import { ClientFields } from '../components/client-fields';
import { saveClient } from '../repositories/client-commands';
import {
  buildNewClientValues,
  createClientFormSchema,
  toClientValues,
} from '../validation/client-form';

import type { Client } from '@/domain/records/client';
import type { ReactNode } from 'react';

function ClientForm({ title, client }: { title: string; client: Client | null }): ReactNode {
  const { store } = useRuntime();
  const { address } = useProfile();
  const form = useZodForm(
    createClientFormSchema(useFieldFormat()),
    client ? toClientValues(client) : buildNewClientValues(address.country),
  );
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={(input) => store.write((tx) => saveClient(tx, input, client?.id))}
    >
      <ClientFields form={form} />
    </FormScreen>
  );
}

export function EditClientScreen(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  const query = useSnapshotQuery(['client', clientId], async (db) =>
    clientId ? getRecord(db, 'client', clientId) : null,
  );
  const title = clientId ? 'Edit client' : 'New client';
  return (
    <QueryView query={query} screenTitle={title}>
      {(client) => <ClientForm title={title} client={client} />}
    </QueryView>
  );
}
