import { type Component, findComponents } from './components';

import type { GreyImage } from './grey-image';

/** A component that has a neighbour of similar size, as a character in a word does. */
export interface Glyph extends Component {
  /** Direction of the nearest such neighbour. */
  neighbourRadians: number;
}

const MAX_NEIGHBOUR_SIZE_RATIO = 1.6;
/** In multiples of the glyph's size. */
const MAX_NEIGHBOUR_DISTANCE = 1.3;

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
