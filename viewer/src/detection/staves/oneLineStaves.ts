import { getItem, getMedian } from '@tactus/core';

import { FAINT_INK, getInk, type Bitmap } from '../image/bitmap';
import { findBest, findRuns, getCentre, getLength, getShare, hasShare, type Run } from '../series';
import { hasLineInk } from './extent';
import { trackSingleLine } from './pathFitting';
import { findPeaks, MIN_LINE_STRENGTH, type RidgeProfile } from './profiles';
import { getCentreY, getPathY, getStaffLength, PATH_STEP_PX, type Staff } from './staff';
import type { Seed } from './tracking';

const SEED_LENGTH_PX = 4 * PATH_STEP_PX;
/** Bounds the work on a page of text or noise. Staves start at the left, so they are traced first. */
const MAX_TRACE_COUNT = 50;

const MAX_DROPOUT_PX = 24;
const MIN_BARLINE_REACH_PX = 6;
const MAX_BARLINE_REACH_PX = 60;
const MIN_LINE_COVERAGE = 0.8;
const OUTER_LINE_OFFSETS = [-2, -1, 1, 2];

/** With more ink beside it, a line is only a path through dense noise. */
const MAX_BACKGROUND_COVERAGE = 0.6;

/** The share of a staff's columns that show nothing but the line. */
const MIN_BARE_SHARE = 0.25;

/** The least distance from the middle line of another staff, in its staff spaces. */
const MIN_STAFF_DISTANCE = 4.5;
const MAX_MISALIGNMENT = 2.5;
const MAX_COURTESY_WIDTH = 5;

/** In staff spaces from the left end. */
const CLEF_COLUMNS = { start: 1, end: 3.2 };
const TREBLE_CLEF_OFFSETS = [-2.5, -1.5, 1.5, 2.5];
const MIN_CLEF_COVERAGE = 0.06;

/** The largest distance of a tempo or expression text from its staff's middle line, in staff spaces. */
const MAX_STAFF_TEXT_DISTANCE = 7;

/** A barline that reaches farther than this share of the page's longer side spans two spaces each way. */
const MAX_SPACE_SHARE = 0.0085;

/** Returns the staff space of a one-line staff whose barlines reach `barlineReach` pixels to each side. */
export function getOneLineSpace(page: Bitmap, barlineReach: number): number {
  return barlineReach > MAX_SPACE_SHARE * Math.max(page.width, page.height) ? barlineReach / 2 : barlineReach;
}

/** Returns how many pixels of ink continue vertically from the line. */
function measureReach(page: Bitmap, x: number, y: number, direction: number): number {
  let reach = 0;
  while (reach <= MAX_BARLINE_REACH_PX && getInk(page, x, y + direction * (reach + 1)) >= FAINT_INK) reach++;
  return reach;
}

/**
 * Returns the staff space that the strokes across a line imply, or null if it is no staff. Only a staff is crossed by
 * strokes that are centred on it; brackets, frames and underlines have strokes on one side.
 */
function measureSpace(page: Bitmap, path: number[], extent: Run): number | null {
  const getReaches = (x: number) =>
    [-1, 1].map((direction) => measureReach(page, x, Math.round(getPathY(path, x)), direction));
  const isCrossed = (x: number) => {
    const shorter = Math.min(...getReaches(x));
    const longer = Math.max(...getReaches(x));
    return (
      shorter >= MIN_BARLINE_REACH_PX && longer <= MAX_BARLINE_REACH_PX && longer - shorter <= 1 + longer / 5
    );
  };
  const isBare = (x: number) => Math.max(...getReaches(x)) < MIN_BARLINE_REACH_PX / 2 + 1;
  if (getShare(extent, isBare) < MIN_BARE_SHARE) return null;

  const crossings = findRuns(extent, isCrossed);
  const last = crossings.at(-1);
  if (!last || crossings.length < 2) return null;
  // The last crossing is the closing barline, which reaches one or two spaces to each side.
  const barlineReach = Math.min(...getReaches(Math.floor(getCentre(last))));
  if (extent.end - last.end > MAX_COURTESY_WIDTH * barlineReach) return null;
  return getOneLineSpace(page, barlineReach);
}

