import { FAINT_INK, getInk, type Bitmap } from '../image/bitmap';
import { findRuns, groupAdjacent, hasShare, type Run } from '../series';
import { getBottomY, getStaffLength, getTopY, type Staff } from './staff';

/** How far from the staves' ends a connecting stroke is looked for, in staff spaces. */
const SEARCH_RADIUS = 1.5;
const MIN_CONNECTOR_COVERAGE = 0.75;
const MAX_PAPER_COVERAGE = 0.4;
const EDGE_WIDTH_PX = 3;

/** A staff along a smaller share of its system is an ossia, which would veto the barlines that it lacks. */
const MIN_LENGTH_SHARE = 0.7;

/** Tells whether a vertical stroke within `radius` staff spaces of `x` spans the gap between two staves. */
export function hasConnector(page: Bitmap, upper: Staff, lower: Staff, x: number, radius: number): boolean {
  const gap = { start: getBottomY(upper, x), end: getTopY(lower, x) };
  const columns = {
    start: Math.round(x - radius * upper.space),
    end: Math.round(x + radius * upper.space),
  };
  const isCovered = (column: number, minShare: number) =>
    hasShare(
      gap,
      (y) =>
        Math.max(getInk(page, column - 1, y), getInk(page, column, y), getInk(page, column + 1, y)) >=
        FAINT_INK,
      minShare,
    );
  // A stroke has paper right beside it, unlike the speckled border of a scan.
  const isSharp = ({ start, end }: Run) =>
    start > columns.start &&
    end < columns.end &&
    [start - EDGE_WIDTH_PX, end + EDGE_WIDTH_PX].some((column) => !isCovered(column, MAX_PAPER_COVERAGE));
  return findRuns(columns, (column) => isCovered(column, MIN_CONNECTOR_COVERAGE)).some(isSharp);
}

/** Groups staves that a system line, a bracket or a final barline joins. */
export function groupSystems(page: Bitmap, staves: Staff[]): Staff[][] {
  const systems = groupAdjacent(staves, (upper, lower) =>
    [...new Set([upper.left, lower.left, Math.min(upper.right, lower.right)])].some((x) =>
      hasConnector(page, upper, lower, x, SEARCH_RADIUS),
    ),
  );
  return systems.map((system) => {
    const minLength = MIN_LENGTH_SHARE * Math.max(...system.map(getStaffLength));
    return system.filter((staff) => getStaffLength(staff) >= minLength);
  });
}
