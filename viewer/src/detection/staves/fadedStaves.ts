import { FAINT_INK, hasInkInRow, type Bitmap } from '../image/bitmap';
import { findBest, findRuns, getCentre } from '../series';
import { hasStaffHeight } from './alignment';
import { countBarlines, MIN_BARLINE_COUNT } from './incompleteStaves';
import { getPathY, getStaffLength, overlapsStaff, type Staff } from './staff';

/** The largest distance of a closing barline from the right margin, in staff spaces. */
const MARGIN_TOLERANCE = 0.5;

/**
 * Finds five-line staves with too few lines to track by their closing barlines at the right margin. They take
 * the size, curve and extent of the longest five-line staff in `knownStaves`.
 */
export function findFadedStaves(page: Bitmap, knownStaves: Staff[]): Staff[] {
  const fiveLineStaves = knownStaves.filter(({ lineCount }) => lineCount === 5);
  const reference = findBest(fiveLineStaves, getStaffLength);
  if (!reference) return [];

  const { path, right, space } = reference;
  const tolerancePx = Math.round(MARGIN_TOLERANCE * space);
  const columns = { start: right - tolerancePx, end: right + tolerancePx };
  return findRuns({ start: 0, end: page.height }, (y) => hasInkInRow(page, columns, y, FAINT_INK), 1)
    .filter((rows) => hasStaffHeight(rows, space))
    .map((rows) => getCentre(rows) - getPathY(path, right))
    .map((shift) => ({ ...reference, path: path.map((y) => y + shift) }))
    .filter((staff) => !overlapsStaff(staff.path, space, knownStaves))
    .filter((staff) => countBarlines(page, staff.path, space) >= MIN_BARLINE_COUNT);
}
