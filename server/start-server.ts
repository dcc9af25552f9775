import Fastify, { type FastifyInstance } from 'fastify';

import { FILE_TIMEOUT_MS } from '@/protocol/limits';

import { registerApi } from './api';
import { openDatabase } from './database/connection';
import { handleError } from './http/errors';
import { scheduleMaintenance } from './maintenance';

import type { ServerContext } from './context';

export interface ServerOptions extends Omit<ServerContext, 'db'> {
  /** Runs before any route is registered. */
  configureApp?(app: FastifyInstance): Promise<void>;
}

export interface RunningServer extends ServerContext {
  url: string;
  /** Finishes the requests in progress, then closes the database pool. */
  close(): Promise<void>;
}

/** Applies to JSON bodies on routes without a `bodyLimit` of their own. */
const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;
const IDLE_CONNECTION_CHECK_MS = 100;

/** Migrates the database and listens. */
export async function startServer({
  configureApp,
  ...options
}: ServerOptions): Promise<RunningServer> {
  const { config } = options;
  const connection = await openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  const context = { ...options, db: connection.db };
  const app = Fastify({
    logger: { level: config.LOG_LEVEL },
    trustProxy: config.TRUSTED_PROXIES ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: FILE_TIMEOUT_MS,
    frameworkErrors: handleError,
  });

  async function close(): Promise<void> {
    // A keep-alive connection that is busy now would otherwise stay open until it times out.
    const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
    await app.close();
    clearInterval(timer);
    await connection.close();
  }

  try {
    await configureApp?.(app);
    await registerApi(app, context);
    scheduleMaintenance(app, context.db);
    return { ...context, url: await app.listen({ host: config.HOST, port: config.PORT }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
