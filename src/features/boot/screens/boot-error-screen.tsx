import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { describeError } from '@/domain/errors';
import { useFormatter } from '@/providers/use-formatter';
import { DatabaseKeyError } from '@/services/database-key-error';
import { NewerDatabaseError } from '@/storage/migrate';

import { RecoveryScreen } from './recovery-screen';

import type { ErrorScreenProps } from '@/providers/runtime-provider';
import type { ReactNode } from 'react';

export function BootErrorScreen({ error, onRetry }: ErrorScreenProps): ReactNode {
  const formatter = useFormatter();
  if (error instanceof DatabaseKeyError) return <RecoveryScreen onRetry={onRetry} />;

  return (
    <Screen>
      {error instanceof NewerDatabaseError ? (
        <EmptyState
          icon="arrow-up-circle-outline"
          title="Update Billwren"
          message="Your records were saved by a newer version. They are unchanged, and will open once you install the latest one."
        />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Billwren couldn’t start"
          message={describeError(error, formatter)}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
    </Screen>
  );
}
