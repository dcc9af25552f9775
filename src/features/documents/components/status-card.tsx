import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { HStack, VStack } from '@/components/flex';
import { ProgressBar } from '@/components/progress-bar';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { countOverdueDays } from '@/domain/documents/status';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { spacing } from '@/theme/metrics';

import { DocumentStatusPill } from './document-status-pill';
import { describeKeyDate } from '../view/key-date';
import { STATUS_PILLS } from '../view/labels';

import type { DocumentSummary } from '@/storage/schema/document-summaries';
import type { ReactNode } from 'react';

interface StatusCardProps {
  summary: DocumentSummary;
  /** The buttons under the amount. */
  children: ReactNode;
}

export function StatusCard({ summary, children }: StatusCardProps): ReactNode {
  const { status, currency, totalMinor, openMinor, receivedMinor } = summary;
  const today = useToday();
  const homeCurrency = useProfile().currency;
  const formatter = useFormatter();
  const { formatMoney } = formatter;
  const isOverdue = countOverdueDays(summary, today) > 0;
  const isOpen = openMinor > 0;
  const amountLabel = isOpen ? 'Open amount' : 'Total';
  const amountText = formatMoney(isOpen ? openMinor : totalMinor, currency);

  return (
    <Card aria-label="Status" style={styles.card}>
      <HStack wraps gap="sm" justify="space-between">
        <HStack wraps gap="xs" style={styles.pills}>
          <DocumentStatusPill summary={summary} />
          {summary.listType === 'invoice' && summary.isSent && (
            <StatusPill {...STATUS_PILLS.sent} />
          )}
        </HStack>
        <Text variant="small" color="muted">
          {describeKeyDate(summary, today, formatter)}
        </Text>
      </HStack>
      {summary.type !== 'delivery_note' && (
        <VStack accessible role="group" aria-label={`${amountLabel} ${amountText}`} gap="none">
          <Text variant="small" color="muted">
            {amountLabel}
          </Text>
          <Text
            isTabular
            adjustsFontSizeToFit
            numberOfLines={1}
            variant="display"
            color={isOverdue ? 'danger' : 'text'}
            style={status === 'cancelled' && styles.cancelled}
          >
            {amountText}
          </Text>
        </VStack>
      )}
      {isOpen && currency !== homeCurrency && (
        <Text isTabular variant="small" color="muted">
          {formatMoney(summary.openHomeMinor)} at the invoice’s rate
        </Text>
      )}
      {(status === 'partially_paid' || status === 'written_off') && (
        <VStack gap="xs">
          <ProgressBar label="Share paid" tone="success" progress={receivedMinor / totalMinor} />
          <Text isTabular variant="small" color="muted">
            {formatMoney(receivedMinor, currency)} of {formatMoney(totalMinor, currency)} paid
          </Text>
        </VStack>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  pills: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
