import { router, type ErrorBoundaryProps } from 'expo-router';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';

import type { ReactNode } from 'react';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="This page does not exist"
        message="The link may be old or incomplete."
        action={{ label: 'Go to the dashboard', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="Billwren">
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is still on your phone."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
