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
  /** How far the symbol is moved down from its usual position, in staff spaces. */
  shift: number;
}

const MIN_SOLID_DENSITY = 0.72;
const MAX_TILT = 0.55;

// In staff spaces.
const MIN_HORIZONTAL_BAR_LENGTH = 1.9;
const MIN_BLOCK_WIDTH = 0.25;
const MAX_BLOCK_WIDTH = 1.4;
const MAX_WHOLE_NOTE_WIDTH = 2.1;

/** Engravers move the rests of an upper or a lower voice by whole staff spaces. */
const VOICE_SHIFTS = [-2, -1, 1, 2];
const MAX_BLANK_DENSITY = 0.02;

/** Reads the image with its staff lines, because removing them also thins the rests that hang from them. */
export function isSolid({ image }: Strip, x: number, topOffset: number, bottomOffset: number): boolean {
  const top = getRow(topOffset);
  const bottom = getRow(bottomOffset);
  const maxMissingInk = (1 - MIN_SOLID_DENSITY) * MAX_INK * (bottom - top + 1);
  let missingInk = 0;
  for (let y = top; y <= bottom; y++) {
    missingInk += MAX_INK - getInk(image, x, y);
    if (missingInk > maxMissingInk) return false;
  }
  return true;
}

/** Tells whether a stroke leaves the line at `shift` and passes the end of a multi-bar rest's serifs. */
export function hasStem({ symbols, staff }: Strip, x: number, shift: number): boolean {
  const isStroke = (rows: Run) => getShare(rows, (y) => getInk(symbols, x, y) >= FAINT_INK / 2) > 0.9;
  // On a one-line staff the rest's number stands where a rising stem would.
  return (
    isStroke(getRows(shift, shift + 1.7)) || (staff.lineCount > 1 && isStroke(getRows(shift - 1.7, shift)))
  );
}

/** Finds a thick bar on the line at `shift`. A beam there starts with a stem, and a notehead is shorter. */
function findHorizontalBar(strip: Strip, columns: Run, shift: number): Run | undefined {
  const bar = findBest(
    findRuns(columns, (x) => isSolid(strip, x, shift - 0.2, shift + 0.2), 1),
    getLength,
  );
  if (!bar || getLength(bar) < MIN_HORIZONTAL_BAR_LENGTH * SPACE) return undefined;
  // A sloping beam crosses the line: it is mostly above it at one end and below it at the other.
  const getLift = (start: number) =>
    getSymbolDensity(strip, { start, end: start + SPACE / 2 }, getRows(shift - 0.5, shift - 0.25)) -
    getSymbolDensity(strip, { start, end: start + SPACE / 2 }, getRows(shift + 0.25, shift + 0.5));
  if (Math.abs(getLift(bar.start) - getLift(bar.end - SPACE / 2)) > MAX_TILT) return undefined;
  const isClearBelow = (x: number) =>
    getSymbolDensity(strip, { start: x, end: x + 1 }, getRows(shift + 0.75, shift + 1.8)) < 0.15;
  return getShare(bar, isClearBelow) > 0.6 &&
    getShare({ start: bar.start - 1, end: getCentre(bar) }, (x) => hasStem(strip, x, shift)) === 0
    ? bar
    : undefined;
}

function findTopEdge({ image }: Strip, bar: Run, shift: number): number {
  let row = getRow(shift);
  while (getShare(bar, (x) => getInk(image, x, row) >= FAINT_INK) > 0.9) row--;
  return (row - getRow(0)) / SPACE;
}

/** Returns the measures that a block hanging from the line above `shift` stands for: 0 unless it is a longa, breve or whole rest. */
function getBlockValue(strip: Strip, block: Run, shift: number): number {
  const isFilled = (top: number, bottom: number) =>
    getShare(block, (x) => isSolid(strip, x, shift + top, shift + bottom)) > 0.6;
  if (!isFilled(-0.35, -0.15)) return 1;
  if (isFilled(0.2, 0.8)) return 4;
  const surroundings = { start: block.start - SPACE / 3, end: block.end + SPACE / 3 };
  return getSymbolDensity(strip, surroundings, getRows(shift + 0.3, shift + 0.7)) < 0.12 ? 2 : 0;
}

