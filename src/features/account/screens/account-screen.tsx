import { router } from 'expo-router';

import { Banner } from '@/components/banner';
import { useConfirm } from '@/components/confirm-dialog';
import { QueryView } from '@/components/query-view';
import { Row, RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';
import { useRuntime } from '@/providers/runtime-context';
import { useLiveQuery } from '@/providers/use-live-query';
import { useSession } from '@/providers/use-session';

import { AttentionSection } from '../components/attention-section';
import { DownloadProgress } from '../components/download-progress';
import { SignInButton } from '../components/sign-in-button';
import { SyncProblemBanner } from '../components/sync-problem-banner';
import { SyncSummary } from '../components/sync-summary';
import { getSyncOverview, type SyncOverview } from '../repositories/sync-overview';

import type { ReactNode } from 'react';

const TITLE = 'Account and sync';

function SignedOutScreen({ email }: { email: string | null }): ReactNode {
  return (
    <Screen title={TITLE} footer={<SignInButton />}>
      {email ? (
        <Banner
          title="You are signed out"
          message={`The books on this phone belong to ${email}. Sign in to sync them again.`}
        />
      ) : null}
      <RowGroup
        title="With an account"
        footnote="Signing in is optional. Invoices, books and taxes work without it, and offline."
      >
        <Row
          icon="shield-checkmark-outline"
          title="Back up your books"
          subtitle="If you lose this phone, sign in on a new one and carry on."
        />
        <Row
          icon="phone-portrait-outline"
          title="Work on several phones"
          subtitle="Invoices, payments and receipts stay the same on each."
        />
        <Row
          icon="scan-outline"
          title="Less typing"
          subtitle="Receipts are read for you, and exchange rates are filled in."
        />
      </RowGroup>
    </Screen>
  );
}

function AccountRows({ overview }: { overview: SyncOverview }): ReactNode {
  const { account } = useRuntime();
  const { email } = useSession();
  const confirm = useConfirm();

  async function signOut(): Promise<void> {
    const hasWaitingUploads = overview.waitingRecordCount + overview.waitingFileCount > 0;
    const message = hasWaitingUploads
      ? 'Some changes haven’t been uploaded yet. They stay on this phone, and sync when you sign in again.'
      : 'Your books stay on this phone and in your account, but stop syncing.';
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) {
      await account.signOut();
    }
  }

  return (
    <RowGroup title="Account">
      <Row icon="logo-google" title="Google account" subtitle={email ?? undefined} />
      <Row
        icon="list-outline"
        title="Number series"
        onPress={() => router.navigate('/settings/number-series')}
      />
      <Row icon="log-out-outline" title="Sign out" hasChevron={false} onPress={signOut} />
    </RowGroup>
  );
}

function SignedInScreen(): ReactNode {
  const query = useLiveQuery(['sync-overview'], getSyncOverview);
  return (
    <Screen title={TITLE}>
      <SyncProblemBanner />
      <DownloadProgress />
      <AttentionSection />
      <QueryView query={query}>
        {(overview) => (
          <>
            <SyncSummary overview={overview} />
            <AccountRows overview={overview} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function AccountScreen(): ReactNode {
  const { status, email } = useSession();
  return status === 'signed_out' ? <SignedOutScreen email={email} /> : <SignedInScreen />;
}
