import { randomUUID } from 'node:crypto';

import { dropDatabase, ensureDatabase } from './databases';
import { createLocalIssuer, type LocalIssuer } from './local-issuer';
import { parseConfig, serverConfigSchema, type Environment } from '../../server/config';
import { startServer, type RunningServer, type ServerOptions } from '../../server/start-server';
import { LOCAL_CLIENT_ID } from '../test-logins';

export interface LocalServerOptions extends Omit<ServerOptions, 'config' | 'idTokenIssuer'> {
  /** A database that outlives the server. Without it, a temporary one is dropped on close. */
  databaseName?: string;
  /** The server's settings. By default it listens on a free port and logs only errors. */
  environment?: Environment;
  idTokenIssuer?: LocalIssuer;
}

export interface LocalServer extends RunningServer {
  databaseName: string;
  idTokenIssuer: LocalIssuer;
}

/** Starts the production server on its own database, with a local identity provider. */
export async function startLocalServer(options: LocalServerOptions = {}): Promise<LocalServer> {
  const {
    databaseName = `billwren_test_${randomUUID().replaceAll('-', '')}`,
    idTokenIssuer = await createLocalIssuer(),
    environment,
    ...serverOptions
  } = options;

  async function dropTemporaryDatabase(): Promise<void> {
    if (options.databaseName === undefined) await dropDatabase(databaseName);
  }

  const databaseUrl = await ensureDatabase(databaseName);
  try {
    const config = parseConfig(serverConfigSchema, {
      PORT: '0',
      LOG_LEVEL: 'error',
      ...environment,
      GOOGLE_CLIENT_IDS: LOCAL_CLIENT_ID,
      DATABASE_URL: databaseUrl,
    });
    const server = await startServer({ ...serverOptions, config, idTokenIssuer });
    const close = (): Promise<void> => server.close().finally(dropTemporaryDatabase);
    return { ...server, databaseName, idTokenIssuer, close };
  } catch (error) {
    await dropTemporaryDatabase();
    throw error;
  }
}
