import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Button } from '../button';
import { useConfirm } from '../confirm-dialog';
import { Screen, type ScreenProps } from '../screen';
import { closeScreen } from '../screen-header';
import { useDiscardGuard } from './use-discard-guard';
import { useSubmit, type ZodForm } from './use-zod-form';

interface Deletion {
  /** The label of the button under the form. */
  label: string;
  /** The question of the confirmation dialog. */
  title: string;
  message?: string;
  confirmLabel?: string;
  onDelete(): unknown;
  /** Replaces closing the screen. */
  onDeleted?(): void;
}

interface FormScreenProps<Values extends FieldValues, Output, Result> extends Omit<
  ScreenProps,
  'isScrollable'
> {
  form: ZodForm<Values, Output>;
  /** The screen closes afterwards, unless this throws or resolves to false. */
  onSave(output: Output): Promise<Result | false>;
  /** Replaces closing the screen, and must navigate away. */
  onSaved?(result: Result): void;
  saveLabel?: string;
  deletion?: Deletion;
  /** True while input that is held outside the form, such as a photo, is unsaved. */
  hasUnsavedInput?: boolean;
}

export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  onSave,
  onSaved = closeScreen,
  saveLabel = 'Save',
  deletion,
  hasUnsavedInput = false,
  footer,
  children,
  ...screenProps
}: FormScreenProps<Values, Output, Result>): ReactNode {
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const { allowRemoval } = useDiscardGuard(isDirty || hasUnsavedInput);
  // The screen still receives taps while it animates out, and a second tap would save twice.
  const [isClosing, setIsClosing] = useState(false);

  function prepareToClose(): void {
    setIsClosing(true);
    allowRemoval();
  }

  const submitForm = useSubmit(form, async (output) => {
    const result = await onSave(output);
    if (result === false) return;
    prepareToClose();
    onSaved(result);
  });

  async function confirmDeletion({
    title,
    message,
    confirmLabel = 'Delete',
    onDelete,
    onDeleted = closeScreen,
  }: Deletion): Promise<void> {
    if (!(await confirm({ title, message, confirmLabel, isDestructive: true }))) return;
    await onDelete();
    prepareToClose();
    onDeleted();
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {footer}
          <Button label={saveLabel} isLoading={isClosing} onPress={submitForm} />
        </>
      }
    >
      {children}
      {deletion && (
        <Button
          label={deletion.label}
          icon="trash-outline"
          variant="dangerText"
          onPress={() => confirmDeletion(deletion)}
        />
      )}
    </Screen>
  );
}
