import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildDraft, buildFinalisedDocument } from '../support/records';

function getPage(page, title) {
  return page.getByTitle(title).contentFrame();
}

test('a failed render keeps the invoice and offers Retry', async ({ app, page }) => {
  await app.open({ path: '/documents', records: { document: [buildFinalisedDocument()] } });
  await app.setFailure('printer', true);
  await page.getByRole('button', { name: '2027-0001' }).click();
  await expect(page.getByText('The PDF could not be made')).toBeVisible();
  await app.setFailure('printer', false);

  await getButton(page, 'Retry').click();

  await expect(page.getByText('The PDF could not be made')).toBeHidden();
  expect(await app.executeSql('select count(*) from document_pdfs')).toEqual([[1]]);
});

test('a draft opens full screen, marked as a draft', async ({ app, page }) => {
  const draft = buildDraft();
  await app.open({ path: `/documents/${draft.id}`, records: { document: [draft] } });

  await getButton(page, 'Open full-screen preview').click();

  const heading = getPage(page, 'Document preview').getByRole('heading', { level: 1 });
  await expect(heading).toHaveText('Invoice Draft');
});

test('the chosen template and accent colour apply to the next document', async ({ app, page }) => {
  const draft = buildDraft();
  const teal = 'rgb(15, 118, 110)';
  const getBanner = (title) => getPage(page, title).locator('.headline');
  await app.open({ path: '/settings/templates', records: { document: [draft] } });

  await page.getByRole('radio', { name: 'Banner' }).click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await expect(getBanner('Template preview')).toHaveCSS('background-color', teal);
  await app.relaunch(`/preview/${draft.id}`);

  await expect(getBanner('Document preview')).toHaveCSS('background-color', teal);
});
