import { takeoverRequestSchema } from '@/protocol/series';

import { deleteAccountData } from './delete-data';
import { listSeries, takeOverSeries } from './series';

import type { Routes } from '../context';

export const accountRoutes: Routes = async (app, { db }) => {
  app.get('/account/series', async (request) => {
    const allSeries = await listSeries(db, request.session.accountId);
    return { seriesLetters: allSeries.map((series) => series.letter) };
  });

  app.post(
    '/account/series/takeover',
    { schema: { body: takeoverRequestSchema } },
    async (request, reply) => {
      await takeOverSeries(db, request.session, request.body.seriesLetter);
      return reply.status(204).send();
    },
  );

  app.delete('/account/data', async (request, reply) => {
    await deleteAccountData(db, request.session);
    return reply.status(204).send();
  });
};
