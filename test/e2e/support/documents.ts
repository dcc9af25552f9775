import { buildClient, buildFinalisedDocument, buildLine } from '../../support/records';

import type { Page } from '@playwright/test';

export const CLIENT = buildClient();

/** Invoice 2027-0001 for 214.20, due on 2027-01-21. */
export function buildInvoice(overrides = {}) {
  const lines = [buildLine({ quantityE4: 20_000, discountE3: 10_000 })];
  return buildFinalisedDocument({ clientId: CLIENT.id, lines, ...overrides });
}

/** Launches the app at the detail screen of `document`. */
export function openDocumentDetail(app, document, records = {}) {
  return app.open({
    path: `/documents/${document.id}`,
    records: { client: [CLIENT], document: [document], ...records },
  });
}

export function getStatusCard(page: Page) {
  return page.getByRole('group', { name: 'Status', exact: true });
}

export function getStrip(page: Page) {
  return page.getByRole('group', { name: 'Owed to you' });
}

export function getPreviewBody(page: Page) {
  const preview = page.getByRole('button', { name: 'Open full-screen preview' });
  return preview.frameLocator('iframe').locator('body');
}
