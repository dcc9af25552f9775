import { fillFields, getButton } from './support/controls';
import { getPreviewBody, getStatusCard } from './support/documents';
import { openNewInvoice, typeLine } from './support/editor';
import { expect, test } from './support/fixtures';
import { buildCatalogItem, buildClient } from '../support/records';

const UNFINISHED_LINE = { Description: 'Oak shelf', 'Unit price': 'about 40' };

async function expectDraftToReopen({ app, page }) {
  const [[documentId]] = await app.executeSql('select id from documents');
  await app.relaunch(`/edit-document?documentId=${documentId}`);
  await getButton(page, /Oak shelf/).click();
  await expect(page.getByRole('textbox', { name: 'Unit price' })).toHaveValue('about 40');
}

async function pauseTimers(page) {
  await page.clock.pauseAt(Date.now() + 5000);
}

async function waitForAutosave(app) {
  await expect
    .poll(async () => String(await app.executeSql('select unparsed_input from documents')))
    .toContain('about 40');
}

test('closing the editor loses nothing', async ({ app, page }) => {
  await app.open();
  await openNewInvoice(page);
  await typeLine(page, UNFINISHED_LINE);
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Finalise')).toBeHidden();

  await expectDraftToReopen({ app, page });
});

test('a draft survives the app being killed', async ({ app, page }) => {
  await app.open({ path: '/edit-document' });
  await typeLine(page, UNFINISHED_LINE);
  await waitForAutosave(app);

  await expectDraftToReopen({ app, page });
});

test('Save stores a draft that a sync has deleted since the autosave', async ({ app, page }) => {
  await app.open({ path: '/edit-document' });
  await typeLine(page, UNFINISHED_LINE);
  await waitForAutosave(app);
  const [[draftId]] = await app.executeSql('select id from documents');
  await page.evaluate(
    (id) => window.billwren.getRuntime().store.write((tx) => tx.deleteRecord('document', id)),
    draftId,
  );

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Type a line')).toBeHidden();

  await expectDraftToReopen({ app, page });
});

test('the preview shows a client who was renamed during the confirmation', async ({
  app,
  page,
}) => {
  const client = buildClient();
  await app.open({ path: `/edit-document?clientId=${client.id}`, records: { client: [client] } });
  await typeLine(page, { Description: 'Shelf', 'Unit price': '100' });
  await getButton(page, 'Finalise').click();
  await getButton(page, 'Finalise only').hover();
  await app.saveRecords({ client: [{ ...client, name: 'Renamed GmbH' }] });

  await getButton(page, 'Finalise only').click();

  await expect(getPreviewBody(page)).toContainText('Renamed GmbH');
});

test('closing an untouched editor leaves no draft', async ({ app, page }) => {
  await app.open();
  await openNewInvoice(page);
  await expect(getButton(page, 'Finalise')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Finalise')).toBeHidden();

  expect(await app.executeSql('select id from documents')).toEqual([]);
});

test('full storage keeps the typing and offers Retry', async ({ app, page }) => {
  await app.open({ path: '/edit-document' });
  await app.setFailure('database', true);
  await typeLine(page, UNFINISHED_LINE);
  await expect(page.getByText('storage is full')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page.getByRole('alertdialog'), 'Cancel').click();
  await app.setFailure('database', false);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Type a line')).toBeHidden();

  await expectDraftToReopen({ app, page });
});

test('Finalise shows a missing price and a missing client at their fields', async ({
  app,
  page,
}) => {
  await app.open({ path: '/edit-document' });
  await typeLine(page, { Description: 'Oak shelf' });
  await getButton(page, 'Finalise').click();
  await expect(page.getByRole('group', { name: 'Line 1' }).getByRole('alert')).toHaveText(
    'Enter a price.',
  );

  await fillFields(page, { 'Unit price': '40' });
  await getButton(page, 'Finalise').click();
  await expect(page.getByText('Choose a client.', { exact: true })).toBeInViewport();
});

test('Finalise shows that a draft has no lines', async ({ app, page }) => {
  const client = buildClient();
  await app.open({ path: `/edit-document?clientId=${client.id}`, records: { client: [client] } });
  await getButton(page, 'Finalise').click();

  await expect(page.getByText('Add at least one line.')).toBeInViewport();
});

test('the second tap of a double tap does not close the sheet that the first opened', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open({ path: '/edit-document' });
  await getButton(page, 'New client').hover();
  await pauseTimers(page);

  await getButton(page, 'New client').click();
  await page.getByRole('dialog').waitFor();
  await page.mouse.click(5, 5);
  await page.clock.runFor(1000);
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.mouse.click(5, 5);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the second tap of a double tap on Save does not start another invoice', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open();
  const { x, y } = await getButton(page.getByRole('navigation'), 'New invoice').boundingBox();
  await openNewInvoice(page);
  await getButton(page, 'Save').hover();
  await pauseTimers(page);

  await getButton(page, 'Save').click();
  await getStatusCard(page).waitFor();
  await page.mouse.click(x + 20, y + 20);
  await page.clock.runFor(1000);

  await expect(getStatusCard(page)).toBeVisible();
});

test('the second tap of a double tap cannot confirm the Finalise sheet', async ({ app, page }) => {
  const client = buildClient();
  await app.open({
    path: `/edit-document?clientId=${client.id}`,
    records: { client: [client], catalogItem: [buildCatalogItem()] },
  });
  await getButton(page, 'Add Joinery').click();
  // Read in the page, on the sheet's first frame, so that the result does not depend on timing.
  const firstPointerEvents = page.waitForFunction(() => {
    const button = [...document.querySelectorAll('[role=dialog] [role=button]')].at(-1);
    return button && getComputedStyle(button).pointerEvents;
  });
  await getButton(page, 'Finalise').click();

  expect(await (await firstPointerEvents).jsonValue()).toBe('none');
});

test('a typed line is saved to the catalog and suggested for the next line', async ({
  app,
  page,
}) => {
  await app.open({ path: '/edit-document' });
  await typeLine(page, { Description: 'Oak shelf', 'Unit price': '40' });
  await getButton(page, 'Save to catalog').click();
  await getButton(page, 'Save').click();
  await typeLine(page, { Description: 'oak' });
  await getButton(page.getByRole('group', { name: 'Line 2' }), /Oak shelf/).click();

  await expect(page.getByLabel('Net €80.00')).toBeVisible();
});

test('choosing a client applies their currency and treatment to catalog lines', async ({
  app,
  page,
}) => {
  const client = buildClient({ currency: 'USD', taxTreatment: 'outside_scope' });
  await app.open({
    path: '/edit-document',
    records: { client: [client], catalogItem: [buildCatalogItem()] },
  });
  await getButton(page, 'Add Joinery').click();
  await getButton(page, client.name).click();
  await page.getByRole('textbox', { name: 'Exchange rate' }).fill('0.85');

  await expect(page.getByLabel('Total $80.00')).toBeVisible();
});
