import { createPipeline, type GreyImage, renderGreyImage, WHITE } from './grey-image';

const THUMBNAIL_SIDE = 300;
const MEDIAN_WINDOW = 13;
/** Added to both levels of a ratio, so that sensor noise in near-black areas is not amplified. */
const LEVEL_OFFSET = 16;
const EDGE_DISTANCE = 4;
const MIN_EDGE_CONTRAST = 10;
const CONTRAST_SAMPLING_STEP = 3;
const NOISE_SAMPLING_STEP = 11;
const NOISE_FACTOR = 2.5;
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

/** Returns a subsampled image of each pixel's larger difference to a pixel beside or below it. */
function sampleContrasts(image: GreyImage): GreyImage {
  const width = Math.ceil(image.width / CONTRAST_SAMPLING_STEP);
  const height = Math.ceil(image.height / CONTRAST_SAMPLING_STEP);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = (y * image.width + x) * CONTRAST_SAMPLING_STEP;
      const level = image.pixels[index] ?? WHITE;
      pixels[y * width + x] = Math.max(
        Math.abs(level - (image.pixels[index + EDGE_DISTANCE] ?? level)),
        Math.abs(level - (image.pixels[index + EDGE_DISTANCE * image.width] ?? level)),
      );
    }
  }
  return { pixels, width, height };
}

/** Returns white wherever the level changes by more than the sensor noise on bright paper. */
async function detectEdges(
  image: GreyImage,
  brightness: GreyImage,
  minPaperLevel: number,
): Promise<GreyImage> {
  const contrasts = sampleContrasts(image);
  const background = await resizeImage(brightness, contrasts);
  const paperContrasts: number[] = [];
  for (let index = 0; index < contrasts.pixels.length; index += NOISE_SAMPLING_STEP) {
    if ((background.pixels[index] ?? 0) >= minPaperLevel)
      paperContrasts.push(contrasts.pixels[index] ?? 0);
  }
  const medianContrast = paperContrasts.sort((a, b) => a - b)[
    Math.floor(paperContrasts.length / 2)
  ];
  const threshold = Math.max(MIN_EDGE_CONTRAST, NOISE_FACTOR * (medianContrast ?? 0));
  const pixels = contrasts.pixels.map((contrast) => (contrast >= threshold ? WHITE : 0));
  return { ...contrasts, pixels };
}

/**
 * Returns white for the dark, textured area that reaches the image's border, such as wood grain.
 * Print in a shadow is also dark and textured, but the paper's blank margin encloses it.
 */
function findSurroundings(
  brightness: GreyImage,
  edgeDensity: GreyImage,
  minPaperLevel: number,
): GreyImage {
  const { width, height } = brightness;
  const mask = new Uint8Array(width * height);
  const stack = Array.from({ length: height }, (_, y) => [y * width, (y + 1) * width - 1]).flat();
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const isDark = (brightness.pixels[index] ?? WHITE) < minPaperLevel;
    const isTextured = (edgeDensity.pixels[index] ?? 0) > WHITE / 2;
    if (mask[index] || !isDark || !isTextured) continue;
    mask[index] = WHITE;
    stack.push(index - 1, index + 1, index - width, index + width);
  }
  return { pixels: mask, width, height };
}

function divideByBackground(
  photo: GreyImage,
  background: GreyImage,
  surroundings: GreyImage,
): GreyImage {
  const pixels = new Uint8Array(photo.pixels.length).fill(WHITE);
  for (let index = 0; index < pixels.length; index++) {
    if ((surroundings.pixels[index] ?? 0) > WHITE / 2) continue;
    const level = (photo.pixels[index] ?? WHITE) + LEVEL_OFFSET;
    const paperLevel = (background.pixels[index] ?? WHITE) + LEVEL_OFFSET;
    if (level < paperLevel) pixels[index] = Math.round((WHITE * level) / paperLevel);
  }
  return { ...photo, pixels };
}

/** Whitens the paper and its surroundings. Dividing by the local brightness removes shadows. */
export async function isolateInk(photo: GreyImage): Promise<GreyImage> {
  const brightness = await computeLocalMedians(photo);
  const minPaperLevel = MAX_SURROUNDINGS_BRIGHTNESS * Math.max(...new Set(brightness.pixels));
  const edgeDensity = await computeLocalMedians(
    await detectEdges(photo, brightness, minPaperLevel),
  );
  const surroundings = await resizeImage(
    findSurroundings(brightness, edgeDensity, minPaperLevel),
    photo,
  );
  return divideByBackground(photo, await resizeImage(brightness, photo), surroundings);
}
