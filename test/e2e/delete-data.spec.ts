import { buildClient, buildFinalisedDocument } from '../support/records';
import { expect, test } from './support/fixtures';
import { signIn } from './support/sign-in';

const client = buildClient();
const records = { client: [client], document: [buildFinalisedDocument({ clientId: client.id })] };

async function submitConfirmation(page, text) {
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(text);
  await page.getByRole('button', { name: 'Delete everything' }).click();
}

function waitForOnboarding(page) {
  return page.getByRole('heading', { name: 'Welcome to Billwren' }).waitFor();
}

function syncNow(page) {
  return page.evaluate(() => window.billwren.getRuntime().sync.syncNow());
}

/** Opens the screen with `records` synced to a new account, and returns its address. */
async function openSignedIn({ app, page }) {
  await app.open({ path: '/settings/account', records });
  const email = await signIn(page);
  await syncNow(page);
  await app.relaunch('/settings/delete-data');
  return email;
}

/** Signs in from onboarding, and returns the number of documents that the account restores. */
async function countRestoredDocuments({ app, page }, email) {
  await waitForOnboarding(page);
  await signIn(page, email);
  await syncNow(page);
  const [[documentCount]] = await app.executeSql('SELECT count(*) FROM documents');
  return documentCount;
}

test('nothing is deleted without the word DELETE', async ({ app, page }) => {
  await app.open({ path: '/settings/delete-data', records });

  await submitConfirmation(page, 'delete');

  await expect(page.getByRole('alert')).toHaveText('Type DELETE in capital letters.');
  expect(await app.executeSql('SELECT count(*) FROM documents')).toEqual([[1]]);
});

test('typing DELETE wipes the records and files, and returns to onboarding', async ({
  app,
  page,
}) => {
  await app.open({ path: '/settings/delete-data', records });
  const fileId = await app.saveFile(Uint8Array.of(1), 'image/png');

  await submitConfirmation(page, 'DELETE ');

  await waitForOnboarding(page);
  expect(await app.executeSql('SELECT count(*) FROM documents')).toEqual([[0]]);
  const bytes = await page.evaluate(
    (id) => window.billwren.getRuntime().fileStore.readFile(id),
    fileId,
  );
  expect(bytes).toBeNull();
});

test('when signed in, the account’s records are deleted too', async ({ app, page }) => {
  const email = await openSignedIn({ app, page });

  await submitConfirmation(page, 'DELETE');

  expect(await countRestoredDocuments({ app, page }, email)).toBe(0);
});

test('when offline, deleting on this phone only keeps the account’s records', async ({
  app,
  page,
}) => {
  const email = await openSignedIn({ app, page });
  await app.setOffline(true);

  await submitConfirmation(page, 'DELETE');
  await page.getByRole('button', { name: 'Delete on this phone only' }).click();

  await app.setOffline(false);
  expect(await countRestoredDocuments({ app, page }, email)).toBe(1);
});
