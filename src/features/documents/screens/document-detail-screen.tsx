import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Deferred } from '@/components/deferred';
import { EmptyState } from '@/components/empty-state';
import { HStack } from '@/components/flex';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { closeScreen } from '@/components/screen-header';
import { useIsEmailOffered } from '@/features/email/hooks/use-is-email-offered';
import { DocumentPreview } from '@/features/pdf/components/document-preview';
import { useToday } from '@/providers/today-provider';

import { CommandMenu } from '../components/command-menu';
import { CommandRows } from '../components/command-rows';
import { DetailNotices } from '../components/detail-notices';
import { DetailSheet } from '../components/detail-sheet';
import { HistorySection } from '../components/history-section';
import { PaymentsSection } from '../components/payments-section';
import { RelatedSection } from '../components/related-section';
import { StatusCard } from '../components/status-card';
import { useCommandHandlers, type SheetRequest } from '../hooks/use-command-handlers';
import { useDocumentDetail } from '../hooks/use-document-detail';
import { getDetailCommands, type CommandName } from '../view/commands';
import { getDocumentHeading } from '../view/labels';

import type { DocumentDetail } from '../repositories/document-detail';

function DocumentDetailView({ detail }: { detail: DocumentDetail }): ReactNode {
  const { summary } = detail;
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const { prominent, remaining } = getDetailCommands(detail, useToday());
  const isEmailOffered = useIsEmailOffered();
  const offeredCommands = remaining.filter(({ name }) => name !== 'send_email' || isEmailOffered);
  const handlers = useCommandHandlers(detail, setSheetRequest);
  const runCommand = (name: CommandName): unknown => handlers[name]();

  return (
    <Screen
      {...getDocumentHeading(summary)}
      actions={<CommandMenu commands={offeredCommands} onSelect={runCommand} />}
    >
      <StatusCard summary={summary}>
        {prominent.length > 0 && (
          <HStack wraps gap="sm">
            {prominent.map(({ name, label }, index) => (
              <Button
                key={name}
                label={label}
                variant={index === 0 ? 'primary' : 'secondary'}
                onPress={handlers[name]}
                style={styles.button}
              />
            ))}
          </HStack>
        )}
      </StatusCard>
      <DetailNotices detail={detail} onRefund={handlers.refund} />
      <DocumentPreview documentId={summary.id} />
      <Deferred>
        <PaymentsSection detail={detail} />
        <HistorySection detail={detail} />
        <RelatedSection detail={detail} />
        <CommandRows title="Actions" commands={offeredCommands} onSelect={runCommand} />
      </Deferred>
      {sheetRequest && (
        <DetailSheet request={sheetRequest} detail={detail} onClose={() => setSheetRequest(null)} />
      )}
    </Screen>
  );
}

function MissingDocumentView(): ReactNode {
  return (
    <Screen title="Document">
      <EmptyState
        icon="document-outline"
        title="This document is not here"
        message="It was a draft that has been deleted, or it has not synced to this phone yet."
        action={{ label: 'Go back', variant: 'secondary', onPress: closeScreen }}
      />
    </Screen>
  );
}

export function DocumentDetailScreen(): ReactNode {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const query = useDocumentDetail(documentId);
  return (
    <QueryView query={query} screenTitle="Document">
      {(detail) => (detail ? <DocumentDetailView detail={detail} /> : <MissingDocumentView />)}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
