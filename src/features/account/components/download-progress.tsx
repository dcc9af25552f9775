import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';

import { useSyncStatus } from '../hooks/use-sync-status';

import type { ReactNode } from 'react';

export function DownloadProgress(): ReactNode {
  const { downloadProgress } = useSyncStatus();
  if (downloadProgress === null) return null;
  return (
    <Card>
      <Text variant="strong">Downloading your books</Text>
      <ProgressBar label="Download" progress={downloadProgress} />
      <Text variant="small" color="muted">
        You can work in the meantime. Lists and totals are incomplete until it finishes.
      </Text>
    </Card>
  );
}
