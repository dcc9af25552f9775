import type { FontSubset, FontWeight, PrintFonts } from '@/services/services';

const FONT_WEIGHTS: FontWeight[] = [400, 600];

/** Each subset is inlined only when the page has a character that matches its pattern. */
const SUBSET_PATTERNS: [FontSubset, RegExp][] = [
  ['latin', /[\u0020-\u00ff]/],
  ['latin-ext', /[\u0100-\u02ff\u1e00-\u1e9f\u20a0-\u20ab\u20ad-\u20bf]/],
  ['vietnamese', /[\u1ea0-\u1ef9]/],
  ['greek', /[\u0370-\u03ff]/],
  ['cyrillic', /[\u0400-\u045f\u0490\u0491\u2116]/],
  ['cyrillic-ext', /[\u0460-\u052f]/],
];

/**
 * Returns CSS that inlines the Inter subsets that `text` needs and defines `--font-family`. Each
 * subset is its own family, so a missing glyph falls through to the next, then to a system font.
 */
export async function buildFontStyles(printFonts: PrintFonts, text: string): Promise<string> {
  const subsets = SUBSET_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(([name]) => name);
  const fontFaces = await Promise.all(
    subsets.flatMap((subset) =>
      FONT_WEIGHTS.map(
        async (weight) => `@font-face {
          font-family: 'Inter ${subset}';
          font-weight: ${weight};
          src: url(data:font/woff2;base64,${await printFonts.loadFont(subset, weight)});
        }`,
      ),
    ),
  );
  const families = subsets.map((subset) => `'Inter ${subset}'`).join(', ');
  return `${fontFaces.join('\n')} :root { --font-family: ${families}, sans-serif; }`;
}
