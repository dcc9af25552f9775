import { setTimeout } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import { summariseError } from './errors';

import type { Routes } from '../context';

const QUERY_TIMEOUT_MS = 3000;

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(QUERY_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The database did not reply within ${QUERY_TIMEOUT_MS} ms`);
}

export const healthRoutes: Routes = async (app, { db, config }) => {
  // Successful probes would fill the log.
  const logLevel = config.LOG_LEVEL === 'info' ? 'warn' : config.LOG_LEVEL;
  app.get('/health', { logLevel, config: { rateLimit: false } }, async (request, reply) => {
    try {
      await Promise.race([db.execute(sql`select 1`), rejectAfterTimeout()]);
      return { status: 'ok' };
    } catch (error) {
      request.log.error({ error: summariseError(error) }, 'health check failed');
      return reply.status(503).send({ status: 'database_unavailable' });
    }
  });
};
