import { EmailSheet } from '@/features/email/components/email-sheet';

import { CancelSheet } from './cancel-sheet';
import { FinaliseSheet } from './finalise-sheet';
import { PaymentSheet, RefundSheet } from './payment-sheets';
import { ReminderSheet } from './reminder-sheet';
import { WriteOffSheet } from './write-off-sheet';
import { openDraftEditor } from '../routes';

import type { SheetRequest } from '../hooks/use-command-handlers';
import type { DocumentDetail } from '../repositories/document-detail';
import type { ReactNode } from 'react';

interface DetailSheetProps {
  request: SheetRequest;
  detail: DocumentDetail;
  onClose(): void;
}

export function DetailSheet({ request, detail, onClose }: DetailSheetProps): ReactNode {
  const { summary, payments } = detail;
  switch (request.name) {
    case 'payment':
      return <PaymentSheet invoice={summary} onClose={onClose} />;
    case 'refund':
      return <RefundSheet invoice={summary} payments={payments} onClose={onClose} />;
    case 'write_off':
      return <WriteOffSheet invoice={summary} onClose={onClose} />;
    case 'reminder':
      return <ReminderSheet invoice={summary} onClose={onClose} />;
    case 'cancel':
      return <CancelSheet invoice={summary} payments={payments} onClose={onClose} />;
    case 'email':
      return <EmailSheet documentId={summary.id} draft={request.draft} onClose={onClose} />;
    case 'finalise':
      return (
        <FinaliseSheet
          draft={request.draft}
          onDismiss={onClose}
          onFinalised={onClose}
          onEdit={() => {
            onClose();
            openDraftEditor(request.draft.id);
          }}
        />
      );
  }
}
