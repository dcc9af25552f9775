import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './account/routes';
import { authenticateRequest } from './auth/authenticate';
import { signInRoutes, signOutRoutes } from './auth/routes';
import { fxRoutes } from './fx/routes';
import { handleError, HttpError } from './http/errors';
import { healthRoutes } from './http/health-routes';
import { mailRoutes } from './mail/routes';
import { mediaRoutes } from './media/routes';
import { ocrRoutes } from './ocr/routes';
import { syncRoutes } from './sync/routes';

import type { Routes, ServerContext } from './context';
import type { FastifyInstance } from 'fastify';

const PUBLIC_ROUTES: Routes[] = [healthRoutes, signInRoutes];
const AUTHENTICATED_ROUTES: Routes[] = [
  signOutRoutes,
  accountRoutes,
  syncRoutes,
  mediaRoutes,
  ocrRoutes,
  fxRoutes,
  mailRoutes,
];

/** Public routes are rate-limited by IP address, and authenticated ones by account. */
export async function registerApi(app: FastifyInstance, context: ServerContext): Promise<void> {
  const max = context.config.RATE_LIMIT_PER_MINUTE;
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw new HttpError('not_found', 'The route does not exist');
  });
  // Without it, a phone's HTTP cache would keep unencrypted copies of records and files.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await app.register(helmet);

  await app.register(async (scope) => {
    await scope.register(rateLimit, { max });
    for (const routes of PUBLIC_ROUTES) await scope.register(routes, context);
  });

  await app.register(async (scope) => {
    scope.decorateRequest('session');
    scope.decorateRequest('account');
    scope.addHook('onRequest', (request) => authenticateRequest(context.db, request));
    await scope.register(rateLimit, { max, keyGenerator: (request) => request.session.accountId });
    await scope.register(multipart);
    for (const routes of AUTHENTICATED_ROUTES) await scope.register(routes, context);
  });
}
