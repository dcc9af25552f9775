import { Columns } from '@/components/columns';
import { DateField } from '@/components/form/date-field';
import { redateDraft } from '@/domain/documents/drafts';

import type { DraftForm } from '../hooks/use-draft-form';
import type { IsoDate } from '@/domain/dates';
import type { ReactNode } from 'react';

export function DateFields({ form, header }: Pick<DraftForm, 'form' | 'header'>): ReactNode {
  const { type, issueDate } = header;

  function shiftDueDate(nextIssueDate: IsoDate | null): void {
    if (nextIssueDate) form.setValue('dueDate', redateDraft(header, nextIssueDate).dueDate);
  }

  return (
    <Columns minWidth={150}>
      <DateField
        control={form.control}
        name="issueDate"
        label="Issue date"
        onChange={shiftDueDate}
      />
      {type !== 'delivery_note' && (
        <DateField
          control={form.control}
          name="dueDate"
          label={type === 'estimate' ? 'Valid until' : 'Due date'}
          minDate={issueDate}
        />
      )}
    </Columns>
  );
}
