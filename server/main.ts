import { once } from 'node:events';

import { createGoogleIssuer } from './auth/id-token';
import { runCommand } from './commands/run-command';
import { parseConfig, serverConfigSchema } from './config';
import { startServer } from './start-server';

runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const server = await startServer({ config, idTokenIssuer: createGoogleIssuer() });
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.close();
});
