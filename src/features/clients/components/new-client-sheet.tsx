import { FormSheet } from '@/components/form/form-sheet';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';

import { ClientFields } from './client-fields';
import { saveClient } from '../repositories/client-commands';
import { buildNewClientValues, createClientFormSchema } from '../validation/client-form';

import type { Client } from '@/domain/records/client';
import type { ReactNode } from 'react';

interface NewClientSheetProps {
  defaultName: string;
  onCreated(client: Client): void;
  onClose(): void;
}

export function NewClientSheet({
  defaultName,
  onCreated,
  onClose,
}: NewClientSheetProps): ReactNode {
  const { store } = useRuntime();
  const form = useZodForm(
    createClientFormSchema(useFieldFormat()),
    buildNewClientValues(useProfile().address.country, defaultName),
  );
  return (
    <FormSheet
      title="New client"
      form={form}
      onSave={async (input) => onCreated(await store.write((tx) => saveClient(tx, input)))}
      onClose={onClose}
    >
      <ClientFields form={form} />
    </FormSheet>
  );
}
