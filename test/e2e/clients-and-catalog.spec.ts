import { fillFields, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildClient, buildFinalisedDocument } from '../support/records';

test('a client is added, found without accents, edited and deleted', async ({ app, page }) => {
  await app.open({ path: '/clients', records: { client: [buildClient({ name: 'Other' })] } });
  await getButton(page, 'New client').click();
  await fillFields(page, { Name: 'Müller GmbH' });
  await getButton(page, 'Save').click();
  await page.getByRole('searchbox').fill('muller');
  await expect(getButton(page, /Other/)).toBeHidden();

  await getButton(page, /Müller GmbH/).click();
  await getButton(page, 'Edit client').click();
  await fillFields(page, { Phone: '040 1234' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, /040 1234/)).toBeVisible();

  await getButton(page, 'Delete client').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No matching clients')).toBeVisible();
});

test('a client with an invoice is archived and restored', async ({ app, page }) => {
  const client = buildClient();
  await app.open({
    path: '/clients',
    records: { client: [client], document: [buildFinalisedDocument({ clientId: client.id })] },
  });
  await getButton(page, /Müller GmbH.*€119\.00/).click();
  await getButton(page, 'Delete client').click();
  await getButton(page, 'Archive').click();

  await page.getByRole('radio', { name: 'Archived' }).click();
  await getButton(page, /Müller GmbH/).click();
  await getButton(page, 'Restore').click();

  await expect(getButton(page, 'New estimate')).toBeVisible();
});

test('a catalog item is added, edited and deleted', async ({ app, page }) => {
  await app.open({ path: '/catalog' });
  await getButton(page, 'Add your first item').click();
  await fillFields(page, { Name: 'Joinery', Price: '68,50', Unit: 'h' });
  await getButton(page, 'Save').click();

  await getButton(page, /Joinery.*€68\.50/).click();
  await fillFields(page, { 'VAT rate': '7' });
  await getButton(page, 'Save').click();

  await getButton(page, /Joinery.*7% VAT/).click();
  await getButton(page, 'Delete item').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Your catalog is empty')).toBeVisible();
});
