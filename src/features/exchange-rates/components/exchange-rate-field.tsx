import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Banner } from '@/components/banner';
import { VStack } from '@/components/flex';
import { TextField } from '@/components/form/text-field';
import { useFieldFormat } from '@/components/form/use-zod-form';
import { formatExchangeRateField } from '@/domain/validation/number-fields';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';

import { suggestExchangeRate } from '../repositories/rate-suggestion';
import { describeRateSource, describeSuggestion } from '../view/rate-hint';

import type { ControlledFieldProps } from '@/components/form/field';

interface ExchangeRateFieldProps<Values extends FieldValues, Output> extends Pick<
  ControlledFieldProps<Values, Output>,
  'control' | 'name'
> {
  /** The document's currency. Remount the field, with empty text, when it changes. */
  currency: string;
}

/** Fills itself with a suggested rate while it is empty and unedited, and otherwise offers it. */
export function ExchangeRateField<Values extends FieldValues, Output>({
  control,
  name,
  currency,
}: ExchangeRateFieldProps<Values, Output>): ReactNode {
  const runtime = useRuntime();
  const format = useFieldFormat();
  const formatter = useFormatter();
  const today = useToday();
  const {
    field: { value: text, onChange: setText },
  } = useController({ control, name });
  const isEditedRef = useRef(false);

  const pair = { base: currency, quote: format.currency };
  const { data: suggestion, isPending } = useQuery({
    queryKey: ['exchange-rate', pair],
    queryFn: () => suggestExchangeRate(runtime, pair),
    // One lookup per mount. Other queries run again after every commit, which a lookup causes.
    staleTime: 'static',
    gcTime: 0,
  });
  const suggestedRate = suggestion?.suggestedRate ?? null;
  const suggestedText = formatExchangeRateField(suggestedRate?.rate ?? null, format);

  const fillEmptyField = useEffectEvent((rateText: string) => {
    if (text === '' && !isEditedRef.current) setText(rateText);
  });
  useEffect(() => {
    if (suggestedText !== '') fillEmptyField(suggestedText);
  }, [suggestedText]);

  function getHint(): string | undefined {
    if (isPending) return 'Looking up the rate…';
    if (!suggestion || text !== suggestedText) return undefined;
    return describeSuggestion(suggestion, today, formatter);
  }

  return (
    <VStack gap="sm">
      <TextField
        control={control}
        name={name}
        label="Exchange rate"
        kind="decimal"
        suffix={`${pair.quote} per ${pair.base}`}
        hint={getHint()}
        onChangeText={() => {
          isEditedRef.current = true;
        }}
      />
      {suggestedRate && text !== suggestedText && (
        <Banner
          tone="neutral"
          message={`${describeRateSource(suggestedRate, formatter)}: ${suggestedText}`}
          action={{ label: 'Use this rate', onPress: () => setText(suggestedText) }}
        />
      )}
    </VStack>
  );
}
