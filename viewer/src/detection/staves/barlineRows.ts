import { getItem } from '@tactus/core';

import { FAINT_INK, getInk, type Bitmap } from '../image/bitmap';
import type { Point } from '../image/transforms';
import { findBest, findRuns, getCentre, getLength, type Run } from '../series';

const MIN_HEIGHT_PX = 20;
const MAX_HEIGHT_PX = 90;
const MAX_DROPOUT_PX = 2;

/** A barline is thinner than this, so ink at this distance from it is another symbol. */
const CLEARANCE_PX = 4;

/** Taller ink beside a stroke is a notehead or part of a letter, not a staff line or a tie. */
const MAX_CROSSING_HEIGHT_PX = 5;

// As shares of the barline height.
const HEIGHT_TOLERANCE = 0.08;
const MIN_BAR_WIDTH = 0.8;
const MAX_BAR_WIDTH = 18;
const MIN_SYSTEM_HEIGHT = 2.5;

/** The slope that perspective or a curved page leaves after deskewing. */
const MAX_SLOPE = 0.025;

/** The rows of a vertical stroke in column `x`. */
export interface VerticalStroke extends Run {
  x: number;
}

function isBare(page: Bitmap, stroke: VerticalStroke): boolean {
  const rows = { start: stroke.start - CLEARANCE_PX, end: stroke.end + CLEARANCE_PX };
  return [stroke.x - CLEARANCE_PX, stroke.x + CLEARANCE_PX]
    .flatMap((x) => findRuns(rows, (y) => getInk(page, x, y) >= FAINT_INK))
    .every((crossing) => getLength(crossing) <= MAX_CROSSING_HEIGHT_PX);
}

/** Finds the thin vertical strokes of `page` that have no notehead, from the left. */
export function findBareStrokes(page: Bitmap): VerticalStroke[] {
  const { width, height, data } = page;
  const strokes: VerticalStroke[] = [];
  const lastStrokes = Array.from({ length: width }, (_, x) => ({ x, start: 0, end: 0 }));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if ((data[y * width + x] ?? 0) < FAINT_INK) continue;
      const stroke = getItem(lastStrokes, x);
      if (y - stroke.end > MAX_DROPOUT_PX) {
        if (getLength(stroke) >= MIN_HEIGHT_PX) strokes.push({ ...stroke });
        stroke.start = y;
      }
      stroke.end = y + 1;
    }
  }
  return [...strokes, ...lastStrokes]
    .filter((stroke) => getLength(stroke) >= MIN_HEIGHT_PX && isBare(page, stroke))
    .sort((first, second) => first.x - second.x);
}

/** Returns the most frequent height of `strokes` that a single staff's barline can have. */
export function estimateBarlineHeight(strokes: VerticalStroke[]): number | undefined {
  const heights = strokes.map(getLength).filter((height) => height <= MAX_HEIGHT_PX);
  return findBest(
    [...new Set(heights)],
    (height) => heights.filter((other) => Math.abs(other - height) <= 1).length,
  );
}

/** Returns the middles of the staves that `stroke` would be a barline of: one staff, or a system's outer two. */
function listStaffCentres(stroke: VerticalStroke, barlineHeight: number): Point[] {
  const { x, start, end } = stroke;
  const relativeHeight = getLength(stroke) / barlineHeight;
  if (Math.abs(relativeHeight - 1) <= HEIGHT_TOLERANCE) return [{ x, y: getCentre(stroke) }];
  if (relativeHeight < MIN_SYSTEM_HEIGHT) return [];
  return [start + barlineHeight / 2, end - barlineHeight / 2].map((y) => ({ x, y }));
}

/** Chains the barlines among `strokes` into level rows, and returns the centres of each row from the left. */
export function findBarlineRows(strokes: VerticalStroke[], barlineHeight: number): Point[][] {
  const rows: Point[][] = [];
  const getLast = (row: Point[]) => getItem(row, row.length - 1);
  for (const centre of strokes.flatMap((stroke) => listStaffCentres(stroke, barlineHeight))) {
    const isPredecessor = ({ x, y }: Point) =>
      centre.x - x <= MAX_BAR_WIDTH * barlineHeight &&
      Math.abs(centre.y - y) <= HEIGHT_TOLERANCE * barlineHeight + MAX_SLOPE * (centre.x - x);
    const row = rows.find((candidate) => isPredecessor(getLast(candidate)));
    if (!row) rows.push([centre]);
    else if (centre.x - getLast(row).x >= MIN_BAR_WIDTH * barlineHeight) row.push(centre);
  }
  return rows;
}
