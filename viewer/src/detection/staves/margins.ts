// The staves of a page repeat a clef at the left margin and a barline at the right one. Both outlast worn lines.
import { getItem } from '@tactus/core';

import { FAINT_INK, hasInkInRow, SOLID_INK, type Bitmap } from '../image/bitmap';
import { findRuns, getCentre, getLength } from '../series';
import { findBarlineColumns, MIN_BARLINE_COUNT } from './incompleteStaves';
import { getPathY, overlapsStaff, sampleStaffRegion, type Staff } from './staff';

// In staff spaces.
const STAFF_HEIGHT = 4;
const HEIGHT_TOLERANCE = 0.45;
const MARGIN_TOLERANCE = 0.5;
const MAX_SHIFT = 3;
const MAX_OVERHANG = 3;
const CLEF_REGION = { left: 0, right: 4, top: -3, bottom: 3 };

/** In pixels per staff space. */
const CLEF_RESOLUTION = 6;
const MIN_CLEF_SIMILARITY = 0.5;
const MIN_CLEF_DENSITY = 0.1;

const MIN_MARGIN_STAFF_COUNT = 3;

interface Margins {
  /** A staff that starts at the left margin. */
  clefStaff: Staff;
  right: number;
  barlineYs: number[];
}

/** Returns the staff whose end on `side` is the median, rounded towards the edge of the page. */
function findMarginStaff(staves: Staff[], side: 'left' | 'right'): Staff {
  const direction = side === 'left' ? -1 : 1;
  const sortedStaves = staves.toSorted((first, second) => direction * (first[side] - second[side]));
  return getItem(sortedStaves, Math.floor(staves.length / 2));
}

/** Returns the middle row of each stroke at the right end of `staff`, anywhere on the page, that has its height. */
function listClosingBarlineYs(page: Bitmap, { right, space }: Staff): number[] {
  const tolerancePx = Math.round(MARGIN_TOLERANCE * space);
  const columns = { start: right - tolerancePx, end: right + tolerancePx };
  return findRuns({ start: 0, end: page.height }, (y) => hasInkInRow(page, columns, y, FAINT_INK), 1)
    .filter((rows) => Math.abs(getLength(rows) / space - STAFF_HEIGHT) <= HEIGHT_TOLERANCE)
    .map(getCentre);
}

function moveStaff(staff: Staff, deltaY: number): Staff {
  return { ...staff, isClear: false, path: staff.path.map((y) => y + deltaY) };
}

/** Returns the intersection over union of the solid ink that two staves have at the left end of `reference`. */
function compareClefs(page: Bitmap, staff: Staff, reference: Staff): number {
  const clef = sampleStaffRegion(page, reference, CLEF_REGION, CLEF_RESOLUTION).data;
  const patch = sampleStaffRegion(
    page,
    { ...staff, left: reference.left },
    CLEF_REGION,
    CLEF_RESOLUTION,
  ).data;
  const countSolidPixels = (select: (first: number, second: number) => number) =>
    clef.filter((ink, index) => select(ink, patch[index] ?? 0) >= SOLID_INK).length;
  return countSolidPixels(Math.min) / Math.max(countSolidPixels(Math.max), MIN_CLEF_DENSITY * clef.length);
}

/** Starts `staff` where `reference` starts if it has the same clef there. */
function alignWithClef(page: Bitmap, staff: Staff, reference: Staff): Staff {
  const isMisaligned = Math.abs(staff.left - reference.left) > staff.space;
  return isMisaligned && compareClefs(page, staff, reference) >= MIN_CLEF_SIMILARITY
    ? { ...staff, left: reference.left }
    : staff;
}

/** Extends a short staff, such as a piece's last, to the last barline before column `maxRight`. */
function extendToLastBarline(page: Bitmap, staff: Staff, maxRight: number): Staff {
  const barline = findBarlineColumns(page, staff.path, staff.space).findLast(({ end }) => end < maxRight);
  return { ...staff, right: Math.max(staff.right, barline?.end ?? 0) };
}

/** Extends `staff` to its closing barline, and moves it by whole lines if its surviving lines were miscounted. */
function alignWithBarline(page: Bitmap, staff: Staff, { clefStaff, right, barlineYs }: Margins): Staff {
  const shift = barlineYs
    .map((y) => Math.round((y - getPathY(staff.path, right)) / staff.space))
    .find((candidate) => Math.abs(candidate) <= MAX_SHIFT);
  if (staff.right > right + MAX_OVERHANG * staff.space) return staff;
  if (shift === undefined) return extendToLastBarline(page, staff, right);
  const extendedStaff = { ...staff, right: Math.max(staff.right, right) };
  if (shift === 0) return extendedStaff;
  const movedStaff: Staff = { ...moveStaff(extendedStaff, shift * staff.space), lineCount: 5 };
  // A stem at the margin suggests a shift too, so a staff with five clear lines moves only if its clef agrees.
  const minSimilarity = Math.max(MIN_CLEF_SIMILARITY, compareClefs(page, staff, clefStaff));
  return !staff.isClear || compareClefs(page, movedStaff, clefStaff) > minSimilarity ? movedStaff : staff;
}

/** Corrects the ends of `staves` from the page's margins, and adds the staves that kept only their barlines. */
export function alignWithMargins(page: Bitmap, staves: Staff[]): Staff[] {
  if (staves.length === 0) return [];
  const clefStaff = findMarginStaff(staves, 'left');
  const fullStaff = findMarginStaff(staves, 'right');
  const { path, right, space } = fullStaff;
  const barlineYs = listClosingBarlineYs(page, fullStaff);
  const alignedStaves = staves.map((staff) => alignWithBarline(page, staff, { clefStaff, right, barlineYs }));
  const fadedStaves = barlineYs
    .map((y) => moveStaff(fullStaff, y - getPathY(path, right)))
    .filter((staff) => !overlapsStaff(staff.path, space, alignedStaves))
    .filter((staff) => findBarlineColumns(page, staff.path, space).length >= MIN_BARLINE_COUNT);
  return [...alignedStaves, ...fadedStaves].map((staff) => alignWithClef(page, staff, clefStaff));
}

/** Sets `endsAtMargin` on each of `staves`. */
export function markMarginEnds(staves: Staff[]): Staff[] {
  return staves.map((staff) => {
    const alignedCount = staves.filter(({ right }) => Math.abs(right - staff.right) <= staff.space).length;
    return { ...staff, endsAtMargin: alignedCount >= Math.max(MIN_MARGIN_STAFF_COUNT, staves.length / 2) };
  });
}
