import type { Run } from '../series';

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

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

/** Returns the ink at integer coordinates; 0 outside the bitmap. */
export function getInk({ width, height, data }: Bitmap, x: number, y: number): number {
  return x >= 0 && x < width && y >= 0 && y < height ? (data[y * width + x] ?? 0) : 0;
}

/** Tells whether row `y` reaches `minInk` anywhere in `columns`. */
export function hasInkInRow(bitmap: Bitmap, columns: Run, y: number, minInk: number): boolean {
  for (let x = columns.start; x < columns.end; x++) if (getInk(bitmap, x, y) >= minInk) return true;
  return false;
}

/** Returns the bilinearly interpolated ink at fractional coordinates; 0 outside the bitmap. */
export function sampleInk({ width, height, data }: Bitmap, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const index = (y | 0) * width + (x | 0);
  const topLeft = data[index] ?? 0;
  const topRight = data[index + 1] ?? 0;
  const bottomLeft = data[index + width] ?? 0;
  const bottomRight = data[index + width + 1] ?? 0;
  if ((topLeft | topRight | bottomLeft | bottomRight) === 0) return 0;
  const fractionX = x - (x | 0);
  const top = topLeft + (topRight - topLeft) * fractionX;
  const bottom = bottomLeft + (bottomRight - bottomLeft) * fractionX;
  return (top + (bottom - top) * (y - (y | 0))) | 0;
}

/** Returns the mean ink in `box`, from 0 to 1. The box is rounded and clipped to the bitmap. */
export function getDensity({ width, height, data }: Bitmap, box: Box): number {
  const left = Math.max(0, Math.round(box.left));
  const right = Math.min(width, Math.round(box.right));
  const top = Math.max(0, Math.round(box.top));
  const bottom = Math.min(height, Math.round(box.bottom));
  let total = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) total += data[y * width + x] ?? 0;
  }
  return total === 0 ? 0 : total / ((right - left) * (bottom - top) * MAX_INK);
}
