import { FAINT_INK, hasInkInRow, type Bitmap } from '../image/bitmap';
import { findRuns, getCentre, getLength, type Run } from '../series';
import { getPathY, type Staff } from './staff';

// In staff spaces.
const STAFF_HEIGHT = 4;
const HEIGHT_TOLERANCE = 0.45;
const SEARCH_RADIUS = 5.5;
const BARLINE_WIDTH = 0.25;

export function hasStaffHeight(rows: Run, space: number): boolean {
  return Math.abs(getLength(rows) / space - STAFF_HEIGHT) <= HEIGHT_TOLERANCE;
}

/** Moves a worn staff by whole lines on to its closing barline, where ledger lines stood in for lost ones. */
export function alignWithClosingBarline(page: Bitmap, staff: Staff): Staff {
  const { path, right, space } = staff;
  const middleY = getPathY(path, right);
  const columns = { start: Math.round(right - BARLINE_WIDTH * space), end: right };
  const rows = { start: middleY - SEARCH_RADIUS * space, end: middleY + SEARCH_RADIUS * space };
  const barline = findRuns(rows, (y) => hasInkInRow(page, columns, y, FAINT_INK), 1).find(
    (run) => run.start > rows.start + 1 && run.end < rows.end - 1 && hasStaffHeight(run, space),
  );
  const shift = barline ? Math.round((getCentre(barline) - middleY) / space) * space : 0;
  return { ...staff, path: path.map((y) => y + shift) };
}
