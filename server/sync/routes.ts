import { MAX_PUSH_BODY_BYTES } from '@/protocol/limits';
import {
  pullQuerySchema,
  pushRequestSchema,
  type PullReply,
  type PushReply,
} from '@/protocol/sync';

import { stringifyWithJson } from './json';
import { pullRecords } from './pull';
import { pushRecords } from './push';
import { validateRecords } from './validate-records';
import { getSeriesLetter } from '../account/series';
import { readProtocolVersion } from '../http/protocol-version';

import type { Routes } from '../context';

export const syncRoutes: Routes = async (app, context) => {
  app.post(
    '/sync/push',
    { bodyLimit: MAX_PUSH_BODY_BYTES, schema: { body: pushRequestSchema } },
    async (request): Promise<PushReply> => {
      const { validRecords, rejected } = validateRecords(request.body.records);
      const protocolVersion = readProtocolVersion(request);
      const result = await pushRecords(context, request.session, validRecords, protocolVersion);
      return { ...result, rejected };
    },
  );

  app.get(
    '/sync/pull',
    { schema: { querystring: pullQuerySchema } },
    async ({ session, account, query }, reply) => {
      // Read first, so that a series never reaches a phone ahead of the numbers issued in it.
      const seriesLetter = await getSeriesLetter(context.db, session);
      const { recordsJson, hasMore } = await pullRecords(context.db, session, query);
      const { lastVersion } = account;
      const fields: Omit<PullReply, 'records'> = { hasMore, lastVersion, seriesLetter };
      return reply.type('application/json').send(stringifyWithJson(fields, 'records', recordsJson));
    },
  );
};
