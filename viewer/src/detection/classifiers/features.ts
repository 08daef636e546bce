import { getItem } from '@tactus/core';

import { MAX_INK, sampleInk, type Bitmap, type Box } from '../image/bitmap';

/** Fainter ink is paper noise. Zeroing it also lets the network skip the input. */
const NOISE_LEVEL = 0.12;

/** Cell edges in strip pixels from a stroke's centre: fine at the stroke, coarse in its surroundings. */
const STROKE_CELL_EDGES = [-23, -18, -14, -11, -8, -6, -4, -2, -1, 0, 1, 2, 3, 5, 7, 9, 12, 15, 19, 24];
const STROKE_CELL_HEIGHT = 3;

const DIGIT_GRID_SIZE = 18;

function removeNoise(density: number): number {
  return Math.max(0, density - NOISE_LEVEL);
}

/** Describes the surroundings of the vertical stroke at column `x` of a strip's image. */
export function extractStrokeFeatures({ width, height, data }: Bitmap, x: number): Float32Array {
  const columnCount = STROKE_CELL_EDGES.length - 1;
  const rowCount = Math.floor(height / STROKE_CELL_HEIGHT);
  const features = new Float32Array(columnCount * rowCount);
  for (let column = 0; column < columnCount; column++) {
    const left = Math.max(0, x + getItem(STROKE_CELL_EDGES, column));
    const right = Math.min(width, x + getItem(STROKE_CELL_EDGES, column + 1));
    for (let row = 0; row < rowCount; row++) {
      let total = 0;
      const offset = row * STROKE_CELL_HEIGHT * width;
      // The cell's `STROKE_CELL_HEIGHT` rows are unrolled, because a loop over them costs more than the additions.
      for (let index = offset + left; index < offset + right; index++) {
        total += (data[index] ?? 0) + (data[index + width] ?? 0) + (data[index + 2 * width] ?? 0);
      }
      if (total > 0)
        features[column * rowCount + row] = removeNoise(
          total / (STROKE_CELL_HEIGHT * (right - left) * MAX_INK),
        );
    }
  }
  return features;
}

/** Scales the content of `box` to the height of a square grid and centres it, keeping its proportions. */
export function extractDigitFeatures(image: Bitmap, box: Box): Float32Array {
  const features = new Float32Array(DIGIT_GRID_SIZE ** 2);
  const step = (box.bottom - box.top) / DIGIT_GRID_SIZE;
  const spread = step / 4;
  for (let column = 0; column < DIGIT_GRID_SIZE; column++) {
    const x = (box.left + box.right) / 2 + (column + 0.5 - DIGIT_GRID_SIZE / 2) * step - 0.5;
    if (x < box.left - 1 || x > box.right) continue;
    for (let row = 0; row < DIGIT_GRID_SIZE; row++) {
      const y = box.top + (row + 0.5) * step - 0.5;
      const ink = (sampleInk(image, x - spread, y - spread) + sampleInk(image, x + spread, y + spread)) / 2;
      features[column * DIGIT_GRID_SIZE + row] = removeNoise(ink / MAX_INK);
    }
  }
  return features;
}
