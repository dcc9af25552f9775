import { execFileSync } from 'node:child_process';

import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { buildDocumentPrintJob } from '@/features/pdf/repositories/document-print-job';

import { buildPrintedDocument, REMINDER } from './documents';
import { createPdfRenderer } from '../../dev/printer/pdf-renderer';
import { readPdfText } from '../support/pdf-text';
import { printFonts } from '../support/print-fonts';
import { buildLine } from '../support/records';

const printer = createPdfRenderer();
afterAll(() => printer.close());

async function printDocument(fields) {
  const { job } = await buildDocumentPrintJob({ printFonts }, buildPrintedDocument(fields));
  return printer.renderPdf(job);
}

async function printText(fields) {
  return readPdfText(await printDocument(fields));
}

function splitPages(text) {
  return text.split('\f').slice(0, -1);
}

function listItemNames(count) {
  return Array.from({ length: count }, (_, index) => `Item-${index + 1}`);
}

function buildLines(count) {
  return listItemNames(count).map((description) => buildLine({ description }));
}

async function readQrCode(pdf) {
  const png = execFileSync('pdftoppm', ['-png', '-r', '150', '-singlefile', '-'], { input: pdf });
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

describe.each(['letterhead', 'banner', 'compact'])('the %s template', (template) => {
  const style = { template };
  let longText;

  async function printLongInvoice() {
    longText ??= await printText({ style, lines: buildLines(200) });
    return longText;
  }

  test('prints each of 200 lines exactly once, in order', async () => {
    expect((await printLongInvoice()).match(/Item-\d+/g)).toEqual(listItemNames(200));
  });

  test('repeats the table header on every page that has lines', async () => {
    const pages = splitPages(await printLongInvoice()).filter((page) => page.includes('Item-'));

    expect(pages.length).toBeGreaterThan(3);
    for (const page of pages) expect(page).toMatch(/Description +Qty +Unit price/);
  });

  test('numbers every page', async () => {
    const pages = splitPages(await printLongInvoice());

    expect(pages.map((page) => /Page \d+ of \d+/.exec(page)?.[0])).toEqual(
      pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
    );
  });

  test('has a QR code that decodes to the credit transfer', async () => {
    const pdf = await printDocument({ style, seller: { name: 'Jürgen Groß', bic: 'COBADEFFXXX' } });

    expect(await readQrCode(pdf)).toBe(
      'BCD\n002\n1\nSCT\nCOBADEFFXXX\nJürgen Groß\nDE89370400440532013000\nEUR119.00\n\n\n2027-0001',
    );
  });

  test.each([1, 2])('keeps a line with the totals when lines fill page %i', async (pageCount) => {
    const fullPages = splitPages(await printLongInvoice()).slice(0, pageCount);
    const lineCount = fullPages.join('').match(/Item-/g).length;

    const pages = splitPages(await printText({ style, lines: buildLines(lineCount) }));

    expect(pages[pageCount]).toMatch(new RegExp(`Item-${lineCount}[^]*Subtotal[^]*Total`));
  });
});

test('an 80-line description starts on page 1 and loses no line', async () => {
  const description = listItemNames(80).join('\n');

  const text = await printText({ lines: [buildLine({ description })] });

  expect(splitPages(text)[0]).toContain('Item-20');
  expect(text.match(/Item-\d+/g)).toEqual(listItemNames(80));
});

test('the end of a long description stays with the totals', async () => {
  async function printPages(lineCount) {
    const description = listItemNames(lineCount).join('\n');
    return splitPages(await printText({ lines: [buildLine({ description })] }));
  }
  const lineCount = (await printPages(150)).slice(0, 2).join('').match(/Item-/g).length - 1;

  const pages = await printPages(lineCount);

  expect(pages[2]).toMatch(new RegExp(`Item-${lineCount}[^]*Subtotal`));
});

test('the largest amounts and a long unbroken word stay on the page', async () => {
  const line = buildLine({
    description: 'Ж'.repeat(300),
    unit: 'square metres per storey',
    quantityE4: 123_456_789,
    unitPriceE4: 12_345_678_912,
    discountE3: 12_345,
  });

  const text = await printText({ lines: [line] });

  expect(text.match(/Ж/g)).toHaveLength(300);
  expect(text).toMatch(/€1,234,567\.8912 +12\.345% +19% +€13,360,005,866\.47/);
});

test('markup in user text prints as typed', async () => {
  const markup = '<b>A & "B"</b>';

  const text = await printText({
    client: { name: `Client ${markup}` },
    lines: [buildLine({ description: `Line ${markup}` })],
    notes: `Note ${markup}`,
  });

  for (const field of ['Client', 'Line', 'Note']) expect(text).toContain(`${field} ${markup}`);
});

test('a number with CSS and HTML syntax prints as typed beside the page number', async () => {
  const text = await printText({ number: '"}</style>\\1' });

  expect(text).toMatch(/Invoice "\}<\/style>\\1 +Page 1 of 1/);
});

test('Polish, Cyrillic and Chinese text prints', async () => {
  const descriptions = ['Zażółć gęślą jaźń', 'Разработка сайта', '网站设计与开发'];

  const text = await printText({
    lines: descriptions.map((description) => buildLine({ description })),
  });

  for (const description of descriptions) expect(text).toContain(description);
});

test('Latin, Greek and Cyrillic text needs no system font', async () => {
  const pdf = await printDocument({ notes: 'Łódź Ελλάδα Київ Қазақ Việt ₹' });

  const fontList = execFileSync('pdffonts', ['-'], { input: pdf, encoding: 'utf8' });

  expect(new Set(fontList.match(/(?<=\+)[A-Za-z]+/g))).toEqual(new Set(['Inter']));
});

test.each([
  ['a4', '(A4)'],
  ['letter', '(letter)'],
])('a short invoice is one sheet of %s', async (paperSize, expectedName) => {
  const pdf = await printDocument({ style: { paperSize }, lines: buildLines(8) });

  const info = execFileSync('pdfinfo', ['-'], { input: pdf, encoding: 'utf8' });

  expect(info).toContain(expectedName);
  expect(info).toMatch(/Pages: +1\n/);
});

test('a delivery note has quantities and a line to sign, but no amounts', async () => {
  const lines = [buildLine({ quantityE4: 25_000 })];

  const text = await printText({ type: 'delivery_note', dueDate: null, lines });

  expect(text).toMatch(/Consulting +2\.5 h[^]*Signature/);
  expect(text).not.toMatch(/€|%|IBAN/);
});

test('a reminder’s QR code requests the open amount under the invoice’s number', async () => {
  expect(await readQrCode(await printDocument(REMINDER))).toMatch(/\nEUR114\.20\n\n\n2026-0041$/);
});
