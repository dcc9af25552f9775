import { refreshRequestSchema, signInRequestSchema } from '@/protocol/auth';

import { verifyIdToken } from './id-token';
import { refreshSession, revokeSession } from './sessions';
import { signIn } from './sign-in';
import { readProtocolVersion } from '../http/protocol-version';

import type { Routes } from '../context';

export const signInRoutes: Routes = async (app, { db, config, idTokenIssuer }) => {
  app.post('/auth/google', { schema: { body: signInRequestSchema } }, async (request) => {
    const { body } = request;
    const protocolVersion = readProtocolVersion(request);
    const identity = await verifyIdToken(body.idToken, idTokenIssuer, config.GOOGLE_CLIENT_IDS);
    return signIn(db, identity, body, protocolVersion);
  });

  app.post('/auth/refresh', { schema: { body: refreshRequestSchema } }, (request) =>
    refreshSession(db, request.body.refreshToken),
  );
};

export const signOutRoutes: Routes = async (app, { db }) => {
  app.post('/auth/sign-out', { config: { allowsOutdatedCaller: true } }, async (request, reply) => {
    await revokeSession(db, request.session.id);
    return reply.status(204).send();
  });
};
