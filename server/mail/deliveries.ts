import { hash } from 'node:crypto';

import { and, eq, gt, lt, type SQL } from 'drizzle-orm';

import { SMTP_TIMEOUT_MS, type SmtpFailure } from './smtp';
import { deliveries, type Delivery } from './tables';
import { lockAccount } from '../account/accounts';
import { HttpError } from '../http/errors';

import type { Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { EmailRequest } from '@/protocol/email';

const DAY_MS = 24 * 60 * 60 * 1000;
const RETENTION_MS = 30 * DAY_MS;

export function getDeliveryId({ idempotencyKey, to }: EmailRequest): string {
  return hash('sha256', `${idempotencyKey} ${to.toLowerCase()}`);
}

function matchesDelivery({ accountId }: Session, id: string): SQL | undefined {
  return and(eq(deliveries.accountId, accountId), eq(deliveries.id, id));
}

function assertAccepted({ state, createdAt }: Delivery): void {
  if (state === 'accepted') return;
  // A row that is still `sending` after the timeout belongs to an instance that stopped.
  if (state === 'sending' && Date.now() - createdAt.getTime() < SMTP_TIMEOUT_MS) {
    throw new HttpError('email_in_progress', 'Another request is sending this e-mail');
  }
  throw new HttpError('email_unconfirmed', 'An earlier request may have sent this e-mail');
}

/**
 * Reserves the right to send the e-mail `id`, under the account's lock so that it holds across
 * instances. Returns false if the e-mail has already been sent.
 */
export function claimDelivery(
  { db, config }: ServerContext,
  session: Session,
  id: string,
): Promise<boolean> {
  return db.transaction(async (tx) => {
    const account = await lockAccount(tx, session);
    const [delivery] = await tx.select().from(deliveries).where(matchesDelivery(session, id));
    if (delivery) {
      assertAccepted(delivery);
      return false;
    }

    const isRecent = gt(deliveries.createdAt, new Date(Date.now() - DAY_MS));
    const recentCount = await tx.$count(
      deliveries,
      and(eq(deliveries.accountId, account.id), isRecent),
    );
    if (recentCount >= config.MAIL_DAILY_LIMIT) {
      throw new HttpError('email_limit', `The account has sent ${recentCount} e-mails in 24 hours`);
    }
    await tx
      .insert(deliveries)
      .values({ accountId: account.id, id, state: 'sending', createdAt: new Date() });
    return true;
  });
}

/** Records the outcome of a claimed delivery. A definite failure releases the claim for a retry. */
export async function completeDelivery(
  db: Database,
  session: Session,
  id: string,
  failure: SmtpFailure | null,
): Promise<void> {
  if (failure && failure.code !== 'email_unconfirmed') {
    await db.delete(deliveries).where(matchesDelivery(session, id));
    return;
  }
  const state = failure ? 'unconfirmed' : 'accepted';
  await db.update(deliveries).set({ state }).where(matchesDelivery(session, id));
}

export async function deleteExpiredDeliveries(db: Database, now: Date): Promise<void> {
  await db
    .delete(deliveries)
    .where(lt(deliveries.createdAt, new Date(now.getTime() - RETENTION_MS)));
}
