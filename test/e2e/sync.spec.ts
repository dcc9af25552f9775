import { readFile } from 'node:fs/promises';

import { createAppDriver } from './support/app-driver';
import { getButton } from './support/controls';
import { finaliseInEditor, openNewInvoice, typeLine } from './support/editor';
import { expect, test as base } from './support/fixtures';
import { chooseAccount, signIn } from './support/sign-in';
import {
  buildClient,
  buildExpense,
  buildFinalisedDocument,
  buildPayment,
} from '../support/records';

const ACCOUNT_PATH = '/settings/account';
const client = buildClient();

/** Adds `other`: a second browser, with its own database, files and keys. */
const test = base.extend({
  other: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await runTest({ page, app: createAppDriver(page) });
    await context.close();
  },
});

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true }).first();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function openAccountScreen(page) {
  await openTab(page, 'More');
  // Pressing the selected tab returns to its first screen.
  await openTab(page, 'More');
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Account and sync/).click();
}

async function waitUntilSynced(page) {
  await expect(getVisibleText(page, 'Up to date')).toBeVisible({ timeout: 60_000 });
}

async function finaliseInvoice({ app, page }) {
  const countPdfs = async () => (await app.executeSql('select id from document_pdfs')).length;
  const pdfCount = await countPdfs();
  await openNewInvoice(page);
  await getButton(page, client.name).click();
  await typeLine(page, { Description: 'Oak shelf', 'Unit price': '100' });
  await finaliseInEditor(page);
  await expect.poll(countPdfs, { timeout: 60_000 }).toBe(pdfCount + 1);
}

async function restoreAccount({ app, page }, email, answer = 'No, I use both') {
  await app.open({ profile: null });
  await signIn(page, email);
  await getButton(page, answer).click();
}

test('acceptance 10: an invoice finalised offline is pushed on reconnecting', async ({
  app,
  page,
}) => {
  await app.open({ path: ACCOUNT_PATH, records: { client: [client] } });
  await signIn(page);
  await waitUntilSynced(page);

  await app.setOffline(true);
  await finaliseInvoice({ app, page });
  await openAccountScreen(page);
  await expect(getVisibleText(page, 'No connection')).toBeVisible();
  await expect(getVisibleText(page, /\d changes, 1 file/)).toBeVisible();
  const dirtyFlagSql = "select dirty from sync_states where entity = 'document' and not deleted";
  expect(await app.executeSql(dirtyFlagSql)).toEqual([[1]]);

  await app.setOffline(false);
  await waitUntilSynced(page);
  const { records } = await page.evaluate(() =>
    window.billwren.getRuntime().api.pullRecords({ since: 0, limit: 500 }),
  );
  expect(records.map(({ data }) => data?.number)).toContain('2027-0001');
});

test('a second phone gets the same dashboard, PDF and receipt', async ({ app, page, other }) => {
  const readDashboard = (phonePage) => phonePage.getByRole('main').innerText();
  const sharePdf = (phone) =>
    phone.app.captureSharedFile(() => getButton(phone.page, 'Send').click());
  const paidInvoice = buildFinalisedDocument({ clientId: client.id });
  const payment = buildPayment({ invoiceId: paidInvoice.id, amountMinor: 11_900 });
  await app.open({ records: { client: [client], document: [paidInvoice], payment: [payment] } });
  const receipt = await readFile('assets/images/favicon.png');
  const expense = buildExpense({ receiptFileId: await app.saveFile(receipt, 'image/png') });
  await app.saveRecords({ expense: [expense] });
  await openTab(page, 'Documents');
  await finaliseInvoice({ app, page });
  const invoicePath = new URL(page.url()).pathname;
  await openAccountScreen(page);
  const email = await signIn(page);
  await waitUntilSynced(page);

  await restoreAccount(other, email);

  await openTab(page, 'Dashboard');
  await expect(getButton(other.page, 'Revenue €100.00')).toBeVisible();
  await expect.poll(() => readDashboard(other.page)).toBe(await readDashboard(page));

  await other.app.relaunch(`/edit-expense?expenseId=${expense.id}`);
  const receiptImage = other.page.locator(`img[src$="${receipt.toString('base64')}"]`);
  await expect(receiptImage).toBeAttached();

  await openTab(page, 'Documents');
  await other.app.relaunch(invoicePath);
  const [original, downloaded] = await Promise.all([sharePdf({ app, page }), sharePdf(other)]);
  expect(downloaded.bytes.equals(original.bytes)).toBe(true);
});

