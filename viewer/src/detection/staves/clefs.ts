// The staves of a page repeat a clef at the left margin, and a clef outlasts faded lines.
import { getItem } from '@tactus/core';

import { createBitmap, getInk, MAX_INK, type Bitmap } from '../image/bitmap';
import type { Point } from '../image/transforms';
import { findBest, groupAdjacent } from '../series';
import { findPeaks } from './profiles';
import { getPathY, sampleStaffRegion, type Staff } from './staff';

const CELLS_PER_SPACE = 4;
const SAMPLES_PER_CELL = 2;

// In cells.
const CLEF_WIDTH = 4 * CELLS_PER_SPACE;
const CLEF_HEIGHT = 6 * CELLS_PER_SPACE;
/** How far perspective can move a clef to either side. */
const MAX_INDENT = 5 * CELLS_PER_SPACE;

const MIN_CLEF_DENSITY = 0.04;

// Copies of one clef correlate above 0.8, and other symbols below 0.65.
const CHANCE_CORRELATION = 0.5;
const MIN_CORRELATION = 0.7;

// A position is correlated only if most of the template's darkest cells have ink there.
const PROBE_COUNT = 10;
const MAX_BLANK_PROBE_COUNT = 2;
const MIN_PROBE_INK_SHARE = 1 / 3;

/** Averages the left margin of `staff`, over the page's height, into cells. Thin horizontal lines are left out. */
function sampleMargin(page: Bitmap, staff: Staff): Bitmap {
  const region = {
    left: -MAX_INDENT / CELLS_PER_SPACE,
    right: (CLEF_WIDTH + MAX_INDENT) / CELLS_PER_SPACE,
    top: 0,
    bottom: Math.ceil(page.height / staff.space),
  };
  const image = sampleStaffRegion(page, { ...staff, path: [0] }, region, CELLS_PER_SPACE * SAMPLES_PER_CELL);
  const cells = createBitmap(image.width / SAMPLES_PER_CELL, image.height / SAMPLES_PER_CELL);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      const ink = Math.min(getInk(image, x, y - 1), getInk(image, x, y + 1));
      if (ink === 0) continue;
      const index = Math.floor(y / SAMPLES_PER_CELL) * cells.width + Math.floor(x / SAMPLES_PER_CELL);
      cells.data[index] = (cells.data[index] ?? 0) + ink / SAMPLES_PER_CELL ** 2;
    }
  }
  return cells;
}

/** Returns the Pearson correlation of the clef-sized windows at two top left corners; 0 if one is nearly blank. */
function correlateWindows(cells: Bitmap, first: Point, second: Point): number {
  let [firstTotal, secondTotal, firstSquares, secondSquares, products] = [0, 0, 0, 0, 0];
  for (let y = 0; y < CLEF_HEIGHT; y++) {
    for (let x = 0; x < CLEF_WIDTH; x++) {
      const firstInk = getInk(cells, first.x + x, first.y + y);
      const secondInk = getInk(cells, second.x + x, second.y + y);
      firstTotal += firstInk;
      secondTotal += secondInk;
      firstSquares += firstInk * firstInk;
      secondSquares += secondInk * secondInk;
      products += firstInk * secondInk;
    }
  }
  const cellCount = CLEF_WIDTH * CLEF_HEIGHT;
  if (Math.min(firstTotal, secondTotal) < MIN_CLEF_DENSITY * MAX_INK * cellCount) return 0;
  const variances =
    (cellCount * firstSquares - firstTotal ** 2) * (cellCount * secondSquares - secondTotal ** 2);
  return variances === 0 ? 0 : (cellCount * products - firstTotal * secondTotal) / Math.sqrt(variances);
}

/** Returns a fast test that rejects most windows which differ from the one at `template`. */
function createPrefilter(cells: Bitmap, template: Point): (left: number, top: number) => boolean {
  const probes = Array.from({ length: CLEF_HEIGHT }, (_, y) => {
    const row = Array.from({ length: CLEF_WIDTH }, (_, x) => getInk(cells, template.x + x, template.y + y));
    const ink = Math.max(...row);
    return { x: row.indexOf(ink), y, minInk: MIN_PROBE_INK_SHARE * ink };
  })
    .sort((first, second) => second.minInk - first.minInk)
    .slice(0, PROBE_COUNT);
  return (left, top) => {
    let blankCount = 0;
    for (const { x, y, minInk } of probes) {
      if (getInk(cells, left + x, top + y) <= minInk) blankCount++;
      if (blankCount > MAX_BLANK_PROBE_COUNT) return false;
    }
    return true;
  };
}

/** Returns the top left corner of each window that matches the one at `template`, from the top. */
function matchTemplate(cells: Bitmap, template: Point): Point[] {
  const isCandidate = createPrefilter(cells, template);
  const rowMatches = Array.from({ length: cells.height }, (_, y) => {
    let best = { x: 0, score: 0 };
    for (let x = 0; x <= cells.width - CLEF_WIDTH; x++) {
      const score = isCandidate(x, y) ? correlateWindows(cells, template, { x, y }) - CHANCE_CORRELATION : 0;
      if (score > best.score) best = { x, score };
    }
    return best;
  });
  const scores = Float32Array.from(rowMatches, ({ score }) => score);
  const peaks = findPeaks(scores, MIN_CORRELATION - CHANCE_CORRELATION).map((y) => ({
    ...getItem(rowMatches, Math.round(y)),
    y,
  }));
  return groupAdjacent(peaks, (upper, lower) => lower.y - upper.y < CLEF_HEIGHT).flatMap(
    (overlapping) => findBest(overlapping, ({ score }) => score) ?? [],
  );
}

/**
 * Finds each copy of the clef of `reference` in the left margin, and returns where its staff's middle line
 * starts. Returns none unless `reference` starts with a symbol that recurs.
 */
export function findClefs(page: Bitmap, reference: Staff): Point[] {
  const cells = sampleMargin(page, reference);
  const cellSize = reference.space / CELLS_PER_SPACE;
  const referenceY = getPathY(reference.path, reference.left);
  const template = { x: MAX_INDENT, y: Math.round(referenceY / cellSize) - CLEF_HEIGHT / 2 };
  // Unlike a clef, the edge of a black border matches itself at any height.
  const shiftedTemplate = { ...template, y: template.y + 2 * CELLS_PER_SPACE };
  if (correlateWindows(cells, template, shiftedTemplate) >= MIN_CORRELATION) return [];
  const clefs = matchTemplate(cells, template).map(({ x, y }) => ({
    x: Math.round(reference.left + (x - template.x) * cellSize),
    y: referenceY + (y - template.y) * cellSize,
  }));
  return clefs.length > 1 ? clefs : [];
}
