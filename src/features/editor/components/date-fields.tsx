import { Columns } from '@/components/columns';
import { DateField } from '@/components/form/date-field';
import { addDaysToDate, countDaysBetween, type IsoDate } from '@/domain/dates';

import type { DraftForm } from '../hooks/use-draft-form';
import type { ReactNode } from 'react';

export function DateFields({ form, header }: Pick<DraftForm, 'form' | 'header'>): ReactNode {
  const { type, issueDate, dueDate } = header;

  /** Keeps the number of days between the two dates. */
  function shiftDueDate(nextIssueDate: IsoDate | null): void {
    if (nextIssueDate === null || dueDate === null) return;
    form.setValue('dueDate', addDaysToDate(nextIssueDate, countDaysBetween(issueDate, dueDate)));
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
