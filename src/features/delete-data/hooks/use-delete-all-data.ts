import { useConfirm } from '@/components/confirm-dialog';
import { describeError } from '@/domain/errors';
import { formatCount } from '@/domain/plural';
import { countUnsyncedChanges } from '@/features/account/repositories/sync-overview';
import { useLifecycle } from '@/providers/lifecycle-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';
import { useSession } from '@/providers/use-session';

/** Returns a command that deletes the account's data first, as this phone holds the access to it. */
export function useDeleteAllData(): () => Promise<void> {
  const { account, store } = useRuntime();
  const { eraseLocalData } = useLifecycle();
  const { status, email } = useSession();
  const confirm = useConfirm();
  const formatter = useFormatter();

  /** Resolves to the reason why remote data remains, or to null when none does. */
  async function tryDeletingRemoteData(): Promise<string | null> {
    if (email === null) return null;
    if (status !== 'signed_in') return 'You are signed out.';
    return account.deleteRemoteData().then(
      () => null,
      (error: unknown) => describeError(error, formatter),
    );
  }

  async function confirmLocalDeletion(reason: string): Promise<boolean> {
    const unsyncedCount = await store.read(countUnsyncedChanges);
    const lossWarning =
      unsyncedCount > 0
        ? ` ${formatCount(unsyncedCount, 'change')} that never synced will be lost.`
        : '';
    return confirm({
      title:
        status === 'signed_in'
          ? 'Your account’s data can’t be deleted now'
          : 'Clear only this phone?',
      message: `${reason}\n\nYou can delete the data on this phone only. What has been synced then stays in your account.${lossWarning}`,
      confirmLabel: 'Delete on this phone only',
      isDestructive: true,
    });
  }

  return async () => {
    const failureReason = await tryDeletingRemoteData();
    if (failureReason === null || (await confirmLocalDeletion(failureReason))) {
      await eraseLocalData();
    }
  };
}
