import { clamp, getMedian } from '@tactus/core';

import { FAINT_INK, getInk, SOLID_INK } from '../image/bitmap';
import { findRuns, getLength, getShare, type Run } from '../series';
import { getRow, getRows, getSymbolDensity, SPACE, type Strip } from './strip';

/** A vertical stroke that spans the staff: a barline, or a stem or other symbol that resembles one. */
export interface Stroke extends Run {
  /** From 0 (certainly another symbol) to 1 (certainly a barline). */
  confidence: number;
}

/** The sides on which another staff of the same system lies, towards which a barline may continue. */
export interface Neighbours {
  hasStaffAbove: boolean;
  hasStaffBelow: boolean;
}

/** The values of a measurement at which a stroke is certainly a barline, and certainly not. */
type Tolerance = [accepted: number, rejected: number];

const COVERAGE: Tolerance = [0.92, 0.72];
/** In staff spaces beyond the outer line. */
const OVERSHOOT: Tolerance = [0.35, 0.95];
/** The ink density where a stem would have its notehead. */
const NOTEHEAD_DENSITY: Tolerance = [0.14, 0.4];
/** The share of the stroke's height along which other ink is attached. */
const ATTACHED_SHARE: Tolerance = [0.15, 0.45];

const MAX_WIDTH = 1.3 * SPACE;
const MAX_OVERSHOOT = 2.2;

function rateMeasurement(value: number, [accepted, rejected]: Tolerance): number {
  return clamp((value - rejected) / (accepted - rejected), 0, 1);
}

function getPeakInk({ symbols }: Strip, columns: Run, y: number): number {
  let peak = 0;
  for (let x = columns.start; x < columns.end; x++) peak = Math.max(peak, getInk(symbols, x, y));
  return peak;
}

function measureCoverage(strip: Strip, columns: Run): number {
  const reach = strip.barlineReach - 0.2;
  return getShare(getRows(-reach, reach), (y) => getPeakInk(strip, columns, y) >= FAINT_INK);
}

/** Returns how far the stroke continues beyond the staff, in staff spaces. `direction` is -1 for upwards. */
function measureOvershoot(strip: Strip, stroke: Run, direction: number): number {
  const outerRow = getRow(direction * strip.barlineReach);
  let length = SPACE / 4;
  while (
    length < MAX_OVERSHOOT * SPACE &&
    getPeakInk(strip, stroke, outerRow + direction * length) >= FAINT_INK
  )
    length++;
  return length / SPACE;
}

/**
 * A stem has its notehead at the top right or the bottom left. The opposite side is subtracted, because a
 * tie or a slur that crosses a barline shows on both.
 */
function measureNoteheadDensity(strip: Strip, stroke: Run, direction: number): number {
  const left = { start: stroke.start - SPACE * 0.6, end: stroke.start - 1 };
  const right = { start: stroke.end + 1, end: stroke.end + SPACE * 0.6 };
  const densities = [-0.5, 0, 0.5].map((shift) => {
    const centre = direction * strip.barlineReach + shift;
    const rows = getRows(centre - 0.45, centre + 0.45);
    return direction * (getSymbolDensity(strip, left, rows) - getSymbolDensity(strip, right, rows));
  });
  return Math.max(...densities);
}

function measureAttachedShare({ symbols, barlineReach }: Strip, stroke: Run): number {
  const isAttached = (x: number, direction: number, y: number) =>
    [0, 1, 2].every((distance) => getInk(symbols, x + direction * distance, y) >= SOLID_INK);
  return getShare(
    getRows(-barlineReach, barlineReach),
    (y) => isAttached(stroke.start - 1, -1, y) || isAttached(stroke.end, 1, y),
  );
}

function rateEnd(strip: Strip, stroke: Run, direction: number, mayContinue: boolean): number {
  const overshoot = measureOvershoot(strip, stroke, direction);
  return Math.min(
    mayContinue && overshoot >= MAX_OVERSHOOT ? 1 : rateMeasurement(overshoot, OVERSHOOT),
    rateMeasurement(measureNoteheadDensity(strip, stroke, direction), NOTEHEAD_DENSITY),
  );
}

/** Narrows `columns` to those that hold at least half of the stroke's peak ink along most of its height. */
function trimStroke({ symbols, barlineReach }: Strip, columns: Run): Run[] {
  const rows = getRows(-barlineReach, barlineReach);
  const levels = Array.from({ length: getLength(columns) }, (_, column) =>
    getMedian(
      Array.from({ length: getLength(rows) }, (_, row) =>
        getInk(symbols, columns.start + column, rows.start + row),
      ),
    ),
  );
  const peakLevel = Math.max(...levels);
  return findRuns(columns, (x) => (levels[x - columns.start] ?? 0) >= peakLevel / 2);
}

/** Finds the strokes that span the staff, from the left, and rates each as a barline. */
export function findStrokes(strip: Strip, neighbours: Neighbours): Stroke[] {
  const spansStaff = (x: number) => measureCoverage(strip, { start: x - 1, end: x + 2 }) > COVERAGE[1];
  return findRuns({ start: 0, end: strip.symbols.width }, spansStaff)
    .flatMap((columns) => trimStroke(strip, columns))
    .filter((stroke) => getLength(stroke) <= MAX_WIDTH)
    .map((stroke) => ({
      ...stroke,
      confidence: Math.min(
        rateMeasurement(measureCoverage(strip, { start: stroke.start - 1, end: stroke.end + 1 }), COVERAGE),
        rateMeasurement(measureAttachedShare(strip, stroke), ATTACHED_SHARE),
        rateEnd(strip, stroke, -1, neighbours.hasStaffAbove),
        rateEnd(strip, stroke, 1, neighbours.hasStaffBelow),
      ),
    }));
}
