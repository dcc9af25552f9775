import { ActivityIndicator, StyleSheet } from 'react-native';

import { describeError } from '@/domain/errors';
import { useFormatter } from '@/providers/use-formatter';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { EmptyState } from './empty-state';
import { Screen } from './screen';

import type { ReactNode } from 'react';

export function LoadingState(): ReactNode {
  return (
    <ActivityIndicator aria-label="Loading" color={useColors().muted} style={styles.loading} />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  const formatter = useFormatter();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This could not be shown"
      message={describeError(error, formatter)}
      action={{ label: 'Retry', variant: 'secondary', onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  /** Set when `children` returns the whole screen, so that loading and errors have a header too. */
  screenTitle?: string;
  children(data: Data): ReactNode;
}

/** Renders the loading state, the error or the data of a `useLiveQuery`. */
export function QueryView<Data>({ query, screenTitle, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined && query.error === null) return children(query.data);
  const state = query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
  return screenTitle === undefined ? state : <Screen title={screenTitle}>{state}</Screen>;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: spacing.xxl },
});
