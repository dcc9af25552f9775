import { currencyPairSchema } from '@/protocol/fx';

import { getExchangeRate } from './rates';

import type { Routes } from '../context';

export const fxRoutes: Routes = async (app, { db }) => {
  app.get('/fx', { schema: { querystring: currencyPairSchema } }, (request) =>
    getExchangeRate(db, request.query),
  );
};
