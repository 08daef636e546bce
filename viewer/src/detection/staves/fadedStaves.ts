// A pale copy or a blurred photo can lose the lines of a staff and keep its barlines and its clef.
import { getItem, getMedian, sum } from '@tactus/core';

import { FAINT_INK, getDensity, getInk, type Bitmap } from '../image/bitmap';
import type { Point } from '../image/transforms';
import { findBest, findRuns, getLength, type Run } from '../series';
import { estimateBarlineHeight, findBareStrokes, findBarlineRows } from './barlineRows';
import { getOneLineSpace, hasOuterLine } from './oneLineStaves';
import {
  getCentreY,
  getPathY,
  getStaffLength,
  overlapsStaff,
  PATH_STEP_PX,
  SPACE_OFFSETS,
  type Staff,
} from './staff';

/** In staff spaces, with the thickness of the outer lines. */
const BARLINE_HEIGHT = 4.12;
const BARLINE_WIDTH_PX = 2;
const MIN_BARLINE_COUNT = 3;

// In staff spaces.
const MAX_PATH_ERROR = 0.7;
const MAX_END_MISALIGNMENT = 2.5;
const CLEF_INDENT = 0.7;
const MIN_CLEF_WIDTH = 1.2;
const MAX_CLEF_GAP = 0.6;
const MIN_CLEF_REACH = 0.85;
const MAX_CLEF_REACH = 4.2;

const MIN_CLEF_DENSITY = 0.12;

/** Denser ink around the middle line is a punched hole or a black border. */
const MAX_CLEF_DENSITY = 0.8;

const MIN_PAGE_WIDTH_SHARE = 0.33;

/** Wider than the gap between two words. */
const MIN_GAP_WIDTH_PX = 20;
const MIN_GAP_SHARE = 0.35;

/** A tracked staff that covers a smaller share of its barlines' row lost the rest of its lines. */
const MIN_TRACKED_SHARE = 0.85;

/** Returns the path through the `centres` of a row's barlines. */
function createPath(page: Bitmap, centres: Point[]): number[] {
  const first = getItem(centres, 0);
  const last = getItem(centres, centres.length - 1);
  const slope = (last.y - first.y) / (last.x - first.x);
  return Array.from({ length: Math.ceil(page.width / PATH_STEP_PX) }, (_, band) => {
    const x = (band + 0.5) * PATH_STEP_PX;
    const nearest = findBest(centres, (centre) => -Math.abs(centre.x - x)) ?? first;
    return nearest.y - 0.5 + slope * (x - nearest.x);
  });
}

/** Returns the columns of each symbol that could be a clef: on both sides of the middle line, and not much taller than the staff. */
function findTallSymbols(page: Bitmap, path: number[], space: number): Run[] {
  const measureDensity = ({ start, end }: Run, offset: number, radius: number) => {
    const y = getPathY(path, start) + offset * space;
    return getDensity(page, { left: start, right: end, top: y - radius * space, bottom: y + radius * space });
  };
  const reachesBothSides = (symbol: Run, offset: number) =>
    [-offset, offset].every((side) => measureDensity(symbol, side, 0.25) >= MIN_CLEF_DENSITY / 2);
  const hasInk = (x: number) => measureDensity({ start: x, end: x + 1 }, 0, 2) >= MIN_CLEF_DENSITY;
  return findRuns({ start: 0, end: page.width }, hasInk, MAX_CLEF_GAP * space)
    .filter(
      (symbol) =>
        getLength(symbol) >= MIN_CLEF_WIDTH * space && measureDensity(symbol, 0, 0.5) <= MAX_CLEF_DENSITY,
    )
    .filter(
      (symbol) => reachesBothSides(symbol, MIN_CLEF_REACH) && !reachesBothSides(symbol, MAX_CLEF_REACH),
    );
}

function createStaff(page: Bitmap, centres: Point[], lineCount: Staff['lineCount'], space: number): Staff {
  const path = createPath(page, centres);
  const indent = Math.round(CLEF_INDENT * space);
  // The page can still be upside down, so both ends are measured alike.
  const xs = [
    ...centres.flatMap(({ x }) => [x, x + BARLINE_WIDTH_PX]),
    ...findTallSymbols(page, path, space).flatMap(({ start, end }) => [start - indent, end + indent]),
  ];
  return { lineCount, space, path, isClear: false, left: Math.min(...xs), right: Math.max(...xs) };
}

