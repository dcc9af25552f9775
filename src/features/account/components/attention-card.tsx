import { router, type Href } from 'expo-router';

import { Button } from '@/components/button';
import { HStack, VStack } from '@/components/flex';
import { IconTile } from '@/components/icon';
import { Row, RowGroup } from '@/components/row';
import { Text } from '@/components/text';
import { DocumentRow } from '@/features/documents/components/document-row';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';
import { retryRejectedUploads } from '@/services/sync/sync-queries';
import { spacing } from '@/theme/metrics';

import { describeAttentionItem } from './attention-wording';
import { keepDuplicates } from '../repositories/duplicate-documents';

import type { AttentionItem } from '../repositories/attention-items';
import type { ReactNode } from 'react';

export function AttentionCard({ item }: { item: AttentionItem }): ReactNode {
  const { store, sync } = useRuntime();
  const { title, message, link } = describeAttentionItem(item, useFormatter());

  async function retryUploads(): Promise<void> {
    await store.write(({ db }) => retryRejectedUploads(db));
    await sync.syncNow();
    await sync.syncFiles();
  }

  return (
    <RowGroup>
      <HStack align="flex-start" style={{ padding: spacing.lg }}>
        <IconTile name="warning-outline" tone="warning" />
        <VStack gap="xs" flex={1}>
          <Text variant="medium">{title}</Text>
          <Text variant="small" color="muted">
            {message}
          </Text>
        </VStack>
      </HStack>
      {link && <Row title={link.label} onPress={() => router.navigate(link.path as Href)} />}
      {'summaries' in item &&
        item.summaries.map((summary) => <DocumentRow key={summary.id} summary={summary} />)}
      {('summaries' in item || item.kind === 'same_payment') && (
        <Button
          label="Keep them as they are"
          variant="text"
          isCompact
          onPress={() => store.write((tx) => keepDuplicates(tx, item.key))}
        />
      )}
      {(item.kind === 'rejected_record' || item.kind === 'rejected_files') && (
        <Button label="Try again" variant="text" isCompact onPress={retryUploads} />
      )}
    </RowGroup>
  );
}
