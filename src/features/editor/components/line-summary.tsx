import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { HStack } from '@/components/flex';
import { IconButton } from '@/components/icon-button';
import { Input } from '@/components/input';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getTaxLabel } from '@/domain/countries';
import { ONE_E4 } from '@/domain/decimal';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';
import { spacing } from '@/theme/metrics';

import { isLineFieldVisible } from '../validation/line-values';

import type { LineProps } from './line-props';
import type { LineSettings } from '../hooks/use-draft-form';
import type { Formatter } from '@/domain/formatter';
import type { Line } from '@/domain/records/document';
import type { ReactNode } from 'react';

function describePricing(
  line: Line,
  settings: LineSettings,
  { formatPercent, formatUnitPrice }: Formatter,
  taxLabel: string,
): string {
  if (!settings.hasPrices) return line.unit;
  const price = formatUnitPrice(line.unitPriceE4, settings.currency);
  return [
    line.unit ? `${price} / ${line.unit}` : price,
    line.discountE3 > 0 && `${formatPercent(line.discountE3)} off`,
    isLineFieldVisible('vatRate', settings) && `${formatPercent(line.vatRateE3)}\u00a0${taxLabel}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface LineSummaryProps extends LineProps {
  lineNumber: number;
  onRemove(): void;
}

function QuantityStepper({
  parsedLine,
  settings,
  dispatch,
  lineNumber,
  onRemove,
}: LineSummaryProps): ReactNode {
  const { line, values, errors } = parsedLine;

  function stepQuantity(step: 1 | -1): void {
    dispatch({ type: 'step_quantity', lineId: line.id, step, format: settings });
  }

  return (
    <HStack gap="none" style={styles.stepper}>
      {line.quantityE4 > ONE_E4 ? (
        <IconButton
          icon="remove"
          color="accent"
          label={`One less of line ${lineNumber}`}
          onPress={() => stepQuantity(-1)}
        />
      ) : (
        <IconButton
          icon="trash-outline"
          color="muted"
          label={`Remove line ${lineNumber}`}
          onPress={onRemove}
        />
      )}
      <View style={values.quantity.length > 4 ? styles.longQuantity : styles.quantity}>
        <Input
          aria-label={`Quantity of line ${lineNumber}`}
          keyboardType="decimal-pad"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={values.quantity}
          isInvalid={errors.quantity !== undefined}
          onChangeText={(text) =>
            dispatch({ type: 'edit', lineId: line.id, field: 'quantity', text })
          }
          style={styles.quantityText}
        />
      </View>
      <IconButton
        icon="add"
        color="accent"
        label={`One more of line ${lineNumber}`}
        onPress={() => stepQuantity(1)}
      />
    </HStack>
  );
}

/** A collapsed line: its text and amount, and its quantity to change inline. */
export function LineSummary(props: LineSummaryProps): ReactNode {
  const {
    parsedLine: { line, errors, isBlank },
    settings,
    dispatch,
  } = props;
  const formatter = useFormatter();
  const taxLabel = getTaxLabel(useProfile().address.country, 'middle');
  const [error] = Object.values(errors);
  const detail = error ?? describePricing(line, settings, formatter, taxLabel);
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        accessibilityHint="Shows all fields of this line"
        onPress={() => dispatch({ type: 'expand', lineId: line.id })}
        style={styles.texts}
      >
        <Text variant="medium" numberOfLines={2}>
          {line.description || 'Empty line'}
        </Text>
        {detail && !isBlank ? (
          <Text variant="small" color={error ? 'danger' : 'muted'} numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
        {settings.hasPrices && !error && (
          <Text isTabular variant="strong">
            {formatter.formatMoney(line.netMinor, settings.currency)}
          </Text>
        )}
      </Touchable>
      <QuantityStepper {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  texts: {
    flexGrow: 1,
    flexBasis: 140,
    minHeight: 64,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  stepper: { paddingVertical: spacing.sm },
  quantity: { width: 56 },
  longQuantity: { width: 88 },
  quantityText: { paddingHorizontal: 0, textAlign: 'center' },
});
