import { getItem, sum } from '@tactus/core';

import { getInk, MAX_INK } from './image/bitmap';
import { getLength, getMean, getShare, type Run } from './series';
import { getRows, getSymbolDensity, SPACE, type Strip } from './symbols/strip';

// In staff spaces from an end of the staff.
const CLEF_ZONE = { start: 1, end: 3.25 };
const HEADER_ZONE = { start: 0.25, end: 4.5 };
const BARLINE_ZONE = { start: -0.3, end: 0.4 };

const MAX_PAPER_DENSITY = 0.12;
const MAX_CLEF_DENSITY = 0.65;
const MIN_BARLINE_DENSITY = 0.25;

/** The weight of a closing barline, relative to the ink density of a clef (about 0.3). */
const BARLINE_WEIGHT = 0.2;

/** Between the ratings of a start and of an end, so that the visible end decides. */
const OBSCURED_END_RATING = 0.08;

type StaffEnd = 'left' | 'right';

function getZoneColumns({ columns }: Strip, side: StaffEnd, { start, end }: Run): Run {
  return side === 'left'
    ? { start: columns.start + start * SPACE, end: columns.start + end * SPACE }
    : { start: columns.end - end * SPACE, end: columns.end - start * SPACE };
}

function hasColumn(strip: Strip, side: StaffEnd, zone: Run, isMatch: (density: number) => boolean): boolean {
  const rows = getRows(-strip.barlineReach, strip.barlineReach);
  return (
    getShare(getZoneColumns(strip, side, zone), (x) =>
      isMatch(getSymbolDensity(strip, { start: x, end: x + 1 }, rows)),
    ) > 0
  );
}

/** Returns the density of the ink that two staves share at one end. Clefs repeat from line to line; notes do not. */
function measureSharedInk(first: Strip, second: Strip, side: StaffEnd): number {
  const columns = getZoneColumns(first, side, CLEF_ZONE);
  const shift = getZoneColumns(second, side, CLEF_ZONE).start - columns.start;
  const rows = getRows(-first.barlineReach, first.barlineReach);
  let total = 0;
  for (let y = rows.start; y < rows.end; y++) {
    for (let x = columns.start; x < columns.end; x++) {
      total += Math.min(getInk(first.symbols, x, y), getInk(second.symbols, x + shift, y));
    }
  }
  return total / (getLength(rows) * getLength(columns) * MAX_INK);
}

/** Rates how much one end of a system looks like its start: clefs, and no barline on a single staff. */
function rateAsStart(strips: Strip[], nextStrips: Strip[], side: StaffEnd): number {
  const ratings = strips.map((strip, index) => {
    // A clef has paper beside it, unlike the black border of a scan.
    const hasPaper = hasColumn(strip, side, HEADER_ZONE, (density) => density < MAX_PAPER_DENSITY);
    const hasBarline =
      strips.length === 1 && hasColumn(strip, side, BARLINE_ZONE, (density) => density > MIN_BARLINE_DENSITY);
    const sharedInk = measureSharedInk(strip, nextStrips[index] ?? strip, side);
    if (!hasPaper || sharedInk > MAX_CLEF_DENSITY) return OBSCURED_END_RATING;
    return sharedInk - (hasBarline ? BARLINE_WEIGHT : 0);
  });
  return getMean(ratings);
}

/** Tells whether the systems start at their right ends. */
export function isUpsideDown(systems: Strip[][]): boolean {
  const votes = systems.map((strips, index) => {
    const nextStrips = getItem(systems, (index + 1) % systems.length);
    return rateAsStart(strips, nextStrips, 'right') - rateAsStart(strips, nextStrips, 'left');
  });
  return sum(votes) > 0;
}
