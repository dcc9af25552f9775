import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { lightColors } from '@/theme/colors';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The width of the mark, in percent of the icon's width. */
  markPercent: number;
  /** The background's corner radius, in percent. Null leaves the background transparent. */
  cornerPercent: number | null;
}

// Android's launchers show only the central 61% of an adaptive icon for certain.
const ICONS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, markPercent: 74, cornerPercent: 0 },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markPercent: 52, cornerPercent: null },
  { fileName: 'monochrome-icon.png', sizePx: 1024, markPercent: 52, cornerPercent: null },
  { fileName: 'splash-icon.png', sizePx: 512, markPercent: 74, cornerPercent: 24 },
  { fileName: 'favicon.png', sizePx: 64, markPercent: 84, cornerPercent: 24 },
];

const markSvg = readFileSync('assets/wren.svg', 'utf8');

async function renderIcon({
  fileName,
  sizePx,
  markPercent,
  cornerPercent,
}: IconSpec): Promise<void> {
  const offset = (100 - markPercent) / 2;
  const fill = cornerPercent === null ? 'none' : lightColors.accent;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${cornerPercent ?? 0}" fill="${fill}" />
    <svg x="${offset}" y="${offset}" width="${markPercent}" height="${markPercent}">${markSvg}</svg>
  </svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/images/${fileName}`);
}

void Promise.all(ICONS.map(renderIcon));
