import { createPipeline, type GreyImage, renderGreyImage, WHITE } from './grey-image';

const THUMBNAIL_SIDE = 300;
const MEDIAN_WINDOW = 13;
/** Added to both levels of a ratio, so that sensor noise in near-black areas is not amplified. */
const LEVEL_OFFSET = 16;
const EDGE_DISTANCE = 4;
const MIN_EDGE_CONTRAST = 10;
/** Surroundings are darker than this fraction of the brightest paper. */
const MAX_SURROUNDINGS_BRIGHTNESS = 0.8;

function resizeImage(image: GreyImage, size: Omit<GreyImage, 'pixels'>): Promise<GreyImage> {
  return renderGreyImage(createPipeline(image).resize(size.width, size.height, { fit: 'fill' }));
}

/** Returns a thumbnail of local medians, in which text vanishes and the paper's edges remain. */
async function computeLocalMedians(image: GreyImage): Promise<GreyImage> {
  const scale = THUMBNAIL_SIDE / Math.max(image.width, image.height);
  const thumbnail = await resizeImage(image, {
    width: Math.max(MEDIAN_WINDOW, Math.round(image.width * scale)),
    height: Math.max(MEDIAN_WINDOW, Math.round(image.height * scale)),
  });
  return renderGreyImage(createPipeline(thumbnail).median(MEDIAN_WINDOW));
}

/** Returns white wherever the level changes to the right of a pixel or below it. */
function detectEdges(image: GreyImage): GreyImage {
  const { pixels, width } = image;
  const edges = pixels.map((level, index) => {
    const horizontalContrast = Math.abs(level - (pixels[index + EDGE_DISTANCE] ?? level));
    const verticalContrast = Math.abs(level - (pixels[index + EDGE_DISTANCE * width] ?? level));
    return Math.max(horizontalContrast, verticalContrast) >= MIN_EDGE_CONTRAST ? WHITE : 0;
  });
  return { ...image, pixels: edges };
}

/**
 * Returns white for the dark, textured area that reaches the image's border, such as wood grain.
 * Print in a shadow is also dark and textured, but the paper's blank margin encloses it.
 */
function findSurroundings(brightness: GreyImage, edgeDensity: GreyImage): GreyImage {
  const { width, height } = brightness;
  const maxLevel = MAX_SURROUNDINGS_BRIGHTNESS * Math.max(...new Set(brightness.pixels));
  const mask = new Uint8Array(width * height);
  const stack = Array.from({ length: height }, (_, y) => [y * width, (y + 1) * width - 1]).flat();
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const isDark = (brightness.pixels[index] ?? WHITE) < maxLevel;
    const isTextured = (edgeDensity.pixels[index] ?? 0) > WHITE / 2;
    if (mask[index] || !isDark || !isTextured) continue;
    mask[index] = WHITE;
    stack.push(index - 1, index + 1, index - width, index + width);
  }
  return { pixels: mask, width, height };
}

/** Whitens the paper and its surroundings. Dividing by the local brightness removes shadows. */
export async function isolateInk(photo: GreyImage): Promise<GreyImage> {
  const brightness = await computeLocalMedians(photo);
  const edgeDensity = await computeLocalMedians(detectEdges(photo));
  const background = await resizeImage(brightness, photo);
  const surroundings = await resizeImage(findSurroundings(brightness, edgeDensity), photo);
  const pixels = new Uint8ClampedArray(photo.pixels).map((level, index) => {
    if ((surroundings.pixels[index] ?? 0) > WHITE / 2) return WHITE;
    return (WHITE * (level + LEVEL_OFFSET)) / ((background.pixels[index] ?? WHITE) + LEVEL_OFFSET);
  });
  return { ...photo, pixels };
}
