import { and, eq, gt } from 'drizzle-orm';

import { hashToken, type Session } from './sessions';
import { sessions } from './tables';
import { assertCurrentEpoch } from '../account/accounts';
import { accounts, type AccountRow } from '../account/tables';
import { HttpError } from '../http/errors';
import { assertProtocolVersion, readProtocolVersion } from '../http/protocol-version';

import type { Database } from '../database/connection';
import type { FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on authenticated routes. */
    session: Session;
    /** The caller's account as it was when the request arrived. Set on authenticated routes. */
    account: AccountRow;
  }

  interface FastifyContextConfig {
    /** Skips the epoch and protocol version checks. */
    allowsOutdatedCaller?: boolean;
  }
}

/** Sets `request.session` and `request.account`, or throws. It runs before the body is read. */
export async function authenticateRequest(db: Database, request: FastifyRequest): Promise<void> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError('unauthorised', 'The Authorization header has no bearer token');

  const isTokenSession = eq(sessions.sessionTokenHash, hashToken(token));
  const [row] = await db
    .select({ session: sessions, account: accounts })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(isTokenSession, gt(sessions.sessionTokenExpiresAt, new Date())));
  if (!row) throw new HttpError('unauthorised', 'The session token is unknown or expired');
  const { session, account } = row;

  // Use of the new session token proves that the refresh reply arrived.
  if (session.retryTokenHash !== null) {
    await db.update(sessions).set({ retryTokenHash: null }).where(isTokenSession);
  }
  if (!request.routeOptions.config.allowsOutdatedCaller) {
    assertCurrentEpoch(session.epoch, account);
    assertProtocolVersion(readProtocolVersion(request), account.protocolVersion);
  }
  request.session = session;
  request.account = account;
}
