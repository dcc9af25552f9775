import { router } from 'expo-router';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm-dialog';
import { VStack } from '@/components/flex';
import { describeError } from '@/domain/errors';
import { useLifecycle } from '@/providers/lifecycle-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';
import { useSession } from '@/providers/use-session';
import { isApiError } from '@/services/api/api-error';

import { useSignIn } from '../hooks/use-sign-in';
import { useSyncStatus } from '../hooks/use-sync-status';

import type { ReactNode } from 'react';

/** Whether retrying cannot help until the user acts. */
export function isBlockingError(error: unknown): boolean {
  return isApiError(error, 'stale_epoch', 'currency_mismatch', 'upgrade_required', 'storage_limit');
}

function RemoteDeletionChoice(): ReactNode {
  const { account } = useRuntime();
  const { eraseLocalData } = useLifecycle();
  const confirm = useConfirm();

  async function erasePhone(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Erase this phone’s copy?',
      message: 'This may be the last copy of your books. It can’t be brought back.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.signOut();
    await eraseLocalData();
  }

  return (
    <VStack gap="sm">
      <Banner
        tone="danger"
        title="Your account’s data was deleted"
        message="It was deleted from another phone. This phone still has its copy, and is uploading nothing."
      />
      <Button label="Keep this copy offline" variant="secondary" onPress={account.signOut} />
      <Button label="Erase this phone too" variant="dangerText" onPress={erasePhone} />
    </VStack>
  );
}

/** Shows what has stopped syncing for good. A lost connection shows nothing. */
export function SyncProblemBanner(): ReactNode {
  const { account } = useRuntime();
  const { status } = useSession();
  const { recordError, fileError } = useSyncStatus();
  const formatter = useFormatter();
  const signIn = useSignIn();
  const error = recordError ?? fileError;

  // With a session, Delete all data would also delete the account's records.
  async function openLocalDeletion(): Promise<void> {
    await account.signOut();
    router.navigate('/settings/delete-data');
  }

  if (status === 'expired') {
    return (
      <Banner
        tone="warning"
        title="Syncing is paused"
        message="You have been signed out. Your changes are kept on this phone. If another phone took over its numbers, sign in before you finalise anything here."
        action={{ label: 'Sign in again', onPress: signIn }}
      />
    );
  }
  if (status === 'signed_out' || !isBlockingError(error)) return null;
  if (isApiError(error, 'stale_epoch')) return <RemoteDeletionChoice />;

  const eraseAction = { label: 'Sign out, export and erase…', onPress: openLocalDeletion };
  return (
    <Banner
      tone="warning"
      title="Syncing is paused"
      message={describeError(error, formatter)}
      action={isApiError(error, 'currency_mismatch') ? eraseAction : undefined}
    />
  );
}
