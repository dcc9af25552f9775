import { useFormState, type FieldValues } from 'react-hook-form';

import { Button, type ButtonVariant } from '../button';
import { DISCARD_CONFIRMATION, useConfirm } from '../confirm-dialog';
import { Sheet, type SheetProps } from '../sheet';
import { useSubmit, type ZodForm } from './use-zod-form';

import type { ReactNode } from 'react';

interface FormSheetProps<Values extends FieldValues, Output> extends Omit<
  SheetProps,
  'isScrollable'
> {
  form: ZodForm<Values, Output>;
  /** The sheet closes afterwards, unless this throws or resolves to false. */
  onSave(output: Output): unknown;
  saveLabel?: string;
  saveVariant?: ButtonVariant;
}

export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSave,
  saveLabel = 'Save',
  saveVariant,
  onClose,
  footer,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactNode {
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const submitForm = useSubmit(form, async (output) => {
    if ((await onSave(output)) !== false) onClose();
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          {footer}
          <Button label={saveLabel} variant={saveVariant} onPress={submitForm} />
        </>
      }
    />
  );
}
