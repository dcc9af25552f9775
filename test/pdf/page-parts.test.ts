import { colord } from 'colord';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { toFileStem } from '@/domain/file-name';
import { buildFontStyles } from '@/features/pdf/page/fonts';
import { html } from '@/features/pdf/page/html';
import { createPalette } from '@/features/pdf/page/palette';
import { accentColorFormSchema } from '@/features/pdf/validation/accent-color-form';
import { buildEpcPayload } from '@/features/pdf/view/epc-payload';

import { printFonts } from '../support/print-fonts';

describe('html', () => {
  test('escapes text, also inside arrays and attributes', () => {
    const { markup } = html`<i title="${'"'}">${['<', "&'"]}</i>`;

    expect(markup).toBe('<i title="&#34;">&#60;&#38;&#39;</i>');
  });

  test('does not escape nested templates twice', () => {
    expect(html`<i>${html`<b>${'&'}</b>`}</i>`.markup).toBe('<i><b>&#38;</b></i>');
  });

  test('omits null and false, but not 0', () => {
    expect(html`${null}${false}${0}`.markup).toBe('0');
  });
});

describe('accent colour', () => {
  test('text has a contrast of 4.5 on its background for any accent', () => {
    const channel = fc.nat(255);
    fc.assert(
      fc.property(fc.record({ r: channel, g: channel, b: channel }), (rgb) => {
        const { fill, onFill, tint, text } = createPalette(colord(rgb).toHex());

        expect(colord(onFill).contrast(fill)).toBeGreaterThanOrEqual(4.5);
        expect(colord(text).contrast(tint)).toBeGreaterThanOrEqual(4.5);
        expect(colord(text).contrast('#fff')).toBeGreaterThanOrEqual(4.5);
      }),
      { numRuns: 500 },
    );
  });

  test.each(['#00AA77', '00aa77', ' #0a7 '])('"%s" reads as #00AA77', (accentColor) => {
    expect(accentColorFormSchema.parse({ accentColor })).toEqual({ accentColor: '#00AA77' });
  });

  test.each(['', 'green', '#12345', '#123456;}'])('"%s" is refused', (accentColor) => {
    expect(() => accentColorFormSchema.parse({ accentColor })).toThrow('Enter a hex colour code');
  });
});

test.each([
  ['Müller, 5 €', ['latin']],
  ['Łódź', ['latin', 'latin-ext']],
  ['Kyiv, Київ', ['latin', 'cyrillic']],
])('"%s" inlines only the font subsets %j', async (text, expected) => {
  const css = await buildFontStyles(printFonts, text);

  expect([...new Set(css.match(/(?<='Inter )[a-z-]+/g))]).toEqual(expected);
});

describe('payment QR payload', () => {
  const transfer = {
    name: 'Lindner',
    iban: 'DE89370400440532013000',
    bic: '',
    currency: 'EUR',
    amountMinor: 21_420,
    reference: '2027-0001',
  };
  const buildFields = (fields) => buildEpcPayload({ ...transfer, ...fields }).split('\n');

  test('a line break in the name does not shift the IBAN', () => {
    expect(buildFields({ name: 'Lindner\nGmbH' }).slice(5, 7)).toEqual([
      'Lindner GmbH',
      transfer.iban,
    ]);
  });

  test('the name is cut at 70 characters', () => {
    expect(buildFields({ name: 'ü'.repeat(90) })[5]).toBe('ü'.repeat(70));
  });

  test.each([
    ['another currency', { currency: 'USD' }],
    ['no IBAN', { iban: '' }],
    ['an IBAN outside SEPA', { iban: 'AE070331234567890123456' }],
    ['an amount of a billion', { amountMinor: 100_000_000_000 }],
    ['more than 331 bytes', { name: '网'.repeat(70), reference: '号'.repeat(40) }],
  ])('there is none for %s', (_reason, fields) => {
    expect(buildEpcPayload({ ...transfer, ...fields })).toBeNull();
  });
});

describe('file names', () => {
  test.each([
    ['Invoice RE/2027/1 Müller & Söhne', 'Invoice-RE-2027-1-Müller-Söhne'],
    ['../..\\a:b*?"<>|%#\n\u202ec.', 'a-b-c'],
    ['网站 设计', '网站-设计'],
    ['///', 'Document'],
  ])('%j becomes %j', (text, expected) => {
    expect(toFileStem(text)).toBe(expected);
  });

  test('a long name is cut between code points, within 255 bytes', () => {
    expect(toFileStem('😀'.repeat(200))).toBe('😀'.repeat(60));
  });
});
