import type { Rotation } from '@tactus/core';

import { createBitmap, type Bitmap } from './bitmap';

export interface Point {
  x: number;
  y: number;
}

function rotateQuarterTurn({ width, height, data }: Bitmap): Bitmap {
  const rotated = createBitmap(height, width);
  const output = rotated.data;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const ink = data[y * width + x] ?? 0;
      if (ink > 0) output[x * height + height - 1 - y] = ink;
    }
  }
  return rotated;
}

/** Rotates clockwise by a multiple of 90 degrees. */
export function rotateBitmap(bitmap: Bitmap, rotation: Rotation): Bitmap {
  const { width, height, data } = rotation % 180 === 0 ? bitmap : rotateQuarterTurn(bitmap);
  return { width, height, data: rotation < 180 ? data : data.slice().reverse() };
}

/**
 * Samples a straight line of `source` into every `stride`-th element of the blank `output`. It is the
 * detector's hottest loop, so it interpolates as `sampleInk` does but in 16.16 fixed point.
 */
export function resampleLine(
  source: Bitmap,
  start: Point,
  step: Point,
  output: Uint8ClampedArray,
  stride: number,
): void {
  const { width, height, data } = source;
  const stepX = (step.x * 0x10000) | 0;
  const stepY = (step.y * 0x10000) | 0;
  let x = (start.x * 0x10000) | 0;
  let y = (start.y * 0x10000) | 0;
  for (let target = 0; target < output.length; target += stride, x = (x + stepX) | 0, y = (y + stepY) | 0) {
    if (x < 0 || y < 0 || x >> 16 >= width - 1 || y >> 16 >= height - 1) continue;
    const index = (y >> 16) * width + (x >> 16);
    const topLeft = data[index] ?? 0;
    const topRight = data[index + 1] ?? 0;
    const bottomLeft = data[index + width] ?? 0;
    const bottomRight = data[index + width + 1] ?? 0;
    if ((topLeft | topRight | bottomLeft | bottomRight) === 0) continue;
    const top = (topLeft << 8) + (topRight - topLeft) * ((x >> 8) & 0xff);
    const bottom = (bottomLeft << 8) + (bottomRight - bottomLeft) * ((x >> 8) & 0xff);
    output[target] = ((top << 8) + (bottom - top) * ((y >> 8) & 0xff)) >> 16;
  }
}

/** Maps a point of the deskewed bitmap to the skewed one. `angle` is clockwise, in radians. */
export function applySkew({ width, height }: Bitmap, angle: number, { x, y }: Point): Point {
  const offsetX = x - width / 2;
  const offsetY = y - height / 2;
  return {
    x: width / 2 + offsetX * Math.cos(angle) - offsetY * Math.sin(angle),
    y: height / 2 + offsetX * Math.sin(angle) + offsetY * Math.cos(angle),
  };
}

/** Rotates about the centre so that lines at `angle` become horizontal. */
export function deskewBitmap(bitmap: Bitmap, angle: number): Bitmap {
  if (angle === 0) return bitmap;
  const { width, height } = bitmap;
  const deskewed = createBitmap(width, height);
  const step = { x: Math.cos(angle), y: Math.sin(angle) };
  for (let y = 0; y < height; y++) {
    const row = deskewed.data.subarray(y * width, (y + 1) * width);
    resampleLine(bitmap, applySkew(bitmap, angle, { x: 0, y }), step, row, 1);
  }
  return deskewed;
}