test('two offline phones issue different numbers', async ({ app, page, other }) => {
  await app.open({ path: ACCOUNT_PATH, records: { client: [client] } });
  const email = await signIn(page);
  await waitUntilSynced(page);
  await restoreAccount(other, email);
  await openAccountScreen(other.page);
  await waitUntilSynced(other.page);

  for (const phone of [{ app, page }, other]) {
    await phone.app.setOffline(true);
    await finaliseInvoice(phone);
  }

  await expect(getVisibleText(page, '2027-0001')).toBeVisible();
  await expect(getVisibleText(other.page, '2027-B-0001')).toBeVisible();
});

test('a phone that was set up first takes the account’s settings', async ({ app, page, other }) => {
  await app.open({ path: ACCOUNT_PATH });
  const email = await signIn(page);
  await waitUntilSynced(page);

  await other.app.open({ today: '2027-02-01', profile: { name: 'Set up later' } });
  await openAccountScreen(other.page);
  await signIn(other.page, email);
  await getButton(other.page, 'No, I use both').click();
  await waitUntilSynced(other.page);

  await openTab(other.page, 'Dashboard');
  await expect(other.page.getByRole('heading', { name: 'Lindner Tischlerei' })).toBeVisible();
});

test('a phone whose series is taken over is asked to sign in again', async ({
  app,
  page,
  other,
}) => {
  const invoice = buildFinalisedDocument({ clientId: client.id });
  await app.open({ path: ACCOUNT_PATH, records: { client: [client], document: [invoice] } });
  const email = await signIn(page);
  await waitUntilSynced(page);

  await restoreAccount(other, email, 'Yes, continue its numbers');
  await getButton(other.page, /^Main series/).click();
  await getButton(other.page, 'It is retired').click();
  await expect(other.page.getByText('Next invoice 2027-0002')).toBeVisible();

  await app.relaunch('/');
  await expect(getButton(page, 'Sign in again')).toBeVisible();
});

test('signing in to another account offers to export and erase', async ({ app, page }) => {
  await app.open({ path: ACCOUNT_PATH });
  const email = await signIn(page);
  await getButton(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await chooseAccount(page, `other-${email}`);

  await expect(page.getByRole('alertdialog')).toContainText(`belong to ${email}`);
  await getButton(page, 'Export and erase…').click();
  await expect(getButton(page, /^Export your records/)).toBeVisible();
});

test('erasing a phone whose currency differs leaves the account alone', async ({ app, page }) => {
  await app.open({ path: ACCOUNT_PATH });
  await signIn(page);
  await waitUntilSynced(page);
  await page.route('**/sync/pull?*', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 409,
      json: { code: 'currency_mismatch', message: 'EUR differs from USD' },
    }),
  );
  await getButton(page, 'Sync now').click();

  await getButton(page, 'Sign out, export and erase…').click();

  await expect(getVisibleText(page, /will be deleted from this phone\.$/)).toBeVisible();
});

test('a phone can erase its copy after another deleted all data', async ({ app, page, other }) => {
  await app.open({ path: ACCOUNT_PATH });
  const email = await signIn(page);
  await waitUntilSynced(page);
  await restoreAccount(other, email);
  await other.app.relaunch('/settings/delete-data');
  await other.page.getByRole('textbox').fill('DELETE');
  await getButton(other.page, 'Delete everything').click();
  await expect(getButton(other.page, 'Sign in with Google')).toBeVisible();

  await app.relaunch('/');
  await getButton(page, 'Erase this phone too').click();
  await getButton(page, 'Erase').click();

  await expect(getButton(page, /^Country:/)).toBeVisible();
});

test('a repeated number is announced on the dashboard, and can be kept', async ({ app, page }) => {
  const duplicates = [1, 2].map(() => buildFinalisedDocument({ clientId: client.id }));
  await app.open({ path: ACCOUNT_PATH, records: { client: [client], document: duplicates } });
  await signIn(page);
  await openTab(page, 'Dashboard');
  await getButton(page, 'Review').click();
  await expect(getVisibleText(page, '2027-0001 was used more than once')).toBeVisible();

  await getButton(page, 'Keep them as they are').click();

  await expect(getVisibleText(page, 'Needs attention')).toBeHidden();
});
