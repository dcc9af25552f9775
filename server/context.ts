import type { IdTokenIssuer } from './auth/id-token';
import type { ServerConfig } from './config';
import type { Database } from './database/connection';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export interface ServerContext {
  config: ServerConfig;
  db: Database;
  idTokenIssuer: IdTokenIssuer;
}

/** The routes of one feature. */
export type Routes = FastifyPluginAsyncZod<ServerContext>;
