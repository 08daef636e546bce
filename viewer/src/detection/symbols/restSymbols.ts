import { sum } from '@tactus/core';

import { FAINT_INK, getInk, MAX_INK } from '../image/bitmap';
import { findBest, findRuns, getCentre, getLength, getShare, type Run } from '../series';

import { getRow, getRows, getSymbolDensity, SPACE, type Strip } from './strip';

/** The strip columns of a symbol that stands for several measures of rest. */
export interface RestSymbol extends Run {
  /** The total of a church-style rest's symbols; null for a horizontal bar, whose length means nothing. */
  impliedCount: number | null;
  /** The upper edge, in staff spaces below the middle line. */
  top: number;
}

const MIN_SOLID_DENSITY = 0.72;
const MAX_TILT = 0.55;

// In staff spaces.
const MIN_HORIZONTAL_BAR_LENGTH = 1.9;
const MIN_BLOCK_WIDTH = 0.25;
const MAX_BLOCK_WIDTH = 1.4;

/** Reads the image with its staff lines, because removing them also thins the rests that hang from them. */
function isSolid({ image }: Strip, x: number, topOffset: number, bottomOffset: number): boolean {
  const top = getRow(topOffset);
  const bottom = getRow(bottomOffset);
  let total = 0;
  for (let y = top; y <= bottom; y++) total += getInk(image, x, y);
  return total >= MIN_SOLID_DENSITY * MAX_INK * (bottom - top + 1);
}

/** Tells whether a stroke leaves the middle line and passes the end of a multi-bar rest's serifs. */
function hasStem({ symbols, staff }: Strip, x: number): boolean {
  const isStroke = (rows: Run) => getShare(rows, (y) => getInk(symbols, x, y) >= FAINT_INK / 2) > 0.9;
  // On a one-line staff the rest's number stands where a rising stem would.
  return isStroke(getRows(0, 1.7)) || (staff.lineCount > 1 && isStroke(getRows(-1.7, 0)));
}

/** Finds a thick bar on the middle line. A beam there starts with a stem, and a notehead is shorter. */
function findHorizontalBar(strip: Strip, columns: Run): Run | undefined {
  const bar = findBest(
    findRuns(columns, (x) => isSolid(strip, x, -0.2, 0.2), 1),
    getLength,
  );
  if (!bar || getLength(bar) < MIN_HORIZONTAL_BAR_LENGTH * SPACE) return undefined;
  // A sloping beam crosses the middle line: it is mostly above it at one end and below it at the other.
  const getLift = (start: number) =>
    getSymbolDensity(strip, { start, end: start + SPACE / 2 }, getRows(-0.5, -0.25)) -
    getSymbolDensity(strip, { start, end: start + SPACE / 2 }, getRows(0.25, 0.5));
  if (Math.abs(getLift(bar.start) - getLift(bar.end - SPACE / 2)) > MAX_TILT) return undefined;
  const isClearBelow = (x: number) =>
    getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(0.75, 1.8)) < 0.15;
  return getShare(bar, isClearBelow) > 0.6 &&
    getShare({ start: bar.start - 1, end: getCentre(bar) }, (x) => hasStem(strip, x)) === 0
    ? bar
    : undefined;
}

function findTopEdge({ image }: Strip, bar: Run): number {
  let row = getRow(0);
  while (getShare(bar, (x) => getInk(image, x, row) >= FAINT_INK) > 0.9) row--;
  return (row - getRow(0)) / SPACE;
}

/** Returns the measures that a block hanging from the fourth line stands for: 0 unless it is a longa, breve or whole rest. */
function getBlockValue(strip: Strip, block: Run): number {
  const isFilled = (top: number, bottom: number) =>
    getShare(block, (x) => isSolid(strip, x, top, bottom)) > 0.6;
  if (!isFilled(-0.35, -0.15)) return 1;
  if (isFilled(0.2, 0.8)) return 4;
  const surroundings = { start: block.start - SPACE / 3, end: block.end + SPACE / 3 };
  return getSymbolDensity(strip, surroundings, getRows(0.3, 0.7)) < 0.12 ? 2 : 0;
}

/** Finds a row of longas, then at most one breve and one whole rest. */
function findChurchRest(strip: Strip, columns: Run): RestSymbol | undefined {
  const isClear = (range: Run, top: number, bottom: number) =>
    getShare(range, (x) => getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(top, bottom)) > 0.3) ===
    0;
  const isIsolated = ({ start, end }: Run) => {
    const surroundings = { start: start - 0.7 * SPACE, end: end + 0.7 * SPACE };
    return (
      (strip.staff.lineCount === 1 || isClear(surroundings, -1.4, -1.3)) && isClear(surroundings, 1.3, 1.8)
    );
  };
  const allBlocks = findRuns(columns, (x) => isSolid(strip, x, -0.8, -0.65)).filter(
    (block) => getLength(block) >= MIN_BLOCK_WIDTH * SPACE && isIsolated(block),
  );
  const allValues = allBlocks.map((block) => getBlockValue(strip, block));
  // Parts of a signature before the rest can resemble blocks, so the row is matched from its end.
  const firstIndex = allValues.join('').search(/4*2?1?$/);
  const blocks = allBlocks.slice(firstIndex);
  const values = allValues.slice(firstIndex);
  const first = blocks[0];
  const last = blocks.at(-1);
  if (!first || !last || sum(values) < 2 || getLength(first) > MAX_BLOCK_WIDTH * SPACE) return undefined;

  return { start: first.start, end: last.end, impliedCount: sum(values), top: -1.1 };
}

/** Finds the multi-bar rest in the columns between two barlines. */
export function findRestSymbol(strip: Strip, columns: Run): RestSymbol | undefined {
  const horizontalBar = findHorizontalBar(strip, columns);
  return horizontalBar
    ? { ...horizontalBar, impliedCount: null, top: findTopEdge(strip, horizontalBar) }
    : findChurchRest(strip, columns);
}
