import { getItem } from '@tactus/core';

import { findBarBoundaries, isAccepted } from './bars';
import type { Bitmap } from './image/bitmap';
import { groupAdjacent, listDifferences } from './series';
import { getCentreY } from './staves/staff';
import { pairBarlines } from './symbols/perspective';
import type { Strip } from './symbols/strip';
import { listClearBarlineXs } from './symbols/strokes';
import { MAX_MISALIGNMENT } from './symbols/systemStrokes';

const MIN_BARLINE_COUNT = 4;

/** The least difference between the widest and the narrowest bar, in staff spaces. Equal bars align by chance. */
const MIN_BAR_WIDTH_RANGE = 1.5;

/** Relative to the largest distance between two connected staves of the page. */
const MAX_STAFF_DISTANCE_RATIO = 1.2;

/** The share of their barlines that two unrelated staves can have in common, the closing one included. */
const MAX_CHANCE_BARLINE_SHARE = 0.5;

function listStaffDistances(strips: Strip[]): number[] {
  return listDifferences(strips.map(({ staff }) => getCentreY(staff)));
}

function listBarlineXs(page: Bitmap, strips: Strip[]): number[] {
  return findBarBoundaries(page, strips)
    .candidates.filter(isAccepted)
    .map(({ end }) => end);
}

function haveSameBarlines(page: Bitmap, upper: Strip[], lower: Strip[]): boolean {
  const { space } = getItem(upper, 0).staff;
  const upperXs = listBarlineXs(page, upper);
  if (upperXs.length < MIN_BARLINE_COUNT) return false;
  const barWidths = listDifferences(upperXs);
  if (Math.max(...barWidths) - Math.min(...barWidths) < MIN_BAR_WIDTH_RANGE * space) return false;
  const lowerXs = listBarlineXs(page, lower);
  return (
    lowerXs.length === upperXs.length &&
    lowerXs.every((x, index) => Math.abs(x - getItem(upperXs, index)) <= MAX_MISALIGNMENT * space)
  );
}

/**
 * Merges the fragments of a system whose system line is lost: adjacent entries of `systems` with the same
 * barlines. The page's intact systems limit the staff count and distance, so a part's lines stay separate.
 */
function mergeSplitSystems(page: Bitmap, systems: Strip[][]): Strip[][] {
  const maxStaffCount = Math.max(...systems.map(({ length }) => length));
  const maxStaffDistance = MAX_STAFF_DISTANCE_RATIO * Math.max(...systems.flatMap(listStaffDistances));
  const fitsOneSystem = (strips: Strip[]) =>
    strips.length <= maxStaffCount && Math.max(...listStaffDistances(strips)) <= maxStaffDistance;

  const mergedSystems: Strip[][] = [];
  for (const lower of systems) {
    const upper = mergedSystems.at(-1);
    if (upper && fitsOneSystem([...upper, ...lower]) && haveSameBarlines(page, upper, lower))
      upper.push(...lower);
    else mergedSystems.push([...lower]);
  }
  return mergedSystems;
}

/** Tells whether two staves have barlines in different columns, so that they cannot be one system. */
function haveConflictingBarlines(upper: Strip, lower: Strip): boolean {
  const barlineCount = Math.min(listClearBarlineXs(upper).length, listClearBarlineXs(lower).length);
  return (
    barlineCount >= MIN_BARLINE_COUNT &&
    pairBarlines(upper, lower).length <= MAX_CHANCE_BARLINE_SHARE * barlineCount
  );
}

/** Corrects the grouping by strokes between staves, which a streak, a border or a lost system line misleads. */
export function regroupSystems(page: Bitmap, systems: Strip[][]): Strip[][] {
  const consistentSystems = systems.flatMap((strips) =>
    groupAdjacent(strips, (upper, lower) => !haveConflictingBarlines(upper, lower)),
  );
  return mergeSplitSystems(page, consistentSystems);
}
