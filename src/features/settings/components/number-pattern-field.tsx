import { useFormContext, useWatch } from 'react-hook-form';

import { ChipGroup } from '@/components/chip';
import { VStack } from '@/components/flex';
import { TextField } from '@/components/form/text-field';
import { DEFAULT_NUMBER_PATTERN, formatDocumentNumber } from '@/domain/documents/numbering';
import { useToday } from '@/providers/today-provider';

import type { ReactNode } from 'react';

// Braces are slow to type on a phone, so the common patterns are one tap.
const COMMON_PATTERNS = [DEFAULT_NUMBER_PATTERN, 'INV-{seq:4}', '{seq}/{YYYY}', '{seq:4}'];

export function NumberPatternField(): ReactNode {
  const { control, setValue } = useFormContext<{ numberPattern: string }>();
  const numberPattern = useWatch({ control, name: 'numberPattern' });
  const issueDate = useToday();
  const options = COMMON_PATTERNS.map((pattern) => ({
    value: pattern,
    label: formatDocumentNumber(pattern, {
      type: 'invoice',
      seriesLetter: '',
      issueDate,
      sequence: 1,
    }),
  }));

  return (
    <VStack gap="xs">
      <TextField
        control={control}
        name="numberPattern"
        label="Number pattern"
        autoCapitalize="none"
        autoCorrect={false}
        hint="{seq:4} is the running number with four digits. With {YYYY}, the year, it starts again each January."
      />
      <ChipGroup
        wraps
        label="Common patterns"
        options={options}
        value={numberPattern}
        onChange={(pattern) =>
          setValue('numberPattern', pattern, { shouldDirty: true, shouldValidate: true })
        }
      />
    </VStack>
  );
}
