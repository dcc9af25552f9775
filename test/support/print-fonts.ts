import { readFile } from 'node:fs/promises';

export const printFonts = {
  loadFont: (subset, weight) =>
    readFile(
      `node_modules/@fontsource/inter/files/inter-${subset}-${weight}-normal.woff2`,
      'base64',
    ),
};
