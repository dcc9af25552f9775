import Fastify, { type FastifyInstance } from 'fastify';

import { html, type Html } from '@/features/pdf/page/html';

import { getDevPort, LOOPBACK_HOST } from '../ports';

import type { ReceivedEmail } from './smtp-sink';

interface EmailSummary {
  from: string;
  to: string;
  replyTo: string;
  subject: string;
  text: string;
  fileName: string;
  attachmentPath: string;
}

function summariseEmail(email: ReceivedEmail, index: number): EmailSummary {
  return {
    from: email.from?.text ?? '',
    to: email.recipients.join(', '),
    replyTo: email.replyTo?.value[0]?.address ?? '',
    subject: email.subject ?? '',
    text: email.text ?? '',
    fileName: email.attachments[0]?.filename ?? '',
    attachmentPath: `/emails/${index}/attachment`,
  };
}

function renderEmail(email: EmailSummary): Html {
  return html`<hr />
    <h2>${email.subject}</h2>
    <p>From: ${email.from}<br />To: ${email.to}<br />Reply-To: ${email.replyTo}</p>
    <pre>${email.text}</pre>
    <a href="${email.attachmentPath}">${email.fileName}</a>`;
}

/** Serves the SMTP sink's `emails` as a page at `/`, and as JSON at `/emails`. */
export async function startInbox(emails: ReceivedEmail[]): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  app.get('/', async (_request, reply) => {
    const page = html`<!doctype html>
      <title>Inbox</title>
      <h1>Received e-mails: ${emails.length}</h1>
      ${emails.map(summariseEmail).reverse().map(renderEmail)}`;
    return reply.type('text/html; charset=utf-8').send(page.markup);
  });
  app.get('/emails', async () => emails.map(summariseEmail));
  app.get<{ Params: { index: string } }>('/emails/:index/attachment', async (request, reply) => {
    const attachment = emails[Number(request.params.index)]?.attachments[0];
    if (!attachment) return reply.status(404).send();
    return reply.type(attachment.contentType).send(attachment.content);
  });
  await app.listen({ host: LOOPBACK_HOST, port: getDevPort('inbox') });
  return app;
}