function traceStaff(page: Bitmap, path: number[], knownSpace: number | undefined): Staff | null {
  const hasInk = (x: number, offsetPx: number) => hasLineInk(page, x, getPathY(path, x) + offsetPx);
  const isInBorder = (x: number) => hasInk(x, -MAX_BARLINE_REACH_PX) && hasInk(x, MAX_BARLINE_REACH_PX);
  const isOnLine = (x: number) => hasInk(x, 0) && !isInBorder(x);
  const extent = findBest(findRuns({ start: 0, end: page.width }, isOnLine, MAX_DROPOUT_PX), getLength);
  if (!extent || getShare(extent, isOnLine) < MIN_LINE_COVERAGE) return null;
  const hasInkAbove = (x: number) => hasInk(x, -2 * MIN_BARLINE_REACH_PX);
  if (getShare(extent, hasInkAbove) > MAX_BACKGROUND_COVERAGE) return null;
  const space = measureSpace(page, path, extent);
  if (space === null) return null;
  return { lineCount: 1, space: knownSpace ?? space, path, left: extent.start, right: extent.end };
}

function startsLongLine(page: Bitmap, { band, y }: Seed): boolean {
  const start = band * PATH_STEP_PX;
  return hasShare({ start, end: start + SEED_LENGTH_PX }, (x) => hasLineInk(page, x, y), MIN_LINE_COVERAGE);
}

/** Ledger lines and beams also cross stems, but unlike a staff they do not start at the page's margin. */
function isAligned({ left, space }: Staff, fiveLineStaves: Staff[]): boolean {
  return (
    fiveLineStaves.length === 0 ||
    fiveLineStaves.some((other) => Math.abs(other.left - left) < MAX_MISALIGNMENT * space)
  );
}

/** The serifs of a text can form a line. A real staff that close to another is in its system and ends with it. */
function isStaffText(candidate: Staff, fiveLineStaves: Staff[]): boolean {
  return fiveLineStaves.some(
    (staff) =>
      Math.abs(getCentreY(candidate) - getCentreY(staff)) < MAX_STAFF_TEXT_DISTANCE * staff.space &&
      getStaffLength(candidate) < getStaffLength(staff) / 2,
  );
}

/** Tells whether `staff` has a line besides its middle one, as a worn five-line staff can. */
export function hasOuterLine(page: Bitmap, { path, space, left, right }: Staff): boolean {
  return OUTER_LINE_OFFSETS.some((offset) =>
    hasShare(
      { start: left, end: right },
      (x) => hasLineInk(page, x, getPathY(path, x) + offset * space),
      MIN_LINE_COVERAGE,
    ),
  );
}

/** Tells whether `staff` starts with a G clef, which reaches beyond both outer lines of a five-line staff. */
function hasTrebleClef(page: Bitmap, { path, space, left }: Staff): boolean {
  const columns = { start: left + CLEF_COLUMNS.start * space, end: left + CLEF_COLUMNS.end * space };
  const hasInk = (offset: number) =>
    hasShare(columns, (x) => hasLineInk(page, x, getPathY(path, x) + offset * space), MIN_CLEF_COVERAGE);
  // A black border continues below the clef.
  return TREBLE_CLEF_OFFSETS.every(hasInk) && !hasInk(MIN_STAFF_DISTANCE);
}

/** Finds percussion staves, and worn staves that kept their middle line, where `fiveLineStaves` leave room. */
export function findOneLineStaves(page: Bitmap, profiles: RidgeProfile[], fiveLineStaves: Staff[]): Staff[] {
  const staves = [...fiveLineStaves];
  const visitedPaths: number[][] = [];
  const seeds = profiles.flatMap((profile, band) =>
    findPeaks(profile, MIN_LINE_STRENGTH).map((y) => ({ band, y })),
  );
  for (const seed of seeds) {
    if (visitedPaths.length === MAX_TRACE_COUNT) break;
    const getDistance = (path: number[]) => Math.abs(getItem(path, seed.band) - seed.y);
    if (staves.some(({ path, space }) => getDistance(path) < MIN_STAFF_DISTANCE * space)) continue;
    if (visitedPaths.some((path) => getDistance(path) < 2) || !startsLongLine(page, seed)) continue;
    const path = trackSingleLine(profiles, seed);
    visitedPaths.push(path);
    const staff = traceStaff(page, path, fiveLineStaves[0]?.space);
    if (staff && isAligned(staff, fiveLineStaves) && !isStaffText(staff, fiveLineStaves)) staves.push(staff);
  }
  const oneLineStaves = staves.slice(fiveLineStaves.length);
  return oneLineStaves
    .map((staff) => ({ ...staff, space: getMedian(oneLineStaves.map(({ space }) => space)) }))
    .map((staff) =>
      hasOuterLine(page, staff) || hasTrebleClef(page, staff)
        ? { ...staff, lineCount: 5, isClear: false }
        : staff,
    );
}
