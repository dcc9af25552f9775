import { sql } from 'drizzle-orm';

import { summariseError } from './errors';

import type { Routes } from '../context';

export const healthRoutes: Routes = async (app, { db, config }) => {
  // Successful probes would fill the log.
  const logLevel = config.LOG_LEVEL === 'info' ? 'warn' : config.LOG_LEVEL;
  app.get('/health', { logLevel, config: { rateLimit: false } }, async (request, reply) => {
    try {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    } catch (error) {
      request.log.error({ error: summariseError(error) }, 'health check failed');
      return reply.status(503).send({ status: 'database_unavailable' });
    }
  });
};
