import { StyleSheet } from 'react-native';

import { HStack } from '@/components/flex';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { countOverdueDays } from '@/domain/documents/status';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { spacing } from '@/theme/metrics';

import { DocumentStatusPill } from './document-status-pill';
import { openDocument } from '../routes';
import { describeKeyDate } from '../view/key-date';
import { getDocumentLabel, NO_CLIENT_LABEL, STATUS_PILLS } from '../view/labels';

import type { DocumentSummary } from '@/storage/schema/document-summaries';
import type { ReactNode } from 'react';

interface DocumentRowProps {
  summary: DocumentSummary;
  /** Pass false in the list of one client, to title the row by its type. */
  showsClient?: boolean;
}

/** A row that opens the document. It belongs in a `List` or `RowGroup`. */
export function DocumentRow({ summary, showsClient = true }: DocumentRowProps): ReactNode {
  const { type, status, currency, totalMinor, openMinor } = summary;
  const today = useToday();
  const formatter = useFormatter();
  const isOverdue = countOverdueDays(summary, today) > 0;
  const detailColor = isOverdue ? 'danger' : 'muted';
  const typeLabel = getDocumentLabel(summary);
  const reference = summary.number ?? (showsClient ? typeLabel : null);

  return (
    <Touchable onPress={() => openDocument(summary.id)} style={styles.row}>
      <HStack>
        <Text variant="medium" numberOfLines={2} style={styles.name}>
          {showsClient ? (summary.clientName ?? NO_CLIENT_LABEL) : typeLabel}
        </Text>
        {type !== 'delivery_note' && (
          <Text
            isTabular
            variant="strong"
            color={isOverdue || status === 'cancelled' ? detailColor : 'text'}
            style={status === 'cancelled' && styles.cancelled}
          >
            {formatter.formatMoney(totalMinor, currency)}
          </Text>
        )}
      </HStack>
      <HStack wraps gap="xs" justify="space-between">
        <Text variant="small" color="muted" style={styles.detail}>
          {[reference, describeKeyDate(summary, today, formatter)].filter(Boolean).join(' · ')}
        </Text>
        <HStack gap="xs">
          {status === 'open' && summary.isSent && !isOverdue && (
            <StatusPill {...STATUS_PILLS.sent} />
          )}
          <DocumentStatusPill summary={summary} />
        </HStack>
      </HStack>
      {status === 'partially_paid' && (
        <Text isTabular variant="label" color={detailColor}>
          {formatter.formatMoney(openMinor, currency)} still open
        </Text>
      )}
      {type === 'reminder' && showsClient && (
        <Text variant="label" color="muted">
          {typeLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  name: { flex: 1 },
  detail: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
