import { getButton, getTextField } from './support/controls';
import { CLIENT, getStatusCard, getStrip } from './support/documents';
import { finaliseInEditor, typeLine } from './support/editor';
import { expect, test } from './support/fixtures';
import { readPdfText } from '../support/pdf-text';

test('a job goes from estimate to a paid, reissued invoice', async ({ app, page }) => {
  test.slow();
  const expectHeading = (name) => expect(page.getByRole('heading', { name })).toBeVisible();
  async function readSharedPdf(action) {
    const { bytes } = await app.captureSharedFile(action);
    return readPdfText(bytes);
  }
  await app.open({ path: '/documents?type=estimate', records: { client: [CLIENT] } });

  await test.step('estimate', async () => {
    await getButton(page, 'Create estimate').click();
    await getButton(page, CLIENT.name).click();
    await typeLine(page, { Description: 'Oak shelf', Quantity: '2', 'Unit price': '100' });
    await finaliseInEditor(page);
    await expectHeading('Estimate EST-2027-0001');
    await getButton(page, 'Mark as accepted').click();
  });

  await test.step('invoice', async () => {
    await getButton(page, 'Convert to invoice').click();
    await getButton(page, 'Edit').click();
    await finaliseInEditor(page);
    await expectHeading('Invoice 2027-0001');
    await expect(getButton(page, '1 unpaid €238.00')).toBeVisible();
  });

  await test.step('delivery note', async () => {
    await getButton(page, 'Create delivery note').click();
    await getButton(page, 'Finalise').click();
    const text = await readSharedPdf(() => getButton(page, 'Finalise and send').click());
    expect(text).toContain('Oak shelf');
    expect(text).not.toContain('€');
    await getButton(page, 'Back').click();
  });

  await test.step('part payment', async () => {
    await getButton(page, 'Record payment').click();
    await getTextField(page, 'Amount').fill('100');
    await getButton(page, 'Save payment').click();
    await expect(getStatusCard(page)).toContainText('Partially paid');
  });

  await test.step('overdue and reminder', async () => {
    await app.setNow('2027-01-25');
    await expect(getStatusCard(page)).toContainText('4 days overdue');
    await getButton(page, 'Create reminder').click();
    await getTextField(page, 'Wording').fill('Could you pay the rest this week?');
    const text = await readSharedPdf(() => getButton(page, 'Finalise and send').click());
    expect(text).toContain('Could you pay the rest this week?');
    expect(text).toContain('€138.00');
  });

  await test.step('cancel and reissue', async () => {
    await getButton(page, 'Actions').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Cancel invoice' }).click();
    await getButton(page, 'Cancel and reissue').click();
    await typeLine(page, { Description: 'Goodwill', 'Unit price': '-50' });
    await finaliseInEditor(page);
    await expectHeading('Invoice 2027-0002');
    await expect(getStatusCard(page)).toContainText('€100.00 of €178.50 paid');
    await expect(getButton(page, /Replaces.*2027-0001/)).toContainText('Cancelled');
  });

  await test.step('paid', async () => {
    await getButton(page, 'Record payment').click();
    await getButton(page, 'Save payment').click();
    await expect(getStatusCard(page)).toContainText('Paid');
    await expect(getStrip(page)).toHaveText('No unpaid invoices');
  });
});
