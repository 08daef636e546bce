import { FAINT_INK, hasInkInRow } from '../image/bitmap';
import { getLength, hasShare, type Run } from '../series';
import { getRows, getSymbolDensity, SPACE, type Strip } from './strip';

// Factors on the classifier's odds. They decide only where it is unsure, as on unfamiliar editions.
const OVERSHOOT_FACTOR = 0.01;
const INCOMPLETE_FACTOR = 0.1;
const NOTEHEAD_FACTOR = 0.1;
const EXACT_FACTOR = 4;
const MERGED_BARLINE_FACTOR = 10_000;

const MIN_COVERAGE = 0.92;

const MIN_MERGED_WIDTH = 0.85 * SPACE;
const MAX_MERGED_WIDTH = 1.8 * SPACE;
const MIN_MERGED_DENSITY = 0.75;

const NOTEHEAD_WIDTH = 1.25 * SPACE;
const MIN_NOTEHEAD_CONTRAST = 0.08;

/** Ink in all of these rows, in staff spaces from the middle line, continues a stroke beyond the staff. */
const OVERSHOOT_ROWS = { above: getRows(-2.9, -2.2), below: getRows(2.2, 2.9) };

export type StaffSide = keyof typeof OVERSHOOT_ROWS;

/** Tells whether a stroke is a solid rectangle, as heavy printing makes of a double barline. A chord has notches. */
export function isMergedBarline(strip: Strip, columns: Run): boolean {
  const width = getLength(columns);
  if (width < MIN_MERGED_WIDTH || width > MAX_MERGED_WIDTH) return false;
  const isSolidRow = (y: number) =>
    getSymbolDensity(strip, columns, { start: y, end: y + 1 }) >= MIN_MERGED_DENSITY;
  return hasShare(getRows(-1.7, 1.7), isSolidRow, 1);
}

/** Returns how much more likely a stroke's shape makes it a barline, which ends at the system's `outerSides`. */
export function getShapeFactor(strip: Strip, columns: Run, outerSides: StaffSide[]): number {
  const widened = { start: columns.start - 1, end: columns.end + 1 };
  const isCovered = (rows: Run) =>
    hasShare(rows, (y) => hasInkInRow(strip.image, widened, y, FAINT_INK), MIN_COVERAGE);
  const isComplete = isCovered(getRows(-2, 2));
  if (outerSides.some((side) => isCovered(OVERSHOOT_ROWS[side]))) return isComplete ? OVERSHOOT_FACTOR : 0;
  if (isMergedBarline(strip, columns)) return MERGED_BARLINE_FACTOR;
  return isComplete ? EXACT_FACTOR : INCOMPLETE_FACTOR;
}

/** Returns the factor for ink on one side of a stroke's end, where a stem has its head: lower left or upper right. */
export function getNoteheadFactor(strip: Strip, { start, end }: Run): number {
  const measureRightExcess = (rows: Run) =>
    getSymbolDensity(strip, { start: end + 1, end: end + NOTEHEAD_WIDTH }, rows) -
    getSymbolDensity(strip, { start: start - NOTEHEAD_WIDTH, end: start - 1 }, rows);
  const contrast = Math.max(measureRightExcess(getRows(-2.4, -1.1)), -measureRightExcess(getRows(1.1, 2.4)));
  // The other stroke of a double barline has ink beside the middle too.
  return contrast - Math.abs(measureRightExcess(getRows(-0.6, 0.6))) >= MIN_NOTEHEAD_CONTRAST
    ? NOTEHEAD_FACTOR
    : 1;
}

export function multiplyOdds(probability: number, factor: number): number {
  return (probability * factor) / (probability * factor + 1 - probability);
}
