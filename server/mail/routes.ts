import { emailRequestSchema } from '@/protocol/email';

import { sendDocument } from './send-document';
import { createMailer } from './smtp';
import { HttpError } from '../http/errors';

import type { Routes } from '../context';

/** Also bounds refused attempts, which the daily limit does not count. */
const MAX_REQUESTS_PER_MINUTE = 20;

export const mailRoutes: Routes = async (app, context) => {
  const mailer = createMailer(context.config);

  app.get('/email', async () => ({ isAvailable: mailer !== null }));

  app.post(
    '/email',
    {
      schema: { body: emailRequestSchema },
      config: { rateLimit: { max: MAX_REQUESTS_PER_MINUTE } },
    },
    async (request) => {
      if (!mailer) throw new HttpError('email_unavailable', 'SMTP_URL is not set');
      return sendDocument(context, mailer, request.session, request.body);
    },
  );
};
