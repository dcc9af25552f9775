import { type GreyImage, WHITE } from './grey-image';

/** The bounding box of a connected component of dark pixels. `x` and `y` are its centre. */
export interface Component {
  x: number;
  y: number;
  top: number;
  width: number;
  height: number;
  /** The longer side of the bounding box, in pixels. */
  size: number;
  darkestLevel: number;
}

const MIN_SIZE = 5;
const MAX_SIZE = 160;

/** Finds the components that have the size of a character. Pixels below `threshold` are ink. */
export function findComponents(image: GreyImage, threshold: number): Component[] {
  const components: Component[] = [];
  // Visited pixels are whitened in this copy.
  const pixels = new Uint8Array(image.pixels);

  for (let start = 0; start < pixels.length; start++) {
    if ((pixels[start] ?? WHITE) >= threshold) continue;
    let [left, right, top, bottom, darkestLevel] = [image.width, 0, image.height, 0, threshold];
    const stack = [start];
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      const level = pixels[index] ?? WHITE;
      if (level >= threshold) continue;
      pixels[index] = WHITE;
      const x = index % image.width;
      const y = (index - x) / image.width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
      darkestLevel = Math.min(darkestLevel, level);
      if (x > 0) stack.push(index - 1);
      if (x < image.width - 1) stack.push(index + 1);
      if (y > 0) stack.push(index - image.width);
      if (y < image.height - 1) stack.push(index + image.width);
    }
    const [width, height] = [right - left + 1, bottom - top + 1];
    const size = Math.max(width, height);
    if (size < MIN_SIZE || size > MAX_SIZE) continue;
    const [x, y] = [(left + right) / 2, (top + bottom) / 2];
    components.push({ x, y, top, width, height, size, darkestLevel });
  }
  return components;
}
