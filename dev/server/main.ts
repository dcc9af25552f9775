import { parseArgs } from 'node:util';

import cors from '@fastify/cors';

import { ensureDatabase, getDevDatabaseName } from './databases';
import { FIXED_RATES } from './fixed-rates';
import { startIdentityProvider } from './identity-provider';
import { createLocalIssuer } from './local-issuer';
import { startLocalServer } from './local-server';
import { runCommand, waitForShutdownSignal } from '../../server/commands/run-command';
import { saveReferenceRates } from '../../server/fx/rates';
import { summariseError } from '../../server/http/errors';
import { startInbox } from '../mail/inbox';
import { startSmtpSink } from '../mail/smtp-sink';
import { getDevPort, getDevUrl } from '../ports';

// The browser tests pass --temporary, for a database that is dropped at shutdown.
const { values: flags } = parseArgs({ options: { temporary: { type: 'boolean' } } });

async function checkDevDatabase(): Promise<boolean> {
  try {
    await ensureDatabase(getDevDatabaseName());
    return true;
  } catch (error) {
    const { message } = summariseError(error);
    console.log(`PostgreSQL is unavailable (${message}): the app runs offline. See DATABASE_URL.`);
    return false;
  }
}

runCommand(async () => {
  const idTokenIssuer = await createLocalIssuer();
  const identityProvider = await startIdentityProvider(idTokenIssuer);
  if (!flags.temporary && !(await checkDevDatabase())) return;

  const smtpSink = await startSmtpSink(getDevPort('smtp'));
  const inbox = await startInbox(smtpSink.emails);
  try {
    const server = await startLocalServer({
      idTokenIssuer,
      databaseName: flags.temporary ? undefined : getDevDatabaseName(),
      environment: { ...smtpSink.environment, PORT: String(getDevPort('api')) },
      async configureApp(app) {
        const methods = ['GET', 'POST', 'PUT', 'DELETE'];
        await app.register(cors, { origin: getDevUrl('app'), methods });
      },
    });
    await saveReferenceRates(server.db, FIXED_RATES);
    console.log(`Sent e-mails: ${getDevUrl('inbox')}`);
    console.log(`Listening on ${server.url}, database ${server.databaseName}`);
    await waitForShutdownSignal();
    await server.close();
  } finally {
    identityProvider.close().closeAllConnections();
    await Promise.all([smtpSink.close(), inbox.close()]);
  }
});
