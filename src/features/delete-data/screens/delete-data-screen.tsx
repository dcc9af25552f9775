import { router } from 'expo-router';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/form/text-field';
import { useSubmit, useZodForm } from '@/components/form/use-zod-form';
import { Row, RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';
import { useRuntime } from '@/providers/runtime-context';
import { useSession } from '@/providers/use-session';

import { useDeleteAllData } from '../hooks/use-delete-all-data';
import { CONFIRMATION_WORD, confirmationSchema } from '../validation/confirmation-schema';

import type { ReactNode } from 'react';

export function DeleteDataScreen(): ReactNode {
  const { account } = useRuntime();
  const { status, email } = useSession();
  const form = useZodForm(confirmationSchema, { confirmation: '' });
  const submitForm = useSubmit(form, useDeleteAllData());
  const isSignedIn = status === 'signed_in';
  const scope = isSignedIn ? 'from this phone and from your account' : 'from this phone';

  return (
    <Screen
      title="Delete all data"
      footer={<Button label="Delete everything" variant="danger" onPress={submitForm} />}
    >
      <Banner
        tone="warning"
        title="This can’t be undone"
        message={`All your documents, clients, catalog items, books, receipts and settings will be deleted ${scope}.`}
      />
      <RowGroup title="Before you delete">
        <Row
          icon="download-outline"
          title="Export your records"
          subtitle="The law may require you to keep invoices and receipts for years."
          onPress={() => router.navigate('/export?period=all')}
        />
        {isSignedIn && (
          <Row
            icon="log-out-outline"
            title="Sign out to clear only this phone"
            subtitle="For a phone that you are replacing. It syncs first, and your account keeps your books."
            hasChevron={false}
            onPress={account.syncAndSignOut}
          />
        )}
        {email !== null && !isSignedIn && (
          <Row
            icon="cloud-outline"
            title="Sign in to delete your account’s data"
            subtitle="While you are signed out, what has been synced stays in your account."
            onPress={() => router.navigate('/settings/account')}
          />
        )}
      </RowGroup>
      <TextField
        control={form.control}
        name="confirmation"
        kind="code"
        autoComplete="off"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
      />
    </Screen>
  );
}
