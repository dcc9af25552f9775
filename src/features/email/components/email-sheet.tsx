import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { useZodForm } from '@/components/form/use-zod-form';
import { showToast } from '@/components/toast';
import { describeError } from '@/domain/errors';
import { emailMessageSchema, type EmailMessage } from '@/protocol/email';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';
import { useSession } from '@/providers/use-session';
import { isApiError } from '@/services/api/api-error';

import { clearIdempotencyKey, sendDocumentEmail } from '../repositories/send-email';

interface EmailSheetProps {
  documentId: string;
  draft: EmailMessage;
  onClose(): void;
}

export function EmailSheet({ documentId, draft, onClose }: EmailSheetProps): ReactNode {
  const runtime = useRuntime();
  const formatter = useFormatter();
  const session = useSession();
  const replyTo = useProfile().email || (session.email ?? '');
  const form = useZodForm(emailMessageSchema, draft);
  const [sendError, setSendError] = useState<unknown>(null);
  const isUnconfirmed = isApiError(sendError, 'email_unconfirmed');
  const isClosedRef = useRef(false);

  function closeSheet(): void {
    if (!isClosedRef.current) onClose();
    isClosedRef.current = true;
  }

  function showSendError(error: unknown): void {
    const message = describeError(error, formatter);
    // Sending continues when the user closes the sheet.
    if (isClosedRef.current) showToast(message, { tone: 'danger' });
    else if (isApiError(error, 'email_recipient_refused'))
      form.setError('to', { message }, { shouldFocus: true });
    else setSendError(error);
  }

  async function sendMessage(message: EmailMessage): Promise<void> {
    setSendError(null);
    if (isUnconfirmed) await runtime.store.write((tx) => clearIdempotencyKey(tx, documentId));
    const { wasAlreadySent } = await sendDocumentEmail(runtime, documentId, {
      ...message,
      replyTo,
    });
    showToast(
      wasAlreadySent
        ? 'Your earlier attempt went through, so no second copy was sent'
        : `Sent to ${message.to}`,
    );
  }

  return (
    <FormSheet
      title="Send by e-mail"
      form={form}
      saveLabel={isUnconfirmed ? 'Send another copy' : 'Send e-mail'}
      onSave={(message) =>
        sendMessage(message).catch((error: unknown) => {
          showSendError(error);
          return false;
        })
      }
      onClose={closeSheet}
      footer={
        sendError !== null && <Banner tone="danger" message={describeError(sendError, formatter)} />
      }
    >
      <TextField control={form.control} name="to" label="To" kind="email" />
      <TextField control={form.control} name="subject" label="Subject" />
      <TextField
        control={form.control}
        name="text"
        label="Message"
        multiline
        style={styles.message}
        hint={replyTo ? `The PDF is attached. Replies go to ${replyTo}.` : 'The PDF is attached.'}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 200 },
});
