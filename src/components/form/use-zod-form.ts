import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { describeError, RuleError } from '@/domain/errors';
import { useProfile } from '@/providers/profile-context';
import { useDecimalMark, useFormatter } from '@/providers/use-formatter';

import type { FieldFormat } from '@/domain/validation/number-fields';
import type { z } from 'zod';

export type ZodForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** `defaultValues` is read once, so a record that changes meanwhile does not replace typed text. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): ZodForm<Values, Output> {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}

/** Returns the device's decimal mark and the home currency, for the number field builders. */
export function useFieldFormat(): FieldFormat {
  return { decimalMark: useDecimalMark(), currency: useProfile().currency };
}

/**
 * Returns a button handler that validates `form` and calls `onValid`. A RuleError that names a
 * field is shown at that field. Any other error is rethrown, for the button to show.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: ZodForm<Values, Output>,
  onValid: (output: Output) => unknown,
): () => Promise<void> {
  const formatter = useFormatter();
  return () =>
    form
      .handleSubmit(async (output) => {
        await onValid(output);
      })()
      .catch((error: unknown) => {
        const field =
          error instanceof RuleError ? (error.field as Path<Values> | undefined) : undefined;
        if (field === undefined || form.getValues(field) === undefined) throw error;
        form.setError(field, { message: describeError(error, formatter) }, { shouldFocus: true });
      });
}
