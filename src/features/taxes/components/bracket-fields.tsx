import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { HStack, VStack } from '@/components/flex';
import { PercentField, TextField } from '@/components/form/text-field';
import { IconButton } from '@/components/icon-button';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { MAX_BRACKETS } from '@/domain/records/tax-settings';
import { useProfile } from '@/providers/profile-context';
import { spacing } from '@/theme/metrics';

import type { TaxRatesOutput, TaxRatesValues } from '../validation/tax-rates-form';
import type { ReactNode } from 'react';

export interface RateFieldsProps {
  control: Control<TaxRatesValues, unknown, TaxRatesOutput>;
}

interface BracketFieldsProps extends RateFieldsProps {
  name: 'incomeBrackets' | 'class4Brackets';
  title: string;
  /** Offers a second rate, to which the first rises across the bracket. */
  offersRisingRates?: boolean;
}

export function BracketFields({
  control,
  name,
  title,
  offersRisingRates,
}: BracketFieldsProps): ReactNode {
  const { currency } = useProfile();
  const { fields, append, remove } = useFieldArray({ control, name: `${name}.brackets` });
  return (
    <Section
      title={title}
      footnote="Each rate applies only to the part of a year’s profit inside its bracket."
    >
      <Card aria-label={title} style={styles.card}>
        {fields.map((field, index) => (
          <VStack key={field.id} gap="sm">
            <HStack justify="space-between" style={styles.heading}>
              <Text variant="strong">Bracket {index + 1}</Text>
              <IconButton
                icon="trash-outline"
                color="muted"
                label={`Remove bracket ${index + 1}`}
                onPress={() => remove(index)}
              />
            </HStack>
            <Columns minWidth={offersRisingRates ? 220 : 110}>
              <TextField
                control={control}
                name={`${name}.brackets.${index}.upToMinor`}
                kind="decimal"
                label={`Up to (${currency})`}
                aria-label={`Bracket ${index + 1} up to`}
              />
              <Columns minWidth={100}>
                <PercentField
                  control={control}
                  name={`${name}.brackets.${index}.rateE3`}
                  label="Rate"
                  aria-label={`Bracket ${index + 1} rate`}
                />
                {offersRisingRates && (
                  <PercentField
                    control={control}
                    name={`${name}.brackets.${index}.rateToE3`}
                    label="Rising to"
                    aria-label={`Bracket ${index + 1} rising to`}
                    placeholder="No rise"
                  />
                )}
              </Columns>
            </Columns>
            <Divider style={styles.divider} />
          </VStack>
        ))}
        <PercentField
          control={control}
          name={`${name}.topRateE3`}
          label={fields.length === 0 ? 'Rate on all profit' : 'Rate on the rest'}
        />
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label="Add bracket"
          disabledReason={
            fields.length + 1 >= MAX_BRACKETS ? `You can have up to ${MAX_BRACKETS} rates.` : null
          }
          onPress={() => append({ upToMinor: '', rateE3: '', rateToE3: '' })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  // The remove button's touch area overlaps the padding around the heading.
  heading: { marginVertical: -spacing.md, marginRight: -spacing.md },
  divider: { marginTop: spacing.sm },
});
