/** A row-major image of ink density: 0 is paper and `MAX_INK` is solid print. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** A rectangle; `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const MAX_INK = 255;

/** The density at the edge of a solid symbol. */
export const SOLID_INK = 128;

/** The density that a hairline still reaches after scanning and resampling. */
export const FAINT_INK = 56;

export function createBitmap(width: number, height: number): Bitmap {
  return { width, height, data: new Uint8ClampedArray(width * height) };
}

/** Returns the ink at integer coordinates; 0 outside the bitmap. */
export function getInk({ width, height, data }: Bitmap, x: number, y: number): number {
  return x >= 0 && x < width && y >= 0 && y < height ? (data[y * width + x] ?? 0) : 0;
}

/** Returns the bilinearly interpolated ink at fractional coordinates; 0 outside the bitmap. */
export function sampleInk({ width, height, data }: Bitmap, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const column = x | 0;
  const row = y | 0;
  const index = row * width + column;
  const topLeft = data[index] ?? 0;
  const bottomLeft = data[index + width] ?? 0;
  const top = topLeft + ((data[index + 1] ?? 0) - topLeft) * (x - column);
  const bottom = bottomLeft + ((data[index + width + 1] ?? 0) - bottomLeft) * (x - column);
  return top + (bottom - top) * (y - row);
}

/** Returns the mean ink in `box`, from 0 to 1. The box is rounded to whole pixels. */
export function getDensity(bitmap: Bitmap, box: Box): number {
  let total = 0;
  let pixelCount = 0;
  for (let y = Math.round(box.top); y < Math.round(box.bottom); y++) {
    for (let x = Math.round(box.left); x < Math.round(box.right); x++) {
      total += getInk(bitmap, x, y);
      pixelCount++;
    }
  }
  return pixelCount === 0 ? 0 : total / pixelCount / MAX_INK;
}
