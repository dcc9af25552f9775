import { createRequire } from 'node:module';

import sharp from 'sharp';

const FONT_FILE = createRequire(`${process.cwd()}/`).resolve(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
);

export const GERMAN_RECEIPT = `Eisenwaren Krüger
Lindenstraße 12
10969 Berlin

Holzschrauben 4x40      12,90
Schleifpapier fein        6,50
Holzleim wasserfest       9,16

SUMME EUR      28,56
Gegeben bar      50,00
Rückgeld      21,44
MwSt 19%    24,00    4,56

Datum: 14.03.2025 10:42
Vielen Dank für Ihren Einkauf`;

export const GERMAN_RECEIPT_FIELDS = {
  date: '2025-03-14',
  total: '28.56',
  vendor: 'Eisenwaren Krüger',
};

/** Draws `text` in black on white paper, as a PNG. */
export async function drawReceipt(text: string) {
  const ink = await sharp({
    text: { text, font: 'Inter 28', fontfile: FONT_FILE, spacing: 10, rgba: true },
  })
    .png()
    .toBuffer();
  return sharp(ink)
    .flatten({ background: 'white' })
    .extend({ top: 60, right: 50, bottom: 60, left: 50, background: 'white' })
    .png()
    .toBuffer();
}
