import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

const WHITE = '#ffffff';
const BLACK = '#000000';
const DARKEN_STEP = 0.02;

export const PAPER_COLOR = WHITE;

/** Colours derived from one accent. Every text colour meets WCAG AA on its background. */
export interface Palette {
  /** The accent as chosen, for filled areas. */
  fill: string;
  /** Text on `fill`. */
  onFill: string;
  /** A pale background in the accent's hue. */
  tint: string;
  /** Text and rules on white or on `tint`. */
  text: string;
}

export function createPalette(accentColor: string): Palette {
  const accent = colord(accentColor);
  const { h, s } = accent.toHsl();
  const tint = colord({ h, s: Math.min(s, 45), l: 96.5 }).toHex();
  let text = accent.toHex();
  while (!colord(text).isReadable(tint)) text = colord(text).darken(DARKEN_STEP).toHex();
  return { fill: accent.toHex(), onFill: accent.isReadable(WHITE) ? WHITE : BLACK, tint, text };
}
