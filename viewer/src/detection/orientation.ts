import { sum } from '@tactus/core';

import { getMean, getShare, type Run } from './series';
import { getRows, getSymbolDensity, SPACE, type Strip } from './symbols/strip';

// In staff spaces from an end of the staff.
const CLEF_ZONE = { start: 1, end: 3.2 };
const BARLINE_ZONE = { start: -0.3, end: 0.4 };

const MIN_BARLINE_DENSITY = 0.25;

/** The weight of a closing barline, relative to the ink density of a clef (about 0.3). */
const BARLINE_WEIGHT = 0.2;

/** Rates how much one end of a staff looks like its start: a clef, and no barline unless it opens a system. */
function rateAsStart(strip: Strip, side: 'left' | 'right', isSingleStaff: boolean): number {
  const getColumns = ({ start, end }: Run): Run =>
    side === 'left'
      ? { start: strip.columns.start + start * SPACE, end: strip.columns.start + end * SPACE }
      : { start: strip.columns.end - end * SPACE, end: strip.columns.end - start * SPACE };
  const rows = getRows(-strip.barlineReach, strip.barlineReach);
  const isStroke = (x: number) =>
    getSymbolDensity(strip, { start: x, end: x + 1 }, rows) > MIN_BARLINE_DENSITY;
  const hasBarline = isSingleStaff && getShare(getColumns(BARLINE_ZONE), isStroke) > 0;
  return getSymbolDensity(strip, getColumns(CLEF_ZONE), rows) - (hasBarline ? BARLINE_WEIGHT : 0);
}

/** Tells whether the systems start at their right ends. */
export function isUpsideDown(systems: Strip[][]): boolean {
  const votes = systems.map((strips) =>
    getMean(
      strips.map(
        (strip) =>
          rateAsStart(strip, 'right', strips.length === 1) - rateAsStart(strip, 'left', strips.length === 1),
      ),
    ),
  );
  return sum(votes) > 0;
}
