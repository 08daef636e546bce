import { FAINT_INK, getInk, type Bitmap } from '../image/bitmap';
import { findRuns, getShare } from '../series';
import { selectStaves, type StaffCandidate } from './selection';
import { FIVE_LINE_OFFSETS, overlapsStaff, type Staff } from './staff';

const MIN_LINE_COUNT = 2;
const MIN_BARLINE_COUNT = 3;

// In staff spaces.
const LINE_TOLERANCE = 0.15;
const BARLINE_REACH = 1.8;
const BEYOND_BARLINE = 2.5;

/** Counts the strokes that span exactly a staff whose middle line is at `y`. */
function countBarlines(page: Bitmap, y: number, space: number): number {
  const hasInk = (x: number, row: number) => getInk(page, x, Math.round(row)) >= FAINT_INK;
  const rows = { start: y - BARLINE_REACH * space, end: y + BARLINE_REACH * space };
  const isBarline = (x: number) =>
    hasInk(x, rows.start) &&
    !hasInk(x, y - BEYOND_BARLINE * space) &&
    !hasInk(x, y + BEYOND_BARLINE * space) &&
    getShare(rows, (row) => hasInk(x, row)) > 0.85;
  return findRuns({ start: 0, end: page.width }, isBarline, space).length;
}

/**
 * Adds the staves that lost whole lines in a pale photocopy. They are the size of `reference`, some of
 * their lines are among `lineYs`, and their barlines show which lines those are.
 */
export function addIncompleteStaves(
  page: Bitmap,
  lineYs: number[],
  knownStaves: Staff[],
  reference: StaffCandidate,
): Staff[] {
  const { space } = reference;
  const hasLine = (y: number) => lineYs.some((lineY) => Math.abs(lineY - y) <= LINE_TOLERANCE * space);
  const candidates = lineYs
    .flatMap((lineY) => FIVE_LINE_OFFSETS.map((offset) => lineY + offset * space))
    .filter((y) => FIVE_LINE_OFFSETS.filter((offset) => hasLine(y + offset * space)).length >= MIN_LINE_COUNT)
    .filter((y) => !overlapsStaff([y], space, knownStaves))
    .map((y) => ({ path: reference.path.map(() => y), space, score: countBarlines(page, y, space) }))
    .filter(({ score }) => score >= MIN_BARLINE_COUNT);
  return selectStaves(page, candidates, knownStaves);
}
