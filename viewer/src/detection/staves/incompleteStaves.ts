import { FAINT_INK, getInk, type Bitmap } from '../image/bitmap';
import { findRuns, hasShare, type Run } from '../series';
import type { RidgeProfile } from './profiles';
import { selectStaves } from './selection';
import { FIVE_LINE_OFFSETS, getPathY, overlapsStaff, type Staff } from './staff';
import { trackWornStaff } from './tracking';

const MIN_LINE_COUNT = 2;
export const MIN_BARLINE_COUNT = 3;

// In staff spaces.
const LINE_TOLERANCE = 0.15;
const BARLINE_REACH = 1.8;
const BEYOND_BARLINE = 2.5;

/** Finds the strokes that span exactly a staff whose middle line follows `path`. */
export function findBarlineColumns(page: Bitmap, path: number[], space: number): Run[] {
  const hasInk = (x: number, row: number) => getInk(page, x, Math.round(row)) >= FAINT_INK;
  const isBarline = (x: number) => {
    const y = getPathY(path, x);
    const top = y - BARLINE_REACH * space;
    return (
      hasInk(x, top) &&
      !hasInk(x, y - BEYOND_BARLINE * space) &&
      !hasInk(x, y + BEYOND_BARLINE * space) &&
      hasShare({ start: top, end: y + BARLINE_REACH * space }, (row) => hasInk(x, row), 0.85)
    );
  };
  return findRuns({ start: 0, end: page.width }, isBarline, space);
}

/**
 * Adds the staves that lost whole lines in a pale photocopy. Their staff space is `space`, some of
 * their lines are among `lineYs`, and their barlines show which lines those are.
 */
export function addIncompleteStaves(
  page: Bitmap,
  profiles: RidgeProfile[],
  lineYs: number[],
  knownStaves: Staff[],
  space: number,
): Staff[] {
  const hasLine = (y: number) => lineYs.some((lineY) => Math.abs(lineY - y) <= LINE_TOLERANCE * space);
  const countLines = (y: number) => FIVE_LINE_OFFSETS.filter((offset) => hasLine(y + offset * space)).length;
  const candidates = lineYs
    .flatMap((lineY) => FIVE_LINE_OFFSETS.map((offset) => lineY + offset * space))
    .filter((y) => countLines(y) >= MIN_LINE_COUNT && !overlapsStaff([y], space, knownStaves))
    .flatMap((y) => {
      const path = trackWornStaff(profiles, y, space);
      const barlineCount = findBarlineColumns(page, path, space).length;
      // Stems can outnumber the barlines at an offset of one line, so the line count weights the score.
      return barlineCount >= MIN_BARLINE_COUNT
        ? [{ path, space, isClear: false, score: barlineCount * countLines(y) }]
        : [];
    });
  return selectStaves(page, candidates, knownStaves);
}
