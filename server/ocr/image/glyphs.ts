import type { GreyImage } from './grey-image';

/** The bounding box of a connected component of dark pixels. `x` and `y` are its centre. */
interface Component {
  x: number;
  y: number;
  /** The longer side of the bounding box, in pixels. */
  size: number;
  darkestLevel: number;
}

/** A component that has a neighbour of similar size, as a character in a word does. */
export interface Glyph extends Component {
  /** Direction of the nearest such neighbour. */
  neighbourRadians: number;
}

const MIN_GLYPH_SIZE = 5;
const MAX_GLYPH_SIZE = 160;
const MAX_NEIGHBOUR_SIZE_RATIO = 1.6;
/** In multiples of the glyph's size. */
const MAX_NEIGHBOUR_DISTANCE = 1.3;

function findComponents({ pixels, width, height }: GreyImage, threshold: number): Component[] {
  const components: Component[] = [];
  const isUnvisitedInk = pixels.map((level) => Number(level < threshold));

  for (
    let start = isUnvisitedInk.indexOf(1);
    start >= 0;
    start = isUnvisitedInk.indexOf(1, start)
  ) {
    let [left, right, top, bottom, darkestLevel] = [width, 0, height, 0, threshold];
    const stack = [start];
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if (!isUnvisitedInk[index]) continue;
      isUnvisitedInk[index] = 0;
      const x = index % width;
      const y = (index - x) / width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
      darkestLevel = Math.min(darkestLevel, pixels[index] ?? threshold);
      if (x > 0) stack.push(index - 1);
      if (x < width - 1) stack.push(index + 1);
      if (y > 0) stack.push(index - width);
      if (y < height - 1) stack.push(index + width);
    }
    const size = Math.max(right - left, bottom - top) + 1;
    if (size >= MIN_GLYPH_SIZE && size <= MAX_GLYPH_SIZE) {
      components.push({ x: (left + right) / 2, y: (top + bottom) / 2, size, darkestLevel });
    }
  }
  return components;
}

/** Searches outwards from `index`. `components` must be sorted by `y`. */
function findNearestNeighbour(components: Component[], index: number): Component | undefined {
  const component = components[index];
  if (!component) return undefined;
  let nearest: Component | undefined;
  let nearestDistance = component.size * MAX_NEIGHBOUR_DISTANCE;
  for (const step of [-1, 1]) {
    for (let otherIndex = index + step; ; otherIndex += step) {
      const other = components[otherIndex];
      if (!other || Math.abs(other.y - component.y) > nearestDistance) break;
      if (Math.abs(other.x - component.x) > nearestDistance) continue;
      const sizeRatio = Math.max(other.size / component.size, component.size / other.size);
      const distance = Math.hypot(other.x - component.x, other.y - component.y);
      if (sizeRatio <= MAX_NEIGHBOUR_SIZE_RATIO && distance < nearestDistance) {
        nearest = other;
        nearestDistance = distance;
      }
    }
  }
  return nearest;
}

/** Finds the shapes that look like printed characters. Pixels below `threshold` are ink. */
export function findGlyphs(image: GreyImage, threshold: number): Glyph[] {
  const components = findComponents(image, threshold).sort((a, b) => a.y - b.y);
  return components.flatMap((component, index) => {
    const neighbour = findNearestNeighbour(components, index);
    if (!neighbour) return [];
    const neighbourRadians = Math.atan2(neighbour.y - component.y, neighbour.x - component.x);
    return { ...component, neighbourRadians };
  });
}
