import type { Rotation } from '@tactus/core';

import { createBitmap, sampleInk, type Bitmap } from './bitmap';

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
  const output = deskewed.data;
  const stepX = Math.cos(angle);
  const stepY = Math.sin(angle);
  for (let y = 0; y < height; y++) {
    const { x: startX, y: startY } = applySkew(bitmap, angle, { x: 0, y });
    for (let x = 0; x < width; x++) {
      output[y * width + x] = sampleInk(bitmap, startX + x * stepX, startY + x * stepY);
    }
  }
  return deskewed;
}
