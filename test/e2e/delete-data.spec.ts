import { buildClient, buildFinalisedDocument } from '../support/records';
import { expect, test } from './support/fixtures';

const client = buildClient();
const records = { client: [client], document: [buildFinalisedDocument({ clientId: client.id })] };

async function submitConfirmation(page, text) {
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(text);
  await page.getByRole('button', { name: 'Delete everything' }).click();
}

test.beforeEach(({ app }) => app.open({ path: '/settings/delete-data', records }));

test('nothing is deleted without the word DELETE', async ({ app, page }) => {
  await submitConfirmation(page, 'delete');

  await expect(page.getByRole('alert')).toHaveText('Type DELETE in capital letters.');
  expect(await app.executeSql('SELECT count(*) FROM documents')).toEqual([[1]]);
});

test('typing DELETE wipes the records and files, and returns to onboarding', async ({
  app,
  page,
}) => {
  const fileId = await app.saveFile(Uint8Array.of(1), 'image/png');

  await submitConfirmation(page, 'DELETE ');

  await expect(page).toHaveURL('/onboarding');
  expect(await app.executeSql('SELECT count(*) FROM documents')).toEqual([[0]]);
  const bytes = await page.evaluate(
    (id) => window.billwren.getRuntime().fileStore.readFile(id),
    fileId,
  );
  expect(bytes).toBeNull();
});
