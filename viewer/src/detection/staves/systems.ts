import { FAINT_INK, getInk, type Bitmap } from '../image/bitmap';
import { findRuns, getShare, groupAdjacent } from '../series';
import { getBottomY, getTopY, type Staff } from './staff';

/** How far from the staves' ends a connecting stroke is looked for, in staff spaces. */
const SEARCH_RADIUS = 1.5;
const MIN_CONNECTOR_COVERAGE = 0.85;

/** Tells whether a vertical stroke near `x` spans the gap between two staves. */
export function hasConnector(page: Bitmap, upper: Staff, lower: Staff, x: number): boolean {
  const gap = { start: getBottomY(upper, x), end: getTopY(lower, x) };
  const columns = {
    start: Math.round(x - SEARCH_RADIUS * upper.space),
    end: Math.round(x + SEARCH_RADIUS * upper.space),
  };
  const isStroke = (column: number) =>
    getShare(
      gap,
      (y) =>
        Math.max(getInk(page, column - 1, y), getInk(page, column, y), getInk(page, column + 1, y)) >=
        FAINT_INK,
    ) >= MIN_CONNECTOR_COVERAGE;
  // A stroke has paper on both sides, unlike the black border of a scan.
  return findRuns(columns, isStroke).some((run) => run.start > columns.start && run.end < columns.end);
}

/** Groups staves that a system line, a bracket or a final barline joins. */
export function groupSystems(page: Bitmap, staves: Staff[]): Staff[][] {
  return groupAdjacent(staves, (upper, lower) =>
    [upper.left, lower.left, Math.min(upper.right, lower.right)].some((x) =>
      hasConnector(page, upper, lower, x),
    ),
  );
}
