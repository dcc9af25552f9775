import { once } from 'node:events';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

import { LOOPBACK_HOST } from '../ports';

import type { AddressInfo, Socket } from 'node:net';

export interface ReceivedEmail extends ParsedMail {
  /** The addresses of the SMTP envelope. */
  recipients: string[];
}

export interface SmtpSink {
  /** The server's SMTP_URL and MAIL_FROM. */
  environment: Record<string, string>;
  emails: ReceivedEmail[];
  /** Ends every open connection without a reply, as a network failure does. */
  dropConnections(): void;
  close(): Promise<void>;
}

/** The sink refuses recipients at this domain, as a real server refuses an unknown mailbox. */
export const REFUSED_DOMAIN = 'refused.example';

/** Starts an SMTP server on loopback that keeps messages in memory and relays nothing. */
export async function startSmtpSink(port = 0, options: SMTPServerOptions = {}): Promise<SmtpSink> {
  const emails: ReceivedEmail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith(`@${REFUSED_DOMAIN}`) ? new Error('No such mailbox') : undefined);
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((email) => {
        emails.push({ ...email, recipients });
        callback();
      }, callback);
    },
    ...options,
  });
  server.on('error', (error) => console.error(`SMTP sink: ${error.message}`));
  const listener = server.listen(port, LOOPBACK_HOST);
  const sockets: Socket[] = [];
  listener.on('connection', (socket) => sockets.push(socket));
  await once(listener, 'listening');

  return {
    environment: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
      MAIL_FROM: 'documents@billwren.test',
    },
    emails,
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
