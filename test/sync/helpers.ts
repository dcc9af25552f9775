import { finaliseDraft } from '@/features/documents/repositories/finalisation';

import { buildClient, buildDraft } from '../support/records';

/** Finalises an invoice for 119.00, by default to a new client. */
export async function issueInvoice(phone, overrides = {}) {
  const client = buildClient();
  if (!overrides.clientId) await phone.saveRecord('client', client);
  return phone.runCommand(finaliseDraft, buildDraft({ clientId: client.id, ...overrides }));
}

/** Passes the next request of `phone` whose URL contains `path` to `handleRequest`. */
export function interceptNextRequest(phone, path, handleRequest) {
  phone.fetch = (url, init) => {
    if (!url.includes(path)) return fetch(url, init);
    phone.fetch = fetch;
    return handleRequest((overrides) => fetch(url, { ...init, ...overrides }), init);
  };
}

export function loseNextReply(phone, path) {
  interceptNextRequest(phone, path, async (sendRequest) => {
    await sendRequest();
    throw new TypeError('Network request failed');
  });
}

export function disconnectPhone(phone) {
  phone.fetch = () => Promise.reject(new TypeError('Network request failed'));
}
