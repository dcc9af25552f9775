import { StyleSheet } from 'react-native';

import { HStack } from '@/components/flex';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormatter } from '@/providers/use-formatter';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';

import { useReceivables } from '../hooks/use-receivables';
import { openInvoiceList } from '../routes';

import type { Receivables } from '../repositories/receivables';
import type { ReactNode } from 'react';

/** The strip is on every screen, so large text must not let it crowd out their content. */
const MAX_FONT_SCALE = 1.3;

interface StripFigureProps {
  status: 'unpaid' | 'overdue';
  invoiceCount: number;
  amountMinor: number;
}

function StripFigure({ status, invoiceCount, amountMinor }: StripFigureProps): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  const countText = `${formatNumber(invoiceCount)} ${status}`;
  const amountText = formatMoney(amountMinor);
  const isOverdue = status === 'overdue';
  return (
    <Touchable
      aria-label={`${countText} ${amountText}`}
      onPress={() => openInvoiceList(status)}
      style={styles.figure}
    >
      <Text
        variant="small"
        color={isOverdue ? 'danger' : 'muted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {countText}
      </Text>
      <Text
        isTabular
        variant="label"
        color={isOverdue ? 'danger' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {amountText}
      </Text>
    </Touchable>
  );
}

function StripNote({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="small"
      color="muted"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.note}
    >
      {children}
    </Text>
  );
}

function StripFigures({ receivables }: { receivables: Receivables }): ReactNode {
  const { unpaidCount, unpaidMinor, overdueCount, overdueMinor } = receivables;
  if (unpaidCount === 0) return <StripNote>No unpaid invoices</StripNote>;
  return (
    <>
      <StripFigure status="unpaid" invoiceCount={unpaidCount} amountMinor={unpaidMinor} />
      <Text aria-hidden variant="small" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        ·
      </Text>
      {overdueCount > 0 ? (
        <StripFigure status="overdue" invoiceCount={overdueCount} amountMinor={overdueMinor} />
      ) : (
        <StripNote>None overdue</StripNote>
      )}
    </>
  );
}

export function ReceivablesStrip(): ReactNode {
  const { data: receivables, error, refetch } = useReceivables();
  return (
    <HStack role="group" aria-label="Owed to you" gap="none" style={styles.strip}>
      {error ? (
        <Touchable onPress={refetch} style={styles.figure}>
          <StripNote>Unpaid invoices did not load. Tap to retry.</StripNote>
        </Touchable>
      ) : (
        receivables && <StripFigures receivables={receivables} />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  figure: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  note: { flex: 1 },
});
