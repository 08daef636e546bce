import { getMedian } from '@tactus/core';

import { FAINT_INK, getInk, hasInkInRow } from '../image/bitmap';
import { findRuns, getCentre, getLength, getShare, type Run } from '../series';
import { hasRepeatSign } from './repeatSigns';
import { getPageX, getRow, getRows, getSymbolDensity, SPACE, type Strip } from './strip';

// In staff spaces.
const MIN_HEIGHT = 1.7;
const MAX_ASYMMETRY = 0.3;
const MAX_THIN_WIDTH = 0.33;
const MAX_PAIR_DISTANCE = 1.1;

/** The strip columns between a repeat sign's dots and its inner or outer stroke. */
const DOT_GAPS = [0, SPACE / 2];

/** Relative to the median stroke of the staff. */
const MIN_HEIGHT_SHARE = 0.8;

/** The share of a barline's height that a tie crossing it can touch. */
const MAX_ATTACHED_SHARE = 0.14;

/** Returns the rows of the stroke in `columns` that is centred on the line; an empty run if there is none. */
function findCentredRows({ symbols }: Strip, columns: Run): Run {
  const isCentred = (rows: Run) => Math.abs(getCentre(rows) - getRow(0)) <= MAX_ASYMMETRY * SPACE;
  const hasInk = (y: number) => hasInkInRow(symbols, columns, y, FAINT_INK);
  return findRuns({ start: 0, end: symbols.height }, hasInk, 1).find(isCentred) ?? { start: 0, end: 0 };
}

/** On a one-line staff, only barlines and some rests are centred on the line with nothing attached. */
function isFreeStanding(strip: Strip, columns: Run): boolean {
  const hasInk = (x: number, y: number) => getInk(strip.symbols, x, y) >= FAINT_INK;
  const rows = findCentredRows(strip, columns);
  if (getLength(rows) < MIN_HEIGHT * SPACE) return false;
  const isAttached = (y: number) =>
    [1, 2, 3].every((gap) => hasInk(columns.start - gap, y)) ||
    [0, 1, 2].every((gap) => hasInk(columns.end + gap, y));
  return getShare(rows, isAttached) <= MAX_ATTACHED_SHARE;
}

/** Returns the width that the stroke's ink would have without blur. */
function measureInkWidth(strip: Strip, { start, end }: Run): number {
  const columns = { start: start - 2, end: end + 2 };
  return getLength(columns) * getSymbolDensity(strip, columns, getRows(-0.8, 0.8));
}

/** Removes quarter rests, which are shorter than the staff's barlines. */
function removeShortStrokes(strip: Strip, strokes: Run[]): Run[] {
  if (strokes.length === 0) return [];
  const measureHeight = (columns: Run) => getLength(findCentredRows(strip, columns));
  const minHeight = MIN_HEIGHT_SHARE * getMedian(strokes.map(measureHeight));
  return strokes.filter((columns) => measureHeight(columns) >= minHeight);
}

/** Selects the barlines among the strokes of a one-line staff: thin ones, and thick ones in a double barline. */
export function selectOneLineBarlines(strip: Strip, candidates: Run[]): Run[] {
  const strokes = removeShortStrokes(
    strip,
    candidates.filter((columns) => isFreeStanding(strip, columns)),
  );
  const thinStrokes = strokes.filter((columns) => measureInkWidth(strip, columns) <= MAX_THIN_WIDTH * SPACE);
  const hasDots = ({ start, end }: Run) =>
    DOT_GAPS.some(
      (gap) =>
        hasRepeatSign([strip], getPageX(strip, start - gap), -1) ||
        hasRepeatSign([strip], getPageX(strip, end + gap), 1),
    );
  return strokes.filter(
    (columns) =>
      hasDots(columns) ||
      thinStrokes.some((thin) => Math.abs(getCentre(thin) - getCentre(columns)) <= MAX_PAIR_DISTANCE * SPACE),
  );
}
