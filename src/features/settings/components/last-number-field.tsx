import { useFormContext, useWatch } from 'react-hook-form';

import { TextField } from '@/components/form/text-field';
import { previewNextNumber } from '@/features/documents/repositories/numbering';
import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';

import { lastSequenceField, type NumberingFormValues } from '../validation/numbering-form';

import type { DocumentType } from '@/domain/records/fields';
import type { ReactNode } from 'react';

export function LastNumberField({ type, label }: { type: DocumentType; label: string }): ReactNode {
  const today = useToday();
  const { control } = useFormContext<NumberingFormValues>();
  const name = `lastSequences.${type}` as const;
  const [numberPattern, text] = useWatch({ control, name: ['numberPattern', name] });
  // The query fails while either field is invalid, which leaves `data` undefined.
  const { data: nextNumber } = useLiveQuery(
    ['settings', 'next-number', today, type, numberPattern, text],
    (db) =>
      previewNextNumber(db, today, {
        type,
        numberPattern,
        lastSequence: lastSequenceField.parse(text),
      }),
    { keepsPreviousData: true },
  );

  return (
    <TextField
      control={control}
      name={name}
      label={label}
      kind="integer"
      placeholder="None yet"
      hint={`Next: ${nextNumber?.number ?? '–'}`}
    />
  );
}
