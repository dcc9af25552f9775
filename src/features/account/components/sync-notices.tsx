import { router } from 'expo-router';

import { Banner } from '@/components/banner';
import { useIsSignedIn } from '@/providers/use-session';

import { DownloadProgress } from './download-progress';
import { OverdueUploadBanner } from './overdue-upload-banner';
import { isBlockingError, SyncProblemBanner } from './sync-problem-banner';
import { useAttentionCount } from '../hooks/use-attention-count';
import { useSyncStatus } from '../hooks/use-sync-status';

import type { ReactNode } from 'react';

/** The dashboard's notices about syncing. It renders nothing while all is well. */
export function SyncNotices(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const itemCount = useAttentionCount();
  const { recordError } = useSyncStatus();
  const isRetrying = isSignedIn && recordError !== null && !isBlockingError(recordError);
  return (
    <>
      <SyncProblemBanner />
      {isRetrying && <OverdueUploadBanner />}
      <DownloadProgress />
      {isSignedIn && itemCount > 0 && (
        <Banner
          tone="warning"
          message={`After syncing, ${itemCount === 1 ? '1 item needs' : `${itemCount} items need`} your attention.`}
          action={{ label: 'Review', onPress: () => router.navigate('/settings/account') }}
        />
      )}
    </>
  );
}
