import { Readable } from 'node:stream';

import { createTransport } from 'nodemailer';

import type { ServerConfig } from '../config';
import type { EmailMessage } from '@/protocol/email';

export interface OutgoingEmail extends EmailMessage {
  senderName: string;
  replyTo: string;
  fileName: string;
  pdf: Buffer;
}

export interface SmtpFailure {
  /** With `email_unconfirmed`, the SMTP server may have accepted the message. */
  code: 'email_recipient_refused' | 'email_failed' | 'email_unconfirmed';
  /** For the log. It omits the server's reply text, which can quote addresses. */
  detail: string;
}

export interface Mailer {
  /** Resolves to null once the SMTP server has accepted the message. */
  sendEmail(email: OutgoingEmail): Promise<SmtpFailure | null>;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Covers one message from connecting to the server's last reply. */
export const SMTP_TIMEOUT_MS = 60_000;
const CONNECTION_TIMEOUT_MS = 15_000;
const MAX_SENDER_NAME_LENGTH = 64;

/** Makes one line, in which no `=?` starts an encoded word that a mail client would decode. */
function toHeaderText(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').replaceAll('=?', '= ?');
}

function classifyError(error: SmtpError, isMessageWritten: boolean): SmtpFailure['code'] {
  if (error.responseCode === undefined)
    return isMessageWritten ? 'email_unconfirmed' : 'email_failed';
  const isRecipientRefused = error.command === 'RCPT TO' && error.responseCode >= 500;
  return isRecipientRefused ? 'email_recipient_refused' : 'email_failed';
}

/** Returns null when the settings name no SMTP server. */
export function createMailer({ SMTP_URL, MAIL_FROM }: ServerConfig): Mailer | null {
  if (!SMTP_URL || !MAIL_FROM) return null;
  const transport = createTransport({
    url: SMTP_URL,
    // A password is never sent in clear text.
    requireTLS: new URL(SMTP_URL).password !== '',
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
  });

  return {
    async sendEmail({ senderName, replyTo, to, subject, text, fileName, pdf }) {
      const name = [...toHeaderText(senderName)].slice(0, MAX_SENDER_NAME_LENGTH).join('');
      const content = Readable.from(pdf);
      try {
        await transport.sendMail({
          from: { name: `${name} via Billwren`, address: MAIL_FROM },
          replyTo: { name, address: replyTo },
          to: { name: '', address: to },
          subject: toHeaderText(subject),
          text,
          attachments: [{ filename: fileName, contentType: 'application/pdf', content }],
          signal: AbortSignal.timeout(SMTP_TIMEOUT_MS),
        });
        return null;
      } catch (error) {
        const { code, command, responseCode } = error as SmtpError;
        return {
          code: classifyError({ command, responseCode }, content.readableEnded),
          detail: [code, command, responseCode].filter(Boolean).join(' '),
        };
      }
    },
  };
}
