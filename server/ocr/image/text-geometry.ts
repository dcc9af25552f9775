import { sumBy } from '@/domain/decimal';

import type { Component } from './components';
import type { Glyph } from './glyphs';
import type { GreyImage } from './grey-image';
import type { Region } from 'sharp';

const RADIANS_PER_DEGREE = Math.PI / 180;
const ANGLE_SEARCH_DEGREES = 12;
const ANGLE_STEP_DEGREES = 0.25;
/** In multiples of the text height. */
const CROP_MARGIN = 2.5;

/** Returns the median of `getValue`, weighted by size so that speckles count less than letters. */
export function getWeightedMedian(
  glyphs: Component[],
  getValue: (glyph: Component) => number,
): number {
  let remainingWeight = sumBy(glyphs, (glyph) => glyph.size) / 2;
  for (const glyph of glyphs.toSorted((a, b) => getValue(a) - getValue(b))) {
    remainingWeight -= glyph.size;
    if (remainingWeight <= 0) return getValue(glyph);
  }
  throw new Error('glyphs must not be empty');
}

/** Projects the glyphs along `degrees`. The score peaks when they fall into few, dense rows. */
function scoreProjection(glyphs: Glyph[], degrees: number, binSize: number): number {
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const countsByBin = new Map<number, number>();
  for (const { x, y } of glyphs) {
    const bin = Math.round((y * cosine - x * sine) / binSize);
    countsByBin.set(bin, (countsByBin.get(bin) ?? 0) + 1);
  }
  return sumBy([...countsByBin.values()], (count) => count ** 2);
}

/** Returns the clockwise angle of the text lines in degrees, modulo 180. */
export function measureTextAngle(glyphs: Glyph[], textHeight: number): number {
  // Doubling the angles makes a left and a right neighbour point the same way.
  const sineSum = sumBy(glyphs, (glyph) => Math.sin(2 * glyph.neighbourRadians));
  const cosineSum = sumBy(glyphs, (glyph) => Math.cos(2 * glyph.neighbourRadians));
  const estimate = Math.round(Math.atan2(sineSum, cosineSum) / 2 / RADIANS_PER_DEGREE);

  let best = { degrees: estimate, score: 0 };
  const lastDegrees = estimate + ANGLE_SEARCH_DEGREES;
  for (
    let degrees = estimate - ANGLE_SEARCH_DEGREES;
    degrees <= lastDegrees;
    degrees += ANGLE_STEP_DEGREES
  ) {
    const score = scoreProjection(glyphs, degrees, textHeight / 3);
    if (score > best.score) best = { degrees, score };
  }
  return best.degrees;
}

/** Returns the part of `image` that holds `glyphs`, with a margin. */
export function getTextRegion(image: GreyImage, glyphs: Glyph[], textHeight: number): Region {
  const margin = textHeight * CROP_MARGIN;
  let [left, right, top, bottom] = [image.width, 0, image.height, 0];
  for (const { x, y } of glyphs) {
    left = Math.min(left, Math.max(0, Math.round(x - margin)));
    right = Math.max(right, Math.min(image.width, Math.round(x + margin)));
    top = Math.min(top, Math.max(0, Math.round(y - margin)));
    bottom = Math.max(bottom, Math.min(image.height, Math.round(y + margin)));
  }
  return { left, top, width: right - left, height: bottom - top };
}
