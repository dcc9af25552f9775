import { router } from 'expo-router';

import { useConfirm } from '@/components/confirm-dialog';
import { useRuntime } from '@/providers/runtime-context';
import { useSession } from '@/providers/use-session';
import { isApiError } from '@/services/api/api-error';
import { seriesLetterValue } from '@/storage/local-values';

import type { SignInOptions } from '@/services/account/bind-account';

/** Returns a function that signs in, and asks the user about each outcome that needs a choice. */
export function useSignIn(): () => Promise<void> {
  const { account, store } = useRuntime();
  const { email } = useSession();
  const confirm = useConfirm();

  async function offerExportAndErase(title: string, reason: string): Promise<void> {
    const message = `${reason} To use the account you chose, export your books and then erase this phone.`;
    if (await confirm({ title, message, confirmLabel: 'Export and erase…' })) {
      router.navigate('/settings/delete-data');
    }
  }

  async function offerTakeover(seriesLetter: string): Promise<void> {
    const isReplacement = await confirm({
      title: 'Does this phone replace another?',
      message: `So that two phones never issue the same number, this one adds the letter ${seriesLetter} to its numbers. If the other phone is retired, you can continue its numbers instead.`,
      confirmLabel: 'Yes, continue its numbers',
      cancelLabel: 'No, I use both',
    });
    if (isReplacement) router.navigate('/settings/number-series');
  }

  async function signIn(options?: SignInOptions): Promise<void> {
    const previousLetter = await store.read(seriesLetterValue.read);
    await account.signIn(options);
    const seriesLetter = await store.read(seriesLetterValue.read);
    if (seriesLetter !== '' && seriesLetter !== previousLetter) await offerTakeover(seriesLetter);
  }

  async function offerUpload(): Promise<void> {
    const shouldUpload = await confirm({
      title: 'This account’s data was deleted',
      message:
        'This phone still has a copy from before. Signing in uploads that copy to the account again. To remove it instead, use Delete all data in Settings.',
      confirmLabel: 'Sign in and upload it',
      cancelLabel: 'Keep it offline',
    });
    await (shouldUpload ? signIn({ acceptsNewEpoch: true }) : account.signOut());
  }

  function handleRefusal(error: unknown): Promise<void> {
    if (isApiError(error, 'stale_epoch')) return offerUpload();
    if (isApiError(error, 'account_mismatch')) {
      const reason = `The books on this phone belong to ${email || 'another account'}.`;
      return offerExportAndErase('That is a different account', reason);
    }
    if (isApiError(error, 'currency_mismatch')) {
      const reason = 'The account keeps its books in another currency, so the two can’t be merged.';
      return offerExportAndErase('The currencies differ', reason);
    }
    throw error;
  }

  return () => signIn().catch(handleRefusal);
}
