import { SegmentedControl } from '@/components/segmented-control';
import { getClientDefaults } from '@/domain/documents/drafts';
import { useProfile } from '@/providers/profile-context';

import type { DraftForm } from '../hooks/use-draft-form';
import type { Option } from '@/components/option';
import type { Client } from '@/domain/records/client';
import type { DocumentType } from '@/domain/records/fields';
import type { ReactNode } from 'react';

/** Reminders and cancellations are made from their invoice, not in the editor. */
export const EDITABLE_TYPE_OPTIONS: Option<DocumentType>[] = [
  { value: 'invoice', label: 'Invoice' },
  { value: 'estimate', label: 'Estimate' },
  { value: 'delivery_note', label: 'Delivery note' },
];

export function TypeSwitch({
  form,
  header,
  client,
}: Pick<DraftForm, 'form' | 'header'> & { client: Client | null }): ReactNode {
  const profile = useProfile();

  function changeType(type: DocumentType): void {
    if (type === header.type) return;
    form.setValue('type', type);
    form.setValue('dueDate', getClientDefaults({ ...header, type }, profile, client).dueDate);
  }

  return (
    <SegmentedControl
      label="Document type"
      options={EDITABLE_TYPE_OPTIONS}
      value={header.type}
      onChange={changeType}
    />
  );
}
