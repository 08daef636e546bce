// A staff runs from a clef to a barline, so the two complete what line tracking lost.
import { getItem } from '@tactus/core';

import { FAINT_INK, hasInkInRow, type Bitmap } from '../image/bitmap';
import type { Point } from '../image/transforms';
import { findBest, hasShare } from '../series';
import { BARLINE_CLEARANCE, createStrip, getColumn, getRows, type Strip } from '../symbols/strip';
import { listClearBarlineXs } from '../symbols/strokes';
import { findClefs } from './clefs';
import { fitPathToLines } from './pathFitting';
import type { RidgeProfile } from './profiles';
import { getPathY, getStaffLength, MIN_STAFF_DISTANCE, type Staff } from './staff';

// In staff spaces.
const MAX_END_ERROR = 1.5;
const MAX_PATH_ERROR = 0.5;
const MAX_CLEF_DISTANCE = 3.5;
const MIN_STAFF_LENGTH = 8;

const MIN_MARGIN_STAFF_COUNT = 3;
const MIN_STREAK_COVERAGE = 0.85;

/** With fewer barlines, and neither five clear lines nor a known clef, a staff is text or the paper's edge. */
const MIN_BARLINE_COUNT = 2;

/** Returns the staff whose end on `side` is the median, rounded towards the edge of the page. */
function findMarginStaff(staves: Staff[], side: 'left' | 'right'): Staff {
  const direction = side === 'left' ? -1 : 1;
  const sortedStaves = staves.toSorted((first, second) => direction * (first[side] - second[side]));
  return getItem(sortedStaves, Math.floor(staves.length / 2));
}

/** Returns the distance of `clef` from the middle line of a staff, in staff spaces. */
function getClefDistance({ path, space }: Staff, clef: Point): number {
  return Math.abs(clef.y - getPathY(path, clef.x)) / space;
}

function startsAtClef(staff: Staff, clef: Point): boolean {
  return (
    getClefDistance(staff, clef) < MAX_PATH_ERROR &&
    Math.abs(staff.left - clef.x) < MAX_END_ERROR * staff.space
  );
}

/** Starts `staff` at `clef`. A match off its path can be another symbol, so it does not shorten the staff. */
function moveStartToClef(staff: Staff, clef: Point): Staff {
  if (startsAtClef(staff, clef)) return staff;
  const isOnPath = getClefDistance(staff, clef) < MAX_PATH_ERROR;
  return { ...staff, left: isOnPath ? clef.x : Math.min(staff.left, clef.x) };
}

/** Returns two staves of zero length at `clef`: one along the surviving lines, and one parallel to `neighbour`. */
function traceFromClef(profiles: RidgeProfile[], neighbour: Staff, clef: Point): Staff[] {
  const deltaY = clef.y - getPathY(neighbour.path, clef.x);
  const path = neighbour.path.map((y) => y + deltaY);
  const parallel = { ...neighbour, path, isClear: false, left: clef.x, right: clef.x };
  return [{ ...parallel, path: fitPathToLines(profiles, parallel) }, parallel];
}

/** Tells whether the stroke at page column `x` continues far above and below the staff, as a copier's streak does. */
function isStreak(strip: Strip, x: number): boolean {
  const columns = {
    start: getColumn(strip, x) - BARLINE_CLEARANCE,
    end: getColumn(strip, x) + BARLINE_CLEARANCE,
  };
  return hasShare(
    getRows(-4, 4),
    (y) => hasInkInRow(strip.image, columns, y, FAINT_INK),
    MIN_STREAK_COVERAGE,
  );
}

/** Counts the barlines along `staff` up to column `marginX`, and extends the staff to the last one. */
function followBarlines(page: Bitmap, staff: Staff, marginX: number) {
  const strip = createStrip(page, { ...staff, right: Math.max(staff.right, marginX) });
  const barlineXs = listClearBarlineXs(strip);
  const lastX = Math.ceil(barlineXs.findLast((x) => !isStreak(strip, x)) ?? 0);
  const right = lastX - staff.right > MAX_END_ERROR * staff.space ? lastX : staff.right;
  return { staff: { ...staff, right }, barlineCount: barlineXs.length };
}

/** Extends `staves` to their clefs and last barlines, adds a staff for each other clef, and removes false ones. */
export function completeStaves(page: Bitmap, profiles: RidgeProfile[], staves: Staff[]): Staff[] {
  if (staves.length === 0) return [];
  const reference = findMarginStaff(staves, 'left');
  const marginX = findMarginStaff(staves, 'right').right;
  const clefs = findClefs(page, reference);
  const wholeStaves = staves.filter(
    (staff) =>
      marginX - staff.right < MAX_END_ERROR * staff.space && clefs.some((clef) => startsAtClef(staff, clef)),
  );
  const selectStaffAtClef = (clef: Point, fragments: Staff[]) => {
    const neighbour = findBest(wholeStaves, (staff) => -getClefDistance(staff, clef)) ?? reference;
    const candidates = [...fragments, ...traceFromClef(profiles, neighbour, clef)]
      .map((staff) => followBarlines(page, staff, marginX))
      .filter(({ staff }) => getStaffLength(staff) >= MIN_STAFF_LENGTH * staff.space);
    return findBest(candidates, ({ barlineCount }) => barlineCount)?.staff ?? [];
  };

  const completedStaves = staves.flatMap((staff) => {
    if (wholeStaves.includes(staff)) return staff;
    const clef = clefs.find((candidate) => getClefDistance(staff, candidate) < MAX_CLEF_DISTANCE);
    if (clef) return selectStaffAtClef(clef, [moveStartToClef(staff, clef)]);
    if (staff.isClear) return staff;
    const extended = followBarlines(page, staff, marginX);
    return extended.barlineCount >= MIN_BARLINE_COUNT ? extended.staff : [];
  });
  const missedStaves = clefs
    .filter((clef) => completedStaves.every((staff) => getClefDistance(staff, clef) >= MIN_STAFF_DISTANCE))
    .flatMap((clef) => selectStaffAtClef(clef, []));
  return [...completedStaves, ...missedStaves];
}

/** Sets `endsAtMargin` on each of `staves`. */
export function markMarginEnds(staves: Staff[]): Staff[] {
  return staves.map((staff) => {
    const alignedCount = staves.filter(({ right }) => Math.abs(right - staff.right) <= staff.space).length;
    return { ...staff, endsAtMargin: alignedCount >= Math.max(MIN_MARGIN_STAFF_COUNT, staves.length / 2) };
  });
}
