import { buildClient, buildDraft, buildFinalisedDocument } from '../support/records';
import { getButton } from './support/controls';
import { finaliseInEditor, typeLine } from './support/editor';
import { expect, test } from './support/fixtures';

function getTitle(page) {
  return page.getByRole('heading', { level: 1 });
}

test('each tab starts at its own screen', async ({ app, page }) => {
  await app.open();
  for (const name of ['Documents', 'Clients', 'More']) {
    await page.getByRole('tab', { name }).click();
    await expect(getTitle(page)).toHaveText(name);
  }
});

test('the preloaded Documents tab shows an invoice that was added meanwhile', async ({
  app,
  page,
}) => {
  const invoice = buildFinalisedDocument();
  await app.open();
  await expect(page.getByText('No invoices yet')).toBeAttached();
  await app.saveRecords({ document: [invoice] });

  await page.getByRole('tab', { name: 'Documents' }).click();

  await expect(page.getByRole('button', { name: invoice.number })).toBeVisible();
});

test('finalising an edited draft does not stack a second detail screen', async ({ app, page }) => {
  const client = buildClient();
  const draft = buildDraft({ clientId: client.id });
  await app.open({ path: '/documents', records: { client: [client], document: [draft] } });
  await page.getByRole('button', { name: client.name }).click();
  await getButton(page, /^Edit/).click();
  await finaliseInEditor(page, 'Finalise only');

  await getButton(page, 'Back').click();

  await expect(getTitle(page)).toHaveText('Documents');
});

test('a document opens in the current tab', async ({ app, page }) => {
  const client = buildClient();
  const invoice = buildFinalisedDocument({ clientId: client.id });
  await app.open({ path: '/clients', records: { client: [client], document: [invoice] } });
  await page.getByRole('button', { name: client.name }).click();
  await page.getByRole('button', { name: invoice.number }).click();

  await expect(getTitle(page)).toContainText(invoice.number);
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Clients');
});

test('Back from a newly finalised invoice returns to the tab that it was started from', async ({
  app,
  page,
}) => {
  const client = buildClient();
  await app.open({ path: '/more', records: { client: [client] } });
  await getButton(page, 'New invoice').click();
  await getButton(page, client.name).click();
  await typeLine(page, { Description: 'Shelf', 'Unit price': '100' });
  await finaliseInEditor(page, 'Finalise only');
  await getButton(page, 'Back').click();
  await expect(getTitle(page)).toHaveText('More');
});

test('a tap on the selected tab returns to its first screen', async ({ app, page }) => {
  await app.open({ path: '/more' });
  await getButton(page, /^Settings/).click();
  await expect(getTitle(page)).toHaveText('Settings');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(getTitle(page)).toHaveText('More');
});

for (const [path, buttonName] of [
  ['/settings', 'Back'],
  ['/settings/bank', 'Close'],
  ['/no-such-page', 'Go to the dashboard'],
]) {
  test(`a deep link to ${path} has a way to the dashboard`, async ({ app, page }) => {
    await app.open({ path });
    await getButton(page, buttonName).click();
    await expect(getButton(page, 'Create your first invoice')).toBeVisible();
  });
}
