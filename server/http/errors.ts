import { SERVER_ERROR_STATUSES, type ErrorReply, type ServerErrorCode } from '@/protocol/errors';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal. Its `code` decides the HTTP status. */
export class HttpError extends Error {
  override readonly name = 'HttpError';

  constructor(
    readonly code: ServerErrorCode,
    message: string,
  ) {
    super(message);
  }
}

const MAX_MESSAGE_LENGTH = 500;

const FRAMEWORK_ERROR_CODES: Record<number, ServerErrorCode> = {
  406: 'unsupported_media_type',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

/** Returns what may be logged of `error`. Drizzle's wrapper and pg's `detail` quote row data. */
export function summariseError(error: unknown): { message: string; code?: string; stack?: string } {
  if (!(error instanceof Error)) return { message: String(error) };
  if (error.cause instanceof Error) return summariseError(error.cause);
  if (error instanceof AggregateError) return summariseError(error.errors[0]);
  const { message, code, stack } = error as NodeJS.ErrnoException;
  return { message, code, stack };
}

function toErrorReply(error: FastifyError | HttpError): ErrorReply {
  const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
  if (error instanceof HttpError) return { code: error.code, message };
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return { code: 'server_error', message: 'Internal server error' };
  return { code: FRAMEWORK_ERROR_CODES[statusCode] ?? 'invalid_request', message };
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = toErrorReply(error);
  const status = SERVER_ERROR_STATUSES[body.code];
  if (status >= 500) {
    request.log.error({ error: summariseError(error) }, 'request failed');
  }
  reply.status(status).send(body);
}
