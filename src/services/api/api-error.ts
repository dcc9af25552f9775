import { RuleError } from '@/domain/errors';
import { MAX_IMAGE_MEGAPIXELS } from '@/protocol/ocr';

import type { ServerErrorCode } from '@/protocol/errors';

export type ApiErrorCode = ServerErrorCode | 'signed_out' | 'offline' | 'timeout' | 'invalid_reply';

const SERVER_PROBLEM = 'The Billwren server has a problem. Please try again later.';

const USER_MESSAGES: Record<ApiErrorCode, string> = {
  signed_out: 'Sign in first, in Settings under Account and sync.',
  offline: 'The Billwren server can’t be reached. Check your connection and try again.',
  timeout: 'The Billwren server took too long to answer. Please try again.',
  invalid_reply: SERVER_PROBLEM,
  server_error: SERVER_PROBLEM,
  unsupported_protocol: 'The server isn’t ready for this version of Billwren yet. Try again later.',
  invalid_request: 'The Billwren server couldn’t accept this.',
  hash_mismatch: 'The file was damaged on its way. Please try again.',
  unauthorised: 'You have been signed out. Please sign in again.',
  invalid_id_token: 'Your Google sign-in couldn’t be confirmed. Please try again.',
  not_found: 'This isn’t in your account.',
  stale_epoch: 'The data in this account was deleted from another phone.',
  account_mismatch: 'The books on this phone belong to a different Google account.',
  currency_mismatch:
    'This phone and the account keep their books in different currencies, so they can’t be merged.',
  too_large: 'This is too large to send.',
  storage_limit: 'Your account’s storage is full. New changes are kept on this phone only.',
  unsupported_media_type: 'This kind of file isn’t supported.',
  upgrade_required: 'Update Billwren to keep syncing. Everything still works on this phone.',
  rate_limited: 'Too many requests. Please wait a minute and try again.',
  invalid_image: 'This picture is damaged or isn’t a photo. Take it again, or choose another.',
  image_too_large: `This picture has more than ${MAX_IMAGE_MEGAPIXELS} megapixels. Choose a smaller one.`,
  ocr_timeout: 'This receipt took too long to read. Please type in its details.',
  ocr_busy: 'Many receipts are being read right now. Please try again in a minute.',
  unknown_currency: 'There is no current rate for this currency.',
  email_unavailable: 'This Billwren server doesn’t send e-mail. Use Send to share the PDF instead.',
  email_recipient_refused: 'The mail server refused this address. Check it for typing mistakes.',
  email_failed:
    'The mail server didn’t accept the e-mail, so nothing was sent. Try again later, or use Send to share the PDF.',
  email_in_progress:
    'This e-mail is still being sent. Try again in a minute: it won’t be sent twice.',
  email_unconfirmed:
    'The mail server didn’t confirm this e-mail, so it may have gone out. If you send another copy, your client may get both.',
  email_limit:
    'You have reached the daily limit of e-mails. Try again tomorrow, or use Send to share the PDF.',
};

/** A failed call to the server. `describeError` returns its text for the user. */
export class ApiError extends RuleError {
  constructor(code: ApiErrorCode, detail = 'Request failed') {
    super(code, USER_MESSAGES[code]);
    this.message = `${code}: ${detail}`;
  }
}

export function isApiError(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}
