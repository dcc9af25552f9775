import { deleteExpiredSessions } from './auth/sessions';
import { summariseError } from './http/errors';
import { deleteExpiredDeliveries } from './mail/deliveries';
import { deleteUnreferencedFiles } from './media/garbage-collection';

import type { Database } from './database/connection';
import type { FastifyInstance } from 'fastify';

const FIRST_RUN_DELAY_MS = 10 * 60 * 1000;
const INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Deletes expired data daily until `app` closes. Any number of instances may run it at once. */
export function scheduleMaintenance(app: FastifyInstance, db: Database): void {
  async function runMaintenance(): Promise<void> {
    try {
      await deleteExpiredSessions(db, new Date());
      await deleteExpiredDeliveries(db, new Date());
      await deleteUnreferencedFiles(db, new Date());
    } catch (error) {
      app.log.error({ error: summariseError(error) }, 'maintenance failed');
    }
  }

  const firstRunTimer = setTimeout(runMaintenance, FIRST_RUN_DELAY_MS);
  const intervalTimer = setInterval(runMaintenance, INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearTimeout(firstRunTimer);
    clearInterval(intervalTimer);
  });
}
