import { FormProvider, type FieldValues } from 'react-hook-form';

import { FormScreen } from '@/components/form/form-screen';
import { showToast } from '@/components/toast';
import { useRuntime } from '@/providers/runtime-context';

import type { ZodForm } from '@/components/form/use-zod-form';
import type { Transaction } from '@/storage/transaction';
import type { ReactNode } from 'react';

interface SettingsFormProps<Values extends FieldValues, Output> {
  title: string;
  form: ZodForm<Values, Output>;
  command(tx: Transaction, output: NoInfer<Output>): Promise<void>;
  children: ReactNode;
}

/** A form screen that saves through `command`. */
export function SettingsForm<Values extends FieldValues, Output>({
  title,
  form,
  command,
  children,
}: SettingsFormProps<Values, Output>): ReactNode {
  const { store } = useRuntime();

  async function saveSettings(output: Output): Promise<void> {
    await store.write((tx) => command(tx, output));
    showToast('Changes saved');
  }

  return (
    <FormScreen title={title} form={form} onSave={saveSettings}>
      <FormProvider {...form}>{children}</FormProvider>
    </FormScreen>
  );
}
