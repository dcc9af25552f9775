import { Button } from '@/components/button';
import { Row, RowGroup, type RowProps } from '@/components/row';
import { describeError } from '@/domain/errors';
import { formatCount } from '@/domain/plural';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';
import { useIsSignedIn } from '@/providers/use-session';
import { isApiError } from '@/services/api/api-error';

import { isBlockingError } from './sync-problem-banner';
import { useSyncStatus } from '../hooks/use-sync-status';

import type { SyncOverview } from '../repositories/sync-overview';
import type { ReactNode } from 'react';

function describeWaiting({ waitingRecordCount, waitingFileCount }: SyncOverview): string {
  const parts = [];
  if (waitingRecordCount > 0) parts.push(formatCount(waitingRecordCount, 'change'));
  if (waitingFileCount > 0) parts.push(formatCount(waitingFileCount, 'file'));
  return parts.join(', ') || 'Nothing';
}

export function SyncSummary({ overview }: { overview: SyncOverview }): ReactNode {
  const { sync } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const { isSyncing, recordError, fileError } = useSyncStatus();
  const formatter = useFormatter();
  const { lastSyncedAt, waitingRecordCount, waitingFileCount, missingReceiptCount } = overview;
  const error = recordError ?? fileError;

  function describeStatus(): RowProps {
    if (!isSignedIn || isBlockingError(error)) {
      return { icon: 'pause-circle-outline', tone: 'warning', title: 'Paused' };
    }
    if (isApiError(error, 'offline', 'timeout')) {
      const subtitle = 'Your changes are kept on this phone, and sync when the connection is back.';
      return { icon: 'cloud-offline-outline', tone: 'neutral', title: 'No connection', subtitle };
    }
    if (error) {
      const subtitle = describeError(error, formatter);
      return { icon: 'warning-outline', tone: 'warning', title: 'The last sync failed', subtitle };
    }
    if (isSyncing || lastSyncedAt === null || waitingRecordCount + waitingFileCount > 0) {
      return { icon: 'sync-outline', title: 'Syncing…' };
    }
    if (overview.rejectedCount > 0) {
      const subtitle = 'See Needs attention, above.';
      return { icon: 'warning-outline', tone: 'warning', title: 'Partly synced', subtitle };
    }
    return { icon: 'cloud-done-outline', tone: 'success', title: 'Up to date' };
  }

  async function syncEverything(): Promise<void> {
    await sync.syncNow();
    await sync.syncFiles();
  }

  return (
    <>
      <RowGroup title="Sync">
        <Row {...describeStatus()} aria-live="polite" />
        <Row
          title="Last sync"
          value={lastSyncedAt === null ? 'Not yet' : formatter.formatInstant(lastSyncedAt)}
        />
        <Row title="Waiting to upload" value={describeWaiting(overview)} />
        {missingReceiptCount > 0 && (
          <Row title="Waiting to download" value={formatCount(missingReceiptCount, 'receipt')} />
        )}
      </RowGroup>
      {isSignedIn && (
        <Button label="Sync now" icon="sync-outline" variant="secondary" onPress={syncEverything} />
      )}
    </>
  );
}