/** Tells whether `rows` are clear around a block, as they are not around a note. */
function areRowsClear(strip: Strip, { start, end }: Run, rows: Run): boolean {
  const surroundings = { start: start - 0.7 * SPACE, end: end + 0.7 * SPACE };
  return getShare(surroundings, (x) => getSymbolDensity(strip, { start: x, end: x + 1 }, rows) > 0.3) === 0;
}

/** Finds a row of longas, then at most one breve and one whole rest. */
function findChurchRest(strip: Strip, columns: Run, shift: number): RestSymbol | undefined {
  const solidRuns = findRuns(columns, (x) => isSolid(strip, x, shift - 0.8, shift - 0.65)).filter(
    (run) => getLength(run) >= MIN_BLOCK_WIDTH * SPACE,
  );
  const isClearBelow = (run: Run) => areRowsClear(strip, run, getRows(shift + 1.3, shift + 1.8));
  // On a one-line staff the rest's number stands directly above it.
  const isClearAbove = (run: Run) =>
    strip.staff.lineCount === 1 || areRowsClear(strip, run, getRows(shift - 1.4, shift - 1.3));
  const allBlocks = solidRuns.filter((run) => isClearAbove(run) && isClearBelow(run));
  const allValues = allBlocks.map((block) => getBlockValue(strip, block, shift));
  // Parts of a signature before the rest can resemble blocks, so the row is matched from its end.
  const firstIndex = allValues.join('').search(/4*2?1?$/);
  const blocks = allBlocks.slice(firstIndex);
  const values = allValues.slice(firstIndex);
  const first = blocks[0];
  const last = blocks.at(-1);
  if (!first || !last || sum(values) < 2 || getLength(first) > MAX_BLOCK_WIDTH * SPACE) return undefined;
  // The two sides of a whole note resemble two breves.
  const previous = allBlocks[firstIndex - 1];
  if (previous && first.end - previous.start < MAX_WHOLE_NOTE_WIDTH * SPACE) return undefined;
  return { start: first.start, end: last.end, impliedCount: sum(values), top: shift - 1.1, shift };
}

function findRestAtShift(strip: Strip, columns: Run, shift: number): RestSymbol | undefined {
  const horizontalBar = findHorizontalBar(strip, columns, shift);
  return horizontalBar
    ? { ...horizontalBar, impliedCount: null, top: findTopEdge(strip, horizontalBar, shift), shift }
    : findChurchRest(strip, columns, shift);
}

/** Lists the shifts at which a bar can hold a moved rest, which leaves the opposite side of the staff blank. */
function listVoiceShifts(strip: Strip, columns: Run): number[] {
  if (strip.staff.lineCount === 1) return [];
  // Signatures can open the bar and a clef can close it.
  const margin = getLength(columns) / 3;
  const middleThird = { start: columns.start + margin, end: columns.end - margin };
  const isBlankAbove = getSymbolDensity(strip, middleThird, getRows(-0.75, -0.25)) < MAX_BLANK_DENSITY;
  const isBlankBelow = getSymbolDensity(strip, middleThird, getRows(0.25, 0.75)) < MAX_BLANK_DENSITY;
  return VOICE_SHIFTS.filter((shift) => (shift < 0 ? isBlankBelow : isBlankAbove));
}

/** Finds the multi-bar rest in the columns between two barlines. */
export function findRestSymbol(strip: Strip, columns: Run): RestSymbol | undefined {
  for (const shift of [0, ...listVoiceShifts(strip, columns)]) {
    const rest = findRestAtShift(strip, columns, shift);
    if (rest) return rest;
  }
  return undefined;
}
