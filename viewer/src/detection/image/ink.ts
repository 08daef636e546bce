import { createBitmap, getInk, MAX_INK, type Bitmap } from './bitmap';

export type RgbaImage = Pick<ImageData, 'width' | 'height' | 'data'>;

const CHANNEL_COUNT = 4;
const GREEN_CHANNEL = 1;
const BLOCK_SIZE_PX = 24;
const SAMPLE_STEP_PX = 5;

/** Darker "paper" is the scanner's lid or a solid illustration. */
const MIN_PAPER_BRIGHTNESS = 48;

/** Pixels that are at least this bright, relative to their paper, are its grain. */
const PAPER_GRAIN_RATIO = 0.92;

/** The share of a page of music that is certain to be solid print. */
const SOLID_SHARE = 0.002;
const MAX_CONTRAST_GAIN = 2.5;

/** The share of each side that can be a black border, and so says nothing about the print's contrast. */
const MARGIN_SHARE = 0.1;

/** Returns the mean of the block's samples that are at least `minimum`. */
function getBlockMean(image: RgbaImage, column: number, row: number, minimum: number): number {
  const right = Math.min(image.width, (column + 1) * BLOCK_SIZE_PX);
  const bottom = Math.min(image.height, (row + 1) * BLOCK_SIZE_PX);
  const { data, width } = image;
  let total = 0;
  let sampleCount = 0;
  for (let y = row * BLOCK_SIZE_PX; y < bottom; y += SAMPLE_STEP_PX) {
    for (let x = column * BLOCK_SIZE_PX; x < right; x += SAMPLE_STEP_PX) {
      const brightness = data[(y * width + x) * CHANNEL_COUNT + GREEN_CHANNEL] ?? 0;
      if (brightness < minimum) continue;
      total += brightness;
      sampleCount++;
    }
  }
  return total / sampleCount;
}

/** Replaces each block with the maximum of its 3 by 3 neighbourhood, or with the minimum for a `sign` of -1. */
function filterNeighbours({ width, height, data }: Bitmap, sign: 1 | -1): Bitmap {
  const filtered = createBitmap(width, height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let maximum = -MAX_INK;
      for (let y = Math.max(0, row - 1); y < Math.min(height, row + 2); y++) {
        for (let x = Math.max(0, column - 1); x < Math.min(width, column + 2); x++) {
          maximum = Math.max(maximum, sign * (data[y * width + x] ?? 0));
        }
      }
      filtered.data[row * width + column] = sign * maximum;
    }
  }
  return filtered;
}

/** Returns the paper's brightness in each block. A morphological closing fills blocks that print covers. */
function estimatePaper(image: RgbaImage): Bitmap {
  const paper = createBitmap(Math.ceil(image.width / BLOCK_SIZE_PX), Math.ceil(image.height / BLOCK_SIZE_PX));
  for (let row = 0; row < paper.height; row++) {
    for (let column = 0; column < paper.width; column++) {
      const mean = getBlockMean(image, column, row, 0);
      paper.data[row * paper.width + column] = getBlockMean(image, column, row, mean);
    }
  }
  return filterNeighbours(filterNeighbours(paper, 1), -1);
}

/** Scales faded print up to `MAX_INK`. Mutates `ink`. */
function stretchContrast(ink: Bitmap): void {
  const { width, height, data } = ink;
  const histogram = new Uint32Array(MAX_INK + 1);
  let sampleCount = 0;
  for (let y = Math.floor(MARGIN_SHARE * height); y < (1 - MARGIN_SHARE) * height; y += SAMPLE_STEP_PX) {
    for (let x = Math.floor(MARGIN_SHARE * width); x < (1 - MARGIN_SHARE) * width; x += SAMPLE_STEP_PX) {
      const level = getInk(ink, x, y);
      histogram[level] = (histogram[level] ?? 0) + 1;
      sampleCount++;
    }
  }
  let solidLevel = MAX_INK;
  let darkerCount = histogram[solidLevel] ?? 0;
  while (darkerCount < sampleCount * SOLID_SHARE) darkerCount += histogram[--solidLevel] ?? 0;
  if (solidLevel >= MAX_INK * PAPER_GRAIN_RATIO) return;

  const gain = Math.min(MAX_CONTRAST_GAIN, MAX_INK / solidLevel);
  const levels = Uint8ClampedArray.from(histogram, (_, level) => level * gain);
  for (let index = 0; index < data.length; index++) data[index] = levels[data[index] ?? 0] ?? 0;
}

/** Writes the ink of the packed RGBA `pixels` from `start` to `end`, judged by their green channel. */
function convertPixels(
  pixels: Int32Array,
  output: Uint8ClampedArray,
  start: number,
  end: number,
  paperBrightness: number,
): void {
  const grainBrightness = (paperBrightness * PAPER_GRAIN_RATIO) | 0;
  const scale = MAX_INK / paperBrightness;
  for (let index = start; index < end; index++) {
    const brightness = ((pixels[index] ?? 0) >> 8) & 0xff;
    if (brightness < grainBrightness) output[index] = ((paperBrightness - brightness) * scale) | 0;
  }
}

/** Converts a drawn page to ink density, dividing out shadows and the colour of the paper. */
export function extractInk({ width, height, data }: RgbaImage): Bitmap {
  const paper = estimatePaper({ width, height, data });
  const ink = createBitmap(width, height);
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  for (let y = 0; y < height; y++) {
    for (let column = 0; column < paper.width; column++) {
      const brightness = Math.max(MIN_PAPER_BRIGHTNESS, getInk(paper, column, Math.floor(y / BLOCK_SIZE_PX)));
      const end = y * width + Math.min(width, (column + 1) * BLOCK_SIZE_PX);
      convertPixels(pixels, ink.data, y * width + column * BLOCK_SIZE_PX, end, brightness);
    }
  }
  stretchContrast(ink);
  return ink;
}
