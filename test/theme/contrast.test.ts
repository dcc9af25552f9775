import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { describe, expect, test } from 'vitest';

import { darkColors, lightColors } from '@/theme/colors';

extend([a11yPlugin]);

const TONES = ['neutral', 'accent', 'success', 'warning', 'danger'];
const COLOR_PAIRS = [
  ...['text', 'muted', ...TONES].flatMap((foreground) => [
    [foreground, 'page'],
    [foreground, 'card'],
  ]),
  ...TONES.flatMap((tone) =>
    [...new Set(['text', 'muted', 'accent', tone])].map((foreground) => [
      foreground,
      `${tone}Tint`,
    ]),
  ),
  ...TONES.map((tone) => ['onAccent', tone]),
  ['text', 'raised'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('has AA contrast for %s on %s', (foreground, background) => {
    expect(colord(colors[foreground]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
