import { expect, test } from 'vitest';

import { splitIntoBands } from '../../server/ocr/image/text-bands';

const SIDE = 400;
const TEXT_HEIGHT = 20;

/** Returns five black rectangles in a row, which stand for characters. */
function buildWord({ left = 30, top = 30, width = 12, height = TEXT_HEIGHT } = {}) {
  return [0, 1, 2, 3, 4].map((index) => ({ left: left + index * (width + 4), top, width, height }));
}

function splitRectangles(...rectangles) {
  const pixels = new Uint8Array(SIDE * SIDE).fill(255);
  for (const { left, top, width, height } of rectangles.flat()) {
    for (let row = top; row < top + height; row++) {
      pixels.fill(0, row * SIDE + left, row * SIDE + left + width);
    }
  }
  return splitIntoBands({ pixels, width: SIDE, height: SIDE, textHeight: TEXT_HEIGHT });
}

function countInkPixels({ pixels }) {
  return pixels.filter((level) => level === 0).length;
}

test('puts all of each line into its own band', () => {
  const bands = splitRectangles(buildWord(), buildWord({ left: 300 }), buildWord({ top: 53 }));
  expect(bands.map(countInkPixels)).toEqual([2400, 1200]);
});

test('keeps a label and a slightly lower amount in one band', () => {
  const bands = splitRectangles(buildWord(), buildWord({ left: 300, top: 44 }));
  expect(bands.map(countInkPixels)).toEqual([2400]);
});

test('narrows wide gaps to the same width', () => {
  const [nearBand] = splitRectangles(buildWord(), buildWord({ left: 160 }));
  const [farBand] = splitRectangles(buildWord(), buildWord({ left: 300 }));
  expect(farBand.width).toBe(nearBand.width);
});

test('measures the text height of a heading separately', () => {
  const bands = splitRectangles(buildWord({ height: 50 }), buildWord({ top: 100 }));
  expect(bands.map((band) => band.textHeight)).toEqual([50, TEXT_HEIGHT]);
});

test.each([
  ['a dashed rule', buildWord({ top: 100, height: 3 })],
  ['a barcode', buildWord({ top: 100, width: 4, height: 70 })],
  ['the edge of the paper', { left: 380, top: 0, width: 2, height: SIDE }],
])('leaves out %s', (_name, rectangles) => {
  expect(splitRectangles(buildWord(), rectangles).map(countInkPixels)).toEqual([1200]);
});

test('finds no band in a blank image', () => {
  expect(splitRectangles()).toEqual([]);
});
