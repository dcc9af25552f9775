import { createAppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

test('a database from a newer version asks for an update', async ({ app, page }) => {
  await app.open();
  await app.executeSql('PRAGMA user_version = 999');

  await app.relaunch();

  await expect(page.getByRole('heading', { name: 'Update Billwren' })).toBeVisible();
});

test('a second tab starts once the first is closed', async ({ app, page, context }) => {
  await app.open();
  const secondPage = await context.newPage();
  await createAppDriver(secondPage).relaunch('/');
  await expect(secondPage.getByText('Billwren is open in another tab.')).toBeVisible();

  await page.close();
  await secondPage.getByRole('button', { name: 'Try again' }).click();

  await expect(secondPage.getByRole('heading', { name: 'Lindner Tischlerei' })).toBeVisible();
});
