import { getButton } from './support/controls';
import { buildInvoice, openDocumentDetail } from './support/documents';
import { readPdfText } from '../support/pdf-text';
import { buildClient } from '../support/records';
import { expect, test } from './support/fixtures';

test('records and files survive a relaunch', async ({ app, page }) => {
  await app.open({ records: { client: [buildClient({ name: 'Müller GmbH' })] } });
  const fileId = await app.saveFile(Uint8Array.of(1, 2, 3), 'image/png');

  await app.relaunch();

  expect(await app.executeSql('SELECT name FROM clients')).toEqual([['Müller GmbH']]);
  const file = await page.evaluate((id) => window.billwren.getRuntime().files.loadFile(id), fileId);
  expect(file).toEqual({ bytes: Uint8Array.of(1, 2, 3), mimeType: 'image/png' });
});

test('a PDF is printed and shared while offline', async ({ app, page }) => {
  await app.open();
  await app.setOffline(true);

  const file = await app.captureSharedFile(() =>
    page.evaluate(async () => {
      const { printer, shareSheet } = window.billwren.getRuntime();
      const bytes = await printer.renderPdf({
        html: '<p>Grüße</p><script>document.write("Script output")</script>',
        paperSize: 'a4',
        marginsPt: { top: 36, right: 36, bottom: 36, left: 36 },
      });
      await shareSheet.shareFile({ bytes, mimeType: 'application/pdf', fileName: 'note.pdf' });
    }),
  );

  expect(readPdfText(file.bytes).trim()).toBe('Grüße');
});

test('the page preview fills its card', async ({ app, page }) => {
  await openDocumentDetail(app, buildInvoice());
  const card = getButton(page, 'Open full-screen preview');

  const frameBox = await card.locator('iframe').boundingBox();
  const cardBox = await card.boundingBox();

  for (const key of ['x', 'y', 'width', 'height'])
    expect(frameBox[key]).toBeCloseTo(cardBox[key], -1);
});
