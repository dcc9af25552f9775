import { z } from 'zod';

/** The HTTP status of every error code that the server replies with. */
export const SERVER_ERROR_STATUSES = {
  invalid_request: 400,
  unsupported_protocol: 400,
  hash_mismatch: 400,
  unauthorised: 401,
  invalid_id_token: 401,
  not_found: 404,
  unknown_currency: 404,
  stale_epoch: 409,
  account_mismatch: 409,
  currency_mismatch: 409,
  email_in_progress: 409,
  too_large: 413,
  storage_limit: 413,
  unsupported_media_type: 415,
  image_too_large: 413,
  invalid_image: 422,
  ocr_timeout: 422,
  email_recipient_refused: 422,
  upgrade_required: 426,
  rate_limited: 429,
  email_limit: 429,
  server_error: 500,
  email_unavailable: 501,
  email_failed: 502,
  ocr_busy: 503,
  email_unconfirmed: 504,
} as const;

export type ServerErrorCode = keyof typeof SERVER_ERROR_STATUSES;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(SERVER_ERROR_STATUSES) as ServerErrorCode[]),
  /** For developers. The app has its own text for each code. */
  message: z.string(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
