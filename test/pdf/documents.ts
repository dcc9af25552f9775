import { buildFinalisedDocument, buildSnapshot } from '../support/records';

export const SOURCE_INVOICE = {
  type: 'invoice',
  number: '2026-0041',
  issueDate: '2026-12-01',
  dueDate: '2026-12-15',
  grossMinor: 21_420,
};

/** The fields of a first reminder for 114.20 of `SOURCE_INVOICE`. */
export const REMINDER = {
  type: 'reminder',
  number: 'R-2027-0001',
  lines: [],
  reminder: { level: 1, openMinor: 11_420 },
  snapshot: { source: SOURCE_INVOICE },
};

/** Builds a finalised document. `seller`, `client`, `style` and `snapshot` are merged in. */
export function buildPrintedDocument({ seller, client, style, snapshot, ...fields } = {}) {
  const defaults = buildSnapshot(snapshot);
  return buildFinalisedDocument({
    ...fields,
    snapshot: {
      ...defaults,
      seller: { ...defaults.seller, ...seller },
      client: { ...defaults.client, ...client },
      style: { ...defaults.style, ...style },
    },
  });
}

export function buildPartyIn(country) {
  return { address: { street: '1 Main St', postcode: '12345', city: 'Springfield', country } };
}
