import { FAINT_INK, getInk, hasInkInRow } from '../image/bitmap';
import { findRuns, getCentre, getLength, getShare, type Run } from '../series';
import { hasRepeatSign } from './repeatSigns';
import { getPageX, getRow, getRows, getSymbolDensity, SPACE, type Strip } from './strip';

// In staff spaces.
const MIN_HEIGHT = 1.7;
const MAX_ASYMMETRY = 0.3;
const MAX_THIN_WIDTH = 0.33;
const MAX_PAIR_DISTANCE = 1.1;

/** The share of a barline's height that a tie crossing it can touch. */
const MAX_ATTACHED_SHARE = 0.14;

/** On a one-line staff, only barlines and longa rests are centred on the line with nothing attached. */
function isFreeStanding({ symbols }: Strip, columns: Run): boolean {
  const hasInk = (x: number, y: number) => getInk(symbols, x, y) >= FAINT_INK;
  const isCentred = (rows: Run) => Math.abs(getCentre(rows) - getRow(0)) <= MAX_ASYMMETRY * SPACE;
  const rows = findRuns(
    { start: 0, end: symbols.height },
    (y) => hasInkInRow(symbols, columns, y, FAINT_INK),
    1,
  ).find(isCentred);
  if (!rows || getLength(rows) < MIN_HEIGHT * SPACE) return false;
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

/** Selects the barlines among the strokes of a one-line staff: thin ones, and thick ones in a double barline. */
export function selectOneLineBarlines(strip: Strip, candidates: Run[]): Run[] {
  const strokes = candidates.filter((columns) => isFreeStanding(strip, columns));
  const thinStrokes = strokes.filter((columns) => measureInkWidth(strip, columns) <= MAX_THIN_WIDTH * SPACE);
  const hasDots = ({ start, end }: Run) =>
    hasRepeatSign([strip], getPageX(strip, start - SPACE / 2), -1) ||
    hasRepeatSign([strip], getPageX(strip, end + SPACE / 2), 1);
  return strokes.filter(
    (columns) =>
      hasDots(columns) ||
      thinStrokes.some((thin) => Math.abs(getCentre(thin) - getCentre(columns)) <= MAX_PAIR_DISTANCE * SPACE),
  );
}
