import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { Row, RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';
import { useLifecycle } from '@/providers/lifecycle-context';

import type { ReactNode } from 'react';

/** Shown when the database has no usable key. Nothing is deleted unless the user confirms. */
export function RecoveryScreen({ onRetry }: { onRetry(): unknown }): ReactNode {
  const { eraseLocalData } = useLifecycle();
  const confirm = useConfirm();

  async function confirmAndErase(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Erase the records on this phone?',
      message: 'Anything that isn’t in your account or on another phone is lost for good.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) await eraseLocalData();
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button label="Erase and start again" variant="dangerText" onPress={confirmAndErase} />
        </>
      }
    >
      <EmptyState
        icon="key-outline"
        tone="warning"
        title="Your records can’t be unlocked"
        message="They are encrypted, and Billwren can’t find their key. This can happen after restoring a backup or moving to a new phone."
      />
      <RowGroup title="What you can do">
        <Row
          icon="refresh-outline"
          title="Restart your phone"
          subtitle="The key may only be unavailable for now. Nothing has been changed."
        />
        <Row
          icon="cloud-download-outline"
          title="If you were signed in"
          subtitle="Start again and sign in to get back everything that was synced."
        />
        <Row
          icon="phone-portrait-outline"
          title="If you still have your old phone"
          subtitle="Sign in there first, or export your records from it."
        />
      </RowGroup>
    </Screen>
  );
}
