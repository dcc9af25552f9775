import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@/protocol/version';

import { HttpError } from './errors';

import type { FastifyRequest } from 'fastify';

/** Refuses a version above the server's, whose records would lose their new fields here. */
export function readProtocolVersion(request: FastifyRequest): number {
  const header = String(request.headers[PROTOCOL_HEADER]);
  if (!/^\d{1,6}$/.test(header)) {
    throw new HttpError('invalid_request', `The ${PROTOCOL_HEADER} header must be an integer`);
  }
  if (Number(header) > PROTOCOL_VERSION) {
    throw new HttpError('unsupported_protocol', `${PROTOCOL_HEADER} exceeds ${PROTOCOL_VERSION}`);
  }
  return Number(header);
}

export function assertProtocolVersion(appVersion: number, accountVersion: number): void {
  if (appVersion < accountVersion) {
    throw new HttpError(
      'upgrade_required',
      `The account needs ${PROTOCOL_HEADER} ${accountVersion}`,
    );
  }
}