/** Tells music from a row of text, whose letters leave less paper between them. */
function isSparse(page: Bitmap, { path, space, left, right }: Staff): boolean {
  const isBlank = (x: number) =>
    SPACE_OFFSETS.every(
      (offset) => getInk(page, x, Math.round(getPathY(path, x) + offset * space)) < FAINT_INK,
    );
  const gapWidths = findRuns({ start: left, end: right }, isBlank).map(getLength);
  return sum(gapWidths.filter((width) => width >= MIN_GAP_WIDTH_PX)) >= MIN_GAP_SHARE * (right - left);
}

/** Returns the staff space, if at least half of `staves` have five lines. A single line can be any of five. */
function findKnownSpace(staves: Staff[]): number | null {
  const spaces = staves.filter(({ lineCount }) => lineCount === 5).map(({ space }) => space);
  return spaces.length >= Math.max(1, staves.length / 2) ? getMedian(spaces) : null;
}

/** Finds a staff for each row of barlines. */
function findBarlineStaves(page: Bitmap, trackedStaves: Staff[]): Staff[] {
  const strokes = findBareStrokes(page);
  const knownSpace = findKnownSpace(trackedStaves);
  const height = knownSpace === null ? estimateBarlineHeight(strokes) : BARLINE_HEIGHT * knownSpace;
  if (height === undefined) return [];
  const rows = findBarlineRows(strokes, height).filter(({ length }) => length >= MIN_BARLINE_COUNT);
  const fiveLineStaves = rows.map((row) => createStaff(page, row, 5, height / BARLINE_HEIGHT));
  const isLong = (staff: Staff) => getStaffLength(staff) >= MIN_PAGE_WIDTH_SHARE * page.width;
  // Letters form rows of strokes too, so some line on the page must show that it holds music.
  const isMusic = (staff: Staff) => isLong(staff) && hasOuterLine(page, staff) && isSparse(page, staff);
  if (knownSpace !== null || fiveLineStaves.some(isMusic)) return fiveLineStaves;
  return trackedStaves.some(isLong)
    ? rows.map((row) => createStaff(page, row, 1, getOneLineSpace(page, height / 2)))
    : [];
}

function isFragmentOf(fragment: Staff, staff: Staff): boolean {
  return getStaffLength(fragment) < MIN_TRACKED_SHARE * getStaffLength(staff);
}

/** Tells whether the surviving lines of `worn` were miscounted, which moves it off the barlines of `faded`. */
function isMisplaced(worn: Staff, faded: Staff): boolean {
  const distance = Math.abs(getPathY(worn.path, (faded.left + faded.right) / 2) - getCentreY(faded));
  return !worn.isClear && distance > MAX_PATH_ERROR * faded.space && !isFragmentOf(faded, worn);
}

/** Tells whether `staff` starts or ends in the same column as another of `staves`. */
function sharesEnd(staff: Staff, staves: readonly Staff[]): boolean {
  const getMisalignment = (other: Staff) =>
    Math.min(Math.abs(staff.left - other.left), Math.abs(staff.right - other.right));
  return staves.some(
    (other) => other !== staff && getMisalignment(other) < MAX_END_MISALIGNMENT * staff.space,
  );
}

/** Adds the staves that only their barlines locate to `trackedStaves`, in place of their tracked fragments. */
export function addFadedStaves(page: Bitmap, trackedStaves: Staff[]): Staff[] {
  if (trackedStaves.length > 0 && trackedStaves.every(({ isClear }) => isClear)) return trackedStaves;

  const hasSingleLines =
    findKnownSpace(trackedStaves) === null && !trackedStaves.some(({ isClear }) => isClear);
  let staves = trackedStaves;
  const candidates = findBarlineStaves(page, trackedStaves);
  // The letters of a title are at neither margin.
  for (const faded of candidates.filter((staff) => sharesEnd(staff, [...trackedStaves, ...candidates]))) {
    const overlapping = staves.filter((staff) => overlapsStaff(faded.path, faded.space, [staff]));
    const isReplaced = (tracked: Staff) =>
      isFragmentOf(tracked, faded) ||
      isMisplaced(tracked, faded) ||
      (hasSingleLines && tracked.lineCount < faded.lineCount);
    if (overlapping.every(isReplaced))
      staves = [...staves.filter((staff) => !overlapping.includes(staff)), faded];
  }
  return staves;
}
