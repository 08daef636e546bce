import { FAINT_INK, hasInkInRow } from '../image/bitmap';
import { getShare, type Run } from '../series';
import { getRows, type Strip } from './strip';

// Factors on the classifier's odds. They decide only where it is unsure, as on unfamiliar editions.
const OVERSHOOT_FACTOR = 0.01;
const INCOMPLETE_FACTOR = 0.1;
const EXACT_FACTOR = 4;

const MIN_COVERAGE = 0.92;

/** Ink in all of these rows, in staff spaces from the middle line, continues a stroke beyond the staff. */
const OVERSHOOT_ROWS = { above: getRows(-2.9, -2.2), below: getRows(2.2, 2.9) };

export type StaffSide = keyof typeof OVERSHOOT_ROWS;

/** Returns how much more likely a stroke's length makes it a barline, which ends at the system's `outerSides`. */
export function getShapeFactor({ image }: Strip, columns: Run, outerSides: StaffSide[]): number {
  const widened = { start: columns.start - 1, end: columns.end + 1 };
  const isCovered = (rows: Run) =>
    getShare(rows, (y) => hasInkInRow(image, widened, y, FAINT_INK)) >= MIN_COVERAGE;
  const isComplete = isCovered(getRows(-2, 2));
  if (outerSides.some((side) => isCovered(OVERSHOOT_ROWS[side]))) return isComplete ? OVERSHOOT_FACTOR : 0;
  return isComplete ? EXACT_FACTOR : INCOMPLETE_FACTOR;
}

export function multiplyOdds(probability: number, factor: number): number {
  return (probability * factor) / (probability * factor + 1 - probability);
}
