import { createGoogleIssuer } from './auth/id-token';
import { runCommand, waitForShutdownSignal } from './commands/run-command';
import { parseConfig, serverConfigSchema } from './config';
import { startServer } from './start-server';

runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const server = await startServer({ config, idTokenIssuer: createGoogleIssuer() });
  await waitForShutdownSignal();
  await server.close();
});
